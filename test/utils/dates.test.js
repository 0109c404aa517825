import {
  addDays,
  countDaysBetween,
  parseLocalDate,
  toLocalDate,
} from '../../utils/dates';

test.each(['America/New_York', 'Pacific/Auckland'])(
  'a date keeps its calendar day in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(toLocalDate(parseLocalDate('2026-01-01'))).toBe('2026-01-01');
  },
);

test.each([
  ['America/New_York', '2026-03-10'],
  ['Pacific/Auckland', '2026-03-11'],
])('an instant falls on the local day in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate('2026-03-11T01:00:00.000Z')).toBe(expectedDate);
});

test('addDays crosses a daylight saving change', () => {
  expect(addDays('2026-03-03', 7)).toBe('2026-03-10');
});

test('countDaysBetween crosses a daylight saving change', () => {
  expect(countDaysBetween('2026-03-03', '2026-03-11')).toBe(8);
});

test('countDaysBetween counts from a day that has no midnight', () => {
  setTimeZone('America/Santiago');

  expect(countDaysBetween('2026-09-06', '2026-09-07')).toBe(1);
});
