import {
  areValidRecords,
  findInvalidField,
  isValidRecord,
  isValidSettings,
} from '../../services/recordShapes';
import { DEFAULT_SETTINGS } from '../../services/recordTypes';
import { BUILDERS, buildOpenShed, buildWeight } from '../builders';

describe.each(Object.keys(BUILDERS))('%s', type => {
  const record = BUILDERS[type]();

  test('a complete record is valid', () => {
    expect(isValidRecord(type, record)).toBe(true);
  });

  test('every field is required', () => {
    const fields = Object.keys(record);

    expect(
      fields.map(field =>
        findInvalidField(type, { ...record, [field]: undefined }),
      ),
    ).toEqual(fields);
  });
});

test.each([null, undefined, 'text', 7, []])('%p is not a record', value => {
  expect(isValidRecord('weights', value)).toBe(false);
});

test.each([
  ['snakes', 'name', ''],
  ['snakes', 'photoUri', '../photo.jpg'],
  ['snakes', 'photoUri', 'file:///photo.jpg'],
  ['snakes', 'archive', { reason: 'sold', date: '2026-01-01' }],
  ['snakes', 'feedingPause', { reason: 'vet', startDate: '2026-01-01' }],
  ['habitats', 'feedIntervalDays', 7.5],
  ['readings', 'warmC', '30'],
  ['readings', 'humidity', NaN],
  ['readings', 'takenAt', '2026-06-15T08:00:00+02:00'],
  ['readings', 'takenAt', '2026-06-15T24:00:00.000Z'],
  ['weights', 'grams', 0],
  ['weights', 'date', '2026-6-1'],
  ['feedings', 'outcome', 'ate'],
  ['sheds', 'quality', null],
])('%s with the %s %p are invalid', (type, field, value) => {
  expect(findInvalidField(type, BUILDERS[type]({ [field]: value }))).toBe(
    field,
  );
});

test('an open shed needs no quality', () => {
  expect(isValidRecord('sheds', buildOpenShed())).toBe(true);
});

test('a future date is valid, since shapes ignore the clock', () => {
  expect(isValidRecord('weights', buildWeight({ date: '2999-01-01' }))).toBe(
    true,
  );
});

test.each([
  [2023, 365],
  [2024, 366],
  [2000, 366],
  [2100, 365],
])('the year %i has %i valid dates', (year, expectedCount) => {
  const twoDigitNumbers = Array.from({ length: 40 }, (_, number) =>
    String(number).padStart(2, '0'),
  );
  const validDates = twoDigitNumbers
    .flatMap(month => twoDigitNumbers.map(day => `${year}-${month}-${day}`))
    .filter(date => isValidRecord('weights', buildWeight({ date })));

  expect(validDates).toHaveLength(expectedCount);
});

test.each([
  ['valid', buildWeight(), true],
  ['malformed', buildWeight({ grams: null }), false],
  ['null', null, false],
])('areValidRecords with a %s last record', (_, record, expected) => {
  expect(areValidRecords('weights', [buildWeight(), record])).toBe(expected);
});

test.each([
  [{ reminderTime: '23:59' }, true],
  [{ reminderTime: '24:00' }, false],
  [{ tempUnit: 'K' }, false],
  [{ schemaVersion: 2 }, false],
  [{ lastBackupAt: '2026-06-15' }, false],
])('settings with %p are valid: %s', (changes, expected) => {
  expect(isValidSettings({ ...DEFAULT_SETTINGS, ...changes })).toBe(expected);
});
