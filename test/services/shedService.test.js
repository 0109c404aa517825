import {
  computeShedStatistics,
  findOpenShed,
  getShedDurationDays,
} from '../../services/shedService';
import { buildOpenShed, buildShed, getDateDaysAgo, TODAY } from '../builders';

const buildShedDaysAgo = (startDaysAgo, endDaysAgo, quality = 'complete') =>
  buildShed({
    startDate: getDateDaysAgo(startDaysAgo),
    endDate: getDateDaysAgo(endDaysAgo),
    quality,
  });

test.each([
  ['2026-03-05', '2026-03-05', 1],
  ['2026-03-05', '2026-03-13', 9],
])('a shed from %s to %s lasts %d days', (startDate, endDate, dayCount) => {
  expect(getShedDurationDays(buildShed({ startDate, endDate }), TODAY)).toBe(
    dayCount,
  );
});

test('an open shed counts up to today', () => {
  const shed = buildOpenShed({ startDate: getDateDaysAgo(3) });

  expect(getShedDurationDays(shed, TODAY)).toBe(4);
});

test('an open shed is found behind a later finished one', () => {
  const openShed = buildOpenShed({ startDate: getDateDaysAgo(60) });

  expect(findOpenShed([buildShed(), openShed])).toBe(openShed);
});

test('statistics of no sheds are empty', () => {
  expect(computeShedStatistics([])).toEqual({
    typicalGapDays: null,
    typicalDurationDays: null,
    completeCount: 0,
    finishedCount: 0,
  });
});

test('the typical gap is the median time between start dates', () => {
  const sheds = [10, 60, 100, 300].map(daysAgo =>
    buildShedDaysAgo(daysAgo, daysAgo - 8),
  );

  expect(computeShedStatistics(sheds).typicalGapDays).toBe(50);
});

test('an open shed counts toward the gap only', () => {
  const sheds = [
    buildOpenShed({ startDate: TODAY }),
    buildShedDaysAgo(40, 33, 'stuck'),
    buildShedDaysAgo(90, 81),
  ];

  expect(computeShedStatistics(sheds)).toEqual({
    typicalGapDays: 45,
    typicalDurationDays: 9,
    completeCount: 1,
    finishedCount: 2,
  });
});
