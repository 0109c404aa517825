import {
  compareLogsNewestFirst,
  createEmptyHistory,
  groupBySnakeId,
} from './historyService';
import { LOG_TYPES } from './recordTypes';
import { RuleError } from './RuleError';
import { isOpenShed } from './shedService';

/** Throws RuleError when the snake is not in `historiesById`. */
export function requireHistory(historiesById, snakeId) {
  if (!Object.hasOwn(historiesById, snakeId)) {
    throw new RuleError('validation.recordNotFound');
  }
  return historiesById[snakeId];
}

function excludeRecords(logs, excludedRecords) {
  const excludedIds = new Set(excludedRecords.map(record => record.id));
  return logs.filter(log => !excludedIds.has(log.id));
}

/**
 * Returns the histories after `put` and `remove`, which hold records keyed by
 * record type; `remove` holds logs only. Unaffected histories and logs keep
 * their references. Throws RuleError for a record without a snake and for a
 * second open shed.
 */
export function applyHistoryChanges(historiesById, { put = {}, remove = {} }) {
  const result = { ...historiesById };

  for (const snake of put.snakes ?? []) {
    result[snake.id] = { ...createEmptyHistory(), ...result[snake.id], snake };
  }

  for (const habitat of put.habitats ?? []) {
    const history = requireHistory(result, habitat.snakeId);
    result[habitat.snakeId] = { ...history, habitat };
  }

  for (const type of LOG_TYPES) {
    for (const [snakeId, removedLogs] of groupBySnakeId(remove[type] ?? [])) {
      const history = requireHistory(result, snakeId);
      const logs = excludeRecords(history[type], removedLogs);
      result[snakeId] = { ...history, [type]: logs };
    }
    for (const [snakeId, putLogs] of groupBySnakeId(put[type] ?? [])) {
      const history = requireHistory(result, snakeId);
      const logs = putLogs
        .concat(excludeRecords(history[type], putLogs))
        .sort(compareLogsNewestFirst(type));
      result[snakeId] = { ...history, [type]: logs };
    }
  }

  for (const { snakeId } of put.sheds?.filter(isOpenShed) ?? []) {
    if (result[snakeId].sheds.filter(isOpenShed).length > 1) {
      throw new RuleError('validation.openShedExists');
    }
  }

  return result;
}
