import { addDays } from '../../utils/dates';
import { roundToDecimals } from '../../utils/numbers';

const RECENT_WINDOW_DAYS = 60;
const MAX_LOSS_RATIO = 0.1;

function exceedsMaxLoss(earlier, latest) {
  const lossGrams = earlier.grams - latest.grams;
  return roundToDecimals(lossGrams - earlier.grams * MAX_LOSS_RATIO, 2) > 0;
}

/** Finds the heaviest entry from `startDate` on, and the newest before it. */
function findReferenceWeights(weights, startDate) {
  let recentMaximum = weights[0];
  for (const weight of weights) {
    if (weight.date < startDate) {
      return { recentMaximum, olderWeight: weight };
    }
    if (weight.grams > recentMaximum.grams) {
      recentMaximum = weight;
    }
  }
  return { recentMaximum, olderWeight: null };
}

const getLossDetails = (earlier, latest) => ({
  earlierGrams: earlier.grams,
  earlierDate: earlier.date,
  latestGrams: latest.grams,
});

export function checkWeightLoss({ weights }) {
  if (weights.length < 2) {
    return [];
  }
  const latest = weights[0];
  const { recentMaximum, olderWeight } = findReferenceWeights(
    weights,
    addDays(latest.date, -RECENT_WINDOW_DAYS),
  );
  if (exceedsMaxLoss(recentMaximum, latest)) {
    const details = getLossDetails(recentMaximum, latest);
    return [{ code: 'weightLoss', severity: 'critical', ...details }];
  }
  if (olderWeight !== null && exceedsMaxLoss(olderWeight, latest)) {
    const details = getLossDetails(olderWeight, latest);
    return [{ code: 'longTermWeightLoss', severity: 'warn', ...details }];
  }
  return [];
}
