import {
  classifyValue,
  findLatestValue,
  HABITAT_PARAMETERS,
} from '../../services/habitatService';
import { buildHistory, buildReading, getInstantDaysAgo } from '../builders';
import { buildFeedingPause } from '../support/recommendations';

const [WARM, , HUMIDITY] = HABITAT_PARAMETERS;

test('the latest value skips blanks and keeps 0', () => {
  const takenAt = getInstantDaysAgo(1);
  const readings = [
    buildReading({ humidity: null }),
    buildReading({ takenAt, humidity: 0 }),
  ];

  expect(findLatestValue(readings, 'humidity')).toEqual({ value: 0, takenAt });
});

test.each([
  [28.9, 'low'],
  [29, 'inRange'],
  [32, 'inRange'],
  [32.1, 'high'],
])('a warm side of %d °C is %s for 29–32 °C', (value, expected) => {
  expect(classifyValue(WARM, value, buildHistory())).toBe(expected);
});

test('dangerous heat is high inside the range', () => {
  expect(
    classifyValue(WARM, 40, buildHistory({ habitat: { warmMaxC: 45 } })),
  ).toBe('high');
});

test('a humidity of 50% is not dangerous heat', () => {
  expect(classifyValue(HUMIDITY, 50, buildHistory())).toBe('inRange');
});

test.each([
  [6.9, 'low'],
  [12, 'inRange'],
])('%d °C is %s during brumation', (value, expected) => {
  const feedingPause = buildFeedingPause({ reason: 'brumation' });

  expect(
    classifyValue(WARM, value, buildHistory({ snake: { feedingPause } })),
  ).toBe(expected);
});

test('a value is in range without a habitat', () => {
  expect(classifyValue(WARM, 12, buildHistory({ habitat: null }))).toBe(
    'inRange',
  );
});
