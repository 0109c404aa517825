export const NO_BREAK_SPACE = '\u00A0';

/**
 * Joins the non-empty `details` into one line: "Corn snake · 2 years". The line
 * never wraps between a number and its unit, or before a dot.
 */
export const joinDetails = (...details) =>
  details
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `)
    .replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
