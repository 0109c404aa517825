import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** Whether the phone is so narrow that a row of controls needs smaller text. */
export const useIsNarrow = () =>
  useWindowDimensions().width < NARROW_WINDOW_WIDTH;
