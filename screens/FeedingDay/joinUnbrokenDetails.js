import { joinDetails, NO_BREAK_SPACE } from '../../utils/joinDetails';

/** Like `joinDetails`, but a line wraps only between two details. */
export const joinUnbrokenDetails = (...details) =>
  joinDetails(
    ...details
      .filter(Boolean)
      .map(detail => detail.replaceAll(' ', NO_BREAK_SPACE)),
  );
