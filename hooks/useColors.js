import { useColorScheme } from 'react-native';
import { PALETTES } from '../theme/colors';

/** Returns the palette of the system's light or dark theme. */
export function useColors() {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
