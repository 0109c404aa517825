import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../hooks/useColors';
import { useFormatter } from '../../hooks/useFormatter';
import { classifyValue } from '../../services/habitatService';
import { getParameterUnit } from '../../services/habitatText';
import { summarizeTrend } from '../../services/trendService';
import { SPACING } from '../../theme/metrics';
import TrendChart, { BAND_OPACITY } from './TrendChart';

/** Draws the stored `points` of one habitat parameter over its ideal band. */
export default function ParameterTrend({ history, parameter, points }) {
  const colors = useColors();
  const formatter = useFormatter();
  const { t } = formatter;
  const { habitat } = history;
  const unit = getParameterUnit(parameter, formatter);
  const idealMin = habitat?.[parameter.minField];
  const idealMax = habitat?.[parameter.maxField];

  const chartPoints = points.map(({ time, value }) => ({
    time,
    value: unit.convert(value),
    storedValue: value,
    isOutOfRange: classifyValue(parameter, value, history) !== 'inRange',
  }));
  const counts = {
    count: chartPoints.length,
    inRangeCount: chartPoints.filter(point => !point.isOutOfRange).length,
  };
  const { last, minValue, maxValue } = summarizeTrend(points);

  return (
    <View style={styles.container}>
      <TrendChart
        points={chartPoints}
        band={
          habitat
            ? { min: unit.convert(idealMin), max: unit.convert(idealMax) }
            : undefined
        }
        summary={t('charts.habitat.summary', {
          parameter: t(`charts.habitat.${parameter.name}.name`),
          count: points.length,
          lowest: unit.format(minValue),
          highest: unit.format(maxValue),
          latest: unit.format(last.value),
        })}
        describePoint={point => ({
          valueText: unit.format(point.storedValue),
          timeText: formatter.formatDateTime(point.time),
        })}
      />
      {habitat && (
        <View style={styles.legend}>
          <View style={styles.legendItem}>
            <View
              style={[styles.swatch, { backgroundColor: colors.idealBand }]}
            />
            <AppText variant="secondary" color="textMuted">
              {t('charts.habitat.ideal', {
                range: unit.formatRange(idealMin, idealMax),
              })}
            </AppText>
          </View>
          <AppText variant="secondary" color="textMuted">
            {t('charts.habitat.inRange', counts)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: {
    width: SPACING.lg,
    height: SPACING.md,
    borderRadius: 2,
    opacity: BAND_OPACITY,
  },
});
