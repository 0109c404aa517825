import { roundToDecimals } from '../../utils/numbers';
import { LOG_TYPES } from '../recordTypes';

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const roundValue = value => (value === null ? '' : roundToDecimals(value, 1));

// Two logs of one snake with equal keys describe the same event.
const CONTENT_KEYS = {
  readings: ({ takenAt, warmC, coolC, humidity }) => [
    takenAt.slice(0, MINUTE_PRECISION_LENGTH),
    roundValue(warmC),
    roundValue(coolC),
    roundValue(humidity),
  ],
  weights: ({ date, grams }) => [date, roundValue(grams)],
  feedings: log => [
    log.date,
    log.preyType,
    log.preyStage,
    log.preyCount,
    log.outcome,
  ],
  // A sheet often has only the day on which the skin came off.
  sheds: ({ startDate, endDate }) => [endDate ?? `open since ${startDate}`],
  healthNotes: ({ date, kind, notes }) => [date, kind, notes],
};

const getContentKey = (type, log) => CONTENT_KEYS[type](log).join('|');

export const haveSameContent = (type, firstLog, secondLog) =>
  firstLog.snakeId === secondLog.snakeId &&
  getContentKey(type, firstLog) === getContentKey(type, secondLog);

/**
 * Returns `claimStoredLog(type, log)`, which tells whether the snake already
 * has an equal log. Each stored log answers for one row only, so two identical
 * rows are both added unless both are stored.
 */
export function createDuplicateFinder(historiesById) {
  const countsByType = Object.fromEntries(
    LOG_TYPES.map(type => [type, new Map()]),
  );

  function countStoredLogs(type, snakeId) {
    const counts = new Map();
    for (const log of historiesById.get(snakeId)?.[type] ?? []) {
      const key = getContentKey(type, log);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    return counts;
  }

  return function claimStoredLog(type, log) {
    const countsBySnakeId = countsByType[type];
    if (!countsBySnakeId.has(log.snakeId)) {
      countsBySnakeId.set(log.snakeId, countStoredLogs(type, log.snakeId));
    }
    const counts = countsBySnakeId.get(log.snakeId);
    const key = getContentKey(type, log);
    const count = counts.get(key) ?? 0;
    if (count > 0) {
      counts.set(key, count - 1);
    }
    return count > 0;
  };
}
