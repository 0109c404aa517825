import { PREY_STAGES, PREY_TYPES } from './recordTypes';

// A stage says too little about large prey: an adult rat weighs 50 g or 400 g.
const SIZE_BAND_MIN_GRAMS = [50, 100, 175, 275];

const getSizeBand = grams =>
  SIZE_BAND_MIN_GRAMS.filter(minGrams => grams >= minGrams).length;

const compareTotals = (a, b) =>
  PREY_TYPES.indexOf(a.preyType) - PREY_TYPES.indexOf(b.preyType) ||
  PREY_STAGES.indexOf(a.preyStage) - PREY_STAGES.indexOf(b.preyStage) ||
  (a.minGrams ?? 0) - (b.minGrams ?? 0);

/**
 * Totals `meals` by prey type, stage and size band, smallest first. Only a total
 * of large prey has `minGrams` and `maxGrams`.
 */
export function totalMeals(meals) {
  const totals = new Map();
  for (const {
    preyType,
    preyStage: mealStage,
    preyGrams,
    preyCount,
  } of meals) {
    // Other prey is displayed without a stage, so its stages share a total.
    const preyStage = preyType === 'other' ? 'other' : mealStage;
    const sizeBand = getSizeBand(preyGrams);
    const key = [preyType, preyStage, sizeBand].join();
    const total = totals.get(key) ?? { preyType, preyStage, preyCount: 0 };
    total.preyCount += preyCount;
    if (sizeBand > 0) {
      total.minGrams = Math.min(total.minGrams ?? preyGrams, preyGrams);
      total.maxGrams = Math.max(total.maxGrams ?? preyGrams, preyGrams);
    }
    totals.set(key, total);
  }
  return [...totals.values()].sort(compareTotals);
}
