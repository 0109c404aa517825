import { toLocalDate } from '../../utils/dates';
import { roundToDecimals } from '../../utils/numbers';
import { toCelsius } from '../../utils/temperature';
import { normalizeText } from '../../utils/text';
import { TEMPERATURE_UNITS } from '../recordTypes';
import { getColumnName } from './csvTable';
import {
  parseDay,
  parsePeriodStart,
  parseTimeOnDate,
  splitDateTime,
} from './dateCells';
import { ImportError } from './ImportError';
import { convertToGrams, parseQuantity } from './numberCells';
import { findUnitInText, GRAMS_PER_UNIT } from './units';
import { foldCharacters, listMainTerms } from './vocabulary';

const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/?a|null|unknown)$/i;
const ISO_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;
const LONG_TEXT_PATTERN = /^([^]{40})[^]+$/;
const MIDNIGHT_PATTERN = /^00:00(?![:\d.]*[1-9])/;

/**
 * Returns functions that read one field of one row as a typed value. Each
 * returns null for a blank cell and throws ImportError for an unreadable one.
 */
export function createRowReader(table, { columns }, format) {
  const headerUnits = table.headers.map(findUnitInText);

  const hasColumn = field => field in columns;
  const readCell = (row, field) => row.cells[columns[field]] ?? '';
  const readText = (row, field) => readCell(row, field).trim();

  /** Like readText, but a placeholder such as "n/a" counts as blank. */
  function readValue(row, field) {
    const text = readText(row, field);
    return text === '' || PLACEHOLDER_PATTERN.test(text) ? null : text;
  }

  /** Like readValue, for text that is parsed instead of being stored. */
  function readToken(row, field) {
    // Most cells of an export are empty, so they are dismissed first.
    const text = row.cells[columns[field]] ? readValue(row, field) : null;
    return text && foldCharacters(text);
  }

  function createCellError(reason, row, field, params) {
    return new ImportError(`csv.rowErrors.${reason}`, {
      column: getColumnName(table, columns[field]),
      text: readText(row, field).replace(LONG_TEXT_PATTERN, '$1…'),
      ...params,
    });
  }

  /** Wraps `parseText`, which returns null for text that it cannot read. */
  function defineReader(reason, parseText) {
    return (row, field) => {
      const text = readToken(row, field);
      const value = text && parseText(text, row, field);
      if (text && (value ?? null) === null) {
        throw createCellError(reason, row, field);
      }
      return value;
    };
  }

  /** Returns the unit given by the column's header or the row's unit cell. */
  function findStatedUnit(row, field) {
    const usesUnitCell = ['grams', 'warmC', 'coolC'].includes(field);
    const unitText = usesUnitCell ? readValue(row, 'unit') : null;
    return unitText
      ? findUnitInText(unitText) ?? unitText
      : headerUnits[columns[field]];
  }

  function parseInstant(text, timeColumnText) {
    const { dayText, timeText } = splitDateTime(text);
    const date = parseDay(dayText, format.dateOrder);
    return date && parseTimeOnDate(timeColumnText || timeText || '0:00', date);
  }

  function parseDate(text) {
    const { dayText, timeText } = splitDateTime(text);
    // Other trackers write a plain date as midnight UTC.
    if (timeText === '' || MIDNIGHT_PATTERN.test(timeText)) {
      return parseDay(dayText, format.dateOrder);
    }
    const instant = parseInstant(text);
    return instant && toLocalDate(instant);
  }

  function parseIsoInstant(text, row) {
    if (ISO_INSTANT_PATTERN.test(text) && new Date(text).toJSON() === text) {
      return text;
    }
    const timeText = readToken(row, 'time');
    if (timeText && !parseTimeOnDate(timeText, '2000-01-01')) {
      throw createCellError('time', row, 'time');
    }
    return parseInstant(text, timeText)?.toISOString();
  }

  function parseGrams(text, row, field) {
    const quantity = parseQuantity(text);
    const defaultUnit = field === 'grams' ? format.weightUnit : 'g';
    const unit = quantity?.unit ?? findStatedUnit(row, field) ?? defaultUnit;
    if (!quantity || !Object.keys(GRAMS_PER_UNIT).includes(unit)) {
      return null;
    }
    if (unit !== 'g') {
      return convertToGrams(quantity.value, unit);
    }
    if (!quantity.ambiguousMark) {
      return quantity.value;
    }
    return format.separatorRole === 'thousands'
      ? Math.round(quantity.value * 1000)
      : roundToDecimals(quantity.value, 2);
  }

  function parseCelsius(text, row, field) {
    const quantity = parseQuantity(text);
    const unit =
      quantity?.unit ?? findStatedUnit(row, field) ?? format.temperatureUnit;
    return quantity && TEMPERATURE_UNITS.includes(unit)
      ? toCelsius(quantity.value, unit)
      : null;
  }

  function parsePercent(text, row, field) {
    const quantity = parseQuantity(text);
    if (!quantity || (quantity.unit ?? '%') !== '%') {
      return null;
    }
    // A cell shown as 60% holds 0.6, and some programs save that value.
    const isFraction = !quantity.unit && quantity.value < 1;
    return isFraction && field === 'humidity'
      ? roundToDecimals(quantity.value * 100, 1)
      : quantity.value;
  }

  function parseNumber(text) {
    const quantity = parseQuantity(text);
    return quantity?.unit === null ? quantity.value : null;
  }

  /** `terms` is a Map from each accepted spelling to its value. */
  function readTerm(row, field, terms) {
    const text = readToken(row, field);
    const value = text && terms.get(normalizeText(text).replace(/[.!]$/, ''));
    if (value === undefined) {
      const params = { terms: listMainTerms(terms).join(', ') };
      throw createCellError('term', row, field, params);
    }
    return value;
  }

  return {
    hasColumn,
    readCell,
    readText,
    readValue,
    readToken,
    findStatedUnit,
    createCellError,
    readDate: defineReader('date', parseDate),
    readHatchDate: defineReader(
      'date',
      text => parseDate(text) ?? parsePeriodStart(text),
    ),
    readInstant: defineReader('date', parseIsoInstant),
    readGrams: defineReader('weight', parseGrams),
    readCelsius: defineReader('temperature', parseCelsius),
    readPercent: defineReader('number', parsePercent),
    readNumber: defineReader('number', parseNumber),
    readTerm,
  };
}
