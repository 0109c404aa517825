import { isKnownHeader } from './headerNames';
import { findUnit } from './units';
import { splitWords } from './vocabulary';

const UNITLESS_PATTERN = /^(?:[-–%]?|[dmyh]+[-/.:][dmyh\-/.: ]+)$/i;
const LEADING_DIGIT_PATTERN = /^\s*\d/;

export const isFilled = cell => cell.trim() !== '';
export const countKnownHeaders = cells => cells.filter(isKnownHeader).length;

const countFilledCells = cells => cells.filter(isFilled).length;
const containsValues = cells =>
  cells.some(cell => LEADING_DIGIT_PATTERN.test(cell));

export function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Tells whether labels and values alternate, as in "Name:,Luna,Sex:,F". */
export function isLabelRow({ cells }) {
  const labels = cells.filter(
    (cell, index) => index % 2 === 0 && isFilled(cell),
  );
  const values = cells.filter(
    (cell, index) => index % 2 === 1 && isFilled(cell),
  );
  const isLabel = cell => cell.trim().endsWith(':') || isKnownHeader(cell);
  return (
    labels.length > 0 &&
    values.length >= labels.length - 1 &&
    values.length > 0 &&
    labels.every(isLabel) &&
    !values.some(isLabel) &&
    (values.length === labels.length || labels[0].trim().endsWith(':'))
  );
}

/** Tells whether most cells of `row` are known column names. */
export function isHeaderRow(row) {
  if (containsValues(row.cells)) {
    return false;
  }
  const headerCount = countKnownHeaders(row.cells);
  return (
    headerCount >= 2 &&
    headerCount > countFilledCells(row.cells) / 2 &&
    !isLabelRow(row)
  );
}

/** Returns the index of the first row of column names, or -1 if there is none. */
export function findHeaderIndex(rows) {
  const hasHeaderRow = rows.some(isHeaderRow);
  const bestRow = findMaximum(rows, row =>
    hasHeaderRow && isLabelRow(row) ? 0 : countKnownHeaders(row.cells),
  );
  if (countKnownHeaders(bestRow.cells) >= 2) {
    const bestIndex = rows.indexOf(bestRow);
    // The rows of an earlier, narrower table must not be dropped as titles.
    const earlierIndex = rows
      .slice(0, bestIndex)
      .findIndex(
        (row, index) =>
          isHeaderRow(row) && containsValues(rows[index + 1].cells),
      );
    return earlierIndex === -1 ? bestIndex : earlierIndex;
  }
  const row = rows.find(({ cells }) => countFilledCells(cells) >= 2) ?? bestRow;
  return containsValues(row.cells) ? -1 : rows.indexOf(row);
}

/** Moves a row of units under the headers, such as "(oz)", into the headers. */
export function mergeUnitRow({ headers, rows }) {
  if (rows.length < 2) {
    return { headers, rows };
  }
  const units = rows[0].cells.map(cell => cell.trim().replace(/[()[\]]/g, ''));
  const isUnit = text => findUnit(splitWords(text).join('')) !== null;
  const isUnitRow =
    units.some(isUnit) &&
    units.every(text => isUnit(text) || UNITLESS_PATTERN.test(text));
  const appendUnit = (header, index) =>
    isUnit(units[index] ?? '') ? `${header} (${units[index]})` : header;
  return isUnitRow
    ? { headers: headers.map(appendUnit), rows: rows.slice(1) }
    : { headers, rows };
}
