import { screen } from '@testing-library/react-native';
import { fillFields, press, pressButton } from '../actions';
import { buildNamedHistories, openSample } from '../support/importFlow';

test('a sheet without a snake column goes to the snake that the keeper picks', async () => {
  const { getRecords } = await openSample(
    'weights-padded.csv',
    buildNamedHistories('Atlas', 'Pepper'),
  );

  await pressButton(/^Snake in this file/);
  await pressButton(/^Pepper/);
  await pressButton('Next');
  await pressButton('Import');

  expect(getRecords().weights).toMatchObject(
    [41, 58, 59, 112].map(grams => ({ snakeId: 'Pepper', grams })),
  );
});

test('a sheet with semicolons, a title and decimal commas needs no question', async () => {
  const { getRecords } = await openSample(
    'weights-semicolon.csv',
    buildNamedHistories('Müsli', 'Zoë'),
  );

  await pressButton('Import');

  expect(getRecords().weights).toMatchObject([
    { snakeId: 'Müsli', date: '2025-02-03', grams: 93.5 },
    { snakeId: 'Müsli', date: '2025-03-17', grams: 121 },
    { snakeId: 'Zoë', date: '2025-03-25', grams: 1250 },
  ]);
});

test('US feedings are read month first, with the size kept in the notes', async () => {
  const { getRecords } = await openSample(
    'feedings-us.csv',
    buildNamedHistories('Atlas', 'Pepper'),
  );

  await pressButton('Import');

  expect(getRecords().feedings).toMatchObject([
    { snakeId: 'Pepper', date: '2026-01-04', outcome: 'accepted' },
    { snakeId: 'Pepper', date: '2026-01-18', outcome: 'refused' },
    {
      snakeId: 'Atlas',
      preyType: 'rat',
      preyStage: 'other',
      preyCount: 2,
      notes: 'Small\n6" rat\ntook both',
    },
  ]);
});

test('the review lists a skipped row with its number and reason, before any write', async () => {
  const { getRecords } = await openSample(
    'feedings-us.csv',
    buildNamedHistories('Atlas', 'Pepper'),
  );

  expect(screen.getByText('3 feedings')).toBeVisible();
  expect(screen.getByText('Row 5')).toBeVisible();
  expect(screen.getByText(/^No such date: “2\/30\/2026”/)).toBeVisible();
  expect(getRecords().feedings).toEqual([]);
});

test('the review shows the period that the new records cover', async () => {
  await openSample('feedings-us.csv', buildNamedHistories('Atlas', 'Pepper'));

  expect(screen.getByText('4–18 Jan')).toBeVisible();
});

describe('a sheet of animals', () => {
  async function openAnimalsWithGuideForPrism() {
    const app = await openSample('animals.csv');
    await pressButton(/^Prism/);
    await pressButton(/^Add as a new snake/);
    await press('radio', 'Boa constrictor');
    await pressButton('Done');
    await pressButton('Next');
    return app;
  }

  test('creates the snakes with their guides’ habitats and their weights', async () => {
    const { getRecords } = await openAnimalsWithGuideForPrism();

    await pressButton('Import');

    const { snakes, habitats, weights } = getRecords();
    expect(snakes).toMatchObject([
      { name: 'Atlas', speciesId: 'ball-python', sex: 'male', morph: 'Pastel' },
      {
        name: 'Pepper',
        speciesId: 'corn-snake',
        sex: 'female',
        hatchDate: '2025-07-01',
      },
      { name: 'Prism', speciesId: 'boa-constrictor' },
    ]);
    expect(habitats.map(habitat => habitat.feedIntervalDays)).toEqual([
      14, 10, 21,
    ]);
    expect(weights).toMatchObject([
      { snakeId: snakes[0].id, grams: 640 },
      { snakeId: snakes[1].id, grams: 38 },
    ]);
  });

  test('lists Price as not imported', async () => {
    await openAnimalsWithGuideForPrism();

    expect(screen.getByText('Animal_Id*, Price')).toBeVisible();
  });

  test('lets the keeper fill in the habitat of a species without a guide', async () => {
    const { getRecords } = await openSample('animals.csv');
    await pressButton(/^Prism/);
    await pressButton(/^Add as a new snake/);

    fillFields({
      'Warm side minimum': '27',
      'Warm side maximum': '29',
      'Cool side minimum': '22',
      'Cool side maximum': '24',
      'Humidity minimum': '75',
      'Humidity maximum': '90',
      'Feed every': '14',
    });
    await pressButton('Done');
    await pressButton('Next');
    await pressButton('Import');

    const { snakes, habitats } = getRecords();
    expect(snakes[2]).toMatchObject({
      speciesId: null,
      speciesName: 'Rainbow Boas',
    });
    expect(habitats[2]).toMatchObject({
      snakeId: snakes[2].id,
      humidityMin: 75,
    });
  });
});

test.each([
  ['3 Apr 2025', ['2025-04-03', '2025-06-05']],
  ['4 Mar 2025', ['2025-03-04', '2025-05-06']],
])(
  'the answer that 03/04/2025 is %s dates every row',
  async (answer, expectedDates) => {
    const { getRecords } = await openSample(
      'weights-ambiguous-dates.csv',
      buildNamedHistories('Atlas'),
    );

    await press('radio', answer);
    await pressButton('Next');
    await pressButton('Import');

    expect(getRecords().weights.map(weight => weight.date)).toEqual(
      expectedDates,
    );
  },
);

test('a reading in °F is stored in °C at its local time', async () => {
  const { getRecords } = await openSample(
    'readings-fahrenheit.tsv',
    buildNamedHistories('Atlas'),
  );

  await pressButton('Import');

  expect(getRecords().readings).toMatchObject([
    {
      takenAt: new Date(2026, 0, 4, 8, 15).toISOString(),
      warmC: 32,
      coolC: 25,
      humidity: 60,
    },
  ]);
});
