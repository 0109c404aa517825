import { createAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../services/recordTypes';
import { compareNames } from '../utils/text';

/** Payload: `{ status, historiesById, settings }`. */
export const collectionLoaded = createAction('collection/loaded');
/** Payload: `{ historiesById, pendingUndo }`; `pendingUndo` is optional. */
export const historiesChanged = createAction('collection/historiesChanged');
export const snakeDeleted = createAction('collection/snakeDeleted');
export const settingsChanged = createAction('collection/settingsChanged');
export const undoCleared = createAction('collection/undoCleared');

const INITIAL_STATE = {
  status: 'loading',
  settings: DEFAULT_SETTINGS,
  historiesById: {},
  // In name order. Kept in the state so that saving a log does not sort names.
  snakeIds: [],
  // null, or `{ id, snakeIds, changes }`, where `changes` reverses a write.
  pendingUndo: null,
};

function sortSnakeIds(historiesById) {
  return Object.values(historiesById)
    .map(history => history.snake)
    .sort((a, b) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1))
    .map(snake => snake.id);
}

function hasSameNames(state, historiesById) {
  return (
    state.snakeIds.length === Object.keys(historiesById).length &&
    state.snakeIds.every(
      id => state.historiesById[id].snake.name === historiesById[id].snake.name,
    )
  );
}

function removeSnake(state, snakeId) {
  const historiesById = { ...state.historiesById };
  delete historiesById[snakeId];
  const isUndoAffected = state.pendingUndo?.snakeIds.includes(snakeId);
  return {
    ...state,
    historiesById,
    snakeIds: state.snakeIds.filter(id => id !== snakeId),
    pendingUndo: isUndoAffected ? null : state.pendingUndo,
  };
}

// A plain reducer, because createSlice would deep-freeze every loaded record.
export function collectionReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case collectionLoaded.type:
      return {
        ...payload,
        snakeIds: sortSnakeIds(payload.historiesById),
        pendingUndo: null,
      };
    case historiesChanged.type:
      return {
        ...state,
        ...payload,
        snakeIds: hasSameNames(state, payload.historiesById)
          ? state.snakeIds
          : sortSnakeIds(payload.historiesById),
      };
    case snakeDeleted.type:
      return removeSnake(state, payload);
    case settingsChanged.type:
      return { ...state, settings: payload };
    case undoCleared.type:
      return { ...state, pendingUndo: null };
    default:
      return state;
  }
}
