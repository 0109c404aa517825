import { computePreySuggestion } from '../../services/preyService';
import { buildHistory, buildWeight } from '../builders';
import { buildWeightDaysAgo } from '../support/recommendations';

const suggestPrey = (grams, speciesId = 'corn-snake') =>
  computePreySuggestion(
    buildHistory({ snake: { speciesId }, weights: [buildWeight({ grams })] }),
  );

test('a snake without a weight has no suggestion', () => {
  expect(computePreySuggestion(buildHistory())).toBeNull();
});

test('200 g gives 20–30 g, hopper to adult mouse', () => {
  expect(suggestPrey(200)).toMatchObject({
    minGrams: 20,
    maxGrams: 30,
    minStage: 'hopper',
    maxStage: 'adultMouse',
  });
});

test('the latest weight is used', () => {
  const weights = [buildWeightDaysAgo(0, 100), buildWeightDaysAgo(9, 200)];

  expect(computePreySuggestion(buildHistory({ weights })).minGrams).toBe(10);
});

test.each([
  [84, 8, 'pinky'],
  [85, 9, 'fuzzy'],
  [154, 15, 'fuzzy'],
  [155, 16, 'hopper'],
  [254, 25, 'hopper'],
  [255, 26, 'adultMouse'],
  [604, 60, 'adultMouse'],
  [605, 61, 'rat'],
])('%d g starts at %d g, a %s', (grams, minGrams, minStage) => {
  expect(suggestPrey(grams)).toMatchObject({ minGrams, minStage });
});

test('the suggestion is at least 1 g', () => {
  expect(suggestPrey(2)).toMatchObject({ minGrams: 1, maxGrams: 1 });
});

test.each([3000, 10000])('a boa of %d g gets 300–450 g', grams => {
  expect(suggestPrey(grams, 'boa-constrictor')).toMatchObject({
    minGrams: 300,
    maxGrams: 450,
  });
});

test('a species without a guide gets 10–15% of its whole weight', () => {
  expect(suggestPrey(10000, null)).toMatchObject({
    minGrams: 1000,
    maxGrams: 1500,
    isAdult: false,
  });
});

test.each([
  [5999, false],
  [6000, true],
])('a boa of %d g has isAdult %s', (grams, isAdult) => {
  expect(suggestPrey(grams, 'boa-constrictor').isAdult).toBe(isAdult);
});
