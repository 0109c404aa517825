import { FONTS } from './typography';

export function createNavigationTheme(colors, isDark) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.brand,
      text: colors.onBrand,
      border: colors.border,
      notification: colors.criticalRing,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular },
      medium: { fontFamily: FONTS.medium },
      bold: { fontFamily: FONTS.bold },
      heavy: { fontFamily: FONTS.bold },
    },
  };
}
