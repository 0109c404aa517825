import { roundToDecimals } from '../utils/numbers';
import { isBrumating } from './feedingScheduleService';

export const HABITAT_PARAMETERS = [
  {
    name: 'warm',
    readingField: 'warmC',
    minField: 'warmMinC',
    maxField: 'warmMaxC',
  },
  {
    name: 'cool',
    readingField: 'coolC',
    minField: 'coolMinC',
    maxField: 'coolMaxC',
  },
  {
    name: 'humidity',
    readingField: 'humidity',
    minField: 'humidityMin',
    maxField: 'humidityMax',
  },
];

export const READING_FIELDS = HABITAT_PARAMETERS.map(
  parameter => parameter.readingField,
);

const DANGEROUS_HEAT_C = { warm: 40, cool: 35 };
const BRUMATION_MIN_C = 7;

export const isTemperature = parameter => parameter.name !== 'humidity';

/** Skips readings in which `readingField` was left blank. */
export function findLatestValue(readings, readingField) {
  const reading = readings.find(candidate => candidate[readingField] !== null);
  return reading
    ? { value: reading[readingField], takenAt: reading.takenAt }
    : null;
}

/** Both bounds are in range, to a precision of 0.01. */
export function compareToRange(value, min, max) {
  if (roundToDecimals(min - value, 2) > 0) {
    return 'low';
  }
  return roundToDecimals(value - max, 2) > 0 ? 'high' : 'inRange';
}

export function isDangerousHeat(parameter, value) {
  return (
    isTemperature(parameter) &&
    roundToDecimals(value, 2) >= DANGEROUS_HEAT_C[parameter.name]
  );
}

/** Returns the range that advice applies; a null `habitat` sets no bounds. */
export function getEffectiveRange(parameter, { snake, habitat }) {
  const min = habitat ? habitat[parameter.minField] : -Infinity;
  const max = habitat ? habitat[parameter.maxField] : Infinity;
  return isTemperature(parameter) && isBrumating(snake)
    ? { min: BRUMATION_MIN_C, max }
    : { min, max };
}

export function classifyValue(parameter, value, { snake, habitat }) {
  if (isDangerousHeat(parameter, value)) {
    return 'high';
  }
  const { min, max } = getEffectiveRange(parameter, { snake, habitat });
  return compareToRange(value, min, max);
}
