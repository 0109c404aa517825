import { roundToDecimals } from './numbers';

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FREEZING_POINT_F = 32;

/** Converts `celsius` to `unit` ('C' or 'F'), rounded to one decimal. */
export function toDisplayTemperature(celsius, unit) {
  const value =
    unit === 'F'
      ? celsius * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_F
      : celsius;
  return roundToDecimals(value, 1);
}

/** Converts a difference between two temperatures, which has no offset. */
export function toDisplayDifference(celsius, unit) {
  const value = unit === 'F' ? celsius * FAHRENHEIT_PER_CELSIUS : celsius;
  return roundToDecimals(value, 1);
}

/** Two decimals in °C are enough to restore any one-decimal value in °F. */
export function toCelsius(value, unit) {
  return unit === 'F'
    ? roundToDecimals((value - FREEZING_POINT_F) / FAHRENHEIT_PER_CELSIUS, 2)
    : value;
}
