import { toLocalDate } from '../../utils/dates';
import { roundToDecimals } from '../../utils/numbers';
import { toCelsius } from '../../utils/temperature';
import { TEMPERATURE_UNITS } from '../recordTypes';
import { createCellReader } from './cellReader';
import {
  parseDay,
  parsePeriodStart,
  parseTimeOnDate,
  splitDateTime,
} from './dateCells';
import { memoize } from './memoize';
import { convertToGrams, parseQuantity } from './numberCells';
import { isWeightUnit } from './units';

const ISO_INSTANT_PATTERN =
  /^\d{4}-\d{2}-\d{2}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;
const MIDNIGHT_PATTERN = /^00:00(?![:\d.]*[1-9])/;

/**
 * Extends the cell reader with functions that read a typed value. Each
 * returns null for a blank cell and throws ImportError for an unreadable one.
 */
export function createRowReader(table, layout, format) {
  const cellReader = createCellReader(table, layout);
  const { readToken, findStatedUnit, createCellError } = cellReader;
  const getQuantity = memoize(parseQuantity);
  const getDay = memoize(dayText => parseDay(dayText, format.dateOrder));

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

  function parseInstant(text, timeColumnText) {
    const { dayText, timeText } = splitDateTime(text);
    const date = getDay(dayText);
    return date && parseTimeOnDate(timeColumnText || timeText || '0:00', date);
  }

  function parseDate(text) {
    const { dayText, timeText } = splitDateTime(text);
    // Other trackers write a plain date as midnight UTC.
    if (timeText === '' || MIDNIGHT_PATTERN.test(timeText)) {
      return getDay(dayText);
    }
    const instant = parseInstant(text);
    return instant && toLocalDate(instant);
  }

  function parseIsoInstant(text, row) {
    if (
      ISO_INSTANT_PATTERN.test(text) &&
      getDay(text.slice(0, ISO_DATE_LENGTH))
    ) {
      return text;
    }
    const timeText = readToken(row, 'time');
    if (timeText && !parseTimeOnDate(timeText, '2000-01-01')) {
      throw createCellError('time', row, 'time');
    }
    return parseInstant(text, timeText)?.toISOString();
  }

  function parseGrams(text, row, field) {
    const quantity = getQuantity(text);
    const defaultUnit = field === 'grams' ? format.weightUnit : 'g';
    const unit = quantity?.unit ?? findStatedUnit(row, field) ?? defaultUnit;
    if (!quantity || !isWeightUnit(unit)) {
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
    const quantity = getQuantity(text);
    const unit =
      quantity?.unit ?? findStatedUnit(row, field) ?? format.temperatureUnit;
    return quantity && TEMPERATURE_UNITS.includes(unit)
      ? toCelsius(quantity.value, unit)
      : null;
  }

  function parsePercent(text, row, field) {
    const quantity = getQuantity(text);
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
    const quantity = getQuantity(text);
    return quantity?.unit === null ? quantity.value : null;
  }

  /** Tells whether the cell, its header or the row names the value's unit. */
  function hasUnit(row, field) {
    const quantity = getQuantity(readToken(row, field) ?? '');
    return Boolean(quantity?.unit ?? findStatedUnit(row, field));
  }

  return {
    ...cellReader,
    hasUnit,
    readDate: defineReader('date', memoize(parseDate)),
    readHatchDate: defineReader(
      'date',
      text => parseDate(text) ?? parsePeriodStart(text),
    ),
    readInstant: defineReader('date', parseIsoInstant),
    readGrams: defineReader('weight', parseGrams),
    readCelsius: defineReader('temperature', parseCelsius),
    readPercent: defineReader('number', parsePercent),
    readNumber: defineReader('number', parseNumber),
  };
}
