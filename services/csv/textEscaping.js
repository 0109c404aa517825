// A spreadsheet would run these as a formula, or drop the leading apostrophe.
const FORMULA_PATTERN = /^[=+\-@']/;
// A spreadsheet would turn the names 007 and 24-01 into a number and a date.
const NUMERIC_PATTERN = /^\d[\d.,:/%eE -]*$/;

function needsEscaping(text) {
  return (
    FORMULA_PATTERN.test(text) ||
    NUMERIC_PATTERN.test(text) ||
    text !== text.trim()
  );
}

/** Prefixes an apostrophe to `text` if it would not otherwise stay as typed. */
export function escapeText(text) {
  return needsEscaping(text) ? `'${text}` : text;
}

/** Inverts `escapeText`. A cell that was not escaped loses its padding. */
export function unescapeText(cell) {
  const isEscaped = cell.startsWith("'") && needsEscaping(cell.slice(1));
  return isEscaped ? cell.slice(1) : cell.trim();
}
