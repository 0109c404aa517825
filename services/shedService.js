import { countDaysBetween } from '../utils/dates';

export const isOpenShed = shed => shed.endDate === null;

const isFinished = shed => !isOpenShed(shed);

function computeRoundedMedian(values) {
  if (values.length === 0) {
    return null;
  }
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return Math.round(
    (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2,
  );
}

export const findOpenShed = sheds => sheds.find(isOpenShed) ?? null;

/** Returns the last finished shed if it left skin that is not yet off. */
export function findProblemShed(sheds) {
  const shed = sheds.find(isFinished);
  return shed && shed.quality !== 'complete' && shed.resolvedDate === null
    ? shed
    : null;
}

/** Counts the first and the last day; an open shed counts up to `today`. */
export const getShedDurationDays = (shed, today) =>
  countDaysBetween(shed.startDate, shed.endDate ?? today) + 1;

/** Typical values are medians, so that one unlogged shed does not skew them. */
export function computeShedStatistics(sheds) {
  const finishedSheds = sheds.filter(isFinished);
  const gaps = sheds
    .slice(1)
    .map((shed, index) =>
      countDaysBetween(shed.startDate, sheds[index].startDate),
    );
  const durations = finishedSheds.map(shed => getShedDurationDays(shed));
  return {
    typicalGapDays: computeRoundedMedian(gaps),
    typicalDurationDays: computeRoundedMedian(durations),
    completeCount: finishedSheds.filter(shed => shed.quality === 'complete')
      .length,
    finishedCount: finishedSheds.length,
  };
}
