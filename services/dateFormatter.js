import moment from 'moment';
import { addDays, parseLocalDate, toLocalDate } from '../utils/dates';

const DAY_OF_MONTH_PATTERN = /\b\d{1,2}\b/;
const AGE_UNITS = ['years', 'months', 'weeks', 'days'];

const getYear = date => date.slice(0, 4);
const getYearMonth = date => date.slice(0, 7);
const getDayOfMonth = date => Number(date.slice(8));
const toUtcMidnight = date => new Date(`${date}T00:00:00.000Z`);

/** The date and time functions of `createFormatter`. */
export function createDateFormatter({ t, today, intlFormats }) {
  const relativeDateKeys = {
    [addDays(today, -1)]: 'format.yesterday',
    [today]: 'format.today',
    [addDays(today, 1)]: 'format.tomorrow',
  };

  const formatDayMonth = date =>
    intlFormats.dayMonth.format(toUtcMidnight(date));

  const formatMonthYear = date =>
    intlFormats.monthYear.format(toUtcMidnight(date));

  const formatFullDate = date =>
    intlFormats.dayMonthYear.format(toUtcMidnight(date));

  const formatDate = date =>
    getYear(date) === getYear(today)
      ? formatDayMonth(date)
      : formatFullDate(date);

  const formatRelativeDate = date =>
    date in relativeDateKeys ? t(relativeDateKeys[date]) : formatDate(date);

  function formatDateRange(startDate, endDate) {
    if (startDate === endDate) {
      return formatDate(endDate);
    }
    if (getYearMonth(startDate) === getYearMonth(endDate)) {
      // Widening the day in place keeps the locale's order of day and month.
      return formatDate(endDate).replace(
        DAY_OF_MONTH_PATTERN,
        `${getDayOfMonth(startDate)}–${getDayOfMonth(endDate)}`,
      );
    }
    return getYear(startDate) === getYear(endDate)
      ? `${formatDayMonth(startDate)} – ${formatDate(endDate)}`
      : `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }

  function formatTime(instant) {
    const value = new Date(instant);
    return intlFormats.time.format(
      new Date(Date.UTC(2000, 0, 1, value.getHours(), value.getMinutes())),
    );
  }

  const formatDateTime = instant =>
    t('format.dateTime', {
      date: formatRelativeDate(toLocalDate(instant)),
      time: formatTime(instant),
    });

  function formatAge(hatchDate) {
    const countUnits = unit =>
      moment(parseLocalDate(today)).diff(parseLocalDate(hatchDate), unit);
    const largestUnit = AGE_UNITS.find(unit => countUnits(unit) >= 1);
    return largestUnit
      ? t(`format.age.${largestUnit}`, { count: countUnits(largestUnit) })
      : t('format.age.hatchedToday');
  }

  return {
    formatDate,
    formatDayMonth,
    formatMonthYear,
    formatFullDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
    formatDateTime,
    formatAge,
  };
}
