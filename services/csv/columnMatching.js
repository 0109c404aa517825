import { EXPORT_FIELDS } from './exportFormat';
import { EXPORT_SHEET_TYPE, getSheetFields, SHEET_TYPES } from './sheetFields';
import { findUnit } from './units';
import { splitWords } from './vocabulary';

// A layout is `{ sheetType, columns }`, where `columns` maps the name of each
// matched field to a column index.

const FILLER_WORDS = ['in', 'deg', 'degrees', 'percent', 'pct'];
const TEMPERATURE_WORDS = ['temp', 'temperature'];
const READING_FIELD_NAMES = ['warmC', 'coolC', 'humidity'];
// Any sheet can have notes. Beside prey, a weight may well be the prey's.
const FIELD_SCORES = { notes: 0, prey: 2 };

const KNOWN_HEADERS = new Set([
  ...EXPORT_FIELDS.map(field => normalizeHeader(field.name)),
  ...SHEET_TYPES.flatMap(getSheetFields).flatMap(field => field.aliases),
]);

/** Reduces "Hot side temp (°F)" to "hotside" and "Weight in kg" to "weight". */
function normalizeHeader(header) {
  const [firstWord = '', ...otherWords] = splitWords(
    header.replace(/(.)[([].*[)\]]/, '$1'),
  );
  const isQualifier = word =>
    findUnit(word) !== null ||
    FILLER_WORDS.includes(word) ||
    TEMPERATURE_WORDS.includes(word);
  while (otherWords.length > 0 && isQualifier(otherWords.at(-1))) {
    otherWords.pop();
  }
  return firstWord + otherWords.join('');
}

export const isKnownHeader = cell => KNOWN_HEADERS.has(normalizeHeader(cell));

/** Returns the layout of `headers` when read as a sheet of `sheetType`. */
export function matchColumns(headers, sheetType) {
  const unusedHeaders = headers.map(normalizeHeader);
  const columns = {};
  for (const field of getSheetFields(sheetType)) {
    const aliases = field.aliases ?? [normalizeHeader(field.name)];
    const alias = aliases.find(name => unusedHeaders.includes(name));
    if (alias) {
      columns[field.name] = unusedHeaders.indexOf(alias);
      unusedHeaders[columns[field.name]] = null;
    }
  }
  return { sheetType, columns };
}

/** Returns the names of the fields that need a column and have none. */
export function listMissingFields({ sheetType, columns }) {
  const missingFields = getSheetFields(sheetType)
    .filter(field => field.isRequired && !(field.name in columns))
    .map(field => field.name);
  const lacksValues =
    sheetType === 'readings' &&
    !READING_FIELD_NAMES.some(name => name in columns);
  return lacksValues ? [...missingFields, 'anyReading'] : missingFields;
}

function scoreLayout(layout, headers) {
  const { sheetType, columns } = layout;
  // Any log with a name column would also pass as a list of snakes.
  const isLogReadAsSnakes =
    sheetType === 'snakes' &&
    !('sex' in columns || 'hatchDate' in columns) &&
    'date' in matchColumns(headers, 'weights').columns;
  const penalty =
    listMissingFields(layout).length + (isLogReadAsSnakes ? 2 : 0);
  const scores = Object.keys(columns).map(name => FIELD_SCORES[name] ?? 1);
  return scores.reduce((sum, score) => sum + score, 0) - penalty;
}

/** Returns the layout of the sheet type that fits `headers` best. */
export function detectLayout(headers) {
  const exportLayout = matchColumns(headers, EXPORT_SHEET_TYPE);
  const exportColumns = ['record_type', 'snake_id', 'snake_name'];
  if (exportColumns.every(name => name in exportLayout.columns)) {
    return exportLayout;
  }
  const layouts = SHEET_TYPES.map(type => matchColumns(headers, type));
  const scores = layouts.map(layout => scoreLayout(layout, headers));
  return layouts[scores.indexOf(Math.max(...scores))];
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
