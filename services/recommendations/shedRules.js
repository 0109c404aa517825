import {
  findOpenShed,
  findProblemShed,
  getShedDurationDays,
} from '../shedService';

const MAX_OPEN_DAYS = 14;

export function checkProblemShed({ sheds }) {
  const shed = findProblemShed(sheds);
  return shed
    ? [{ code: 'problemShed', severity: 'warn', quality: shed.quality }]
    : [];
}

export function checkOpenShed({ sheds }, today) {
  const shed = findOpenShed(sheds);
  if (shed === null) {
    return [];
  }
  // The start date is day 1, so the elapsed days are one fewer.
  const dayNumber = getShedDurationDays(shed, today);
  const severity = dayNumber - 1 > MAX_OPEN_DAYS ? 'warn' : 'info';
  return [{ code: 'shedInProgress', severity, dayNumber }];
}
