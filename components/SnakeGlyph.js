import Svg, { Circle, Path } from 'react-native-svg';
import { GLYPH_COLORS, ILLUSTRATION_COLORS } from '../theme/glyphColors';

const TAIL = 'M67 76.6 C76 75 83 72 88 65 C87 77 79 85.5 69 87.4 Z';
const BODY =
  'M60 30 C44 26 36 36 42 45 C47 52 68 48 71 58 C74 68 58 68 46 66 C32 63 22 68 26 77 C30 85 56 84 68 82';
const TONGUE = 'M76 32 l7 1.5 m0 0 l3.5 -2.5 m-3.5 2.5 l3 3.5';
const HEAD =
  'M53 27 C55 19 66 19 72 24 C77 27 79 31 76 34 C72 38 62 39 57 36 C53 34 52 31 53 27 Z';

export default function SnakeGlyph({ speciesId, size }) {
  const { body, band, dashes } = GLYPH_COLORS[speciesId] ?? GLYPH_COLORS.other;

  return (
    <Svg width={size} height={size} viewBox="4 6 96 96" fill="none">
      <Path d={TAIL} fill={body} />
      <Path d={BODY} stroke={body} strokeWidth={11} strokeLinecap="round" />
      <Path
        d={BODY}
        stroke={band}
        strokeWidth={11}
        strokeDasharray={dashes}
        strokeDashoffset={4}
      />
      <Path
        d={TONGUE}
        stroke={ILLUSTRATION_COLORS.tongue}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
      <Path d={HEAD} fill={body} />
      <Circle cx={66} cy={27} r={3.4} fill={ILLUSTRATION_COLORS.eye} />
      <Circle cx={66.7} cy={27.2} r={2.1} fill={ILLUSTRATION_COLORS.pupil} />
    </Svg>
  );
}
