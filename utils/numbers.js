export function roundToDecimals(number, decimalCount) {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0, which would be formatted as "-0", into 0.
  return Math.round(number * scale) / scale + 0;
}
