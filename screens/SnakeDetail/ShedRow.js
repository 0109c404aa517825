import { memo } from 'react';
import Chip from '../../components/Chip';
import LogRow from '../../components/LogRow';
import { useFormatter } from '../../hooks/useFormatter';
import { getShedDurationDays, isOpenShed } from '../../services/shedService';
import { joinDetails } from '../../utils/joinDetails';

const QUALITY_TONES = {
  open: 'info',
  complete: 'ok',
  incomplete: 'warn',
  stuck: 'warn',
};

function ShedRow({ record }) {
  const { t, today, formatDate, formatDateRange } = useFormatter();
  const { startDate, endDate, resolvedDate, notes } = record;
  const quality = record.quality ?? 'open';
  const isOpen = isOpenShed(record);
  const count = getShedDurationDays(record, today);

  return (
    <LogRow
      type="sheds"
      record={record}
      title={
        isOpen
          ? t('logs.sheds.since', { date: formatDate(startDate) })
          : formatDateRange(startDate, endDate)
      }
      subtitle={joinDetails(
        isOpen
          ? t('logs.sheds.dayNumber', { number: count })
          : t('logs.days', { count }),
        resolvedDate &&
          t('logs.sheds.resolved', { date: formatDate(resolvedDate) }),
        notes,
      )}
      trailing={
        <Chip
          tone={QUALITY_TONES[quality]}
          label={t(`logs.qualities.${quality}`)}
        />
      }
    />
  );
}

export default memo(ShedRow);
