import { buildHistory, SNAKE_ID, TODAY } from '../../builders';
import { importCsvText } from '../../support/csvFiles';

const WEIGHT_ROW = `Ember,${TODAY},200`;

const importWeights = (rows, options) =>
  importCsvText(['Snake,Date,Weight', ...rows].join('\n'), options);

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

  test('a listed snake of the same name of another species is put to the keeper', async () => {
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

describe('a stored snake of the same name', () => {
  const archivedHistory = buildHistory({
    snake: { id: 'archived', archive: { reason: 'died', date: '2023-01-01' } },
  });

  test.each([
    `Snake,Date,Weight\n${WEIGHT_ROW}`,
    'Name,Species\nEmber,Corn snake',
  ])('that is archived leaves %j to the keeper', async text => {
    const plan = await importCsvText(text, { histories: [archivedHistory] });

    expect(plan.fileSnakes).toMatchObject([
      { needsReview: true, choice: null },
    ]);
  });

  test('that is active is preferred to an archived one', async () => {
    const plan = await importWeights([WEIGHT_ROW], {
      histories: [archivedHistory, buildHistory()],
    });

    expect(plan.records.weights).toMatchObject([{ snakeId: SNAKE_ID }]);
  });

  test.each([
    ['Sex', 'M', true],
    ['Sex', 'F', false],
    ['Hatched', '2025-08-01', true],
    ['Hatched', '2020', false],
    ['Species', 'Rainbow boa', true],
    ['Species', 'cornsnake', false],
  ])('and the %s %s need review: %s', async (header, cell, needsReview) => {
    const histories = [
      buildHistory({ snake: { sex: 'female', hatchDate: '2020-06-12' } }),
    ];

    const plan = await importCsvText(`Name,${header}\nEmber,${cell}`, {
      histories,
    });

    expect(plan.fileSnakes).toMatchObject([{ needsReview }]);
  });
});

describe('rows with one name', () => {
  const listNames = plan => plan.records.snakes.map(snake => snake.name);

  test.each([
    ['Species', ['Ball python', 'Corn snake'], ['Baby', 'Baby']],
    ['Species', ['Ball python', 'BP', ''], ['Baby']],
    ['Animal ID', ['BP-01', 'BP-02'], ['Baby BP-01', 'Baby BP-02']],
    ['ID', ['BP-01', 'BP-02'], ['Baby BP-01', 'Baby BP-02']],
    ['ID', ['1', '2'], ['Baby']],
  ])(
    'and the %s %j are the snakes %j',
    async (header, cells, expectedNames) => {
      const rows = cells.map(cell => `${cell},Baby,${TODAY},200`);

      const plan = await importCsvText(
        [`${header},Name,Date,Weight`, ...rows].join('\n'),
      );

      expect(listNames(plan)).toEqual(expectedNames);
    },
  );

  describe('under Name,Species,Sex,Weight,Date', () => {
    const importRows = (rows, options) =>
      importCsvText(
        ['Name,Species,Sex,Weight,Date', ...rows].join('\n'),
        options,
      );
    const buildRow = (name, month) =>
      `${name},Corn snake,M,200,2026-0${month}-01`;

    test('are one snake with a weight for each date', async () => {
      const plan = await importRows(
        [1, 2, 3].map(month => buildRow('Atlas', month)),
      );

      expect(listNames(plan)).toEqual(['Atlas']);
      expect(plan.records.weights).toHaveLength(3);
    });

    test('are one snake in a list where only one name recurs', async () => {
      const plan = await importRows([
        ...['A', 'B', 'C'].map(name => buildRow(name, 1)),
        buildRow('A', 2),
      ]);

      expect(listNames(plan)).toEqual(['A', 'B', 'C']);
    });

    test('are separate snakes when weighed on one date', async () => {
      const plan = await importRows([buildRow('Baby', 1), buildRow('Baby', 1)]);

      expect(listNames(plan)).toEqual(['Baby', 'Baby']);
    });

    test('add their dated weight to a stored snake', async () => {
      const plan = await importRows([buildRow('Ember', 1)], {
        histories: [buildHistory()],
      });

      expect(plan.records.weights).toMatchObject([
        { snakeId: SNAKE_ID, date: '2026-01-01' },
      ]);
    });
  });
});
