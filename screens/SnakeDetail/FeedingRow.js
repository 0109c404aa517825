import { memo } from 'react';
import Chip from '../../components/Chip';
import LogRow from '../../components/LogRow';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/joinDetails';

const OUTCOME_TONES = {
  accepted: 'ok',
  refused: 'warn',
  regurgitated: 'critical',
};

function FeedingRow({ record }) {
  const { t, capitalize, formatPrey, formatGrams, formatRelativeDate } =
    useFormatter();
  const { date, preyGrams, outcome, notes } = record;
  return (
    <LogRow
      type="feedings"
      record={record}
      title={joinDetails(
        capitalize(formatPrey(record)),
        preyGrams !== null && formatGrams(preyGrams),
      )}
      subtitle={joinDetails(formatRelativeDate(date), notes)}
      trailing={
        <Chip
          tone={OUTCOME_TONES[outcome]}
          label={t(`logs.outcomes.${outcome}`)}
        />
      }
    />
  );
}

export default memo(FeedingRow);
