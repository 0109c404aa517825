import {
  buildHistory,
  buildOpenShed,
  buildShed,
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

describe('open sheds', () => {
  const SHED_HEADER = 'Snake,Start date,End date';

  test('of two open sheds in the file, the earlier is skipped', async () => {
    const plan = await importCsvText(
      `${SHED_HEADER}\nEmber,2026-06-01,\nEmber,2026-06-09,`,
    );

    expect(plan.skippedRows).toMatchObject([
      { rowNumber: 2, key: 'csv.rowErrors.pastOpenShed' },
    ]);
  });

  const importShed = (cells, storedShed) =>
    importCsvText(`${SHED_HEADER}\nEmber,${cells}`, {
      histories: [buildHistory({ sheds: [storedShed] })],
    });

  test('an open shed that has since been finished is already there', async () => {
    const plan = await importShed(
      '2026-06-01,',
      buildShed({ startDate: '2026-06-01' }),
    );

    expect(plan.duplicateCounts).toEqual({ sheds: 1 });
  });

  test.each([
    [
      '2026-06-01,2026-06-09',
      'shedInProgress',
      buildOpenShed({ startDate: '2026-06-01' }),
    ],
    [
      ',2026-06-09',
      'shedInProgress',
      buildOpenShed({ startDate: '2026-06-01' }),
    ],
    [
      '2026-06-01,2026-06-09',
      'changed',
      buildShed({ startDate: '2026-06-01' }),
    ],
    ['2026-06-01,', 'pastOpenShed', buildShed({ startDate: '2026-06-03' })],
    [
      '2025-06-01,',
      'pastOpenShed',
      buildShed({ startDate: '2025-01-01', endDate: '2025-01-09' }),
    ],
  ])('the row %s is skipped as %s', async (cells, reason, storedShed) => {
    const plan = await importShed(cells, storedShed);

    expect(plan.skippedRows).toMatchObject([
      { key: `csv.rowErrors.${reason}` },
    ]);
  });

  test('an earlier finished shed is added to a snake that is in shed', async () => {
    const plan = await importShed('2026-03-01,2026-03-09', buildOpenShed());

    expect(plan.records.sheds).toMatchObject([{ endDate: '2026-03-09' }]);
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

test('createdAt falls with the row in a newest-first sheet', async () => {
  const plan = await importWeights([
    WEIGHT_ROW,
    WEIGHT_ROW,
    'Ember,2026-01-04,150',
  ]);

  expect(
    plan.records.weights.map(weight => NOW - Date.parse(weight.createdAt)),
  ).toEqual([0, 1, 2]);
});
