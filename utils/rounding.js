/** Removes floating-point error before a comparison: 32.3 - 29.3 becomes 3. */
export const roundToHundredths = value => Math.round(value * 100) / 100;
