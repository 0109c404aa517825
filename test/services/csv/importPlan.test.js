import {
  buildHistory,
  buildOpenShed,
  buildWeight,
  NOW,
  SNAKE_ID,
  TODAY,
} from '../../builders';
import { importCsvText } from '../../support/csvFiles';

const WEIGHT_ROW = `Ember,${TODAY},200`;

const importWeights = (rows, options) =>
  importCsvText(['Snake,Date,Weight', ...rows].join('\n'), options);

describe('duplicates', () => {
  test.each([
    [0, 2],
    [1, 1],
    [2, 0],
  ])(
    'with %d stored, two identical rows add %d',
    async (storedCount, addedCount) => {
      const weights = Array.from({ length: storedCount }, () => buildWeight());

      const plan = await importWeights([WEIGHT_ROW, WEIGHT_ROW], {
        histories: [buildHistory({ weights })],
      });

      expect(plan.records.weights).toHaveLength(addedCount);
    },
  );

  test('the same weight of another snake is no duplicate', async () => {
    const histories = [
      buildHistory(),
      buildHistory({
        snake: { id: 'other', name: 'Atlas' },
        weights: [buildWeight()],
      }),
    ];

    const plan = await importWeights([WEIGHT_ROW], { histories });

    expect(plan.records.weights).toMatchObject([{ snakeId: SNAKE_ID }]);
  });

  test('a listed snake that is stored adds neither snake nor weight', async () => {
    const plan = await importCsvText('Name,Sex,Weight\nember,f,200', {
      histories: [buildHistory()],
    });

    expect(Object.values(plan.records).flat()).toEqual([]);
    expect(plan.duplicateCounts).toEqual({ snakes: 1 });
  });

  test('two listed snakes with one name are two snakes', async () => {
    const plan = await importCsvText('Name,Sex\nEmber,f\nEmber,m', {
      histories: [buildHistory()],
    });

    expect(plan.records.snakes).toMatchObject([{ name: 'Ember', sex: 'male' }]);
  });
});

describe('matching by name', () => {
  test('case, padding and accents do not matter', async () => {
    const histories = [buildHistory({ snake: { name: 'Zoë Two' } })];

    const plan = await importWeights([` ZOE  two ,${TODAY},200`], {
      histories,
    });

    expect(plan.fileSnakes).toMatchObject([
      { needsReview: false, choice: { snakeId: SNAKE_ID } },
    ]);
  });

  test('two spellings of one accent are one snake', async () => {
    const plan = await importWeights([
      `Zo\u00eb,${TODAY},200`,
      `Zoe\u0308,${TODAY},210`,
    ]);

    expect(plan.records.snakes).toHaveLength(1);
  });

  test('a name that several snakes have is left to the keeper', async () => {
    const histories = ['a', 'b'].map(id => buildHistory({ snake: { id } }));

    const plan = await importWeights([WEIGHT_ROW], { histories });

    expect(plan.fileSnakes).toMatchObject([
      { needsReview: true, choice: null },
    ]);
  });

  test('a listed namesake of another species is put to the keeper', async () => {
    const plan = await importCsvText('Name,Species\nEmber,Ball python', {
      histories: [buildHistory()],
    });

    expect(plan.fileSnakes).toMatchObject([
      { needsReview: true, choice: { action: 'create' } },
    ]);
  });

  test('an unknown snake in a log is offered with the guide of its species', async () => {
    const plan = await importCsvText(
      `Snake,Species,Date,Weight\nAtlas,BP,${TODAY},200`,
    );

    expect(plan.fileSnakes).toMatchObject([
      { needsReview: true, choice: { habitatFields: { warmMinC: 30 } } },
    ]);
  });

  test('each row of a snake that is left out is listed in row order', async () => {
    const plan = await importWeights(
      [WEIGHT_ROW, `,${TODAY},200`, WEIGHT_ROW],
      {
        choose: () => ({ action: 'skip' }),
      },
    );

    expect(plan.skipReasons).toEqual([
      '2: You left out Ember.',
      '3: “Snake” is empty.',
      '4: You left out Ember.',
    ]);
  });
});

describe('open sheds', () => {
  const SHED_HEADER = 'Snake,Start date,End date';

  test('a second open shed in the file is skipped', async () => {
    const plan = await importCsvText(
      `${SHED_HEADER}\nEmber,2026-06-01,\nEmber,2026-06-09,`,
    );

    expect(plan.skippedRows).toMatchObject([
      { rowNumber: 3, key: 'csv.rowErrors.secondOpenShed' },
    ]);
  });

  test('an open shed is skipped when the snake is already in shed', async () => {
    const plan = await importCsvText(`${SHED_HEADER}\nEmber,2026-06-01,`, {
      histories: [buildHistory({ sheds: [buildOpenShed()] })],
    });

    expect(plan.skippedRows).toMatchObject([
      { key: 'csv.rowErrors.secondOpenShed' },
    ]);
  });
});

test('createdAt rises with the row and never passes the present', async () => {
  const plan = await importWeights([WEIGHT_ROW, WEIGHT_ROW]);

  expect(
    plan.records.weights.map(weight => Date.parse(weight.createdAt)),
  ).toEqual([NOW.getTime() - 1, NOW.getTime()]);
});
