import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';
import { findEarliestOfferDate } from '../../services/feedingScheduleService';
import LeftOutNote from './LeftOutNote';

/** `onAdd` is null when no snake can be added. */
export default function NothingDue({ summaries, onAdd }) {
  const { t, formatDate } = useFormatter();
  const nextDate = findEarliestOfferDate(
    summaries.map(summary => summary.feedingSchedule),
  );

  return (
    <ScrollContent>
      <EmptyState
        icon="restaurant"
        title={t('feedingDay.empty.title')}
        message={
          nextDate
            ? t('feedingDay.empty.nextDate', { date: formatDate(nextDate) })
            : t('feedingDay.empty.noDate')
        }
      >
        {onAdd && <Button label={t('feedingDay.empty.add')} onPress={onAdd} />}
      </EmptyState>
      <LeftOutNote summaries={summaries} />
    </ScrollContent>
  );
}
