import {
  computeReadingTrend,
  computeWeightTrend,
  findShortestWeightRange,
  listTimeLabels,
  MAX_READING_POINT_COUNT,
  MAX_WEIGHT_POINT_COUNT,
} from '../../services/trendService';
import { parseLocalDate } from '../../utils/dates';
import {
  buildReading,
  buildWeight,
  getDateDaysAgo,
  getInstantDaysAgo,
  TODAY,
} from '../builders';
import { createTestFormatter } from '../support/createTestFormatter';

const buildWeightsOn = dates => dates.map(date => buildWeight({ date }));
const getValues = points => points.map(point => point.value);

describe('findShortestWeightRange on 2026-06-15', () => {
  test.each([
    [[], null],
    [[TODAY], null],
    [[TODAY, TODAY], null],
    [[TODAY, '2026-03-15'], 'threeMonths'],
    [[TODAY, '2026-03-14'], 'oneYear'],
    [[TODAY, TODAY, '2025-06-15'], 'oneYear'],
    [[TODAY, '2025-06-14'], 'all'],
  ])('weights on %j give %s', (dates, expected) => {
    expect(findShortestWeightRange(buildWeightsOn(dates), TODAY)).toBe(
      expected,
    );
  });
});

describe('computeWeightTrend', () => {
  test.each([
    ['threeMonths', 1],
    ['oneYear', 3],
    ['all', 4],
  ])('%s starts on its first day and has %i points', (range, pointCount) => {
    const weights = buildWeightsOn([
      '2026-03-15',
      '2026-03-14',
      '2025-06-15',
      '2025-06-14',
    ]);

    expect(computeWeightTrend(weights, range, TODAY)).toHaveLength(pointCount);
  });

  test('a date with two weights has one point, from the later entry', () => {
    const earlierEntry = buildWeight({ grams: 200 });
    const laterEntry = buildWeight({ grams: 210 });

    expect(
      computeWeightTrend([laterEntry, earlierEntry], 'all', TODAY),
    ).toEqual([{ time: new Date(2026, 5, 15), value: 210 }]);
  });

  describe('with 5,000 weights', () => {
    const gramsByIndex = { 0: 501, 2500: 100, 2501: 900, 4999: 499 };
    const weights = Array.from({ length: 5000 }, (_, index) =>
      buildWeight({
        date: getDateDaysAgo(index),
        grams: gramsByIndex[index] ?? 490 + (index % 20),
      }),
    );
    const points = computeWeightTrend(weights, 'all', TODAY);

    test('the point count is bounded', () => {
      expect(points.length).toBeLessThanOrEqual(MAX_WEIGHT_POINT_COUNT);
    });

    test('a one-day dip and peak are kept', () => {
      expect(getValues(points)).toEqual(expect.arrayContaining([100, 900]));
    });

    test('the first and last weights are kept', () => {
      expect([points[0].value, points.at(-1).value]).toEqual([499, 501]);
    });

    test('the points are oldest first', () => {
      expect(points).toEqual(
        [...points].sort((first, second) => first.time - second.time),
      );
    });
  });
});

describe('computeReadingTrend', () => {
  test('skips blank values and keeps 0', () => {
    const readings = [50, null, 0].map(humidity => buildReading({ humidity }));

    expect(getValues(computeReadingTrend(readings, 'humidity'))).toEqual([
      0, 50,
    ]);
  });

  test('keeps only the latest values of a long log', () => {
    const readings = Array.from({ length: 100 }, (_, index) =>
      buildReading({
        takenAt: getInstantDaysAgo(index),
        humidity: 100 - index,
      }),
    );

    const points = computeReadingTrend(readings, 'humidity');

    expect(points).toHaveLength(MAX_READING_POINT_COUNT);
    expect(points.at(-1).value).toBe(100);
  });
});

describe('listTimeLabels', () => {
  const getLabels = times =>
    listTimeLabels(
      times.map(time => ({ time, value: 1 })),
      createTestFormatter(),
    );

  test('a point close to a labelled one repeats its label', () => {
    const dates = [
      '2026-01-01',
      '2026-01-02',
      '2026-03-01',
      '2026-05-30',
      '2026-06-01',
    ];

    expect(getLabels(dates.map(parseLocalDate))).toEqual([
      '1 Jan',
      '1 Jan',
      '1 Mar',
      '1 Mar',
      '1 Jun',
    ]);
  });

  test('a trend that starts over six months ago names the years', () => {
    expect(getLabels(['2025-12-14', TODAY].map(parseLocalDate))).toEqual([
      'Dec 2025',
      'Jun 2026',
    ]);
  });

  test('a trend within one day names the times', () => {
    expect(
      getLabels([new Date(2026, 5, 15, 8), new Date(2026, 5, 15, 11, 30)]),
    ).toEqual(['08:00', '11:30']);
  });
});
