import { READING_FIELDS } from '../habitatService';
import { EXPORT_FIELDS } from './exportFormat';
import { getExportKey, isKnownHeader, parseHeader } from './headerNames';
import {
  EXPORT_SHEET_TYPE,
  getSheetFields,
  PLAIN_DATE_KEYS,
  SHEET_TYPES,
} from './sheetFields';
import { findUnitInText } from './units';

// A layout is `{ sheetType, columns }`, where `columns` maps the name of each
// matched field to a column index.

const SAMPLE_ROW_COUNT = 200;
const SHARED_FIELD_NAMES = ['name', 'animalId', 'species', 'notes'];
// Any sheet can have notes. Beside prey, a weight may well be the prey's.
const FIELD_SCORES = { notes: 0, animalId: 0, prey: 2 };
const TYPE_PENALTY = 2;
const MIN_DATES_PER_SNAKE_IN_LOG = 1.5;

function describeColumns(headers, rows) {
  const names = headers.map(parseHeader);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return names.map(({ key, outerKey, isExact }, index) => {
    // Beside "Weight (current)", "Weight (previous)" is not the weight.
    const isOutranked =
      !isExact &&
      names.some(name => name.isExact && name.outerKey === outerKey);
    const cells = sampleRows.map(row => row.cells[index]?.trim() ?? '');
    return {
      index,
      key: isOutranked ? null : key,
      unit: findUnitInText(headers[index]),
      isKnown: isKnownHeader(headers[index]),
      cells,
      values: cells.filter(Boolean),
    };
  });
}

/** Returns the columns that fit each field best; several columns are a tie. */
function findCandidates(columns, sheetType) {
  let unusedColumns = columns;
  const candidates = {};
  for (const { name, aliases, recognize } of getSheetFields(sheetType)) {
    const alias = aliases.find(key =>
      unusedColumns.some(column => column.key === key),
    );
    const matches = unusedColumns.filter(column =>
      alias ? column.key === alias : recognize?.(column, columns),
    );
    if (matches.length > 0) {
      candidates[name] = matches;
      unusedColumns = unusedColumns.filter(column => !matches.includes(column));
    }
  }
  return candidates;
}

/**
 * Returns the layout of a table when read as a sheet of `sheetType`. A field
 * that two columns fit equally well is left for the keeper to match.
 */
export function matchColumns(headers, sheetType, rows = []) {
  const candidates = findCandidates(describeColumns(headers, rows), sheetType);
  const indexes = Object.entries(candidates)
    .filter(([, matches]) => matches.length === 1)
    .map(([name, [column]]) => [name, column.index]);
  return { sheetType, columns: Object.fromEntries(indexes) };
}

function matchExportColumns(headers) {
  const keys = headers.map(getExportKey);
  const indexes = EXPORT_FIELDS.map(({ name }) => [
    name,
    keys.indexOf(getExportKey(name)),
  ]).filter(([, index]) => index !== -1);
  return { sheetType: EXPORT_SHEET_TYPE, columns: Object.fromEntries(indexes) };
}

/** Returns the names of the fields that need a column and have none. */
export function listMissingFields({ sheetType, columns }) {
  const missingFields = getSheetFields(sheetType)
    .filter(field => field.isRequired && !(field.name in columns))
    .map(field => field.name);
  const lacksValues =
    sheetType === 'readings' && !READING_FIELDS.some(name => name in columns);
  return lacksValues ? [...missingFields, 'anyReading'] : missingFields;
}

/** Tells whether names recur with different dates, as they do in a log. */
function hasRecurringNames([nameColumn], [dateColumn]) {
  const nameCount = new Set(nameColumn.cells).size;
  const pairs = nameColumn.cells.map(
    (name, index) => `${name} ${dateColumn.cells[index]}`,
  );
  return (
    nameCount > 0 &&
    new Set(pairs).size >= nameCount * MIN_DATES_PER_SNAKE_IN_LOG
  );
}

/** Any log with a name column would also pass as a list of snakes. */
function getSnakesPenalty({ snakes, weights, feedings, sheds }) {
  const dates = weights.date ?? feedings.date ?? sheds.endDate;
  if (snakes.name && dates && hasRecurringNames(snakes.name, dates)) {
    return Infinity;
  }
  // The date counted in favor of the list as the date weighed.
  const dateScore = snakes.weighDate ? 1 : 0;
  return weights.date && !snakes.sex && !snakes.hatchDate
    ? TYPE_PENALTY + dateScore
    : 0;
}

/** Feedings and sheds need only a date, so any dated sheet would pass as one. */
function getLogPenalty(candidates) {
  const hasOwnColumn = Object.entries(candidates).some(
    ([name, [column]]) =>
      !SHARED_FIELD_NAMES.includes(name) &&
      !PLAIN_DATE_KEYS.includes(column.key),
  );
  return hasOwnColumn ? 0 : TYPE_PENALTY;
}

function scoreSheetType(sheetType, candidatesByType) {
  const columns = candidatesByType[sheetType];
  const penalties = {
    snakes: getSnakesPenalty(candidatesByType),
    feedings: getLogPenalty(columns),
    sheds: getLogPenalty(columns),
  };
  const penalty =
    listMissingFields({ sheetType, columns }).length +
    (penalties[sheetType] ?? 0);
  const scores = Object.keys(columns).map(name => FIELD_SCORES[name] ?? 1);
  return scores.reduce((sum, score) => sum + score, 0) - penalty;
}

/** Returns the layout of the sheet type that fits a table best. */
export function detectLayout(headers, rows = []) {
  const exportLayout = matchExportColumns(headers);
  const exportColumns = ['record_type', 'snake_id', 'snake_name'];
  if (exportColumns.every(name => name in exportLayout.columns)) {
    return exportLayout;
  }
  const columns = describeColumns(headers, rows);
  const candidatesByType = Object.fromEntries(
    SHEET_TYPES.map(type => [type, findCandidates(columns, type)]),
  );
  const scores = SHEET_TYPES.map(type =>
    scoreSheetType(type, candidatesByType),
  );
  return matchColumns(
    headers,
    SHEET_TYPES[scores.indexOf(Math.max(...scores))],
    rows,
  );
}

/** Matches a column to `fieldName`, or to no field when that is null. */
export function assignColumn(layout, columnIndex, fieldName) {
  const otherColumns = Object.entries(layout.columns).filter(
    ([, index]) => index !== columnIndex,
  );
  const columns = Object.fromEntries(otherColumns);
  if (fieldName !== null) {
    columns[fieldName] = columnIndex;
  }
  return { ...layout, columns };
}

/** Returns the name of the field that a column is matched to, or null. */
export function findColumnField({ columns }, columnIndex) {
  return (
    Object.keys(columns).find(name => columns[name] === columnIndex) ?? null
  );
}
