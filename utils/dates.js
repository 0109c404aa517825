import moment from 'moment';

// A "date" is a local calendar day as YYYY-MM-DD; an "instant" is a Date or an
// ISO datetime string. moment is slow on Hermes, so loops over records compare
// these strings directly instead of calling addDays or countDaysBetween.

export const padTwoDigits = number => String(number).padStart(2, '0');

/** Returns the local calendar day of `instant` as YYYY-MM-DD. */
export function toLocalDate(instant) {
  const value = new Date(instant);
  const month = padTwoDigits(value.getMonth() + 1);
  return `${value.getFullYear()}-${month}-${padTwoDigits(value.getDate())}`;
}

/** Returns the first instant of `date` in the local time zone. */
export function parseLocalDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function addDays(date, dayCount) {
  return toLocalDate(moment(parseLocalDate(date)).add(dayCount, 'days'));
}

/** Counts calendar days; the result is negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  // Rounding absorbs a daylight saving change that skips midnight.
  return Math.round(
    moment(parseLocalDate(endDate)).diff(
      parseLocalDate(startDate),
      'days',
      true,
    ),
  );
}
