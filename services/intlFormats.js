function createIntlFormats(locale, uses24HourClock) {
  // An Intl.DateTimeFormat keeps the time zone in which it was created. These
  // receive local values expressed in UTC, so they survive a change of zone.
  const createDateTimeFormat = options =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });

  return {
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
    dayMonth: createDateTimeFormat({ day: 'numeric', month: 'short' }),
    dayMonthYear: createDateTimeFormat({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    monthYear: createDateTimeFormat({ month: 'short', year: 'numeric' }),
    time: createDateTimeFormat({
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
  };
}

// Creating an Intl object takes milliseconds on Hermes.
const formatsBySettings = new Map();

export function getIntlFormats(locale, uses24HourClock) {
  const cacheKey = `${locale}/${uses24HourClock}`;
  if (!formatsBySettings.has(cacheKey)) {
    formatsBySettings.set(cacheKey, createIntlFormats(locale, uses24HourClock));
  }
  return formatsBySettings.get(cacheKey);
}
