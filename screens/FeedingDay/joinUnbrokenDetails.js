import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00A0';

/** Like `joinDetails`, but a line wraps only between two details. */
export const joinUnbrokenDetails = (...details) =>
  joinDetails(
    ...details
      .filter(Boolean)
      .map(detail => detail.replaceAll(' ', NO_BREAK_SPACE)),
  );
