import { padTwoDigits } from '../../utils/dates';

// moment costs about 45 µs a call on Hermes and a file can hold 300,000 dates,
// so the few spellings that spreadsheets produce are matched directly.

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

const MONTH_NAMES = `january february march april may june july august september
  october november december`.split(/\s+/);

const TIME_SOURCE =
  '(\\d{1,2})(?::(\\d{2})(?::(\\d{2})(?:[.,](\\d+))?)?|(?=\\s*[ap]))' +
  '\\s*(?:([ap])\\.?m\\.?)?\\s*(z|utc|gmt|[+-]\\d{2}(?::?\\d{2})?)?';
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`, 'i');
const TRAILING_TIME_PATTERN = new RegExp(
  `(?:t|,?\\s+(?:at\\s+)?)(${TIME_SOURCE})$`,
  'i',
);
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]\s?(\d{1,2})[-/. ]\s?(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const NUMERIC_PATTERN = /^(\d{1,2})([-/. ])\s?(\d{1,2})\2\s?(\d{4}|\d{2})\.?$/;
const DAY_MONTH_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:of )?([a-z]{3,})[-/., '’]*(\d{4}|\d{2})$/i;
const MONTH_DAY_PATTERN =
  /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., '’]+(\d{4}|\d{2})$/i;
// A date cell formatted as a number: days since 30 December 1899, 1982 to 2064.
const SERIAL_PATTERN = /^[3-5]\d{4}$/;
const ESTIMATE_PATTERN =
  /^(?:~|(?:c|ca|cb|cbb|circa|about|around|approx|est|early|mid|late|spring|summer|autumn|fall|winter)(?![a-z]))[-. ]*|\s*(?:\?|-?ish)$/gi;

function findMonthNumber(text) {
  const prefix = text.toLowerCase();
  return /^\d+$/.test(text)
    ? Number(text)
    : MONTH_NAMES.findIndex(name => name.startsWith(prefix)) + 1;
}

/** Returns YYYY-MM-DD, or null if the calendar has no such day. */
function buildDate(yearText, monthText, dayText) {
  const century = Number(yearText) < 69 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const month = findMonthNumber(monthText);
  const day = Number(dayText);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const exists =
    year >= 1900 && month >= 1 && month <= 12 && day >= 1 && day <= dayCount;
  return exists ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : null;
}

/** Splits a cell into `{ dayText, timeText }`; `timeText` may be ''. */
export function splitDateTime(text) {
  const match = TRAILING_TIME_PATTERN.exec(text);
  const dayText = match ? text.slice(0, match.index) : text;
  return {
    dayText: dayText.replace(WEEKDAY_PATTERN, ''),
    timeText: match?.[1] ?? '',
  };
}

/**
 * For a spelling such as 03/04/2025, returns `{ [order]: date }` for each order
 * in which it is a real date. Returns null for a spelling that has one order.
 */
export function listDateCandidates(dayText) {
  const match = NUMERIC_PATTERN.exec(dayText);
  if (!match) {
    return null;
  }
  const [, first, , second, third] = match;
  const canStartWithYear = first.length === 2 && third.length === 2;
  const dates = {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: canStartWithYear ? buildDate(first, second, third) : null,
  };
  return Object.fromEntries(Object.entries(dates).filter(([, date]) => date));
}

/** Returns the date that `dayText` names, or null. */
export function parseDay(dayText, dateOrder) {
  const yearFirstMatch =
    YEAR_FIRST_PATTERN.exec(dayText) ?? COMPACT_PATTERN.exec(dayText);
  if (yearFirstMatch) {
    return buildDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);
  }
  const candidates = listDateCandidates(dayText);
  if (candidates) {
    const { dayFirst, monthFirst } = candidates;
    const isAmbiguous = dayFirst && monthFirst && dayFirst !== monthFirst;
    return (
      candidates[dateOrder] ??
      (isAmbiguous ? null : dayFirst ?? monthFirst ?? null)
    );
  }
  const dayMonthMatch = DAY_MONTH_PATTERN.exec(dayText);
  if (dayMonthMatch) {
    return buildDate(dayMonthMatch[3], dayMonthMatch[2], dayMonthMatch[1]);
  }
  const monthDayMatch = MONTH_DAY_PATTERN.exec(dayText);
  if (monthDayMatch) {
    return buildDate(monthDayMatch[3], monthDayMatch[1], monthDayMatch[2]);
  }
  return SERIAL_PATTERN.test(dayText)
    ? new Date(Date.UTC(1899, 11, 30 + Number(dayText)))
        .toISOString()
        .slice(0, 10)
    : null;
}

/**
 * Reads 7/2025, 2025-07, July 2025, Jul-25 or 2025 as the period's first day.
 * Of "~2019" and "Spring 2021" it reads the year: seasons vary by hemisphere.
 */
export function parsePeriodStart(periodText) {
  const text = periodText.replace(ESTIMATE_PATTERN, '');
  const monthMatch =
    /^(\d{1,2}|[a-z]{3,})[-/., ]+(\d{4})$/i.exec(text) ??
    /^([a-z]{3,})(?:-| ?['’])(\d{2})$/i.exec(text);
  if (monthMatch) {
    return buildDate(monthMatch[2], monthMatch[1], '1');
  }
  const yearMatch = /^(\d{4})(?:[-/.](\d{1,2}))?$/.exec(text);
  return yearMatch && buildDate(yearMatch[1], yearMatch[2] ?? '1', '1');
}

function parseOffsetMinutes(zone) {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d{2}):?(\d{2})?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Returns the Date of `timeText` on `date`, or null if it is not a time. The
 * time is local unless it names an offset.
 */
export function parseTimeOnDate(timeText, date) {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) {
    return null;
  }
  const [, hourText, minute = 0, second = 0, fraction = '', period, zone] =
    match;
  if (hourText > (period ? 12 : 23) || minute > 59 || second > 59) {
    return null;
  }
  const afternoonHours = period?.toLowerCase() === 'p' ? 12 : 0;
  const hour = period ? (hourText % 12) + afternoonHours : hourText;
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  const [year, month, day] = date.split('-');
  const parts = [year, month - 1, day, hour, minute, second, millisecond].map(
    Number,
  );
  return zone
    ? new Date(Date.UTC(...parts) - parseOffsetMinutes(zone) * 60000)
    : new Date(...parts);
}
