import {
  buildFeedingPause,
  buildWeightDaysAgo,
  findRecommendation,
  listRecommendations,
} from '../../support/recommendations';

/** Each entry is [daysAgo, grams], newest first. */
const listForWeights = (...entries) =>
  listRecommendations({
    weights: entries.map(([daysAgo, grams]) =>
      buildWeightDaysAgo(daysAgo, grams),
    ),
  });

const WEIGHT_LOSS = [{ code: 'weightLoss', severity: 'critical' }];
const LONG_TERM_LOSS = [{ code: 'longTermWeightLoss', severity: 'warn' }];

test('one weight gives no advice', () => {
  expect(listForWeights([0, 200])).toEqual([]);
});

test('a gain gives no advice', () => {
  expect(listForWeights([0, 300], [30, 260], [90, 200])).toEqual([]);
});

test.each([
  [270, 300],
  [93.6, 104],
  [6.3, 7],
])('%d g after %d g is exactly 10%% and does not fire', (latest, earlier) => {
  expect(listForWeights([0, latest], [10, earlier])).toEqual([]);
});

test('a loss just over 10% is critical', () => {
  expect(listForWeights([0, 269.9], [10, 300])).toMatchObject(WEIGHT_LOSS);
});

test('the loss is measured from the maximum, not the previous entry', () => {
  expect(
    listForWeights([0, 265], [10, 280], [20, 300], [30, 250]),
  ).toMatchObject([{ code: 'weightLoss', earlierGrams: 300 }]);
});

test('an earlier entry on the same date counts', () => {
  expect(listForWeights([0, 260], [0, 300])).toMatchObject(WEIGHT_LOSS);
});

test('an entry 60 days before the latest is recent', () => {
  expect(listForWeights([0, 260], [60, 300])).toMatchObject(WEIGHT_LOSS);
});

test('an entry 61 days before the latest gives a long-term loss', () => {
  expect(listForWeights([0, 260], [61, 300])).toMatchObject(LONG_TERM_LOSS);
});

test('the 60 days count back from the latest weight, not from today', () => {
  expect(listForWeights([100, 260], [150, 300])).toMatchObject(WEIGHT_LOSS);
});

test('a long-term loss of exactly 10% does not fire', () => {
  expect(listForWeights([0, 270], [61, 300])).toEqual([]);
});

test('a long-term loss uses only the newest older entry', () => {
  expect(listForWeights([0, 260], [70, 270], [200, 400])).toEqual([]);
});

test('a recent loss replaces the long-term loss', () => {
  expect(listForWeights([0, 260], [30, 300], [90, 320])).toMatchObject(
    WEIGHT_LOSS,
  );
});

test('weight loss applies during brumation', () => {
  const recommendation = findRecommendation('weightLoss', {
    snake: { feedingPause: buildFeedingPause({ reason: 'brumation' }) },
    weights: [buildWeightDaysAgo(0, 260), buildWeightDaysAgo(30, 300)],
  });

  expect(recommendation.severity).toBe('critical');
});
