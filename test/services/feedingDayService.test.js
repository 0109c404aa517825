import {
  countPreyToThaw,
  EMPTY_DRAFT,
  filterListedSummaries,
  getSnakeId,
  listFeedingEntries,
  markAllAccepted,
  replaceAddedIds,
} from '../../services/feedingDayService';
import {
  buildFeeding,
  buildOpenShed,
  buildReading,
  getDateDaysAgo,
  TODAY,
} from '../builders';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
  buildSummary,
} from '../support/recommendations';

const RAT_MEAL = {
  preyType: 'rat',
  preyStage: 'fuzzy',
  preyGrams: 20,
  preyCount: 2,
};

const buildDraft = overrides => ({ ...EMPTY_DRAFT, ...overrides });
const buildDueSummary = (name, meal) =>
  buildSummary(name, {
    feedings: [buildFeeding({ date: getDateDaysAgo(7), ...meal })],
  });
const listIds = (summaries, draft = EMPTY_DRAFT) =>
  filterListedSummaries(summaries, draft).map(getSnakeId);

describe('listed snakes', () => {
  test('due and overdue snakes are listed', () => {
    const summaries = [6, 7, 8].map(daysAgo =>
      buildSummary(`fed-${daysAgo}`, {
        feedings: [buildFeedingDaysAgo(daysAgo)],
      }),
    );

    expect(listIds(summaries)).toEqual(['fed-7', 'fed-8']);
  });

  test('a snake that has just refused is not listed', () => {
    const feedings = [
      buildFeedingDaysAgo(1, 'refused'),
      buildFeedingDaysAgo(9),
    ];

    expect(listIds([buildSummary('Ember', { feedings })])).toEqual([]);
  });

  test('a snake that was never fed is listed only when added', () => {
    const summaries = [buildSummary('Ember'), buildSummary('Monty')];

    expect(listIds(summaries, buildDraft({ addedIds: ['Monty'] }))).toEqual([
      'Monty',
    ]);
  });

  test.each([
    ['paused', { snake: { feedingPause: buildFeedingPause() } }],
    ['resting', { feedings: [buildFeedingDaysAgo(13, 'regurgitated')] }],
  ])('a %s snake is not listed even when added', (_name, overrides) => {
    const draft = buildDraft({ addedIds: ['Ember'] });

    expect(listIds([buildSummary('Ember', overrides)], draft)).toEqual([]);
  });

  test('removing an added snake drops its choice and meal', () => {
    const draft = {
      addedIds: ['Ember'],
      choices: { Ember: 'accepted', Monty: 'refused' },
      meals: { Ember: RAT_MEAL },
    };

    expect(replaceAddedIds(draft, [])).toEqual(
      buildDraft({ choices: { Monty: 'refused' } }),
    );
  });
});

describe('markAllAccepted', () => {
  test('keeps earlier choices', () => {
    const summaries = ['Dusty', 'Ember', 'Monty'].map(name =>
      buildDueSummary(name),
    );
    const draft = buildDraft({
      choices: { Dusty: 'skipped', Ember: 'refused' },
    });

    expect(markAllAccepted(draft, summaries).choices).toEqual({
      Dusty: 'skipped',
      Ember: 'refused',
      Monty: 'accepted',
    });
  });

  test.each([
    ['is in shed', { sheds: [buildOpenShed()] }],
    ['has a low warm side', { readings: [buildReading({ warmC: 28 })] }],
    [
      'last regurgitated',
      { feedings: [buildFeedingDaysAgo(14, 'regurgitated')] },
    ],
  ])('leaves out a snake that %s', (_name, overrides) => {
    expect(
      markAllAccepted(EMPTY_DRAFT, [buildSummary('Ember', overrides)]).choices,
    ).toEqual({});
  });

  test('includes a snake with other advice', () => {
    const summary = buildSummary('Ember', {
      readings: [buildReading({ humidity: 10 })],
    });

    expect(markAllAccepted(EMPTY_DRAFT, [summary]).choices).toEqual({
      Ember: 'accepted',
    });
  });
});

describe('countPreyToThaw', () => {
  test('totals the items by type and stage, smallest stage first', () => {
    const summaries = [
      buildDueSummary('Ada', RAT_MEAL),
      buildDueSummary('Dusty', { preyStage: 'adult' }),
      buildDueSummary('Ember', { preyStage: 'pinky', preyCount: 2 }),
      buildDueSummary('Monty', { preyStage: 'pinky' }),
    ];

    expect(countPreyToThaw(summaries, EMPTY_DRAFT)).toEqual([
      { preyType: 'mouse', preyStage: 'pinky', preyCount: 3 },
      { preyType: 'mouse', preyStage: 'adult', preyCount: 1 },
      { preyType: 'rat', preyStage: 'fuzzy', preyCount: 2 },
    ]);
  });

  test('totals other prey regardless of stage', () => {
    const summaries = [
      buildDueSummary('Dusty', { preyType: 'other', preyStage: 'adult' }),
      buildDueSummary('Ember', { preyType: 'other', preyStage: 'pinky' }),
    ];

    expect(countPreyToThaw(summaries, EMPTY_DRAFT)).toMatchObject([
      { preyCount: 2 },
    ]);
  });

  test('totals large prey by size', () => {
    const summaries = [250, 60, 90].map(preyGrams =>
      buildDueSummary(`BP-${preyGrams}`, {
        preyType: 'rat',
        preyStage: 'adult',
        preyGrams,
      }),
    );

    expect(countPreyToThaw(summaries, EMPTY_DRAFT)).toMatchObject([
      { preyCount: 2, minGrams: 60, maxGrams: 90 },
      { preyCount: 1, minGrams: 250, maxGrams: 250 },
    ]);
  });

  test('leaves out a skipped snake', () => {
    const draft = buildDraft({ choices: { Ember: 'skipped' } });

    expect(countPreyToThaw([buildDueSummary('Ember')], draft)).toEqual([]);
  });
});

test('only a snake that ate or refused gives a feeding entry', () => {
  const summaries = ['Ada', 'Dusty', 'Ember', 'Monty'].map(name =>
    buildDueSummary(name, RAT_MEAL),
  );
  const draft = buildDraft({
    choices: { Ada: 'accepted', Dusty: 'skipped', Ember: 'refused' },
  });

  expect(listFeedingEntries(summaries, draft, TODAY)).toEqual([
    {
      snakeId: 'Ada',
      date: TODAY,
      ...RAT_MEAL,
      outcome: 'accepted',
      notes: '',
    },
    {
      snakeId: 'Ember',
      date: TODAY,
      ...RAT_MEAL,
      outcome: 'refused',
      notes: '',
    },
  ]);
});
