import { addDays, countDaysBetween } from '../../utils/dates';
import {
  computeFeedingSchedule,
  findLastMeal,
  findUnresolvedRegurgitation,
  getRestEndDate,
  isFeedingPaused,
} from '../feedingScheduleService';
import { findOpenShed } from '../shedService';
import { isWarmSideLow } from './habitatRules';

const REPEATED_REGURGITATION_WINDOW_DAYS = 60;
const MIN_REPEATED_REFUSAL_COUNT = 3;
const MAX_PAUSE_DAYS = 120;

function isRepeatedRegurgitation(regurgitation, feedings) {
  const windowStartDate = addDays(
    regurgitation.date,
    -REPEATED_REGURGITATION_WINDOW_DAYS,
  );
  for (const feeding of feedings) {
    if (feeding.date < windowStartDate) {
      return false;
    }
    if (feeding.outcome === 'regurgitated' && feeding !== regurgitation) {
      return true;
    }
  }
  return false;
}

export function checkRegurgitation({ feedings }, today) {
  const regurgitation = findUnresolvedRegurgitation(feedings);
  if (regurgitation === null) {
    return [];
  }
  const restEndDate = getRestEndDate(regurgitation);
  const isResting = today < restEndDate;
  const isRepeated = isRepeatedRegurgitation(regurgitation, feedings);
  const singleEventSeverity = isResting ? 'warn' : 'info';
  return [
    {
      code: 'regurgitation',
      severity: isRepeated ? 'critical' : singleEventSeverity,
      restEndDate,
      isResting,
      isRepeated,
    },
  ];
}

export function checkFeedingOverdue(history, today) {
  const { daysOverdue, nextOfferDate, isDue } = computeFeedingSchedule(
    history,
    today,
  );
  if (daysOverdue === 0) {
    return [];
  }
  const lastMeal = findLastMeal(history.feedings);
  const isLongOverdue = daysOverdue > history.habitat.feedIntervalDays;
  const isShedding = findOpenShed(history.sheds) !== null;
  return [
    {
      code: 'feedingOverdue',
      severity: isLongOverdue && !isShedding ? 'critical' : 'warn',
      daysSinceMeal: lastMeal ? countDaysBetween(lastMeal.date, today) : null,
      nextOfferDate,
      isWaitingAfterRefusal: !isDue,
      isLongOverdue,
      isShedding,
      isWarmSideLow: isWarmSideLow(history),
    },
  ];
}

export function checkRepeatedRefusals({ snake, feedings }) {
  const takenIndex = feedings.findIndex(({ outcome }) => outcome !== 'refused');
  const refusalCount = takenIndex === -1 ? feedings.length : takenIndex;
  return refusalCount >= MIN_REPEATED_REFUSAL_COUNT && !isFeedingPaused(snake)
    ? [{ code: 'repeatedRefusals', severity: 'warn', refusalCount }]
    : [];
}

export function checkFeedingPause({ snake }, today) {
  if (!isFeedingPaused(snake)) {
    return [];
  }
  const { reason, startDate } = snake.feedingPause;
  const pausedDays = countDaysBetween(startDate, today);
  const severity = pausedDays > MAX_PAUSE_DAYS ? 'warn' : 'info';
  return [{ code: 'feedingPaused', severity, reason, startDate, pausedDays }];
}
