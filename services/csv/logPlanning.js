import { createId } from '../../utils/ids';
import { flattenHistories } from '../historyService';
import { LOG_TYPES } from '../recordTypes';
import { findOpenShed } from '../shedService';
import { createDuplicateFinder, haveSameContent } from './duplicateDetection';
import { forEachInBatches } from './forEachInBatches';
import { createShedConflictFinder } from './shedConflicts';

async function indexStoredLogs(histories) {
  const records = flattenHistories(histories);
  const logsById = {};
  for (const type of LOG_TYPES) {
    const logs = new Map();
    await forEachInBatches(records[type], log => logs.set(log.id, log));
    logsById[type] = logs;
  }
  return logsById;
}

async function findRepeatedIds(rows) {
  const seenIds = new Set();
  const repeatedIds = new Set();
  await forEachInBatches(rows, ({ entry: { record } }) =>
    (seenIds.has(record.id) ? repeatedIds : seenIds).add(record.id),
  );
  return repeatedIds;
}

/** Returns 'new', 'duplicate' or, when the row contradicts its id, 'changed'. */
function classifyLog(state, entry, log) {
  const { type, hasFileId, snake } = entry;
  const knownLog = hasFileId && state.logsById[type].get(log.id);
  if (knownLog && haveSameContent(type, knownLog, log)) {
    return 'duplicate';
  }
  // A row that was copied in a spreadsheet and then edited repeats an id.
  if (knownLog && !state.repeatedIds.has(log.id)) {
    return 'changed';
  }
  const isIdConclusive = hasFileId && !knownLog && snake.id === log.snakeId;
  return !isIdConclusive && state.claimStoredLog(type, log)
    ? 'duplicate'
    : 'new';
}

const isOpenShed = (type, log) => type === 'sheds' && log.endDate === null;

function findConflict(state, { type, hasFileId }, log) {
  const conflict =
    type === 'sheds' && !hasFileId ? state.findShedConflict(log) : null;
  const isSecondOpenShed =
    isOpenShed(type, log) && state.snakeIdsInShed.has(log.snakeId);
  return conflict ?? (isSecondOpenShed ? 'secondOpenShed' : null);
}

/**
 * Resolves to `planLog(entry, snakeId)`, which returns `{ status, log }`. The
 * status is 'new', 'duplicate' or the name of a row error. `rows` are all the
 * file's `{ entry, target }`.
 */
export async function createLogPlanner(rows, { historiesById, now }) {
  const histories = [...historiesById.values()];
  const historiesInShed = histories.filter(({ sheds }) => findOpenShed(sheds));
  const fileSheds = rows
    .filter(({ entry }) => entry.type === 'sheds')
    .map(({ entry, target }) => ({ ...entry.record, snakeId: target.snakeId }));
  const state = {
    logsById: await indexStoredLogs(histories),
    repeatedIds: await findRepeatedIds(rows),
    claimStoredLog: createDuplicateFinder(historiesById),
    findShedConflict: createShedConflictFinder(fileSheds, {
      historiesById,
      now,
    }),
    snakeIdsInShed: new Set(historiesInShed.map(({ snake }) => snake.id)),
  };

  return function planLog(entry, snakeId) {
    const { type, record } = entry;
    const log = { ...record, snakeId };
    const match = classifyLog(state, entry, log);
    const status =
      match === 'new' ? findConflict(state, entry, log) ?? match : match;
    if (status === 'new') {
      if (state.logsById[type].has(log.id)) {
        log.id = createId();
      }
      state.logsById[type].set(log.id, log);
      if (isOpenShed(type, log)) {
        state.snakeIdsInShed.add(snakeId);
      }
    }
    return { status, log };
  };
}
