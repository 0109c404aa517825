import { applyHistoryChanges } from '../services/historyChanges';
import { refreshClock } from './clockSlice';
import { historiesChanged } from './collectionSlice';
import { selectHistoriesById } from './selectors';

/**
 * Returns a thunk that runs `write(context)` after every earlier write has
 * updated the state. A rule checked inside `write` therefore still holds when
 * the records are stored. `write` must not await another write thunk.
 */
export function createWriteThunk(write) {
  return (dispatch, getState, { repository, deviceServices, enqueueTask }) =>
    enqueueTask(() => {
      dispatch(refreshClock());
      return write({ dispatch, getState, repository, deviceServices });
    });
}

/**
 * Checks the rules, stores `changes` and then updates the state. `undoState`
 * is `{ pendingUndo }` when the write replaces or clears the pending undo.
 */
export async function commitChanges(context, changes, undoState = {}) {
  const { dispatch, getState, repository } = context;
  const historiesById = applyHistoryChanges(
    selectHistoriesById(getState()),
    changes,
  );
  await repository.commit(changes);
  dispatch(historiesChanged({ historiesById, ...undoState }));
}
