import { EXPORT_FIELDS } from './exportFormat';
import { getSheetFields, SHEET_TYPES } from './sheetFields';
import { findUnit, isWeightUnit } from './units';
import { splitWords } from './vocabulary';

// A header's key is its words in lower case, without spaces, punctuation or
// units. The aliases in sheetFields.js are keys.

const BRACKETS_PATTERN = /[([][^)\]]*[)\]]/g;
const FILLER_WORDS = 'in deg degrees percent pct y n yes no or'.split(' ');

const isTemperatureWord = word => word === 'temp' || word === 'temperature';
const isQualifier = word =>
  findUnit(word) !== null || FILLER_WORDS.includes(word);

/** Splits "Weight in kg" into ['weight'], and "Ate Y/N" into ['ate']. */
function splitName(text) {
  const words = splitWords(text);
  while (words.length > 1 && isQualifier(words.at(-1))) {
    words.pop();
  }
  return words;
}

function joinKey(words) {
  const otherWords = words.filter(word => !isTemperatureWord(word));
  const key = (otherWords.length > 0 ? otherWords : words).join('');
  return isWeightUnit(findUnit(key)) ? 'weight' : key;
}

/** Returns the key of a column of the app's own export. */
export const getExportKey = header => joinKey(splitName(header));

const KNOWN_KEYS = new Set([
  ...EXPORT_FIELDS.map(field => getExportKey(field.name)),
  ...SHEET_TYPES.flatMap(getSheetFields).flatMap(field => field.aliases),
]);

/**
 * Returns `{ key, outerKey, isExact }`. "Weight (prey)" has the key preyweight
 * and the outer key weight. Unknown text in brackets, as in "Date (dd/mm)",
 * leaves the outer key as the key, and `isExact` false.
 */
export function parseHeader(header) {
  const outerText = header.replace(BRACKETS_PATTERN, ' ').trim();
  const bracketedText = outerText && header.match(BRACKETS_PATTERN)?.join(' ');
  const outerWords = splitName(outerText || header);
  const innerWords = splitWords(bracketedText ?? '').filter(
    word => !isQualifier(word),
  );
  const words = [...outerWords, ...innerWords];
  const knownKey = [
    words,
    [...innerWords, ...outerWords],
    words.filter(word => word !== 'of').reverse(),
  ]
    .map(joinKey)
    .find(key => KNOWN_KEYS.has(key));
  // "Temp (room)" is neither side of the enclosure.
  const outerKey = joinKey(
    outerWords.every(isTemperatureWord) ? words : outerWords,
  );
  return { key: knownKey ?? outerKey, outerKey, isExact: Boolean(knownKey) };
}

export const isKnownHeader = cell => KNOWN_KEYS.has(parseHeader(cell).key);
