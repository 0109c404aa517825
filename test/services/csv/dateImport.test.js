import { importCsvText } from '../../support/csvFiles';

const importDates = (cells, answers) =>
  importCsvText(`Date;Weight\n${cells.map(cell => `${cell};300`).join('\n')}`, {
    answers,
  });

const listDates = plan => plan.records.weights.map(weight => weight.date);

test.each([
  '2025-03-17',
  '2025/3/17',
  '2025.03.17',
  '20250317',
  '17/03/2025',
  '3/17/2025',
  '3/17/25',
  '17.3.2025',
  '17. 3. 2025',
  '17 Mar 2025',
  '17\u00a0Mar\u00a02025',
  '17-MAR-25',
  "17 Mar '25",
  'Mar 17 ’25',
  '17th of March 2025',
  'March 17, 2025',
  'Mon, Mar 17th 2025',
  '3/17/2025 11:30 PM',
  '2025-03-17T00:00:00Z',
  '2025-03-18T01:00:00Z',
  '45733',
])('%s is 17 March 2025, with no question', async cell => {
  const plan = await importDates([cell]);

  expect(listDates(plan)).toEqual(['2025-03-17']);
  expect(plan.questions).toEqual([]);
});

test.each([
  '2025-02-29',
  '31/4/2025',
  '13/13/2025',
  '17 Mar',
  '3/2025',
  'soon',
])('%s is no date', async cell => {
  expect((await importDates([cell])).skipReasons).toEqual([
    `2: No such date: “${cell}” in “Date”. Write it like 2026-01-31.`,
  ]);
});

test('a date in the future is skipped', async () => {
  expect((await importDates(['2026-06-16'])).skipReasons).toEqual([
    '2: The date can’t be in the future.',
  ]);
});

test('a later row settles the order of day and month', async () => {
  const plan = await importDates(['03/04/2025', '25/04/2025']);

  expect(listDates(plan)).toEqual(['2025-04-03', '2025-04-25']);
});

test('a date that reads the same both ways asks nothing', async () => {
  expect((await importDates(['04/04/2025'])).questions).toEqual([]);
});

test('a file that mixes both orders asks about the dates that fit either', async () => {
  const plan = await importDates(['25/04/2025', '4/26/2025', '03/04/2025']);

  expect(plan.questions).toMatchObject([
    { name: 'dateOrder', text: '03/04/2025', rowNumber: 4 },
  ]);
});

test('25-03-02 may start with the day or the year', async () => {
  const [question] = (await importDates(['25-03-02'])).questions;

  expect(question.options.map(option => option.result)).toEqual([
    '2002-03-25',
    '2025-03-02',
  ]);
});

test('dates with slashes may start with a two-digit year', async () => {
  const plan = await importDates(['25/03/17', '25/04/20', '26/01/05'], {
    dateOrder: 'yearFirst',
  });

  expect(plan.questions).toMatchObject([{ name: 'dateOrder' }]);
  expect(listDates(plan)).toEqual(['2025-03-17', '2025-04-20', '2026-01-05']);
});

test('year first is not offered when it spreads one month over decades', async () => {
  const plan = await importDates(['03/01/25', '17/01/25']);

  expect(plan.questions).toEqual([]);
  expect(listDates(plan)).toEqual(['2025-01-03', '2025-01-17']);
});

test('the answer decides the order', async () => {
  const plan = await importDates(['03/04/2025'], { dateOrder: 'monthFirst' });

  expect(listDates(plan)).toEqual(['2025-03-04']);
});

test.each([
  ['2026-01-04 08:15;', '2026-01-04T13:15:00.000Z'],
  ['2026-01-04 12:15 am;', '2026-01-04T05:15:00.000Z'],
  ['2026-01-04T08:15:30+01:00;', '2026-01-04T07:15:30.000Z'],
  ['2026-01-04;8:15\u202fPM', '2026-01-05T01:15:00.000Z'],
  ['2026-01-04;8pm', '2026-01-05T01:00:00.000Z'],
  ['2026-01-04;', '2026-01-04T05:00:00.000Z'],
])(
  'a reading at %s in New York is taken at %s',
  async (cells, expectedInstant) => {
    const { records } = await importCsvText(`Date;Time;Humidity\n${cells};50`);

    expect(records.readings[0].takenAt).toBe(expectedInstant);
  },
);

test('an unreadable time names its column', async () => {
  const plan = await importCsvText('Date,Time,Humidity\n2026-01-04,25:00,50');

  expect(plan.skipReasons).toEqual([
    '2: “25:00” in “Time” isn’t a time. Write it like 08:15.',
  ]);
});

test.each([
  ['7/2025', '2025-07-01'],
  ['2025-07', '2025-07-01'],
  ['July 2025', '2025-07-01'],
  ['Jul-25', '2025-07-01'],
  ['2019', '2019-01-01'],
  ['~2019', '2019-01-01'],
  ['Spring 2021', '2021-01-01'],
  ['unknown', null],
])('the hatch date %s is %s', async (cell, expectedDate) => {
  const { records } = await importCsvText(`Name,Hatched\nAtlas,${cell}`);

  expect(records.snakes[0].hatchDate).toBe(expectedDate);
});
