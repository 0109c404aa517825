import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../theme/glyphColors';
import Disc from './Disc';
import SnakeGlyph from './SnakeGlyph';

const MAX_SIZE = 232;
// On a short phone the picture shrinks, so that the buttons under it show.
const SURROUNDING_HEIGHT = 340;
const LEAVES =
  'M15 84 C7 68 10 52 18 40 C24 54 23 70 15 84 Z M21 84 C19 72 23 63 32 57 C33 68 29 78 21 84 Z M84 84 C78 72 82 60 90 52 C95 64 92 76 84 84 Z';

export default function SnakeIllustration({ speciesId = 'corn-snake' }) {
  const { height } = useWindowDimensions();
  const size = Math.min(
    MAX_SIZE,
    Math.round((height - SURROUNDING_HEIGHT) / 2),
  );

  return (
    <Disc aria-hidden size={size} background="avatarBackground">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={77} cy={23} r={7.5} fill={ILLUSTRATION_COLORS.sun} />
        <Path d={LEAVES} fill={ILLUSTRATION_COLORS.leaf} />
        <Ellipse
          cx={50}
          cy={104}
          rx={68}
          ry={27}
          fill={ILLUSTRATION_COLORS.sand}
        />
      </Svg>
      <View style={styles.glyph}>
        <SnakeGlyph speciesId={speciesId} size={size * 0.76} />
      </View>
    </Disc>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', top: '21%', left: '13%' },
});
