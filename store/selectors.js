import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  compareEventsNewestFirst,
  listLatestEvents,
} from '../services/activityService';
import { computeFeedingSchedule } from '../services/feedingScheduleService';
import { flattenHistories } from '../services/historyService';
import {
  computeRecommendations,
  getStatus,
} from '../services/recommendationService';
import { parseLocalDate } from '../utils/dates';

const RECENT_EVENT_COUNT = 10;
const STATUS_ORDER = ['critical', 'warn', 'ok'];

export const selectLoadStatus = state => state.collection.status;
export const selectSettings = state => state.collection.settings;
export const selectPendingUndo = state => state.collection.pendingUndo;
export const selectToday = state => state.clock.today;
export const selectHistoriesById = state => state.collection.historiesById;
const selectSnakeIds = state => state.collection.snakeIds;

export const selectHistory = (state, snakeId) =>
  selectHistoriesById(state)[snakeId];

/** Every history, archived ones included, in name order. */
export const selectHistories = createSelector(
  [selectSnakeIds, selectHistoriesById],
  (snakeIds, historiesById) => snakeIds.map(id => historiesById[id]),
);

export const selectActiveHistories = createSelector(
  [selectHistories],
  histories => histories.filter(history => history.snake.archive === null),
);

export const selectArchivedHistories = createSelector(
  [selectHistories],
  histories => histories.filter(history => history.snake.archive !== null),
);

export const selectSnapshot = createSelector(
  [selectHistories, selectSettings],
  (histories, settings) => ({ records: flattenHistories(histories), settings }),
);

// These caches are keyed by history, so a write recomputes only its own snakes.

const getLatestEvents = weakMapMemoize(listLatestEvents);

const getSummary = weakMapMemoize((history, today) => {
  const recommendations = computeRecommendations(
    history,
    parseLocalDate(today),
  );
  return {
    history,
    recommendations,
    status: getStatus(recommendations),
    feedingSchedule: computeFeedingSchedule(history, today),
    lastEventDate: getLatestEvents(history, 1)[0]?.date ?? null,
  };
});

export function selectSummary(state, snakeId) {
  const history = selectHistory(state, snakeId);
  return history && getSummary(history, selectToday(state));
}

const selectSummariesByStatus = createSelector(
  [selectActiveHistories, selectToday],
  (histories, today) => {
    const summariesByStatus = { critical: [], warn: [], ok: [] };
    histories.forEach(history => {
      const summary = getSummary(history, today);
      summariesByStatus[summary.status].push(summary);
    });
    return summariesByStatus;
  },
);

/** Red, then yellow, then green; each in name order. */
export const selectActiveSummaries = createSelector(
  [selectSummariesByStatus],
  summaries => STATUS_ORDER.flatMap(status => summaries[status]),
);

export const selectStatusCounts = createSelector(
  [selectSummariesByStatus],
  ({ critical, warn, ok }) => ({
    critical: critical.length,
    warn: warn.length,
    ok: ok.length,
  }),
);

/** The newest events of the active snakes, as `{ type, record, snake, date }`. */
export const selectRecentActivity = createSelector(
  [selectActiveHistories, selectHistoriesById],
  (histories, historiesById) =>
    // The newest N events all belong to the N most recently logged snakes.
    histories
      .flatMap(history => getLatestEvents(history, 1))
      .sort(compareEventsNewestFirst)
      .slice(0, RECENT_EVENT_COUNT)
      .flatMap(({ snake }) =>
        getLatestEvents(historiesById[snake.id], RECENT_EVENT_COUNT),
      )
      .sort(compareEventsNewestFirst)
      .slice(0, RECENT_EVENT_COUNT)
      .map(({ type, record, snake, date }) => ({ type, record, snake, date })),
);
