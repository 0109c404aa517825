import { checkEntryRules } from '../../services/entryRules';
import {
  BUILDERS,
  buildOpenShed,
  getDateDaysAgo,
  NOW,
  TODAY,
} from '../builders';
import { translateErrors } from '../support/formContext';

const getMessages = (type, overrides, now = NOW) =>
  translateErrors(
    checkEntryRules(type, BUILDERS[type](overrides), { now, tempUnit: 'C' }),
  );

describe.each([
  ['readings', 'warmC', 0, 60, 0.1],
  ['readings', 'coolC', 0, 60, 0.1],
  ['readings', 'humidity', 0, 100, 0.1],
  ['habitats', 'feedIntervalDays', 1, 60, 1],
  ['weights', 'grams', 1, 20000, 0.1],
  ['feedings', 'preyGrams', 0.1, 20000, 0.1],
  ['feedings', 'preyCount', 1, 99, 1],
])('%s.%s', (type, field, min, max, step) => {
  test.each([min, max])('accepts %s', value => {
    expect(getMessages(type, { [field]: value })).toEqual({});
  });

  test.each([min - step, max + step])(
    'rejects %s and names the limits',
    value => {
      expect(getMessages(type, { [field]: value })).toEqual({
        [field]: expect.stringContaining(`from ${min} to ${max}`),
      });
    },
  );
});

describe.each([
  ['warmMinC', 'warmMaxC', 10, 45],
  ['coolMinC', 'coolMaxC', 10, 45],
  ['humidityMin', 'humidityMax', 0, 100],
])('the range %s to %s', (minField, maxField, min, max) => {
  const getRangeMessages = (minValue, maxValue) =>
    getMessages('habitats', { [minField]: minValue, [maxField]: maxValue });

  test('may span its limits', () => {
    expect(getRangeMessages(min, max)).toEqual({});
  });

  test('may not pass its limits', () => {
    const message = expect.stringContaining(`from ${min} to ${max}`);

    expect(getRangeMessages(min - 0.1, max + 0.1)).toEqual({
      [minField]: message,
      [maxField]: message,
    });
  });

  test('may have equal ends', () => {
    expect(getRangeMessages(30, 30)).toEqual({});
  });

  test('has an error on both ends when the minimum is higher', () => {
    const message = 'The minimum can’t be higher than the maximum.';

    expect(getRangeMessages(30.1, 30)).toEqual({
      [minField]: message,
      [maxField]: message,
    });
  });
});

test.each([
  ['habitats', 'feedIntervalDays'],
  ['feedings', 'preyCount'],
])('%s.%s must be an integer', (type, field) => {
  expect(getMessages(type, { [field]: 2.5 })).toEqual({
    [field]: expect.stringContaining('whole number'),
  });
});

describe.each([
  ['snakes', 'name', 30],
  ['snakes', 'speciesName', 60],
  ['snakes', 'morph', 100],
  ['snakes', 'rack', 30],
  ['habitats', 'enclosureNote', 100],
  ['feedings', 'notes', 2000],
  ['sheds', 'notes', 2000],
  ['healthNotes', 'notes', 2000],
])('%s.%s', (type, field, maxLength) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(getMessages(type, { [field]: 'a'.repeat(maxLength) })).toEqual({});
  });

  test(`rejects ${maxLength + 1} characters`, () => {
    expect(getMessages(type, { [field]: 'a'.repeat(maxLength + 1) })).toEqual({
      [field]: `Use ${maxLength} characters or fewer.`,
    });
  });
});

test('an emoji counts as one character', () => {
  expect(getMessages('snakes', { name: '🐍'.repeat(30) })).toEqual({});
});

describe.each([
  ['snakes', 'hatchDate', {}],
  ['weights', 'date', {}],
  ['feedings', 'date', {}],
  ['sheds', 'startDate', { endDate: null, quality: null }],
  ['sheds', 'endDate', { startDate: '1900-01-01' }],
  ['healthNotes', 'date', {}],
])('%s.%s', (type, field, otherFields) => {
  const getDateMessages = date =>
    getMessages(type, { ...otherFields, [field]: date });

  test.each(['1900-01-01', TODAY])('accepts %s', date => {
    expect(getDateMessages(date)).toEqual({});
  });

  test('rejects tomorrow', () => {
    expect(getDateMessages(getDateDaysAgo(-1))).toEqual({
      [field]: 'The date can’t be in the future.',
    });
  });

  test.each(['1899-12-31', '0026-06-01'])('rejects %s', date => {
    expect(getDateMessages(date)).toEqual({
      [field]: 'The date can’t be before 1900.',
    });
  });
});

describe('today is the local day', () => {
  const now = new Date('2026-06-15T13:00:00.000Z');

  test('16 June has begun in Auckland', () => {
    setTimeZone('Pacific/Auckland');

    expect(getMessages('weights', { date: '2026-06-16' }, now)).toEqual({});
  });

  test('16 June is in the future in New York', () => {
    expect(getMessages('weights', { date: '2026-06-16' }, now)).toEqual({
      date: 'The date can’t be in the future.',
    });
  });
});

describe('readings.takenAt', () => {
  const now = new Date('2026-06-15T16:00:10.000Z');

  test('accepts the whole current minute', () => {
    expect(
      getMessages('readings', { takenAt: '2026-06-15T16:00:59.999Z' }, now),
    ).toEqual({});
  });

  test.each([
    ['2026-06-15T16:01:00.000Z', 'The time can’t be in the future.'],
    ['1899-12-31T12:00:00.000Z', 'The date can’t be before 1900.'],
    [null, 'Choose a date.'],
  ])('rejects %s', (takenAt, message) => {
    expect(getMessages('readings', { takenAt }, now)).toEqual({
      takenAt: message,
    });
  });
});

describe('sheds', () => {
  test('may finish on the day they start', () => {
    expect(getMessages('sheds', { startDate: TODAY, endDate: TODAY })).toEqual(
      {},
    );
  });

  test('may not finish before they start', () => {
    expect(
      getMessages('sheds', { startDate: TODAY, endDate: getDateDaysAgo(1) }),
    ).toEqual({
      endDate: 'A shed can’t finish before it starts.',
    });
  });

  test('need a quality once finished', () => {
    expect(getMessages('sheds', { quality: null })).toEqual({
      quality: 'Choose how the skin came off.',
    });
  });

  test('need no quality while open', () => {
    expect(getMessages('sheds', buildOpenShed())).toEqual({});
  });
});
