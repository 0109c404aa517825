import { G, Rect, Text } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

// Replaces chart-kit's tooltip, whose fontWeight drops DM Sans on Android.
export default function TrendTooltip({ bounds, valueText, timeText }) {
  const colors = useColors();
  const { x, y, width, height } = bounds;

  const renderLine = (text, variant, baselineY) => (
    <Text
      x={x + width / 2}
      y={baselineY}
      textAnchor="middle"
      fill={colors.onInverse}
      fontFamily={TEXT_VARIANTS[variant].fontFamily}
      fontSize={TEXT_VARIANTS[variant].fontSize}
    >
      {text}
    </Text>
  );

  return (
    <G testID="chart-tooltip">
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={SPACING.md}
        fill={colors.inverseSurface}
      />
      {renderLine(valueText, 'strong', y + height / 2 - 2)}
      {renderLine(timeText, 'caption', y + height / 2 + 14)}
    </G>
  );
}
