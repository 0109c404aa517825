import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import SegmentedControl from '../../components/SegmentedControl';
import { useFormatter } from '../../hooks/useFormatter';
import { findGuide } from '../../services/guideService';
import {
  computeWeightTrend,
  findShortestWeightRange,
  MIN_TREND_POINT_COUNT,
  summarizeTrend,
  WEIGHT_RANGES,
} from '../../services/trendService';
import { SPACING } from '../../theme/metrics';
import { toLocalDate } from '../../utils/dates';
import TrendChart from './TrendChart';

// A loss is neutral here, because the advice decides whether it matters.
const CHANGE_CHIP_PROPS = new Map([
  [1, { tone: 'ok', icon: 'trending-up' }],
  [0, { tone: 'neutral', icon: 'remove' }],
  [-1, { tone: 'neutral', icon: 'trending-down' }],
]);

function WeightSummary({ history: { snake, weights } }) {
  const formatter = useFormatter();
  const { t, today, formatGrams } = formatter;
  const [chosenRange, setChosenRange] = useState(null);
  const guide = findGuide(snake.speciesId);
  const adultRangeText =
    guide &&
    t('charts.weight.adultRange', {
      range: formatter.formatGramsRange(
        guide.adultGramsMin,
        guide.adultGramsMax,
      ),
    });

  // The list below has its own empty state, so this card stays compact.
  if (weights.length === 0) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon="analytics-outline"
          title={t('charts.weight.empty.all.title')}
          subtitle={adultRangeText}
        />
      </Card>
    );
  }

  const shortestRange = findShortestWeightRange(weights, today);
  const range = shortestRange && (chosenRange ?? shortestRange);
  const points = range ? computeWeightTrend(weights, range, today) : [];
  const trend =
    points.length >= MIN_TREND_POINT_COUNT ? summarizeTrend(points) : null;

  const formatPointDate = point =>
    formatter.formatFullDate(toLocalDate(point.time));

  function renderChangeChip() {
    const changeGrams = trend.last.value - trend.first.value;
    const label = t(
      changeGrams === 0 ? 'charts.weight.noChange' : 'charts.weight.change',
      {
        change: formatter.formatGramsChange(changeGrams),
        date: formatter.formatDate(toLocalDate(trend.first.time)),
      },
    );
    return (
      <Chip {...CHANGE_CHIP_PROPS.get(Math.sign(changeGrams))} label={label} />
    );
  }

  const renderChart = () => (
    <TrendChart
      // A new key discards the tooltip, whose index refers to the old points.
      key={`${range}/${weights.length}`}
      points={points}
      summary={t('charts.weight.summary', {
        firstWeight: formatGrams(trend.first.value),
        firstDate: formatPointDate(trend.first),
        lastWeight: formatGrams(trend.last.value),
        lastDate: formatPointDate(trend.last),
        lowest: formatGrams(trend.minValue),
        highest: formatGrams(trend.maxValue),
      })}
      describePoint={point => ({
        valueText: formatGrams(point.value),
        timeText: formatPointDate(point),
      })}
    />
  );

  function renderEmptyState() {
    const key = `charts.weight.empty.${range ?? 'all'}`;
    return (
      <EmptyState
        icon="analytics-outline"
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
      />
    );
  }

  return (
    <Card>
      <View>
        <View style={styles.headline}>
          <AppText variant="title">{formatGrams(weights[0].grams)}</AppText>
          {trend && renderChangeChip()}
        </View>
        {adultRangeText && (
          <AppText variant="secondary" color="textMuted">
            {adultRangeText}
          </AppText>
        )}
      </View>
      {range && (
        <SegmentedControl
          label={t('charts.weight.rangeLabel')}
          options={WEIGHT_RANGES.map(value => ({
            value,
            label: t(`charts.weight.ranges.${value}`),
          }))}
          value={range}
          onChange={setChosenRange}
        />
      )}
      {trend ? renderChart() : renderEmptyState()}
    </Card>
  );
}

export default memo(WeightSummary);

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
});
