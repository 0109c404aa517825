import { memo, useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/SegmentedControl';
import { useFormatter } from '../../hooks/useFormatter';
import { HABITAT_PARAMETERS } from '../../services/habitatService';
import {
  computeReadingTrend,
  MIN_TREND_POINT_COUNT,
} from '../../services/trendService';
import ParameterTrend from './ParameterTrend';

const isDrawable = trend => trend.points.length >= MIN_TREND_POINT_COUNT;

function HabitatTrend({ history }) {
  const { t } = useFormatter();
  const [chosenName, setChosenName] = useState(null);
  const trends = HABITAT_PARAMETERS.map(parameter => ({
    parameter,
    points: computeReadingTrend(history.readings, parameter.readingField),
  }));
  if (!trends.some(isDrawable)) {
    return null;
  }
  const trend =
    trends.find(({ parameter }) => parameter.name === chosenName) ??
    trends.find(isDrawable);
  const selectedName = trend.parameter.name;

  return (
    <Card>
      <SegmentedControl
        label={t('charts.habitat.parameterLabel')}
        options={HABITAT_PARAMETERS.map(({ name }) => ({
          value: name,
          label: t(`charts.habitat.${name}.option`),
        }))}
        value={selectedName}
        onChange={setChosenName}
      />
      {isDrawable(trend) ? (
        <ParameterTrend
          // A new key discards the tooltip, whose index refers to the old points.
          key={`${selectedName}/${history.readings.length}`}
          history={history}
          parameter={trend.parameter}
          points={trend.points}
        />
      ) : (
        <EmptyState
          icon="analytics-outline"
          title={t('charts.habitat.emptyTitle')}
          message={t(`charts.habitat.${selectedName}.emptyMessage`)}
        />
      )}
    </Card>
  );
}

export default memo(HabitatTrend);
