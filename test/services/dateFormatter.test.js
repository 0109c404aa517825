import { createTestFormatter } from '../support/createTestFormatter';

const britishFormatter = createTestFormatter({ today: '2026-06-15' });
const americanFormatter = createTestFormatter({
  today: '2026-06-15',
  locale: 'en-US',
  uses24HourClock: false,
});

describe('dates', () => {
  test.each([
    ['formatDate', ['2026-01-09'], '9 Jan', 'Jan 9'],
    ['formatDate', ['2025-11-06'], '6 Nov 2025', 'Nov 6, 2025'],
    ['formatDayMonth', ['2025-11-06'], '6 Nov', 'Nov 6'],
    ['formatMonthYear', ['2025-11-06'], 'Nov 2025', 'Nov 2025'],
    ['formatFullDate', ['2026-01-09'], '9 Jan 2026', 'Jan 9, 2026'],
    ['formatDateRange', ['2026-03-02', '2026-03-02'], '2 Mar', 'Mar 2'],
    [
      'formatDateRange',
      ['2025-11-15', '2025-11-20'],
      '15–20 Nov 2025',
      'Nov 15–20, 2025',
    ],
    [
      'formatDateRange',
      ['2026-03-28', '2026-04-03'],
      '28 Mar – 3 Apr',
      'Mar 28 – Apr 3',
    ],
    [
      'formatDateRange',
      ['2025-12-28', '2026-01-03'],
      '28 Dec 2025 – 3 Jan 2026',
      'Dec 28, 2025 – Jan 3, 2026',
    ],
  ])('%s(%j) is %s or %s', (name, dates, britishText, americanText) => {
    expect(britishFormatter[name](...dates)).toBe(britishText);
    expect(americanFormatter[name](...dates)).toBe(americanText);
  });

  test.each([
    ['2026-06-13', '13 Jun'],
    ['2026-06-14', 'Yesterday'],
    ['2026-06-15', 'Today'],
    ['2026-06-16', 'Tomorrow'],
    ['2026-06-17', '17 Jun'],
  ])('the relative date of %s is %s', (date, expected) => {
    expect(britishFormatter.formatRelativeDate(date)).toBe(expected);
  });

  test.each(['America/New_York', 'Pacific/Auckland'])(
    '2026-01-01 is 1 January in %s',
    timeZone => {
      setTimeZone(timeZone);

      expect(britishFormatter.formatFullDate('2026-01-01')).toBe('1 Jan 2026');
    },
  );
});

describe('times', () => {
  test.each([
    ['en-GB', true, '00:05'],
    ['en-US', true, '00:05'],
    ['en-GB', false, '12:05 am'],
    ['en-US', false, '12:05 AM'],
  ])(
    'in %s with uses24HourClock %s, just after midnight is %s',
    (locale, uses24HourClock, expected) => {
      const formatter = createTestFormatter({ locale, uses24HourClock });

      const text = formatter.formatTime('2026-06-15T04:05:00.000Z');

      // Some ICU versions put a narrow no-break space before the day period.
      expect(text.replace(/\s/, ' ')).toBe(expected);
    },
  );

  test('an evening instant belongs to its local day', () => {
    expect(britishFormatter.formatDateTime('2026-06-15T01:00:00.000Z')).toBe(
      'Yesterday, 21:00',
    );
  });

  test('an existing formatter follows a change of time zone', () => {
    setTimeZone('Pacific/Auckland');

    expect(britishFormatter.formatDateTime('2026-06-15T01:00:00.000Z')).toBe(
      'Today, 13:00',
    );
  });
});

test.each([
  ['2026-06-15', 'Hatched today'],
  ['2026-06-14', '1 day'],
  ['2026-06-09', '6 days'],
  ['2026-06-08', '1 week'],
  ['2026-05-16', '4 weeks'],
  ['2026-05-15', '1 month'],
  ['2025-06-16', '11 months'],
  ['2025-06-15', '1 year'],
  ['2023-01-01', '3 years'],
])('the age of a snake hatched on %s is %s', (hatchDate, expected) => {
  expect(britishFormatter.formatAge(hatchDate)).toBe(expected);
});
