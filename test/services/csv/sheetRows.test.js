import { TODAY } from '../../builders';
import { importCsvText } from '../../support/csvFiles';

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

  test('a diary has a shed only on the days that its Shed column marks', async () => {
    const { records } = await importCsvText(
      'Date,Shed,Cleaned\n2026-01-03,No,x\n2026-01-04,,x\n2026-01-05,Stuck,\n2026-03-01,x,',
    );

    expect(records.sheds).toMatchObject([
      { endDate: '2026-01-05', quality: 'stuck' },
      { endDate: '2026-03-01', quality: 'complete' },
    ]);
  });

  test('a Shed column that numbers the sheds loses none', async () => {
    const { records } = await importCsvText(
      'Shed #,Date,Quality\n1,2026-01-03,good\n2,2026-03-01,good',
    );

    expect(records.sheds).toHaveLength(2);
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
    ['M?', 'unknown'],
    ['Female (probed)', 'female'],
  ])('the sex %s is %s', async (cell, sex) => {
    const { records } = await importCsvText(`Name,Sex\nAtlas,${cell}`);

    expect(records.snakes).toMatchObject([{ sex }]);
  });

  test('a weight without a date is dated today, and that is disclosed', async () => {
    const plan = await importCsvText('Name,Sex,Weight\nAtlas,m,640');

    expect(plan.records.weights).toMatchObject([{ date: TODAY, grams: 640 }]);
    expect(plan.assumptionCounts).toEqual({ weighedToday: 1 });
  });

  test('unreadable optional cells are disclosed and keep the snake', async () => {
    const plan = await importCsvText(
      'Name,Sex,Hatched,Weight\nAtlas,M?,long ago,heavy',
    );

    expect(plan.records.snakes).toMatchObject([
      { name: 'Atlas', hatchDate: null },
    ]);
    expect(plan.assumptionCounts).toEqual({
      unreadableSex: 1,
      unreadableHatchDate: 1,
      unreadableWeight: 1,
    });
  });

  test('a name over the limit is skipped', async () => {
    const plan = await importCsvText(`Name,Sex\n${'a'.repeat(31)},m`);

    expect(plan.skipReasons).toEqual([
      '2: The name is longer than 30 characters.',
    ]);
  });
});
