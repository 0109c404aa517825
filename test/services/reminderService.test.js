import { i18n } from '../../locales/i18n';
import {
  computeReminderSchedule,
  createNotification,
  toReminderTime,
} from '../../services/reminderService';
import { NOW } from '../builders';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
  buildSummary,
} from '../support/recommendations';

// NOW is noon on 2026-06-15 and the default feeding interval is 7 days.
const buildFedSummary = (name, daysAgo) =>
  buildSummary(name, { feedings: [buildFeedingDaysAgo(daysAgo)] });
const computeSchedule = (summaries, reminderTime = '18:00') =>
  computeReminderSchedule(summaries, reminderTime, NOW);

test('reminders that are off give no schedule', () => {
  expect(computeSchedule([buildFedSummary('Ember', 9)], null)).toEqual([]);
});

test.each([
  ['was never fed', {}],
  [
    'is paused',
    {
      snake: { feedingPause: buildFeedingPause() },
      feedings: [buildFeedingDaysAgo(40)],
    },
  ],
])('a snake that %s is never named', (_name, overrides) => {
  const summary = buildSummary('Ember', overrides);

  expect(computeSchedule([summary])).toEqual([]);
  expect(
    computeSchedule([summary, buildFedSummary('Monty', 9)])[0].snakeNames,
  ).toEqual(['Monty']);
});

test('the first reminder is on the due date at the chosen time', () => {
  expect(computeSchedule([buildFedSummary('Ember', 2)], '07:30')[0]).toEqual({
    date: '2026-06-20',
    timestamp: new Date(2026, 5, 20, 7, 30).getTime(),
    snakeNames: ['Ember'],
  });
});

test.each([
  ['12:01', '2026-06-15'],
  ['12:00', '2026-06-16'],
])(
  'for an overdue snake at noon, a time of %s starts on %s',
  (reminderTime, date) => {
    expect(
      computeSchedule([buildFedSummary('Ember', 9)], reminderTime)[0].date,
    ).toBe(date);
  },
);

test('each day has one reminder, naming every snake that is due by then', () => {
  const schedule = computeSchedule([
    buildFedSummary('Ember', 5),
    buildFedSummary('Monty', 7),
  ]);

  expect(schedule.slice(0, 3)).toMatchObject([
    { date: '2026-06-15', snakeNames: ['Monty'] },
    { date: '2026-06-16', snakeNames: ['Monty'] },
    { date: '2026-06-17', snakeNames: ['Ember', 'Monty'] },
  ]);
});

test('the snakes are named in name order', () => {
  const summaries = [buildFedSummary('BP-10', 20), buildFedSummary('BP-2', 7)];

  expect(computeSchedule(summaries)[0].snakeNames).toEqual(['BP-2', 'BP-10']);
});

test('the schedule has 50 reminders, even when the due date is 60 days away', () => {
  const summary = buildSummary('Ember', {
    habitat: { feedIntervalDays: 60 },
    feedings: [buildFeedingDaysAgo(0)],
  });

  const schedule = computeSchedule([summary]);

  expect(schedule).toHaveLength(50);
  expect(schedule[0].date).toBe('2026-08-14');
});

test.each([
  ['refused', '2026-06-21'],
  ['regurgitated', '2026-06-28'],
])(
  'a feeding %s yesterday delays the first reminder to %s',
  (outcome, date) => {
    const feedings = [buildFeedingDaysAgo(1, outcome), buildFeedingDaysAgo(9)];

    expect(computeSchedule([buildSummary('Ember', { feedings })])[0].date).toBe(
      date,
    );
  },
);

test.each([
  ['America/New_York', 9],
  ['Pacific/Auckland', 8],
  ['America/Santiago', 7],
])(
  'the local time holds across a daylight saving change in %s',
  (timeZone, monthIndex) => {
    const summaries = [buildFedSummary('Ember', 9)];
    setTimeZone(timeZone);

    const schedule = computeReminderSchedule(
      summaries,
      '08:05',
      new Date(2026, monthIndex, 20),
    );

    const instants = schedule.map(({ timestamp }) => new Date(timestamp));
    expect(
      new Set(instants.map(instant => instant.getTimezoneOffset())).size,
    ).toBe(2);
    expect(new Set(instants.map(toReminderTime))).toEqual(new Set(['08:05']));
  },
);

test.each([
  [['A'], 'A is due for a meal.'],
  [['A', 'B'], 'A and B are due for a meal.'],
  [['A', 'B', 'C', 'D'], 'A, B, C and D are due for a meal.'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more are due for a meal.'],
])('the notification for %j reads "%s"', (snakeNames, body) => {
  const reminder = { date: '2026-06-15', timestamp: 1, snakeNames };

  expect(createNotification(reminder, i18n.t)).toEqual({
    id: 'feeding-2026-06-15',
    timestamp: 1,
    title: 'Feeding day',
    body,
  });
});
