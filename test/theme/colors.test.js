import { PALETTES, TONES } from '../../theme/colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const tones = Object.values(TONES);

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textMuted', 'accent'],
    ['background', 'surface', ...tones.map(tone => tone.background)],
  ),
  ...tones.flatMap(tone =>
    combineTokens([tone.text], [tone.background, 'background', 'surface']),
  ),
  ...combineTokens(['onBrand', 'onBrandMuted'], ['brand', 'brandInset']),
  ['onBrand', 'destructive'],
  ['onPrimary', 'primary'],
  ['onInverse', 'inverseSurface'],
];

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  const listPairsBelow = (pairs, minimumRatio) =>
    pairs.filter(
      ([foreground, background]) =>
        computeContrastRatio(palette[foreground], palette[background]) <
        minimumRatio,
    );

  test('text has a contrast of 4.5:1', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('status rings have a contrast of 3:1', () => {
    expect(
      listPairsBelow(
        combineTokens(['okRing', 'warnRing', 'criticalRing'], ['surface']),
        3,
      ),
    ).toEqual([]);
  });
});
