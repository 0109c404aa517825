import { buildSnake } from '../builders';
import { createTestFormatter } from '../support/createTestFormatter';

const formatter = createTestFormatter();

describe('temperatures', () => {
  const fahrenheitFormatter = createTestFormatter({ tempUnit: 'F' });

  test.each([
    ['formatTemperature', [26], '26 °C', '78.8 °F'],
    ['formatTemperature', [21.67], '21.7 °C', '71 °F'],
    ['formatDegrees', [31.5], '31.5°', '88.7°'],
    ['formatTemperatureDifference', [4], '4 °C', '7.2 °F'],
    ['formatTemperatureRange', [30, 33], '30–33 °C', '86–91.4 °F'],
  ])('%s(%j) is %s or %s', (name, values, celsiusText, fahrenheitText) => {
    expect(formatter[name](...values)).toBe(celsiusText);
    expect(fahrenheitFormatter[name](...values)).toBe(fahrenheitText);
  });
});

describe('quantities', () => {
  test.each([
    ['formatPercent', [0], '0%'],
    ['formatPercentRange', [50, 70], '50–70%'],
    ['formatGrams', [1250], '1,250 g'],
    ['formatGrams', [93.5], '93.5 g'],
    ['formatGramsRange', [20, 30], '20–30 g'],
    ['formatGramsRange', [1, 1], '1 g'],
    ['formatGramsChange', [40], '+40 g'],
    ['formatGramsChange', [93.2 - 93.5], '−0.3 g'],
    ['formatGramsChange', [0], '0 g'],
  ])('%s(%j) is %s', (name, values, expected) => {
    expect(formatter[name](...values)).toBe(expected);
  });

  test('separators follow the region', () => {
    expect(createTestFormatter({ locale: 'en-DE' }).formatGrams(1250.5)).toBe(
      '1.250,5 g',
    );
  });
});

describe('formatSpecies', () => {
  test.each([
    [{ speciesId: 'ball-python' }, 'Ball python'],
    [{ speciesId: null, speciesName: 'Rat snake' }, 'Rat snake'],
    [{ speciesId: null, speciesName: '' }, 'Other species'],
  ])('%j is %s', (fields, expected) => {
    expect(formatter.formatSpecies(buildSnake(fields))).toBe(expected);
  });
});

describe('formatPrey', () => {
  test.each([
    ['mouse', 'pinky', 1, 'pinky mouse'],
    ['mouse', 'adult', 2, '2 adult mice'],
    ['rat', 'other', 1, 'rat'],
    ['other', 'adult', 3, '3 other prey'],
  ])('%s, %s, %i is "%s"', (preyType, preyStage, preyCount, expected) => {
    expect(formatter.formatPrey({ preyType, preyStage, preyCount })).toBe(
      expected,
    );
  });

  test('alwaysCount counts a single item', () => {
    const meal = { preyType: 'mouse', preyStage: 'pinky', preyCount: 1 };

    expect(formatter.formatPrey(meal, { alwaysCount: true })).toBe(
      '1 pinky mouse',
    );
  });
});

test('capitalize changes only the first letter', () => {
  expect(formatter.capitalize('pinky mouse')).toBe('Pinky mouse');
});
