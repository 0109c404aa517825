import { toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { checkEntryRules } from '../entryRules';
import { findInvalidField } from '../recordShapes';
import { LOG_DATE_FIELDS } from '../recordTypes';
import { RECORD_COLUMNS } from './exportFormat';
import { readExportRow } from './exportRows';
import { forEachInBatches } from './forEachInBatches';
import { ImportError } from './ImportError';
import { createRowReader } from './rowReader';
import { EXPORT_SHEET_TYPE } from './sheetFields';
import { readSheetRow } from './sheetRows';

// An entry is one valid row: { rowNumber, type, snake, record, hasFileId,
// assumptions, isUnitAssumed?, firstWeight? }. `snake` is what the row says about
// its snake, and `record.snakeId` is provisional until the snakes are matched.
const PROVISIONAL_SNAKE_ID = 'unmatched';

const REQUIRED_VALUE_KEYS = [
  'validation.dateRequired',
  'validation.numberRequired',
];

const createMissingValueError = (type, field) =>
  new ImportError('csv.rowErrors.missing', {
    column: RECORD_COLUMNS[type][field] ?? field,
  });

/** Returns the first entry rule that `fields` break as an ImportError, or null. */
export function findRuleError(type, fields, context) {
  const [firstError] = Object.entries(checkEntryRules(type, fields, context));
  if (!firstError) {
    return null;
  }
  // A form shows these messages beside their field; a list of rows must name it.
  const [field, { key, params }] = firstError;
  if (REQUIRED_VALUE_KEYS.includes(key)) {
    return createMissingValueError(type, field);
  }
  return key === 'validation.tooLong'
    ? new ImportError(`csv.rowErrors.tooLong.${field}`, params)
    : new ImportError(key, params);
}

function buildRecord(type, fields, createdAt, context) {
  const ruleError = findRuleError(type, fields, context);
  if (ruleError) {
    throw ruleError;
  }
  const record = { ...fields, id: fields.id || createId() };
  if (type === 'snakes') {
    record.updatedAt ??= createdAt;
  } else {
    record.snakeId = PROVISIONAL_SNAKE_ID;
  }
  if (type !== 'habitats') {
    record.createdAt ??= createdAt;
  }
  const invalidField = findInvalidField(type, record);
  if (invalidField) {
    throw createMissingValueError(type, invalidField);
  }
  return record;
}

function buildEntry(content, row, context) {
  const {
    type,
    snake,
    fields,
    weight,
    assumptions = [],
    isUnitAssumed,
  } = content;
  const createdAt =
    fields.createdAt ?? new Date(context.firstTime + row.number).toISOString();
  const weightFields = weight && {
    ...weight,
    date: weight.date ?? toLocalDate(context.now),
  };
  return {
    rowNumber: row.number,
    type,
    snake,
    record: buildRecord(type, fields, createdAt, context),
    hasFileId: Boolean(fields.id),
    firstWeight:
      weight && buildRecord('weights', weightFields, createdAt, context),
    assumptions,
    isUnitAssumed,
  };
}

/** An unquoted comma, as in 93,5, shifts every later value of its row. */
function checkCellCount(row, headers) {
  for (let index = headers.length; index < row.cells.length; index++) {
    if (row.cells[index].trim() !== '') {
      throw new ImportError('csv.rowErrors.tooManyCells');
    }
  }
}

function isNewestFirst(entries, dateField) {
  const datesByName = new Map();
  let balance = 0;
  for (const { snake, record } of entries) {
    const date = record[dateField];
    const previousDate = datesByName.get(snake.name) ?? date;
    balance += Number(previousDate > date) - Number(previousDate < date);
    datesByName.set(snake.name, date);
  }
  return balance > 0;
}

/** Logs of one date sort by createdAt, which must follow the sheet's direction. */
function reverseCreationOrder(entries) {
  const instants = entries.map(({ record }) => record.createdAt);
  for (const { record } of entries) {
    record.createdAt = instants.pop();
  }
}

/**
 * Reads every row of `table` and resolves to `{ entries, skippedRows }`. A
 * skipped row is `{ rowNumber, key, params }`; `t(key, params)` is its reason.
 */
export async function readEntries(
  { table, layout, format },
  { now, tempUnit, onProgress },
) {
  const reader = createRowReader(table, layout, format);
  const { sheetType } = layout;
  const readRow =
    sheetType === EXPORT_SHEET_TYPE ? readExportRow : readSheetRow;
  // createdAt rises by 1 ms a row and ends at `now`, so later rows sort later.
  const firstTime = now.getTime() - table.rows.at(-1).number;
  const context = { now, tempUnit, firstTime };
  const entries = [];
  const skippedRows = [];

  function readEntry(row) {
    try {
      if (row.isInOtherTable) {
        throw new ImportError('csv.rowErrors.otherTable');
      }
      checkCellCount(row, table.headers);
      entries.push(buildEntry(readRow(reader, row, sheetType), row, context));
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      const { key, params } = error;
      skippedRows.push({ rowNumber: row.number, key, params });
    }
  }

  await forEachInBatches(table.rows, readEntry, onProgress);
  const dateField = LOG_DATE_FIELDS[sheetType];
  if (dateField && isNewestFirst(entries, dateField)) {
    reverseCreationOrder(entries);
  }
  return { entries, skippedRows };
}
