// Each weight is its own family: with fontWeight, Android uses the system font.
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

/** Caps the system font scale in bars, where text cannot wrap or scroll. */
export const BAR_MAX_FONT_SCALE = 1.3;
