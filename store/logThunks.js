import { requireHistory } from '../services/historyChanges';
import { LOG_DATE_FIELDS } from '../services/recordTypes';
import { RuleError } from '../services/RuleError';
import { createId } from '../utils/ids';
import { undoCleared } from './collectionSlice';
import {
  selectHistoriesById,
  selectHistory,
  selectPendingUndo,
} from './selectors';
import { commitChanges, createWriteThunk } from './writeThunk';

const findStoredLog = (state, type, { id, snakeId }) =>
  selectHistory(state, snakeId)?.[type].find(log => log.id === id);

/** `operation` is 'put' or 'remove': what the undo does with `logs`. */
const createUndoState = (operation, type, logs) => ({
  pendingUndo: {
    id: createId(),
    snakeIds: logs.map(log => log.snakeId),
    changes: { [operation]: { [type]: logs } },
  },
});

/**
 * `createdAt` orders the logs of one date, so it must pass theirs even when
 * the phone's clock was set back.
 */
function getCreationTime(history, type, fields) {
  const dateField = LOG_DATE_FIELDS[type];
  const date = fields[dateField];
  const previousLog = history[type].find(log => log[dateField] <= date);
  return previousLog && previousLog[dateField] === date
    ? Math.max(Date.now(), Date.parse(previousLog.createdAt) + 1)
    : Date.now();
}

/** Each entry is `{ snakeId, ...fields }`. Resolves to the stored records. */
export const addLogs = (type, entries, { isUndoable = false } = {}) =>
  createWriteThunk(async context => {
    const historiesById = selectHistoriesById(context.getState());
    const logs = entries.map((entry, index) => {
      const history = requireHistory(historiesById, entry.snakeId);
      const createdAt = new Date(getCreationTime(history, type, entry) + index);
      return { ...entry, id: createId(), createdAt: createdAt.toISOString() };
    });
    await commitChanges(
      context,
      { put: { [type]: logs } },
      isUndoable ? createUndoState('remove', type, logs) : {},
    );
    return logs;
  });

export const updateLog = (type, record, { isUndoable = false } = {}) =>
  createWriteThunk(context => {
    const storedLog = findStoredLog(context.getState(), type, record);
    if (!storedLog) {
      throw new RuleError('validation.recordNotFound');
    }
    const log = { ...storedLog, ...record, createdAt: storedLog.createdAt };
    return commitChanges(
      context,
      { put: { [type]: [log] } },
      isUndoable ? createUndoState('put', type, [storedLog]) : {},
    );
  });

/** Deletes at once; `applyUndo` stores the record again. */
export const deleteLog = (type, record) =>
  createWriteThunk(async context => {
    const storedLog = findStoredLog(context.getState(), type, record);
    if (storedLog) {
      await commitChanges(
        context,
        { remove: { [type]: [storedLog] } },
        createUndoState('put', type, [storedLog]),
      );
    }
  });

/** After a StorageError the undo stays pending; after a RuleError it does not. */
export const applyUndo = () =>
  createWriteThunk(async context => {
    const pendingUndo = selectPendingUndo(context.getState());
    if (pendingUndo === null) {
      return;
    }
    try {
      await commitChanges(context, pendingUndo.changes, { pendingUndo: null });
    } catch (error) {
      if (error instanceof RuleError) {
        context.dispatch(undoCleared());
      }
      throw error;
    }
  });
