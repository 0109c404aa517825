import { computeRecommendations } from '../../services/recommendationService';
import {
  buildFeeding,
  buildHistory,
  buildWeight,
  getDateDaysAgo,
  NOW,
} from '../builders';

/** `overrides` is passed to `buildHistory`. */
export const listRecommendations = (overrides, now = NOW) =>
  computeRecommendations(buildHistory(overrides), now);

export const findRecommendation = (code, overrides, now = NOW) =>
  listRecommendations(overrides, now).find(item => item.code === code);

/** Builds an active pause unless `overrides` has an `endDate`. */
export const buildFeedingPause = overrides => ({
  reason: 'seasonalFast',
  startDate: getDateDaysAgo(30),
  endDate: null,
  ...overrides,
});

export const buildFeedingDaysAgo = (dayCount, outcome = 'accepted') =>
  buildFeeding({ date: getDateDaysAgo(dayCount), outcome });

export const buildWeightDaysAgo = (dayCount, grams) =>
  buildWeight({ date: getDateDaysAgo(dayCount), grams });
