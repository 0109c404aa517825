import {
  computeFeedingSchedule,
  getDefaultMeal,
  listPauseReasons,
} from '../../services/feedingScheduleService';
import {
  buildFeeding,
  buildHistory,
  buildSnake,
  buildWeight,
  getDateDaysAgo,
  TODAY,
} from '../builders';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
} from '../support/recommendations';

// TODAY is 2026-06-15 and the default feeding interval is 7 days.
const computeSchedule = overrides =>
  computeFeedingSchedule(buildHistory(overrides), TODAY);

describe('due date', () => {
  test.each([
    [6, { dueDate: '2026-06-16', isDue: false, daysOverdue: 0 }],
    [7, { dueDate: '2026-06-15', isDue: true, daysOverdue: 0 }],
    [9, { dueDate: '2026-06-13', isDue: true, daysOverdue: 2 }],
  ])('a meal %d days ago gives %j', (daysAgo, expected) => {
    expect(
      computeSchedule({ feedings: [buildFeedingDaysAgo(daysAgo)] }),
    ).toMatchObject(expected);
  });

  test('a snake that was never fed has none', () => {
    expect(computeSchedule()).toMatchObject({ dueDate: null, isDue: false });
  });

  test('a snake without a habitat has none', () => {
    const schedule = computeSchedule({
      habitat: null,
      feedings: [buildFeedingDaysAgo(30)],
    });

    expect(schedule).toMatchObject({
      dueDate: null,
      daysOverdue: 0,
      isDue: false,
    });
  });

  test('without an accepted meal it follows the first offer', () => {
    const feedings = [
      buildFeedingDaysAgo(2, 'refused'),
      buildFeedingDaysAgo(10, 'refused'),
    ];

    expect(computeSchedule({ feedings }).dueDate).toBe('2026-06-12');
  });

  test.each(['America/New_York', 'Pacific/Auckland', 'America/Santiago'])(
    'it is 7 calendar days later across daylight saving changes in %s',
    timeZone => {
      setTimeZone(timeZone);

      const dueDates = ['2026-03-03', '2026-04-01', '2026-08-30'].map(
        date => computeSchedule({ feedings: [buildFeeding({ date })] }).dueDate,
      );

      expect(dueDates).toEqual(['2026-03-10', '2026-04-08', '2026-09-06']);
    },
  );
});

describe('after a refusal', () => {
  test.each([
    [5, '2026-06-19'],
    [7, '2026-06-21'],
    [14, '2026-06-21'],
  ])(
    'an interval of %d days moves the next offer to %s',
    (feedIntervalDays, nextOfferDate) => {
      const schedule = computeSchedule({
        habitat: { feedIntervalDays },
        feedings: [buildFeedingDaysAgo(1, 'refused'), buildFeedingDaysAgo(20)],
      });

      expect(schedule).toMatchObject({ nextOfferDate, isDue: false });
    },
  );

  test('the snake is due again on the next offer date', () => {
    const feedings = [
      buildFeedingDaysAgo(7, 'refused'),
      buildFeedingDaysAgo(14),
    ];

    expect(computeSchedule({ feedings })).toMatchObject({
      isDue: true,
      daysOverdue: 7,
    });
  });

  test('the next offer is never before the due date', () => {
    const schedule = computeSchedule({
      habitat: { feedIntervalDays: 21 },
      feedings: [buildFeedingDaysAgo(1, 'refused'), buildFeedingDaysAgo(2)],
    });

    expect(schedule.nextOfferDate).toBe('2026-07-04');
  });
});

describe('after a regurgitation', () => {
  const buildFeedings = daysAgo => [
    buildFeedingDaysAgo(daysAgo, 'regurgitated'),
    buildFeedingDaysAgo(20),
  ];

  test.each([
    [13, { dueDate: '2026-06-16', isResting: true, isDue: false }],
    [14, { dueDate: '2026-06-15', isResting: false, isDue: true }],
  ])('%d days ago the schedule is %j', (daysAgo, expected) => {
    expect(computeSchedule({ feedings: buildFeedings(daysAgo) })).toMatchObject(
      expected,
    );
  });

  test('a longer interval still sets the due date', () => {
    const schedule = computeSchedule({
      habitat: { feedIntervalDays: 30 },
      feedings: buildFeedings(19),
    });

    expect(schedule.dueDate).toBe('2026-06-25');
  });

  test('a later meal ends the rest', () => {
    const feedings = [buildFeedingDaysAgo(1), ...buildFeedings(3)];

    expect(computeSchedule({ feedings })).toMatchObject({
      dueDate: '2026-06-21',
      isResting: false,
    });
  });
});

describe('feeding pause', () => {
  const computeWithPause = (endDate, mealDaysAgo) =>
    computeSchedule({
      snake: { feedingPause: buildFeedingPause({ endDate }) },
      feedings: [buildFeedingDaysAgo(mealDaysAgo)],
    });

  test('a paused snake is neither due nor overdue', () => {
    expect(computeWithPause(null, 60)).toMatchObject({
      isPaused: true,
      isDue: false,
      daysOverdue: 0,
    });
  });

  test('a snake is due on the day its pause ends', () => {
    expect(computeWithPause(TODAY, 60)).toMatchObject({
      dueDate: TODAY,
      isDue: true,
    });
  });

  test('a pause that ended before the last meal has no effect', () => {
    expect(computeWithPause(getDateDaysAgo(5), 1).dueDate).toBe('2026-06-21');
  });

  test.each([
    ['corn-snake', ['brumation', 'seasonalFast', 'breeding', 'vet']],
    [null, ['brumation', 'seasonalFast', 'breeding', 'vet']],
    ['ball-python', ['seasonalFast', 'breeding', 'vet']],
  ])('speciesId %s has the reasons %j', (speciesId, reasons) => {
    expect(listPauseReasons(buildSnake({ speciesId }))).toEqual(reasons);
  });
});

describe('default meal', () => {
  const RAT_MEAL = {
    preyType: 'rat',
    preyStage: 'fuzzy',
    preyGrams: 20,
    preyCount: 2,
  };

  test('is the last accepted meal', () => {
    const feedings = [
      buildFeeding({ outcome: 'refused' }),
      buildFeeding(RAT_MEAL),
    ];

    expect(getDefaultMeal(buildHistory({ feedings }))).toEqual(RAT_MEAL);
  });

  test('is the last offer when none was accepted', () => {
    const feedings = [buildFeeding({ ...RAT_MEAL, outcome: 'refused' })];

    expect(getDefaultMeal(buildHistory({ feedings }))).toEqual(RAT_MEAL);
  });

  test.each([
    [200, 'mouse', 'hopper'],
    [400, 'mouse', 'adult'],
    [900, 'rat', 'other'],
  ])(
    'follows the suggestion for an unfed snake of %d g',
    (grams, preyType, preyStage) => {
      const history = buildHistory({ weights: [buildWeight({ grams })] });

      expect(getDefaultMeal(history)).toEqual({
        preyType,
        preyStage,
        preyGrams: null,
        preyCount: 1,
      });
    },
  );

  test('is a pinky mouse without a feeding or a weight', () => {
    expect(getDefaultMeal(buildHistory())).toMatchObject({
      preyType: 'mouse',
      preyStage: 'pinky',
    });
  });
});
