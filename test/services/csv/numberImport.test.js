import { importCsvText } from '../../support/csvFiles';

const importColumn = (header, cells, answers) =>
  importCsvText(
    `Date;${header}\n${cells.map(cell => `2026-01-04;${cell}`).join('\n')}`,
    { answers },
  );

const listGrams = plan => plan.records.weights.map(weight => weight.grams);
const listQuestions = plan => plan.questions.map(question => question.name);

describe('weights', () => {
  test.each([
    ['Weight', '93,5', 93.5],
    ['Weight', '93.5 g', 93.5],
    ['Weight', '1,250.5', 1250.5],
    ['Weight', '1.250,5', 1250.5],
    ['Weight', '1\u00a0250', 1250],
    ['Weight', "1'250", 1250],
    ['Weight', '3.00E+02', 300],
    ['Weight', '３００', 300],
    ['Weight', '1.250 kg', 1250],
    ['Weight', '1 lb 4 oz', 567],
    ['Weight (kg)', '0,64', 640],
    ['Weight (kg)', '640g', 640],
    ['Weight oz', '10', 283.5],
    ['weight_lbs', '2', 907.2],
    ['Weight;Unit', '2;kg', 2000],
    ['lbs;oz', '2;14', 1304.1],
    ['Weight (lb);Weight (oz)', ';14', 396.9],
    ['Weight (prey);Weight (snake)', '60;640', 640],
    ['Weight (previous);Weight (current)', '600;640', 640],
  ])(
    'under %s, %s is %d g, with no question',
    async (header, cell, expectedGrams) => {
      const plan = await importColumn(header, [cell]);

      expect(listGrams(plan)).toEqual([expectedGrams]);
      expect(plan.questions).toEqual([]);
    },
  );

  test.each(['12abc', '0x10', '300-320', '1.2.3', '5 stone', '30 °C', '~300'])(
    '%s is not a weight',
    async cell => {
      expect((await importColumn('Weight', [cell])).skipReasons).toEqual([
        `2: “${cell}” in “Weight” isn’t a weight in g, kg, oz or lb.`,
      ]);
    },
  );

  test('a weight outside the form’s limits is skipped', async () => {
    expect((await importColumn('Weight (kg)', ['25'])).skipReasons).toEqual([
      '2: The weight must be from 1 to 20000 g.',
    ]);
  });

  test('a decimal point elsewhere makes 1,250 a thousands separator', async () => {
    const plan = await importColumn('Weight', ['1,250', '93.5']);

    expect(listGrams(plan)).toEqual([1250, 93.5]);
    expect(plan.questions).toEqual([]);
  });

  test.each([[['1,250', '300']], [['1,250', '93,5']]])(
    '1,250 is asked about in %j',
    async cells => {
      expect(listQuestions(await importColumn('Weight', cells))).toEqual([
        'separatorRole',
      ]);
    },
  );

  test.each([
    ['thousands', 1250],
    ['decimal', 1.25],
  ])(
    'the answer %s makes 1.250 weigh %d g',
    async (separatorRole, expectedGrams) => {
      const plan = await importColumn('Weight', ['1.250'], { separatorRole });

      expect(listGrams(plan)).toEqual([expectedGrams]);
    },
  );

  test('weights that could all be kilograms are asked about', async () => {
    const plan = await importColumn('Weight', ['1.2', '1.4'], {
      weightUnit: 'kg',
    });

    expect(listQuestions(plan)).toEqual(['weightUnit']);
    expect(listGrams(plan)).toEqual([1200, 1400]);
  });

  test('one typo among kilograms does not make them grams', async () => {
    const plan = await importColumn('Weight', ['4.2', '4.4', '45'], {
      weightUnit: 'kg',
    });

    expect(listQuestions(plan)).toEqual(['weightUnit']);
    expect(listGrams(plan)).toEqual([4200, 4400]);
  });

  test.each([[['880', '960', '1.05 kg', '1.2']], [['1.2', '1250', '1300']]])(
    '1.2 in %j is skipped, not read as grams',
    async cells => {
      const plan = await importColumn('Weight', cells);

      expect(plan.skippedRows).toMatchObject([
        { key: 'csv.rowErrors.weightOutlier', params: { number: 1.2 } },
      ]);
    },
  );

  test('a hatchling’s first weight is kept beside its adult ones', async () => {
    expect(
      listGrams(await importColumn('Weight', ['8', '150', '600'])),
    ).toEqual([8, 150, 600]);
  });

  test('pounds and ounces that each hold the whole weight are not added up', async () => {
    const plan = await importColumn('lb;oz', ['2.5;40']);

    expect(plan.skippedRows).toMatchObject([
      { key: 'csv.rowErrors.poundsAndOunces' },
    ]);
  });

  test('an unquoted decimal comma is skipped, not read as 93', async () => {
    const plan = await importCsvText('Date,Weight\n2026-01-04,93,5');

    expect(plan.skippedRows).toMatchObject([
      { key: 'csv.rowErrors.tooManyCells' },
    ]);
  });
});

describe('readings', () => {
  test.each([
    ['Warm side (°F)', ['50'], [10]],
    ['Warm side ℉', ['50'], [10]],
    ['warm_c', ['33'], [33]],
    ['Warm side', ['89.6°F', '32 C'], [32, 32]],
    ['Warm side', ['33', '28,5'], [33, 28.5]],
    ['Warm side', ['31', '325', '32'], [31, 32]],
    ['Warm side', ['50', '89.6°'], [10, 32]],
  ])(
    'under %s, %j is %j °C, with no question',
    async (header, cells, expectedCelsius) => {
      const plan = await importColumn(header, cells);

      expect(plan.records.readings.map(reading => reading.warmC)).toEqual(
        expectedCelsius,
      );
      expect(plan.questions).toEqual([]);
    },
  );

  test.each([
    [['33', '34']],
    [['30', '85']],
    [['32', '32.5', '325', '33']],
    [['32', '33', '83']],
    [['50', '52', '5.1']],
  ])('the unit of %j is asked', async cells => {
    expect(listQuestions(await importColumn('Warm side', cells))).toEqual([
      'temperatureUnit',
    ]);
  });

  test('85 in a file of °C is skipped with a hint at °F', async () => {
    const plan = await importColumn('Warm side (°C)', ['85']);

    expect(plan.skipReasons[0]).toMatch(/Was it measured in °F/);
  });

  test.each([
    ['60 %', 60],
    ['0.6', 60],
    ['0', 0],
  ])('a humidity of %s is %d', async (cell, expectedHumidity) => {
    const { records } = await importColumn('Humidity', [cell]);

    expect(records.readings[0].humidity).toBe(expectedHumidity);
  });
});
