import { toLocalDate } from '../utils/dates';
import { LOG_TYPES } from './recordTypes';

// An "event" is a log with its snake: { type, record, snake, date, sortKey }.

function getEventDate(type, record) {
  switch (type) {
    case 'readings':
      return toLocalDate(record.takenAt);
    case 'sheds':
      return record.endDate ?? record.startDate;
    default:
      return record.date;
  }
}

function createEvent(type, record, snake) {
  const date = getEventDate(type, record);
  const instant = type === 'readings' ? record.takenAt : record.createdAt;
  const sortKey = [date, instant, record.createdAt, record.id].join(' ');
  return { type, record, snake, date, sortKey };
}

export function compareEventsNewestFirst(a, b) {
  return a.sortKey < b.sortKey ? 1 : -1;
}

/** Returns the snake's newest `eventCount` events, newest first. */
export function listLatestEvents(history, eventCount) {
  return LOG_TYPES.flatMap(type =>
    history[type]
      .slice(0, eventCount)
      .map(record => createEvent(type, record, history.snake)),
  )
    .sort(compareEventsNewestFirst)
    .slice(0, eventCount);
}
