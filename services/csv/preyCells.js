import { PREY_STAGE_TERMS, PREY_TYPE_TERMS, splitWords } from './vocabulary';

// "2x rat", "rat x2" and "2 adult mice", but not "10 g mice" or "1 day chicks".
const COUNT_PATTERNS = [
  /^(\d+)\s*[x×]/i,
  /(?:\bx|×)\s*(\d+)$/i,
  /^(\d+)\s+(?!g\b|gram|day|week)(?=.*(?:s|mice)\b)/i,
];

// Suppliers use these names for mice unless they say "rat".
const MOUSE_STAGES = ['pinky', 'fuzzy', 'hopper'];

const isPreyTerm = word =>
  PREY_TYPE_TERMS.has(word) || PREY_STAGE_TERMS.has(word) || word === 'other';

/**
 * Reads the prey and size cells of a feeding. `remarks` holds each cell that
 * says more than the type and stage can, such as "Small" or "F/T quail".
 */
export function parsePrey(preyText, sizeText) {
  const words = splitWords(`${preyText} ${sizeText}`);
  const findTerm = terms => words.map(word => terms.get(word)).find(Boolean);
  const remarks = [preyText, sizeText].filter(text => {
    const cellWords = splitWords(text);
    return cellWords.length > 0 ? !cellWords.every(isPreyTerm) : text !== '';
  });
  const preyStage = findTerm(PREY_STAGE_TERMS) ?? 'other';
  const isImpliedMouse =
    MOUSE_STAGES.includes(preyStage) &&
    words.every(
      word => PREY_STAGE_TERMS.has(word) || /^x?\d+x?$|^x$/.test(word),
    );
  const countMatch = COUNT_PATTERNS.map(pattern => pattern.exec(preyText)).find(
    Boolean,
  );
  return {
    preyType: findTerm(PREY_TYPE_TERMS) ?? (isImpliedMouse ? 'mouse' : 'other'),
    preyStage,
    preyCount: countMatch ? Number(countMatch[1]) : 1,
    remarks,
  };
}
