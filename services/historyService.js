import { LOG_DATE_FIELDS, LOG_TYPES } from './recordTypes';

// A "history" is one snake with its habitat and its logs, each newest first.

/** Orders by the log's date field, then `createdAt`, then `id`. */
export function compareLogsNewestFirst(type) {
  const dateField = LOG_DATE_FIELDS[type];
  return (a, b) => {
    const dateA = a[dateField];
    const dateB = b[dateField];
    if (dateA > dateB) {
      return -1;
    }
    if (dateA < dateB) {
      return 1;
    }
    if (a.createdAt !== b.createdAt) {
      return a.createdAt < b.createdAt ? 1 : -1;
    }
    return a.id < b.id ? 1 : -1;
  };
}

export function createEmptyHistory(snake) {
  return {
    snake,
    habitat: null,
    ...Object.fromEntries(LOG_TYPES.map(type => [type, []])),
  };
}

/** Returns a Map from `snakeId` to that snake's `records`, in their order. */
export function groupBySnakeId(records) {
  const groups = new Map();
  records.forEach(record => {
    const group = groups.get(record.snakeId);
    if (group) {
      group.push(record);
    } else {
      groups.set(record.snakeId, [record]);
    }
  });
  return groups;
}

/** Returns histories keyed by snake id. Records without a snake are omitted. */
export function groupRecordsBySnake(records) {
  const histories = records.snakes.map(createEmptyHistory);

  const habitatsBySnakeId = groupBySnakeId(records.habitats);
  for (const history of histories) {
    history.habitat = habitatsBySnakeId.get(history.snake.id)?.pop() ?? null;
  }

  for (const type of LOG_TYPES) {
    const logsBySnakeId = groupBySnakeId(records[type]);
    const compareLogs = compareLogsNewestFirst(type);
    for (const history of histories) {
      const logs = logsBySnakeId.get(history.snake.id) ?? [];
      history[type] = logs.sort(compareLogs);
    }
  }

  return Object.fromEntries(
    histories.map(history => [history.snake.id, history]),
  );
}

/** Returns the records of `histories`, keyed by record type. */
export function flattenHistories(histories) {
  return {
    snakes: histories.map(history => history.snake),
    habitats: histories.flatMap(history => history.habitat ?? []),
    ...Object.fromEntries(
      LOG_TYPES.map(type => [
        type,
        histories.flatMap(history => history[type]),
      ]),
    ),
  };
}
