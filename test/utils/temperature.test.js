import {
  toCelsius,
  toDisplayDifference,
  toDisplayTemperature,
} from '../../utils/temperature';

test.each([
  [28, 'F', 82.4],
  [0, 'F', 32],
  [21.67, 'C', 21.7],
])('%s °C is displayed in °%s as %s', (celsius, unit, expected) => {
  expect(toDisplayTemperature(celsius, unit)).toBe(expected);
});

test('a value that rounds to zero has no sign', () => {
  expect(toDisplayTemperature(-0.01, 'C')).toBe(0);
});

test('a difference converts without the 32° offset', () => {
  expect(toDisplayDifference(3, 'F')).toBe(5.4);
});

test('every tenth of a degree from 32 to 140 °F survives storage in °C', () => {
  const values = Array.from({ length: 1081 }, (_, index) => (320 + index) / 10);

  const restoredValues = values.map(value =>
    toDisplayTemperature(toCelsius(value, 'F'), 'F'),
  );

  expect(restoredValues).toEqual(values);
});
