import { normalizeText } from '../../utils/text';
import { convertToGrams, parseQuantity } from './numberCells';
import { isWeightUnit } from './units';
import { PREY_STAGE_TERMS, PREY_TYPE_TERMS, splitWords } from './vocabulary';

const NUMBER = '\\d+(?:[.,]\\d+)*';
// A weight, age or length: "30g", "10 - 15 gr", "4 wk", "1-day-old" or 6".
const MEASURE_PATTERN = new RegExp(
  `${NUMBER}(?:\\s*g?\\s*(?:[-–]|to)\\s*${NUMBER})?[\\s-]*` +
    '(?:(?:g|gr|gms?|grams?|kg|oz|ounces?|lbs?|d|days?|wks?|weeks?|months?|cm|in|inch)\\b|")',
  'g',
);
const SCENT_PATTERN = /scented with \w+|\w+[ -]scented/g;
const ITEM_SEPARATOR_PATTERN = /[+&,]| and /;

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
// "2x rat" and "rat x2" are counts at any size, but "30 rat" may be a weight.
const MULTIPLIER_PATTERN = /\b(\d+)\s*(?:x\b|×)|(?:\bx|×)\s*(\d+)\b/;
const BARE_COUNT_PATTERN = /^\s*(\d+)\s+(?!to\b)[a-z]|\((\d+)\)/;
const MAX_BARE_COUNT = 9;

// Suppliers use these names for mice unless they name another animal.
const MOUSE_STAGES = ['pinky', 'fuzzy', 'hopper'];
const OTHER_ANIMAL_PATTERN =
  /\b(?:asf|multi|natal|soft[ -]?fur|rabbit|hamster|gerbil|guinea|quail)/;

const isPreyTerm = word =>
  PREY_TYPE_TERMS.has(word) || PREY_STAGE_TERMS.has(word) || word === 'other';

/** Returns the one value that `words` name in `terms`: 'other' for several. */
function findTerm(words, terms) {
  const values = new Set(words.map(word => terms.get(word)).filter(Boolean));
  return values.size > 1 ? 'other' : [...values][0];
}

function parseItemCount(text) {
  const multiplierMatch = MULTIPLIER_PATTERN.exec(text);
  const match = multiplierMatch ?? BARE_COUNT_PATTERN.exec(text);
  if (!match) {
    return COUNT_WORDS.indexOf(text.trim().split(' ')[0]) + 1 || 1;
  }
  const count = Number(match[1] ?? match[2]);
  return multiplierMatch || count <= MAX_BARE_COUNT ? count : null;
}

/** "2 pinkies + 1 fuzzy" counts 3. Returns null if a number may be no count. */
function parseCount(text) {
  const countText = text.replace(MEASURE_PATTERN, ' ');
  const items = ITEM_SEPARATOR_PATTERN.test(countText)
    ? countText
        .split(ITEM_SEPARATOR_PATTERN)
        .filter(item => splitWords(item).some(isPreyTerm))
    : [];
  const isList = items.filter(item => /^\s*\d/.test(item)).length > 1;
  const counts = (isList ? items : [countText]).map(parseItemCount);
  return counts.includes(null)
    ? null
    : counts.reduce((sum, count) => sum + count);
}

/** Returns the one weight in `text`, or null for none, several or a range. */
function parseGrams(text) {
  const weights = (text.match(MEASURE_PATTERN) ?? [])
    .map(parseQuantity)
    .filter(quantity => isWeightUnit(quantity?.unit));
  const isCertain =
    weights.length === 1 && !weights[0].ambiguousMark && !/total/.test(text);
  return isCertain ? convertToGrams(weights[0].value, weights[0].unit) : null;
}

/**
 * Reads the prey and size cells of a feeding. `remarks` holds each cell that
 * says more than the type and stage can, such as "Small" or "F/T quail".
 */
export function parsePrey(preyText, sizeText) {
  const text = normalizeText(`${preyText} ${sizeText}`);
  const animalText = text.replace(SCENT_PATTERN, ' ');
  const words = splitWords(animalText);
  const preyStage = findTerm(words, PREY_STAGE_TERMS) ?? 'other';
  const impliedType = MOUSE_STAGES.includes(preyStage) ? 'mouse' : 'other';
  const hasDigit = /\d/.test(text);
  return {
    preyType: OTHER_ANIMAL_PATTERN.test(animalText)
      ? 'other'
      : findTerm(words, PREY_TYPE_TERMS) ?? impliedType,
    preyStage,
    preyCount: parseCount(normalizeText(preyText)),
    preyGrams: hasDigit ? parseGrams(text) : null,
    remarks: [preyText, sizeText].filter(
      cell =>
        cell !== '' &&
        !normalizeText(cell)
          .split(/[\s,()/-]+/)
          .filter(Boolean)
          .every(isPreyTerm),
    ),
  };
}
