import { toLocalDate } from '../utils/dates';
import {
  checkFeedingOverdue,
  checkFeedingPause,
  checkRegurgitation,
  checkRepeatedRefusals,
} from './recommendations/feedingRules';
import {
  checkHabitatExists,
  checkLatestValues,
  checkReadingAge,
} from './recommendations/habitatRules';
import { checkOpenShed, checkProblemShed } from './recommendations/shedRules';
import { checkWeightLoss } from './recommendations/weightRules';

const SEVERITY_ORDER = ['critical', 'warn', 'info'];

/** The order of recommendations within one severity. */
export const RECOMMENDATION_CODES = [
  'dangerousHeat',
  'warmLow',
  'warmHigh',
  'coolLow',
  'coolHigh',
  'humidityLow',
  'humidityHigh',
  'noHabitat',
  'weightLoss',
  'regurgitation',
  'feedingOverdue',
  'repeatedRefusals',
  'longTermWeightLoss',
  'problemShed',
  'shedInProgress',
  'noReadings',
  'staleReadings',
  'feedingPaused',
];

// Each rule maps (history, today) to an array of recommendations.
const RULES = [
  checkLatestValues,
  checkHabitatExists,
  checkReadingAge,
  checkWeightLoss,
  checkRegurgitation,
  checkFeedingOverdue,
  checkRepeatedRefusals,
  checkFeedingPause,
  checkProblemShed,
  checkOpenShed,
];

const compareByPriority = (first, second) =>
  SEVERITY_ORDER.indexOf(first.severity) -
    SEVERITY_ORDER.indexOf(second.severity) ||
  RECOMMENDATION_CODES.indexOf(first.code) -
    RECOMMENDATION_CODES.indexOf(second.code);

/**
 * Returns `{ code, severity, ...details }` items, most urgent first, at most
 * one for each code. Each log in `history` must be sorted newest first. The
 * result depends only on the local calendar day of `now`.
 */
export function computeRecommendations(history, now) {
  const today = toLocalDate(now);
  return RULES.flatMap(rule => rule(history, today)).sort(compareByPriority);
}

export function getStatus(recommendations) {
  const hasSeverity = severity =>
    recommendations.some(item => item.severity === severity);
  if (hasSeverity('critical')) {
    return 'critical';
  }
  return hasSeverity('warn') ? 'warn' : 'ok';
}
