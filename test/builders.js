import { DEFAULT_SETTINGS, RECORD_TYPES } from '../services/recordTypes';
import { addDays, toLocalDate } from '../utils/dates';

/** Local noon on Monday 15 June 2026. */
export const NOW = new Date(2026, 5, 15, 12);
export const TODAY = toLocalDate(NOW);
export const SNAKE_ID = 'snake-1';

export const getDateDaysAgo = dayCount => addDays(TODAY, -dayCount);

/** Returns 08:00 local time, `dayCount` days before TODAY, as an ISO instant. */
export const getInstantDaysAgo = dayCount =>
  new Date(2026, 5, 15 - dayCount, 8).toISOString();

let logCount = 0;

// Each log has a later createdAt than every log built before it.
function buildLog(idPrefix, fields) {
  logCount += 1;
  return {
    id: `${idPrefix}-${logCount}`,
    snakeId: SNAKE_ID,
    createdAt: new Date(Date.UTC(2026, 0, 1) + logCount).toISOString(),
    ...fields,
  };
}

export const buildSnake = overrides => ({
  id: SNAKE_ID,
  name: 'Ember',
  speciesId: 'corn-snake',
  speciesName: '',
  sex: 'unknown',
  hatchDate: null,
  photoUri: null,
  morph: '',
  rack: '',
  feedingPause: null,
  archive: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...overrides,
});

export const buildHabitat = ({ snakeId = SNAKE_ID, ...overrides } = {}) => ({
  id: `habitat-of-${snakeId}`,
  snakeId,
  warmMinC: 29,
  warmMaxC: 32,
  coolMinC: 21,
  coolMaxC: 25,
  humidityMin: 40,
  humidityMax: 60,
  feedIntervalDays: 7,
  enclosureNote: '',
  ...overrides,
});

/** By default, a reading from this morning with every value in range. */
export const buildReading = overrides =>
  buildLog('reading', {
    takenAt: getInstantDaysAgo(0),
    warmC: 30,
    coolC: 23,
    humidity: 50,
    ...overrides,
  });

export const buildWeight = overrides =>
  buildLog('weight', { date: TODAY, grams: 200, ...overrides });

export const buildFeeding = overrides =>
  buildLog('feeding', {
    date: TODAY,
    preyType: 'mouse',
    preyStage: 'hopper',
    preyGrams: null,
    preyCount: 1,
    outcome: 'accepted',
    notes: '',
    ...overrides,
  });

export const buildShed = overrides =>
  buildLog('shed', {
    startDate: getDateDaysAgo(10),
    endDate: getDateDaysAgo(2),
    quality: 'complete',
    resolvedDate: null,
    notes: '',
    ...overrides,
  });

export const buildOpenShed = overrides =>
  buildShed({ endDate: null, quality: null, ...overrides });

export const buildHealthNote = overrides =>
  buildLog('health-note', {
    date: TODAY,
    kind: 'vetVisit',
    notes: 'Annual check',
    ...overrides,
  });

export const BUILDERS = {
  snakes: buildSnake,
  habitats: buildHabitat,
  readings: buildReading,
  weights: buildWeight,
  feedings: buildFeeding,
  sheds: buildShed,
  healthNotes: buildHealthNote,
};

/**
 * Builds one snake with its records; by default it has no recommendation.
 * `snake` and `habitat` are overrides. Pass each log newest first.
 */
export function buildHistory({
  snake: snakeOverrides,
  habitat,
  readings = [buildReading()],
  weights = [],
  feedings = [],
  sheds = [],
  healthNotes = [],
} = {}) {
  const snake = buildSnake(snakeOverrides);
  const assignSnake = logs => logs.map(log => ({ ...log, snakeId: snake.id }));
  return {
    snake,
    habitat:
      habitat === null ? null : buildHabitat({ ...habitat, snakeId: snake.id }),
    readings: assignSnake(readings),
    weights: assignSnake(weights),
    feedings: assignSnake(feedings),
    sheds: assignSnake(sheds),
    healthNotes: assignSnake(healthNotes),
  };
}

/** Flattens `histories` to the `{ records, settings }` form that is stored. */
export function buildSnapshot(histories = [], settings = {}) {
  const records = Object.fromEntries(
    RECORD_TYPES.map(type => [
      type,
      histories.flatMap(history => history[type] ?? []),
    ]),
  );
  records.snakes = histories.map(history => history.snake);
  records.habitats = histories.flatMap(history => history.habitat ?? []);
  return { records, settings: { ...DEFAULT_SETTINGS, ...settings } };
}
