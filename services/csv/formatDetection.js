import { DATE_ORDERS } from './dateCells';
import { collectSamples } from './formatSamples';
import { GRAMS_PER_UNIT, MAX_KILOGRAMS } from './units';

// A reading is valid from 0 to 60 °C, which is 32 to 140 °F.
const MAX_CELSIUS = 60;
const MIN_FAHRENHEIT = 32;
const MAX_FAHRENHEIT = 140;
// No enclosure is usually above 45 °C or below 45 °F.
const USUAL_TEMPERATURE_BOUNDARY = 45;
const SHORT_YEAR_SPAN = 2;

/** Returns the sample with the median value, on which a typo has no effect. */
function findMedian(samples) {
  const sorted = [...samples].sort(
    (first, second) => first.value - second.value,
  );
  return sorted[Math.floor(sorted.length / 2)];
}

function getYearSpan(dates, orders) {
  const years = dates
    .flatMap(({ candidates }) =>
      orders.flatMap(order => candidates[order] ?? []),
    )
    .map(date => parseInt(date, 10));
  const distinctYears = [...new Set(years)];
  return Math.max(...distinctYears) - Math.min(...distinctYears);
}

/** Read year first, the days of a dd/mm/yy file would spread over decades. */
function listPlausibleOrders(dates) {
  const yearLastOrders = DATE_ORDERS.filter(order => order !== 'yearFirst');
  const maxSpan = Math.max(getYearSpan(dates, yearLastOrders), SHORT_YEAR_SPAN);
  return getYearSpan(dates, ['yearFirst']) <= maxSpan
    ? DATE_ORDERS
    : yearLastOrders;
}

// Each detector returns `{ value }` when the file settles the matter or
// it does not arise, and `{ sample, options }` when the keeper must answer.

function detectDateOrder({ dates }) {
  const plausibleOrders = listPlausibleOrders(dates);
  const realDates = dates.filter(({ candidates }) =>
    plausibleOrders.some(order => order in candidates),
  );
  const commonOrders = plausibleOrders.filter(order =>
    realDates.every(({ candidates }) => order in candidates),
  );
  const orders = commonOrders.length > 0 ? commonOrders : plausibleOrders;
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
    ({ field, unit, value }) =>
      field.kind === 'temperature' &&
      unit === null &&
      value >= 0 &&
      value <= MAX_FAHRENHEIT,
  );
  const sample = findMedian(temperatures);
  const hasValueBelow = limit =>
    temperatures.some(({ value }) => value < limit);
  const isCelsius =
    !sample ||
    (sample.value <= USUAL_TEMPERATURE_BOUNDARY &&
      hasValueBelow(MIN_FAHRENHEIT) &&
      temperatures.every(({ value }) => value <= MAX_CELSIUS));
  if (isCelsius) {
    return { value: 'C' };
  }
  if (
    sample.value > MAX_CELSIUS &&
    !hasValueBelow(USUAL_TEMPERATURE_BOUNDARY)
  ) {
    return { value: 'F' };
  }
  const options = ['C', 'F'].map(value => ({ value, result: sample.value }));
  return { sample, options };
}

function detectWeightUnit({ numbers }) {
  const weights = numbers.filter(
    ({ field, unit, ambiguousMark }) =>
      field.name === 'grams' && unit === null && !ambiguousMark,
  );
  const smallWeights = weights.filter(({ value }) => value <= MAX_KILOGRAMS);
  if (smallWeights.length === 0 || smallWeights.length < weights.length / 2) {
    return { value: 'g' };
  }
  const sample = findMedian(smallWeights);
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
