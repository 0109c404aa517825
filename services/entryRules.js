import { toLocalDate } from '../utils/dates';
import { toDisplayTemperature } from '../utils/temperature';

// An import runs these rules on up to 200,000 rows, so dates are compared as
// strings. Each check returns an error, { key, params? }, or null.

const NAME_MAX_LENGTH = 30;
const SPECIES_NAME_MAX_LENGTH = 60;
const MORPH_MAX_LENGTH = 100;
const RACK_MAX_LENGTH = 30;
const ENCLOSURE_NOTE_MAX_LENGTH = 100;
const NOTES_MAX_LENGTH = 2000;
const EARLIEST_YEAR = 1900;

export const HABITAT_TEMPERATURE_LIMITS = { min: 10, max: 45 };
const READING_TEMPERATURE_LIMITS = { min: 0, max: 60 };
const HUMIDITY_LIMITS = { min: 0, max: 100 };
const FEED_INTERVAL_LIMITS = { min: 1, max: 60 };
const WEIGHT_LIMITS = { min: 1, max: 20000 };
const PREY_WEIGHT_LIMITS = { min: 0.1, max: 20000 };
const PREY_COUNT_LIMITS = { min: 1, max: 99 };

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

export function createError(name, params) {
  const key = `validation.${name}`;
  return params ? { key, params } : { key };
}

export const isWithinLimits = (value, { min, max }) =>
  value >= min && value <= max;

function checkLength(text, max) {
  // Array.from counts an emoji as one character; `length` counts it as two.
  const isTooLong = text.length > max && Array.from(text).length > max;
  return isTooLong ? createError('tooLong', { max }) : null;
}

function checkRequiredText(text, max, errorName) {
  return text.trim() === '' ? createError(errorName) : checkLength(text, max);
}

function checkNumber(value, limits, errorName) {
  if (value === null) {
    return createError('numberRequired');
  }
  return isWithinLimits(value, limits) ? null : createError(errorName, limits);
}

function checkOptionalNumber(value, limits, errorName) {
  return value === null ? null : checkNumber(value, limits, errorName);
}

function checkInteger(value, limits, errorName) {
  return (
    checkNumber(value, limits, errorName) ??
    (Number.isInteger(value) ? null : createError(errorName, limits))
  );
}

function checkTemperature(celsius, limits, errorName, tempUnit) {
  if (celsius === null) {
    return createError('numberRequired');
  }
  if (isWithinLimits(celsius, limits)) {
    return null;
  }
  return createError(errorName, {
    min: toDisplayTemperature(limits.min, tempUnit),
    max: toDisplayTemperature(limits.max, tempUnit),
    unit: `°${tempUnit}`,
    otherUnit: tempUnit === 'F' ? '°C' : '°F',
  });
}

function checkYear(dateOrInstant) {
  return parseInt(dateOrInstant, 10) < EARLIEST_YEAR
    ? createError('dateTooEarly', { year: EARLIEST_YEAR })
    : null;
}

export function checkDate(date, now) {
  if (date === null) {
    return createError('dateRequired');
  }
  return (
    checkYear(date) ??
    (date > toLocalDate(now) ? createError('dateInFuture') : null)
  );
}

function checkInstant(instant, now) {
  if (instant === null) {
    return createError('dateRequired');
  }
  // A time picker has no seconds, so the whole current minute is accepted.
  const isInFuture =
    instant.slice(0, MINUTE_PRECISION_LENGTH) >
    now.toISOString().slice(0, MINUTE_PRECISION_LENGTH);
  return (
    checkYear(instant) ?? (isInFuture ? createError('timeInFuture') : null)
  );
}

function checkRange(fields, minField, maxField, checkValue) {
  const minError = checkValue(fields[minField]);
  const maxError = checkValue(fields[maxField]);
  if (!minError && !maxError && fields[minField] > fields[maxField]) {
    const error = createError('minAboveMax');
    return { [minField]: error, [maxField]: error };
  }
  return { [minField]: minError, [maxField]: maxError };
}

function checkSnake(fields, { now }) {
  return {
    name: checkRequiredText(fields.name, NAME_MAX_LENGTH, 'nameRequired'),
    speciesName: checkLength(fields.speciesName, SPECIES_NAME_MAX_LENGTH),
    hatchDate: fields.hatchDate && checkDate(fields.hatchDate, now),
    morph: checkLength(fields.morph, MORPH_MAX_LENGTH),
    rack: checkLength(fields.rack, RACK_MAX_LENGTH),
  };
}

function checkHabitat(fields, { tempUnit }) {
  const checkSide = celsius =>
    checkTemperature(
      celsius,
      HABITAT_TEMPERATURE_LIMITS,
      'habitatTemperature',
      tempUnit,
    );
  const checkHumidity = percent =>
    checkNumber(percent, HUMIDITY_LIMITS, 'humidity');
  return {
    ...checkRange(fields, 'warmMinC', 'warmMaxC', checkSide),
    ...checkRange(fields, 'coolMinC', 'coolMaxC', checkSide),
    ...checkRange(fields, 'humidityMin', 'humidityMax', checkHumidity),
    feedIntervalDays: checkInteger(
      fields.feedIntervalDays,
      FEED_INTERVAL_LIMITS,
      'feedInterval',
    ),
    enclosureNote: checkLength(fields.enclosureNote, ENCLOSURE_NOTE_MAX_LENGTH),
  };
}

function checkReadingTemperature(celsius, tempUnit) {
  return celsius === null
    ? null
    : checkTemperature(
        celsius,
        READING_TEMPERATURE_LIMITS,
        'readingTemperature',
        tempUnit,
      );
}

function checkReading({ takenAt, warmC, coolC, humidity }, { now, tempUnit }) {
  const isEmpty = warmC === null && coolC === null && humidity === null;
  return {
    takenAt: checkInstant(takenAt, now),
    warmC: checkReadingTemperature(warmC, tempUnit),
    coolC: checkReadingTemperature(coolC, tempUnit),
    humidity: checkOptionalNumber(humidity, HUMIDITY_LIMITS, 'humidity'),
    values: isEmpty ? createError('readingEmpty') : null,
  };
}

export const checkBodyWeight = grams =>
  checkNumber(grams, WEIGHT_LIMITS, 'weight');

function checkWeight({ date, grams }, { now }) {
  return { date: checkDate(date, now), grams: checkBodyWeight(grams) };
}

function checkFeeding({ date, preyGrams, preyCount, notes }, { now }) {
  return {
    date: checkDate(date, now),
    preyGrams: checkOptionalNumber(preyGrams, PREY_WEIGHT_LIMITS, 'weight'),
    preyCount: checkInteger(preyCount, PREY_COUNT_LIMITS, 'preyCount'),
    notes: checkLength(notes, NOTES_MAX_LENGTH),
  };
}

function checkShed({ startDate, endDate, quality, notes }, { now }) {
  const isFinished = endDate !== null;
  const orderError = endDate < startDate ? createError('endBeforeStart') : null;
  return {
    startDate: checkDate(startDate, now),
    endDate: isFinished ? checkDate(endDate, now) ?? orderError : null,
    quality: isFinished && !quality ? createError('qualityRequired') : null,
    notes: checkLength(notes, NOTES_MAX_LENGTH),
  };
}

function checkHealthNote({ date, notes }, { now }) {
  return {
    date: checkDate(date, now),
    notes: checkRequiredText(notes, NOTES_MAX_LENGTH, 'noteRequired'),
  };
}

const CHECKS_BY_TYPE = {
  snakes: checkSnake,
  habitats: checkHabitat,
  readings: checkReading,
  weights: checkWeight,
  feedings: checkFeeding,
  sheds: checkShed,
  healthNotes: checkHealthNote,
};

/**
 * Returns the errors of `fields`, keyed by field; {} when there is none.
 * `fields` holds parsed values: temperatures in °C, null for a blank.
 * `context` is { now: Date, tempUnit }; `tempUnit` only affects the messages.
 */
export function checkEntryRules(type, fields, context) {
  const results = CHECKS_BY_TYPE[type](fields, context);
  const errors = {};
  for (const field in results) {
    if (results[field]) {
      errors[field] = results[field];
    }
  }
  return errors;
}
