import { createId } from '../../utils/ids';
import { flattenHistories } from '../historyService';
import { forEachInBatches } from './forEachInBatches';
import { findRuleError } from './importEntries';
import { createLogPlanner } from './logPlanning';
import { findWeightOutliers } from './weightOutliers';

const incrementCount = (counts, name) => {
  counts[name] = (counts[name] ?? 0) + 1;
};

function skipEntry({ plan }, { rowNumber }, { key, params }) {
  plan.skippedRows.push({ rowNumber, key, params });
}

function addHabitat({ plan, habitatIds }, fields, snakeId) {
  // A copied row repeats an id, which would replace another snake's habitat.
  const id = fields.id && !habitatIds.has(fields.id) ? fields.id : createId();
  habitatIds.add(id);
  plan.records.habitats.push({ ...fields, id, snakeId });
}

function createSnake(state, fileSnake) {
  const { plan, now } = state;
  const { snakeFields, habitatFields } = fileSnake.choice;
  const snake = {
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...snakeFields,
    id: fileSnake.id ?? createId(),
  };
  plan.records.snakes.push(snake);
  addHabitat(state, habitatFields, snake.id);
  return snake.id;
}

/** Returns `{ snakeId, isNew }`, or `{ error }` if the snake's rows are skipped. */
function resolveSnake(state, fileSnake) {
  const { choice, name } = fileSnake;
  if (choice.action === 'match') {
    return { snakeId: choice.snakeId, isNew: false };
  }
  if (choice.action === 'skip') {
    const key = name ? 'csv.rowErrors.leftOut' : 'csv.rowErrors.leftOutUnnamed';
    return { error: { key, params: { name } } };
  }
  const error = findRuleError('snakes', choice.snakeFields, state);
  return error
    ? { error }
    : { snakeId: createSnake(state, fileSnake), isNew: true };
}

function countAssumptions({ plan }, { assumptions }) {
  assumptions.forEach(name => incrementCount(plan.assumptionCounts, name));
}

function planSnakeRow(state, entry, target) {
  const { firstWeight, assumptions } = entry;
  if (target.isNew) {
    countAssumptions(state, entry);
  } else if (!state.countedSnakeIds.has(target.snakeId)) {
    state.countedSnakeIds.add(target.snakeId);
    incrementCount(state.plan.duplicateCounts, 'snakes');
  }
  // A weight without a date would be added to a stored snake at every import.
  if (firstWeight && (target.isNew || !assumptions.includes('weighedToday'))) {
    const weightEntry = {
      ...entry,
      type: 'weights',
      record: firstWeight,
      assumptions: [],
    };
    planLogRow(state, weightEntry, target);
  }
}

function planHabitatRow(state, entry, { snakeId, isNew }) {
  const { plan, historiesById } = state;
  const lacksHabitat =
    historiesById.get(snakeId)?.habitat === null &&
    !plan.records.habitats.some(habitat => habitat.snakeId === snakeId);
  if (lacksHabitat) {
    addHabitat(state, entry.record, snakeId);
  } else if (!isNew) {
    incrementCount(plan.duplicateCounts, 'habitats');
  }
}

function planLogRow(state, entry, { snakeId }) {
  const { plan, planLog, weightOutliers } = state;
  const { status, log } = planLog(entry, snakeId);
  if (status === 'duplicate') {
    incrementCount(plan.duplicateCounts, entry.type);
  } else if (status !== 'new') {
    skipEntry(state, entry, { key: `csv.rowErrors.${status}` });
  } else if (weightOutliers.has(entry)) {
    const params = { number: log.grams };
    skipEntry(state, entry, { key: 'csv.rowErrors.weightOutlier', params });
  } else {
    plan.records[entry.type].push(log);
    countAssumptions(state, entry);
  }
}

const ROW_PLANNERS = { snakes: planSnakeRow, habitats: planHabitatRow };

/**
 * Decides what an import would do, given a choice for every file snake.
 * Resolves to `{ records, duplicateCounts, assumptionCounts, skippedRows }`;
 * `records` are the new ones by record type, and the counts omit zeros.
 */
export async function planImport(
  { fileSnakes, skippedRows },
  { histories, now, tempUnit, onProgress },
) {
  const plan = {
    records: flattenHistories([]),
    duplicateCounts: {},
    assumptionCounts: {},
    skippedRows: [...skippedRows],
  };
  const historiesById = new Map(
    histories.map(history => [history.snake.id, history]),
  );
  const state = {
    plan,
    now,
    tempUnit,
    historiesById,
    habitatIds: new Set(histories.map(({ habitat }) => habitat?.id)),
    countedSnakeIds: new Set(),
    weightOutliers: findWeightOutliers(fileSnakes),
  };
  const rows = fileSnakes.flatMap(fileSnake => {
    const target = resolveSnake(state, fileSnake);
    return fileSnake.entries.map(entry => ({ entry, target }));
  });
  state.planLog = await createLogPlanner(rows, state);

  function planRow({ entry, target }) {
    if (target.error) {
      skipEntry(state, entry, target.error);
    } else {
      (ROW_PLANNERS[entry.type] ?? planLogRow)(state, entry, target);
    }
  }

  await forEachInBatches(rows, planRow, onProgress);
  plan.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
