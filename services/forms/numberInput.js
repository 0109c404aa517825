import { toCelsius, toDisplayTemperature } from '../../utils/temperature';
import { createError } from '../entryRules';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,250" is 1250 in one country and 1.25 in another, so neither is guessed.
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+([.,]\d{1,2})?$/;
const THOUSANDS_SEPARATOR_PATTERN = /[.,\s](?=\d{3})/g;

const WEIGHT_FIELDS = ['grams', 'preyGrams'];
const TEMPERATURE_FIELDS = [
  'warmC',
  'coolC',
  'warmMinC',
  'warmMaxC',
  'coolMinC',
  'coolMaxC',
];

/**
 * Parses typed `text`, with a decimal point or comma, to { value, error }.
 * `value` is null for blank text and NaN for text that has an error.
 */
export function parseNumberInput(text, { canReachThousands = true } = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { value: null, error: null };
  }
  if (canReachThousands && THOUSANDS_PATTERN.test(trimmedText)) {
    const number = trimmedText.replace(THOUSANDS_SEPARATOR_PATTERN, '');
    return { value: NaN, error: createError('thousandsSeparator', { number }) };
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { value: NaN, error: createError('notANumber') };
  }
  return { value: Number(trimmedText.replace(',', '.')), error: null };
}

function formatNumberInput(fieldName, value, tempUnit) {
  if (value === null) {
    return '';
  }
  const isTemperature = TEMPERATURE_FIELDS.includes(fieldName);
  return String(isTemperature ? toDisplayTemperature(value, tempUnit) : value);
}

/** Returns the text of each of `fieldNames`; blank when `fields` is null. */
export function getNumberValues(fieldNames, fields, { tempUnit }) {
  return Object.fromEntries(
    fieldNames.map(name => [
      name,
      formatNumberInput(name, fields?.[name] ?? null, tempUnit),
    ]),
  );
}

function parseNumberValue(fieldName, text, { original, tempUnit }) {
  // Converting unedited text back to °C would change the stored value.
  const originalValue = original?.[fieldName] ?? null;
  if (text === formatNumberInput(fieldName, originalValue, tempUnit)) {
    return { value: originalValue, error: null };
  }
  const { value, error } = parseNumberInput(text, {
    canReachThousands: WEIGHT_FIELDS.includes(fieldName),
  });
  const isTemperature =
    value !== null && TEMPERATURE_FIELDS.includes(fieldName);
  return { value: isTemperature ? toCelsius(value, tempUnit) : value, error };
}

/** Parses each of `fieldNames` in `values` to its stored form. */
export function parseNumberValues(fieldNames, values, context) {
  const numbers = {};
  const parseErrors = {};
  for (const name of fieldNames) {
    const { value, error } = parseNumberValue(name, values[name], context);
    numbers[name] = value;
    if (error) {
      parseErrors[name] = error;
    }
  }
  return { numbers, parseErrors };
}
