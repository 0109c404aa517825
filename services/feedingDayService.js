import { getDefaultMeal } from './feedingScheduleService';
import { totalMeals } from './mealTotals';

// A summary is { history, recommendations, feedingSchedule } for one snake. A
// draft holds the keeper's unsaved input; `choices` and `meals` are keyed by
// snake id.
export const EMPTY_DRAFT = { addedIds: [], choices: {}, meals: {} };

export const CHOICES = ['accepted', 'refused', 'skipped'];

const CAUTION_CODES = ['warmLow', 'regurgitation', 'shedInProgress'];

export const getSnakeId = summary => summary.history.snake.id;

export const countDueSnakes = summaries =>
  summaries.filter(summary => summary.feedingSchedule.isDue).length;

export const canBeFed = ({ feedingSchedule }) =>
  !feedingSchedule.isPaused && !feedingSchedule.isResting;

export const canBeAdded = summary =>
  canBeFed(summary) && !summary.feedingSchedule.isDue;

/** Lists the recommendation codes that exclude a snake from "All ate". */
export const listCautionCodes = ({ recommendations }) =>
  recommendations
    .map(({ code }) => code)
    .filter(code => CAUTION_CODES.includes(code));

export const hasCaution = summary => listCautionCodes(summary).length > 0;

export const isUndecided = (summary, draft) =>
  draft.choices[getSnakeId(summary)] === undefined;

export const getMeal = (summary, draft) =>
  draft.meals[getSnakeId(summary)] ?? getDefaultMeal(summary.history);

/**
 * Keeps the snakes that are due or added. A decided snake stays listed, so
 * that saving does not empty the screen while it closes.
 */
export function filterListedSummaries(summaries, draft) {
  const addedIds = new Set(draft.addedIds);
  return summaries.filter(
    summary =>
      canBeFed(summary) &&
      (summary.feedingSchedule.isDue ||
        addedIds.has(getSnakeId(summary)) ||
        !isUndecided(summary, draft)),
  );
}

/** Leaves earlier choices, and snakes with a caution, as they are. */
export function markAllAccepted(draft, summaries) {
  const acceptedEntries = summaries
    .filter(summary => !hasCaution(summary))
    .map(summary => [getSnakeId(summary), 'accepted']);
  return {
    ...draft,
    choices: { ...Object.fromEntries(acceptedEntries), ...draft.choices },
  };
}

/** Also drops the choice and the meal of each snake that is no longer added. */
export function replaceAddedIds(draft, addedIds) {
  const removedIds = draft.addedIds.filter(id => !addedIds.includes(id));
  const omitRemoved = valuesById =>
    Object.fromEntries(
      Object.entries(valuesById).filter(([id]) => !removedIds.includes(id)),
    );
  return {
    addedIds,
    choices: omitRemoved(draft.choices),
    meals: omitRemoved(draft.meals),
  };
}

const isSkipped = (summary, draft) =>
  draft.choices[getSnakeId(summary)] === 'skipped';

/** Totals the prey of the snakes that are not skipped. */
export const countPreyToThaw = (summaries, draft) =>
  totalMeals(
    summaries
      .filter(summary => !isSkipped(summary, draft))
      .map(summary => getMeal(summary, draft)),
  );

/** Returns the feeding fields, with `snakeId`, of each snake that was offered food. */
export function listFeedingEntries(summaries, draft, date) {
  return summaries
    .filter(
      summary => !isUndecided(summary, draft) && !isSkipped(summary, draft),
    )
    .map(summary => ({
      snakeId: getSnakeId(summary),
      date,
      ...getMeal(summary, draft),
      outcome: draft.choices[getSnakeId(summary)],
      notes: '',
    }));
}
