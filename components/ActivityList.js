import { memo } from 'react';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useFormatter } from '../hooks/useFormatter';
import { describeLog } from '../services/logText';
import { selectRecentActivity } from '../store/selectors';
import AnimatedRow from './AnimatedRow';
import AppText from './AppText';
import Card from './Card';
import EmptyState from './EmptyState';
import LogRow from './LogRow';
import { LOG_APPEARANCE } from './logTypes';

const ActivityRow = memo(function ActivityRow({ type, record, snake, date }) {
  const formatter = useFormatter();
  const { today, formatTime, formatRelativeDate } = formatter;
  const showsTime = type === 'readings' && date === today;
  return (
    <LogRow
      type={type}
      record={record}
      icon={LOG_APPEARANCE[type].icon}
      title={snake.name}
      subtitle={describeLog(type, record, formatter)}
      trailing={
        <AppText variant="secondary" color="textMuted">
          {showsTime ? formatTime(record.takenAt) : formatRelativeDate(date)}
        </AppText>
      }
    />
  );
});

/** The last 10 log entries across all active snakes. */
export default function ActivityList() {
  const { t } = useFormatter();
  const events = useSelector(selectRecentActivity);

  if (events.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="time"
          title={t('overview.activity.emptyTitle')}
          message={t('overview.activity.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View testID="recent-activity">
        {events.map((event, index) => (
          <AnimatedRow
            key={`${event.type}:${event.record.id}`}
            isFirst={index === 0}
            isLast={index === events.length - 1}
          >
            <ActivityRow {...event} />
          </AnimatedRow>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}
