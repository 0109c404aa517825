import { addDays, toLocalDate } from '../../utils/dates';
import { findOpenShed } from '../shedService';

const MAX_SHED_DAY_COUNT = 30;

function summarizeSheds(storedSheds = []) {
  const openShed = findOpenShed(storedSheds);
  return {
    startDates: new Set(storedSheds.map(shed => shed.startDate)),
    openStartDate: openShed?.startDate,
    openEndLimit: openShed && addDays(openShed.startDate, MAX_SHED_DAY_COUNT),
    lastDate: storedSheds.reduce(getLastDate, ''),
  };
}

function getLastDate(lastDate, { startDate, endDate }) {
  const date = endDate ?? startDate;
  return date > lastDate ? date : lastDate;
}

/**
 * A keeper's sheet has no ids, and may show a shed at another stage than the
 * app does. Given the file's `sheds`, returns `findShedConflict(shed)`, whose
 * result is 'duplicate', the name of a row error, or null.
 */
export function createShedConflictFinder(sheds, { historiesById, now }) {
  const earliestOpenDate = addDays(toLocalDate(now), -MAX_SHED_DAY_COUNT);
  const summaries = new Map();
  for (const shed of sheds) {
    const summary =
      summaries.get(shed.snakeId) ??
      summarizeSheds(historiesById.get(shed.snakeId)?.sheds);
    summary.lastDate = getLastDate(summary.lastDate, shed);
    summaries.set(shed.snakeId, summary);
  }

  return function findShedConflict({ snakeId, startDate, endDate }) {
    const { startDates, openStartDate, openEndLimit, lastDate } =
      summaries.get(snakeId);
    if (endDate !== null) {
      if (
        openStartDate &&
        endDate >= openStartDate &&
        startDate <= openEndLimit
      ) {
        return 'shedInProgress';
      }
      return startDates.has(startDate) ? 'changed' : null;
    }
    if (startDates.has(startDate)) {
      return 'duplicate';
    }
    if (openStartDate) {
      return 'secondOpenShed';
    }
    return startDate < lastDate || startDate < earliestOpenDate
      ? 'pastOpenShed'
      : null;
  };
}
