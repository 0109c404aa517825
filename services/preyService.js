import { findGuide } from './guideService';

const DEFAULT_PREY_RATIOS = { preyRatioMin: 0.1, preyRatioMax: 0.15 };
const MAX_COUNTED_BODY_GRAMS = 3000;
const MIN_PREY_GRAMS = 1;

const STAGE_LIMITS = [
  { stage: 'pinky', maxGrams: 8 },
  { stage: 'fuzzy', maxGrams: 15 },
  { stage: 'hopper', maxGrams: 25 },
  { stage: 'adultMouse', maxGrams: 60 },
  { stage: 'rat', maxGrams: Infinity },
];

const getStage = grams =>
  STAGE_LIMITS.find(limit => grams <= limit.maxGrams).stage;

const computePreyGrams = (bodyGrams, ratio) =>
  Math.max(MIN_PREY_GRAMS, Math.round(bodyGrams * ratio));

/** Returns null until a weight is logged. */
export function computePreySuggestion({ snake, weights }) {
  if (weights.length === 0) {
    return null;
  }
  const guide = findGuide(snake.speciesId);
  const { preyRatioMin, preyRatioMax } = guide ?? DEFAULT_PREY_RATIOS;
  const bodyGrams = weights[0].grams;
  const countedGrams = guide
    ? Math.min(bodyGrams, MAX_COUNTED_BODY_GRAMS)
    : bodyGrams;
  const minGrams = computePreyGrams(countedGrams, preyRatioMin);
  const maxGrams = computePreyGrams(countedGrams, preyRatioMax);
  return {
    minGrams,
    maxGrams,
    minStage: getStage(minGrams),
    maxStage: getStage(maxGrams),
    isAdult: guide !== null && bodyGrams >= guide.adultGramsMin,
  };
}
