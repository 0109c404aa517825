import { buildFeeding, buildOpenShed, getDateDaysAgo } from '../../builders';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
  findRecommendation,
  listRecommendations,
} from '../../support/recommendations';

// The default feeding interval is 7 days.
const buildMeal = daysAgo => buildFeedingDaysAgo(daysAgo);
const buildRefusal = daysAgo => buildFeedingDaysAgo(daysAgo, 'refused');
const buildRegurgitation = daysAgo =>
  buildFeedingDaysAgo(daysAgo, 'regurgitated');
const getSeverity = (code, overrides) =>
  findRecommendation(code, overrides)?.severity ?? 'absent';

describe('feedingOverdue', () => {
  test('a snake that was never fed gets no feeding advice', () => {
    expect(listRecommendations({ feedings: [] })).toEqual([]);
  });

  test.each([
    [7, 'absent'],
    [8, 'warn'],
    [14, 'warn'],
    [15, 'critical'],
  ])('%d days after a meal it is %s', (daysAgo, severity) => {
    expect(
      getSeverity('feedingOverdue', { feedings: [buildMeal(daysAgo)] }),
    ).toBe(severity);
  });

  test('an open shed keeps it at warn', () => {
    const logs = { feedings: [buildMeal(30)], sheds: [buildOpenShed()] };

    expect(getSeverity('feedingOverdue', logs)).toBe('warn');
  });

  test('a refusal does not change the severity', () => {
    const feedings = [buildRefusal(1), buildMeal(15)];

    expect(getSeverity('feedingOverdue', { feedings })).toBe('critical');
  });

  test.each([
    [14, 'absent'],
    [15, 'warn'],
    [21, 'warn'],
    [22, 'critical'],
  ])('%d days after a regurgitation it is %s', (daysAgo, severity) => {
    const feedings = [buildRegurgitation(daysAgo), buildMeal(40)];

    expect(getSeverity('feedingOverdue', { feedings })).toBe(severity);
  });

  test.each([
    [0, 'absent'],
    [1, 'warn'],
    [8, 'critical'],
  ])('%d days after a pause ended it is %s', (daysAgo, severity) => {
    const feedingPause = buildFeedingPause({
      endDate: getDateDaysAgo(daysAgo),
    });

    expect(
      getSeverity('feedingOverdue', {
        snake: { feedingPause },
        feedings: [buildMeal(90)],
      }),
    ).toBe(severity);
  });

  test('counts 8 days across a daylight saving change in New York', () => {
    const feedings = [buildFeeding({ date: '2026-03-03' })];
    const now = new Date('2026-03-11T00:30:00-04:00');

    expect(
      findRecommendation('feedingOverdue', { feedings }, now),
    ).toMatchObject({
      severity: 'warn',
      daysSinceMeal: 8,
    });
  });

  test.each([
    ['America/New_York', false],
    ['Pacific/Auckland', true],
  ])('follows the local day in %s', (timeZone, isOverdue) => {
    setTimeZone(timeZone);
    const feedings = [buildFeeding({ date: '2026-03-03' })];
    const now = new Date('2026-03-10T21:00:00-04:00');

    expect(
      findRecommendation('feedingOverdue', { feedings }, now) !== undefined,
    ).toBe(isOverdue);
  });
});

describe('regurgitation', () => {
  test.each([
    [0, 'warn'],
    [13, 'warn'],
    [14, 'info'],
  ])('after %d days it is %s', (daysAgo, severity) => {
    const feedings = [buildRegurgitation(daysAgo)];

    expect(getSeverity('regurgitation', { feedings })).toBe(severity);
  });

  test('a later meal clears it', () => {
    const feedings = [buildMeal(0), buildRegurgitation(5)];

    expect(listRecommendations({ feedings })).toEqual([]);
  });

  test('a meal logged earlier on the same date does not clear it', () => {
    const feedings = [buildRegurgitation(1), buildMeal(1)];

    expect(getSeverity('regurgitation', { feedings })).toBe('warn');
  });

  test('a later refusal does not clear it', () => {
    const feedings = [buildRefusal(0), buildRegurgitation(5)];

    expect(getSeverity('regurgitation', { feedings })).toBe('warn');
  });

  test.each([
    [60, 'critical'],
    [61, 'warn'],
  ])('with another %d days before it, it is %s', (gapDays, severity) => {
    const feedings = [
      buildRegurgitation(2),
      buildMeal(20),
      buildRegurgitation(2 + gapDays),
    ];

    expect(getSeverity('regurgitation', { feedings })).toBe(severity);
  });

  test('a repeated one stays critical after the rest', () => {
    const feedings = [buildRegurgitation(14), buildRegurgitation(40)];

    expect(getSeverity('regurgitation', { feedings })).toBe('critical');
  });
});

describe('repeatedRefusals', () => {
  test.each([
    [['refused', 'refused'], 'absent'],
    [['refused', 'refused', 'refused'], 'warn'],
    [['refused', 'refused', 'refused', 'accepted'], 'warn'],
    [['refused', 'refused', 'accepted', 'refused'], 'absent'],
    [['refused', 'regurgitated', 'refused', 'refused'], 'absent'],
    [['accepted', 'refused', 'refused', 'refused'], 'absent'],
  ])('after %j, newest first, it is %s', (outcomes, severity) => {
    const feedings = outcomes.map((outcome, index) =>
      buildFeedingDaysAgo(index, outcome),
    );

    expect(getSeverity('repeatedRefusals', { feedings })).toBe(severity);
  });
});

describe('feedingPaused', () => {
  test.each([
    [0, 'info'],
    [120, 'info'],
    [121, 'warn'],
  ])('after %d days it is %s', (daysAgo, severity) => {
    const feedingPause = buildFeedingPause({
      startDate: getDateDaysAgo(daysAgo),
    });

    expect(getSeverity('feedingPaused', { snake: { feedingPause } })).toBe(
      severity,
    );
  });

  test('an ended pause gives no advice', () => {
    const feedingPause = buildFeedingPause({ endDate: getDateDaysAgo(0) });

    expect(listRecommendations({ snake: { feedingPause } })).toEqual([]);
  });

  test('silences overdue feeding and repeated refusals', () => {
    const recommendations = listRecommendations({
      snake: { feedingPause: buildFeedingPause() },
      feedings: [
        buildRefusal(31),
        buildRefusal(38),
        buildRefusal(45),
        buildMeal(52),
      ],
    });

    expect(recommendations).toMatchObject([{ code: 'feedingPaused' }]);
  });
});
