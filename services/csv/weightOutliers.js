import { MAX_KILOGRAMS } from './units';

// No snake shrinks to a tenth, or grows 200-fold between two weighings.
const MAX_LOSS_FACTOR = 10;
const MAX_GROWTH_FACTOR = 200;

const compareDates = ({ record: first }, { record: second }) =>
  Number(first.date > second.date) - Number(first.date < second.date);

function listOutliers(entries) {
  const lightestGrams = entries
    .map(({ record }) => record.grams)
    .filter(grams => grams > MAX_KILOGRAMS)
    .reduce((lightest, grams) => Math.min(lightest, grams), Infinity);
  let previousGrams = 0;
  return entries
    .sort(compareDates)
    .filter(({ record: { grams }, isUnitAssumed }) => {
      const isOutlier =
        isUnitAssumed &&
        grams <= MAX_KILOGRAMS &&
        (previousGrams >= grams * MAX_LOSS_FACTOR ||
          (Number.isFinite(lightestGrams) &&
            lightestGrams >= grams * MAX_GROWTH_FACTOR));
      previousGrams = isOutlier ? previousGrams : grams;
      return isOutlier;
    });
}

/**
 * Returns the Set of weight entries without a unit, such as 1.2 after 960, that
 * the snake's other weights in the file show not to be grams.
 */
export function findWeightOutliers(fileSnakes) {
  return new Set(
    fileSnakes.flatMap(({ entries }) =>
      listOutliers(entries.filter(({ type }) => type === 'weights')),
    ),
  );
}
