import { getColumnName } from './csvTable';
import { ImportError } from './ImportError';
import { memoize } from './memoize';
import { findUnitInText } from './units';
import { foldCharacters, listMainTerms, normalizeTerm } from './vocabulary';

const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/?a|null|unknown)$/i;
const LONG_TEXT_PATTERN = /^([^]{40})[^]+$/;
const UNIT_CELL_FIELDS = ['grams', 'warmC', 'coolC'];

/** Returns functions that read one field of one row as text. */
export function createCellReader(table, { columns }) {
  const headerUnits = table.headers.map(findUnitInText);
  const getTerm = memoize(normalizeTerm);

  const hasColumn = field => field in columns;
  const getHeader = field => getColumnName(table, columns[field]);
  const readCell = (row, field) =>
    (field in columns && row.cells[columns[field]]) || '';
  const readText = (row, field) => readCell(row, field).trim();

  /** Like readText, but null for a blank or a placeholder such as "n/a". */
  function readValue(row, field) {
    const text = readText(row, field);
    return text === '' || PLACEHOLDER_PATTERN.test(text) ? null : text;
  }

  /** Like readValue, for text that is parsed instead of being stored. */
  function readToken(row, field) {
    const text = readValue(row, field);
    return text && foldCharacters(text);
  }

  /** Returns the notes, after a line of `remarks` from other cells. */
  function readNotes(row, remarks = []) {
    const notes = readText(row, 'notes').replace(/\r\n?/g, '\n');
    return [remarks.join(', '), notes].filter(Boolean).join('\n');
  }

  function createCellError(reason, row, field, params) {
    return new ImportError(`csv.rowErrors.${reason}`, {
      column: getHeader(field),
      text: readText(row, field).replace(LONG_TEXT_PATTERN, '$1…'),
      ...params,
    });
  }

  function requireValue(row, field) {
    if (readValue(row, field) === null) {
      throw createCellError('blank', row, field);
    }
  }

  /** Returns the unit given by the row's unit cell or the column's header. */
  function findStatedUnit(row, field) {
    const usesUnitCell = 'unit' in columns && UNIT_CELL_FIELDS.includes(field);
    const unitText = usesUnitCell ? readValue(row, 'unit') : null;
    const index = columns[field];
    return unitText
      ? findUnitInText(unitText) ?? unitText
      : row.headerUnits?.[index] ?? headerUnits[index];
  }

  /** `terms` is a Map from each accepted spelling to its value. */
  function readTerm(row, field, terms) {
    const text = readToken(row, field);
    const value = text && terms.get(getTerm(text));
    if (value === undefined) {
      const params = { terms: listMainTerms(terms).join(', ') };
      throw createCellError('term', row, field, params);
    }
    return value;
  }

  return {
    hasColumn,
    getHeader,
    readCell,
    readText,
    readValue,
    readToken,
    readNotes,
    readTerm,
    requireValue,
    findStatedUnit,
    createCellError,
  };
}
