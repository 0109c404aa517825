import { addDays, parseLocalDate, toLocalDate } from '../utils/dates';
import { compareNames } from '../utils/text';
import { findEarliestOfferDate } from './feedingScheduleService';

// iOS keeps 64 pending notifications, and the Android library 50.
const MAX_REMINDER_COUNT = 50;
const MAX_NAMED_SNAKE_COUNT = 4;

/** Returns the Date of the local `reminderTime` (HH:mm) on `date`. */
export function getReminderInstant(date, reminderTime) {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const instant = parseLocalDate(date);
  instant.setHours(hours, minutes);
  return instant;
}

/** Returns the local time of the Date `instant` as HH:mm. */
export const toReminderTime = instant =>
  [instant.getHours(), instant.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

function getFirstPossibleDate(reminderTime, now) {
  const today = toLocalDate(now);
  return getReminderInstant(today, reminderTime) > now
    ? today
    : addDays(today, 1);
}

const listDueSnakeNames = (summaries, date) =>
  summaries
    .filter(
      ({ feedingSchedule: { isPaused, nextOfferDate } }) =>
        !isPaused && nextOfferDate !== null && nextOfferDate <= date,
    )
    .map(({ history }) => history.snake.name);

/**
 * Returns one `{ date, timestamp, snakeNames }` a day from the first day on
 * which a snake is due. It assumes that nothing more is logged, because the
 * reminders must fire while the app is closed.
 */
export function computeReminderSchedule(summaries, reminderTime, now) {
  const earliestOfferDate = findEarliestOfferDate(
    summaries.map(summary => summary.feedingSchedule),
  );
  if (reminderTime === null || earliestOfferDate === null) {
    return [];
  }
  const firstPossibleDate = getFirstPossibleDate(reminderTime, now);
  const startDate =
    earliestOfferDate > firstPossibleDate
      ? earliestOfferDate
      : firstPossibleDate;
  const summariesByName = [...summaries].sort((first, second) =>
    compareNames(first.history.snake.name, second.history.snake.name),
  );

  return Array.from({ length: MAX_REMINDER_COUNT }, (_value, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      date,
      timestamp: getReminderInstant(date, reminderTime).getTime(),
      snakeNames: listDueSnakeNames(summariesByName, date),
    };
  });
}

function describeDueSnakes(snakeNames, t) {
  if (snakeNames.length === 1) {
    return t('reminders.notification.oneSnake', { name: snakeNames[0] });
  }
  if (snakeNames.length <= MAX_NAMED_SNAKE_COUNT) {
    return t('reminders.notification.severalSnakes', {
      names: snakeNames.slice(0, -1).join(', '),
      lastName: snakeNames[snakeNames.length - 1],
    });
  }
  const firstNames = snakeNames.slice(0, MAX_NAMED_SNAKE_COUNT - 1);
  return t('reminders.notification.manySnakes', {
    names: firstNames.join(', '),
    otherCount: snakeNames.length - firstNames.length,
  });
}

export const createNotification = ({ date, timestamp, snakeNames }, t) => ({
  id: `feeding-${date}`,
  timestamp,
  title: t('reminders.notification.title'),
  body: describeDueSnakes(snakeNames, t),
});
