import { memo } from 'react';
import AppText from '../../components/AppText';
import LogRow from '../../components/LogRow';
import { useFormatter } from '../../hooks/useFormatter';

function WeightRow({ record, previousRecord }) {
  const { formatGrams, formatGramsChange, formatRelativeDate } = useFormatter();
  return (
    <LogRow
      type="weights"
      record={record}
      title={formatGrams(record.grams)}
      subtitle={formatRelativeDate(record.date)}
      trailing={
        previousRecord && (
          <AppText color="textMuted">
            {formatGramsChange(record.grams - previousRecord.grams)}
          </AppText>
        )
      }
    />
  );
}

export default memo(WeightRow);
