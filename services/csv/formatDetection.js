import { DATE_ORDERS, listDateCandidates, splitDateTime } from './dateCells';
import { forEachInBatches } from './forEachInBatches';
import { GRAMS_PER_UNIT } from './units';
import { parseQuantity } from './numberCells';
import { createRowReader } from './rowReader';
import { getSheetFields } from './sheetFields';

// A reading is valid from 0 to 60 °C, which is 32 to 140 °F.
const MAX_CELSIUS = 60;
const MIN_FAHRENHEIT = 32;
// The heaviest valid snake is 20 kg, so larger values cannot be kilograms.
const MAX_KILOGRAMS = 20;

const NUMERIC_KINDS = ['weight', 'temperature', 'percent', 'number'];
const DATE_KINDS = ['date', 'instant'];
const STARTS_WITH_YEAR_PATTERN = /^\d{4}/;

/** Collects the distinct date and number cells that bear on the file's format. */
async function collectSamples(table, layout, onProgress) {
  const fields = getSheetFields(layout.sheetType).filter(
    field => field.name in layout.columns,
  );
  const dateFields = fields.filter(({ kind }) => DATE_KINDS.includes(kind));
  const numberFields = fields.filter(({ kind }) =>
    NUMERIC_KINDS.includes(kind),
  );
  const reader = createRowReader(table, layout, {});
  const dates = new Map();
  const numbers = new Map();

  function collectRow(row) {
    for (const field of dateFields) {
      const text = reader.readToken(row, field.name);
      if (text && !STARTS_WITH_YEAR_PATTERN.test(text)) {
        const { dayText } = splitDateTime(text);
        if (!dates.has(dayText)) {
          const candidates = listDateCandidates(dayText) ?? {};
          dates.set(dayText, { text: dayText, row, candidates });
        }
      }
    }
    for (const field of numberFields) {
      const text = reader.readToken(row, field.name);
      if (!text) {
        continue;
      }
      const columnUnit = reader.findStatedUnit(row, field.name);
      const key = `${field.name} ${columnUnit} ${text}`;
      if (!numbers.has(key)) {
        const quantity = parseQuantity(text);
        const unit = quantity?.unit ?? columnUnit;
        numbers.set(key, quantity && { ...quantity, unit, text, row, field });
      }
    }
  }

  await forEachInBatches(table.rows, collectRow, onProgress);
  return {
    dates: [...dates.values()],
    numbers: [...numbers.values()].filter(Boolean),
  };
}

// Each function below returns `{ value }` when the file settles the matter or
// it does not arise, and `{ sample, options }` when the keeper must answer.

function detectDateOrder({ dates }) {
  const realDates = dates.filter(
    ({ candidates }) => Object.keys(candidates).length > 0,
  );
  const commonOrders = DATE_ORDERS.filter(order =>
    realDates.every(({ candidates }) => order in candidates),
  );
  const orders = commonOrders.length > 0 ? commonOrders : DATE_ORDERS;
  const listOptions = ({ candidates }) =>
    orders
      .filter(order => order in candidates)
      .map(order => ({ value: order, result: candidates[order] }));
  const sample = realDates.find(
    date => new Set(listOptions(date).map(option => option.result)).size > 1,
  );
  return sample
    ? { sample, options: listOptions(sample) }
    : { value: orders[0] };
}

// Only grams run into the thousands: 1.250 kg and 28.125 °C are decimals.
function detectSeparatorRole({ numbers }) {
  const decimalMarks = new Set(numbers.map(number => number.decimalMark));
  const isSettled = ({ ambiguousMark }) =>
    decimalMarks.has(ambiguousMark === ',' ? '.' : ',') &&
    !decimalMarks.has(ambiguousMark);
  const sample = numbers.find(
    number =>
      number.ambiguousMark &&
      number.field.kind === 'weight' &&
      (number.unit ?? 'g') === 'g' &&
      !isSettled(number),
  );
  if (!sample) {
    return { value: 'thousands' };
  }
  const options = [
    { value: 'thousands', result: Math.round(sample.value * 1000) },
    { value: 'decimal', result: sample.value },
  ];
  return { sample, options };
}

function detectTemperatureUnit({ numbers }) {
  const temperatures = numbers.filter(
    ({ field, unit }) => field.kind === 'temperature' && unit === null,
  );
  const canBeCelsius = temperatures.every(({ value }) => value <= MAX_CELSIUS);
  const canBeFahrenheit = temperatures.every(
    ({ value }) => value >= MIN_FAHRENHEIT,
  );
  if (temperatures.length === 0 || canBeCelsius !== canBeFahrenheit) {
    return { value: canBeCelsius ? 'C' : 'F' };
  }
  const [sample] = temperatures;
  const options = ['C', 'F'].map(value => ({ value, result: sample.value }));
  return { sample, options };
}

function detectWeightUnit({ numbers }) {
  const weights = numbers.filter(
    ({ field, unit, ambiguousMark }) =>
      field.name === 'grams' && unit === null && !ambiguousMark,
  );
  if (
    weights.length === 0 ||
    weights.some(({ value }) => value > MAX_KILOGRAMS)
  ) {
    return { value: 'g' };
  }
  const [sample] = weights;
  const options = Object.keys(GRAMS_PER_UNIT).map(value => ({
    value,
    result: sample.value,
  }));
  return { sample, options };
}

const DETECTORS = {
  dateOrder: detectDateOrder,
  separatorRole: detectSeparatorRole,
  temperatureUnit: detectTemperatureUnit,
  weightUnit: detectWeightUnit,
};

/**
 * Resolves to `{ format, questions }`. `format` has each setting that the file
 * settles; each question is `{ name, rowNumber, text, options }`, and the
 * `value` of the chosen option becomes `format[name]`.
 */
export async function detectFormat(table, layout, onProgress) {
  const samples = await collectSamples(table, layout, onProgress);
  const format = {};
  const questions = [];
  for (const [name, detectSetting] of Object.entries(DETECTORS)) {
    const { value, sample, options } = detectSetting(samples);
    if (sample) {
      const { row, text } = sample;
      questions.push({ name, rowNumber: row.number, text, options });
    } else {
      format[name] = value;
    }
  }
  return { format, questions };
}
