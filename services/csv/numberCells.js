import { findUnitInText, GRAMS_PER_UNIT } from './units';

const QUANTITY_PATTERN = /^([+-]?[\d.,'’\s]*\d[.,]?)\s*([^\d]*)$/;
const POUNDS_AND_OUNCES_PATTERN =
  /^(\d+)\s*lbs?\.?,?\s*(\d+(?:\.\d+)?)\s*oz\.?$/i;
const SCIENTIFIC_PATTERN = /^\d+(?:[.,]\d+)?e[+-]?\d+$/i;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_PATTERN = /^[+-]?\d*([.,])?\d*$/;
// 1,250.5, 1.250,5, 1 250 and 1'250: the groups use one mark, decimals another.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;

function parseDigits(digits) {
  const decimalMatch = DECIMAL_PATTERN.exec(digits);
  if (decimalMatch) {
    const ambiguousMark = AMBIGUOUS_PATTERN.exec(digits)?.[1] ?? null;
    return {
      value: Number(digits.replace(',', '.')),
      decimalMark: ambiguousMark ? null : decimalMatch[1] ?? null,
      ambiguousMark,
    };
  }
  const groupedMatch = GROUPED_PATTERN.exec(digits);
  if (!groupedMatch) {
    return null;
  }
  const [, groups, , decimalMark = null, decimals = '0'] = groupedMatch;
  return {
    value: Number(`${groups.replace(/\D/g, '')}.${decimals}`),
    decimalMark,
    ambiguousMark: null,
  };
}

/**
 * Parses a number with an optional unit, such as "93,5", "89.6 °F" or "60%",
 * to `{ value, unit, decimalMark, ambiguousMark }`, or returns null. For
 * "1,250", `value` is 1.25 and `ambiguousMark` is ',': it may also be 1250.
 */
export function parseQuantity(text) {
  const mixedMatch = POUNDS_AND_OUNCES_PATTERN.exec(text);
  if (mixedMatch) {
    const value = Number(mixedMatch[1]) * 16 + Number(mixedMatch[2]);
    return { value, unit: 'oz', decimalMark: null, ambiguousMark: null };
  }
  if (SCIENTIFIC_PATTERN.test(text)) {
    const value = Number(text.replace(',', '.'));
    return { value, unit: null, decimalMark: null, ambiguousMark: null };
  }
  const match = QUANTITY_PATTERN.exec(text);
  const number = match && parseDigits(match[1]);
  if (!number) {
    return null;
  }
  const suffix = match[2];
  if (suffix === '' || suffix === '°') {
    return { ...number, unit: null };
  }
  const unit = /^%\s*(rh)?$/i.test(suffix) ? '%' : findUnitInText(suffix);
  return unit ? { ...number, unit } : null;
}

/** Converts `value` in `unit` to grams, to one decimal. */
export function convertToGrams(value, unit) {
  return Math.round(value * GRAMS_PER_UNIT[unit] * 10) / 10;
}
