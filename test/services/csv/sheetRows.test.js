import { TODAY } from '../../builders';
import { importCsvText } from '../../support/csvFiles';

describe('a sheet of feedings', () => {
  const importFeeding = (headers, cells) =>
    importCsvText(`Feeding date,${headers}\n2026-01-04,${cells}`);

  test.each([
    ['Adult mice', { preyType: 'mouse', preyStage: 'adult', notes: '' }],
    ['Pinkie', { preyType: 'mouse', preyStage: 'pinky', notes: '' }],
    ['rat fuzzy', { preyType: 'rat', preyStage: 'fuzzy', notes: '' }],
    ['Quail', { preyType: 'other', preyStage: 'other', notes: 'Quail' }],
    ['ASF hopper', { preyType: 'other', notes: 'ASF hopper' }],
    ['2 hopper mice', { preyCount: 2 }],
    ['rat x3', { preyCount: 3 }],
    ['10 g mice', { preyCount: 1, notes: '10 g mice' }],
    ['refused', { outcome: 'refused' }],
  ])('the prey %s gives %j', async (cell, expectedFields) => {
    const { records } = await importFeeding('Prey', cell);

    expect(records.feedings).toMatchObject([expectedFields]);
  });

  test.each([
    ['Ate', 'Y', 'accepted'],
    ['Ate', 'Yes.', 'accepted'],
    ['Ate', 'ＮＯ', 'refused'],
    ['Outcome', 'Didn’t eat', 'refused'],
    ['Outcome', 'regurge', 'regurgitated'],
    ['Refused', 'yes', 'refused'],
    ['Refused', '', 'accepted'],
    ['Notes', 'Refused in blue', 'refused'],
    ['Notes', 'Ate after refusing twice', 'accepted'],
    ['Ate,Regurgitated', 'yes,x', 'regurgitated'],
  ])('%s: %s is %s', async (headers, cells, outcome) => {
    const { records } = await importFeeding(headers, cells);

    expect(records.feedings).toMatchObject([{ outcome }]);
  });

  test('without an outcome column, the review discloses "accepted"', async () => {
    const plan = await importFeeding('Prey', 'rat');

    expect(plan.assumptionCounts).toEqual({ accepted: 1 });
  });

  test('a blank outcome is not guessed', async () => {
    const plan = await importFeeding('Ate', '');

    expect(plan.skipReasons).toEqual(['2: “Ate” is empty.']);
  });

  test('an unknown outcome lists the words to use', async () => {
    const plan = await importFeeding('Ate', 'half');

    expect(plan.skipReasons).toEqual([
      '2: “half” in “Ate” isn’t recognized. Use one of: accepted, refused, regurgitated.',
    ]);
  });

  test('a row of another kind in a mixed log is not a feeding', async () => {
    const plan = await importFeeding('Event', 'Shed');

    expect(plan.skipReasons).toEqual(['2: This row is “Shed”, not a feeding.']);
  });

  test('notes over the limit are skipped, not cut', async () => {
    const plan = await importFeeding('Notes', 'a'.repeat(2001));

    expect(plan.skipReasons).toEqual([
      '2: The notes are longer than 2000 characters.',
    ]);
  });
});

describe('a sheet of sheds', () => {
  const importSheds = rows =>
    importCsvText(`In blue,Shed date,Quality\n${rows}`);

  test('one date gives a finished shed whose quality is disclosed', async () => {
    const plan = await importSheds(',2026-01-14,');

    expect(plan.records.sheds).toMatchObject([
      { startDate: '2026-01-14', endDate: '2026-01-14', quality: 'complete' },
    ]);
    expect(plan.assumptionCounts).toEqual({ complete: 1 });
  });

  test('a start date alone gives an open shed', async () => {
    const { records } = await importSheds('2026-06-10,,');

    expect(records.sheds).toMatchObject([{ endDate: null, quality: null }]);
  });

  test('a quality without a completion date is skipped', async () => {
    const plan = await importSheds('2026-06-10,,stuck');

    expect(plan.skipReasons).toEqual(['2: “Shed date” is empty.']);
  });

  test('a shed that ends before it starts is skipped', async () => {
    const plan = await importSheds('2026-01-14,2026-01-03,partial');

    expect(plan.skipReasons).toEqual([
      '2: A shed can’t finish before it starts.',
    ]);
  });
});

describe('a sheet of snakes', () => {
  test.each([
    ['Royal python', 'ball-python'],
    ['cornsnake', 'corn-snake'],
    ['Children’s Pythons', 'childrens-python'],
    ['Boa imperator', 'boa-constrictor'],
    ['Western Hognose Snakes', 'western-hognose'],
    ['California Kingsnake', 'california-king-snake'],
    ['Kingsnakes', null],
  ])('the species %s has the guide %s', async (species, speciesId) => {
    const { records } = await importCsvText(`Name,Species\nAtlas,${species}`);

    expect(records.snakes).toMatchObject([{ speciesId }]);
  });

  test.each([
    ['1.0', 'male'],
    ['0.1', 'female'],
    ['?', 'unknown'],
  ])('the sex %s is %s', async (cell, sex) => {
    const { records } = await importCsvText(`Name,Sex\nAtlas,${cell}`);

    expect(records.snakes).toMatchObject([{ sex }]);
  });

  test('a weight without a date is dated today, and that is disclosed', async () => {
    const plan = await importCsvText('Name,Sex,Weight\nAtlas,m,640');

    expect(plan.records.weights).toMatchObject([{ date: TODAY, grams: 640 }]);
    expect(plan.assumptionCounts).toEqual({ weighedToday: 1 });
  });

  test('a name over the limit is skipped', async () => {
    const plan = await importCsvText(`Name,Sex\n${'a'.repeat(31)},m`);

    expect(plan.skipReasons).toEqual([
      '2: The name is longer than 30 characters.',
    ]);
  });
});
