import { createId } from '../../utils/ids';
import { flattenHistories } from '../historyService';
import { LOG_TYPES } from '../recordTypes';
import { findOpenShed } from '../shedService';
import { createDuplicateFinder, haveSameContent } from './duplicateDetection';
import { forEachInBatches } from './forEachInBatches';
import { findRuleError } from './importEntries';

const increment = (counts, name) => {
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

function planSnakeRow({ plan }, entry, { snakeId, isNew }) {
  if (!isNew) {
    increment(plan.duplicateCounts, 'snakes');
  } else if (entry.firstWeight) {
    plan.records.weights.push({ ...entry.firstWeight, snakeId });
    if (entry.assumption) {
      increment(plan.assumptionCounts, entry.assumption);
    }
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
    increment(plan.duplicateCounts, 'habitats');
  }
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

function planLogRow(state, entry, { snakeId }) {
  const { plan, logsById, snakeIdsInShed } = state;
  const { type, record, assumption } = entry;
  const log = { ...record, snakeId };
  const status = classifyLog(state, entry, log);
  const isOpenShed = type === 'sheds' && log.endDate === null;

  if (status === 'duplicate') {
    increment(plan.duplicateCounts, type);
  } else if (status === 'changed') {
    skipEntry(state, entry, { key: 'csv.rowErrors.changed' });
  } else if (isOpenShed && snakeIdsInShed.has(snakeId)) {
    skipEntry(state, entry, { key: 'csv.rowErrors.secondOpenShed' });
  } else {
    if (logsById[type].has(log.id)) {
      log.id = createId();
    }
    logsById[type].set(log.id, log);
    plan.records[type].push(log);
    if (isOpenShed) {
      snakeIdsInShed.add(snakeId);
    }
    if (assumption) {
      increment(plan.assumptionCounts, assumption);
    }
  }
}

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

async function findRepeatedIds(fileSnakes) {
  const entries = fileSnakes.flatMap(fileSnake => fileSnake.entries);
  const seenIds = new Set();
  const repeatedIds = new Set();
  await forEachInBatches(entries, ({ record }) =>
    (seenIds.has(record.id) ? repeatedIds : seenIds).add(record.id),
  );
  return repeatedIds;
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
  const historiesInShed = histories.filter(({ sheds }) => findOpenShed(sheds));
  const state = {
    plan,
    now,
    tempUnit,
    historiesById,
    habitatIds: new Set(histories.map(({ habitat }) => habitat?.id)),
    logsById: await indexStoredLogs(histories),
    repeatedIds: await findRepeatedIds(fileSnakes),
    claimStoredLog: createDuplicateFinder(historiesById),
    snakeIdsInShed: new Set(historiesInShed.map(({ snake }) => snake.id)),
  };
  const rows = fileSnakes.flatMap(fileSnake => {
    const target = resolveSnake(state, fileSnake);
    return fileSnake.entries.map(entry => ({ entry, target }));
  });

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
