import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { useFormatter } from '../../hooks/useFormatter';
import { listTimeLabels, summarizeTrend } from '../../services/trendService';
import { SPACING } from '../../theme/metrics';
import { FONTS, TEXT_VARIANTS } from '../../theme/typography';
import TrendTooltip from './TrendTooltip';

export const BAND_OPACITY = 0.4;

const CHART_HEIGHT = 200;
const SCREEN_AND_CARD_PADDING = 4 * SPACING.lg;
const VALUE_MARGIN_RATIO = 0.05;
const MIN_VALUE_MARGIN = 0.5;
const MAX_DOT_COUNT = 16;
const SERIES = [{ yKey: 'value', strokeWidth: 2.5 }];
const TOOLTIP = { width: 148, padding: 7, positionAnimationDuration: 0 };

function getValueDomain(points, band) {
  const { minValue, maxValue } = summarizeTrend(points);
  const min = Math.min(minValue, band?.min ?? minValue);
  const max = Math.max(maxValue, band?.max ?? maxValue);
  const margin = Math.max((max - min) * VALUE_MARGIN_RATIO, MIN_VALUE_MARGIN);
  return { min: Math.max(min - margin, 0), max: max + margin, nice: true };
}

const getChartTheme = colors => ({
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  mutedText: colors.textMuted,
  series: [colors.accent],
  typography: {
    fontFamily: FONTS.regular,
    axisLabelSize: TEXT_VARIANTS.caption.fontSize,
  },
});

/**
 * Draws `points`, { time, value, isOutOfRange? }, on a proportional time axis,
 * over the optional `band`, { min, max }. `describePoint(point)` returns the
 * tooltip's { valueText, timeText }; `summary` is read by screen readers.
 */
export default function TrendChart({ points, band, summary, describePoint }) {
  const colors = useColors();
  const formatter = useFormatter();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const timeLabels = listTimeLabels(points, formatter);

  function renderDot({ x, y, dataIndex }) {
    const { isOutOfRange } = points[dataIndex];
    // On a dense line, dots would merge and hide the out-of-range ones.
    if (points.length > MAX_DOT_COUNT && !isOutOfRange) {
      return null;
    }
    return (
      <Circle
        testID="chart-point"
        cx={x}
        cy={y}
        r={4}
        strokeWidth={2}
        fill={isOutOfRange ? colors.criticalRing : colors.surface}
        stroke={isOutOfRange ? colors.surface : colors.accent}
      />
    );
  }

  function renderActiveDot({ x, y, dataIndex }) {
    const fill = points[dataIndex].isOutOfRange
      ? colors.criticalRing
      : colors.accent;
    return (
      <Circle
        cx={x}
        cy={y}
        r={6}
        strokeWidth={2}
        fill={fill}
        stroke={colors.surface}
      />
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      <LineChart
        accessibilityLabel={summary}
        data={points}
        xKey="time"
        series={SERIES}
        width={measuredWidth || windowWidth - SCREEN_AND_CARD_PADDING}
        height={CHART_HEIGHT}
        theme={getChartTheme(colors)}
        yDomain={getValueDomain(points, band)}
        referenceBands={
          band && [
            {
              y1: band.min,
              y2: band.max,
              color: colors.idealBand,
              opacity: BAND_OPACITY,
            },
          ]
        }
        area={!band}
        showHorizontalGridLines
        formatXLabel={(_, index) => timeLabels[index]}
        formatYLabel={formatter.formatNumber}
        renderDot={renderDot}
        renderActiveDot={renderActiveDot}
        interaction="tap"
        tooltip={TOOLTIP}
        renderTooltip={tooltip => (
          <TrendTooltip
            bounds={tooltip}
            {...describePoint(points[tooltip.index])}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels most of the padding that chart-kit adds around its axes.
  container: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
});
