import { addDays, countDaysBetween } from '../utils/dates';
import { findGuide } from './guideService';
import { computePreySuggestion } from './preyService';
import { PAUSE_REASONS } from './recordTypes';

const REGURGITATION_REST_DAYS = 14;
const MAX_REFUSAL_WAIT_DAYS = 7;

const PREY_BY_SUGGESTED_STAGE = {
  pinky: { preyType: 'mouse', preyStage: 'pinky' },
  fuzzy: { preyType: 'mouse', preyStage: 'fuzzy' },
  hopper: { preyType: 'mouse', preyStage: 'hopper' },
  adultMouse: { preyType: 'mouse', preyStage: 'adult' },
  rat: { preyType: 'rat', preyStage: 'other' },
};

const getLaterDate = (date, otherDate) =>
  otherDate !== null && otherDate > date ? otherDate : date;

export const isFeedingPaused = snake =>
  snake.feedingPause !== null && snake.feedingPause.endDate === null;

export const isBrumating = snake =>
  isFeedingPaused(snake) && snake.feedingPause.reason === 'brumation';

export function listPauseReasons(snake) {
  const canBrumate = findGuide(snake.speciesId)?.canBrumate ?? true;
  return PAUSE_REASONS.filter(reason => canBrumate || reason !== 'brumation');
}

export const findLastMeal = feedings =>
  feedings.find(feeding => feeding.outcome === 'accepted') ?? null;

/** Returns the newest regurgitation if no accepted feeding follows it. */
export function findUnresolvedRegurgitation(feedings) {
  const lastTaken = feedings.find(feeding => feeding.outcome !== 'refused');
  return lastTaken?.outcome === 'regurgitated' ? lastTaken : null;
}

/** Returns the first date on which food may follow `regurgitation`. */
export const getRestEndDate = regurgitation =>
  addDays(regurgitation.date, REGURGITATION_REST_DAYS);

function computeDueDate({ snake, habitat, feedings }, restEndDate) {
  const baseFeeding = findLastMeal(feedings) ?? feedings[feedings.length - 1];
  const intervalEndDate = addDays(baseFeeding.date, habitat.feedIntervalDays);
  const pauseEndDate = snake.feedingPause?.endDate ?? null;
  return [restEndDate, pauseEndDate].reduce(getLaterDate, intervalEndDate);
}

function computeNextOfferDate({ habitat, feedings }, dueDate) {
  const [lastFeeding] = feedings;
  if (lastFeeding.outcome !== 'refused') {
    return dueDate;
  }
  const waitDays = Math.min(habitat.feedIntervalDays, MAX_REFUSAL_WAIT_DAYS);
  return getLaterDate(dueDate, addDays(lastFeeding.date, waitDays));
}

/**
 * `dueDate` drives the advice's severity. `nextOfferDate` is when to offer
 * food: `dueDate`, or later after a refusal. Both are null for a snake without
 * a feeding or without a habitat.
 */
export function computeFeedingSchedule(history, today) {
  const { snake, habitat, feedings } = history;
  const regurgitation = findUnresolvedRegurgitation(feedings);
  const restEndDate = regurgitation ? getRestEndDate(regurgitation) : null;
  const isResting = restEndDate !== null && today < restEndDate;
  const isPaused = isFeedingPaused(snake);

  if (feedings.length === 0 || habitat === null) {
    return {
      dueDate: null,
      nextOfferDate: null,
      daysOverdue: 0,
      isPaused,
      isResting,
      isDue: false,
    };
  }

  const dueDate = computeDueDate(history, restEndDate);
  const nextOfferDate = computeNextOfferDate(history, dueDate);
  const isOverdue = !isPaused && dueDate < today;
  return {
    dueDate,
    nextOfferDate,
    daysOverdue: isOverdue ? countDaysBetween(dueDate, today) : 0,
    isPaused,
    isResting,
    isDue: !isPaused && nextOfferDate <= today,
  };
}

/** Returns the first date on which any of `schedules` is due, or null. */
export function findEarliestOfferDate(schedules) {
  const dates = schedules
    .filter(
      ({ isPaused, nextOfferDate }) => !isPaused && nextOfferDate !== null,
    )
    .map(({ nextOfferDate }) => nextOfferDate);
  return dates.sort()[0] ?? null;
}

/** Prefers the last accepted meal, then the last offer, then the suggestion. */
export function getDefaultMeal(history) {
  const feeding = findLastMeal(history.feedings) ?? history.feedings[0];
  if (feeding) {
    const { preyType, preyStage, preyGrams, preyCount } = feeding;
    return { preyType, preyStage, preyGrams, preyCount };
  }
  const stage = computePreySuggestion(history)?.minStage ?? 'pinky';
  return { ...PREY_BY_SUGGESTED_STAGE[stage], preyGrams: null, preyCount: 1 };
}
