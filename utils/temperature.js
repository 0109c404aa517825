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
  // A difference that advice reports must not be shown as 0.
  return roundToDecimals(value, 1) || roundToDecimals(value, 2);
}

/**
 * Prefers one decimal in °C when that reads back as `value`, so that a limit of
 * 28.3 °C and the 82.9 °F shown for it are equal. Two decimals restore any
 * other one-decimal value in °F.
 */
export function toCelsius(value, unit) {
  if (unit === 'C') {
    return value;
  }
  const celsius = (value - FREEZING_POINT_F) / FAHRENHEIT_PER_CELSIUS;
  const shortCelsius = roundToDecimals(celsius, 1);
  return toDisplayTemperature(shortCelsius, unit) === value
    ? shortCelsius
    : roundToDecimals(celsius, 2);
}
