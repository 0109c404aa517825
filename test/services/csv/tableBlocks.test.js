import { importCsvText } from '../../support/csvFiles';

const HEADER = 'Date,Weight';
const FIRST_ROW = '2026-01-01,600';
const SECOND_ROW = '2026-02-01,45';

const importLines = lines => importCsvText(lines.join('\n'));

test.each([
  [
    'a title and a header each',
    ['Luna', HEADER, FIRST_ROW, 'Zoe', HEADER, SECOND_ROW],
    ['Luna', 'Zoe'],
  ],
  [
    'titles under one header',
    [HEADER, 'Luna', FIRST_ROW, '', 'Zoe', SECOND_ROW],
    ['Luna', 'Zoe'],
  ],
  [
    'a row of labels',
    ['Name:,Luna,Species:,Ball python,Sex:,F', HEADER, FIRST_ROW, SECOND_ROW],
    ['Luna'],
  ],
  [
    'a row of labels each',
    ['Name:,Luna', HEADER, FIRST_ROW, 'Name:,Zoe', HEADER, SECOND_ROW],
    ['Luna', 'Zoe'],
  ],
  [
    'one plain title',
    ['Weight log', HEADER, FIRST_ROW, HEADER, SECOND_ROW],
    [''],
  ],
  [
    'months as titles',
    ['January', HEADER, FIRST_ROW, 'February', HEADER, SECOND_ROW],
    [''],
  ],
])(
  'a sheet with %s gives each weight its snake',
  async (_, lines, expectedNames) => {
    const { fileSnakes, records } = await importLines(lines);

    expect(fileSnakes.map(fileSnake => fileSnake.name)).toEqual(expectedNames);
    expect(records.weights).toMatchObject([{ grams: 600 }, { grams: 45 }]);
  },
);

test('a later header gives the unit of the rows under it', async () => {
  const { records } = await importLines([
    'Date,Weight (g)',
    FIRST_ROW,
    'Date,Weight (oz)',
    '2026-02-01,22',
  ]);

  expect(records.weights).toMatchObject([{ grams: 600 }, { grams: 623.7 }]);
});

test('rows under a header with other columns are skipped', async () => {
  const plan = await importLines([
    HEADER,
    FIRST_ROW,
    'Date,Prey weight,Ate',
    '2026-02-01,45,y',
  ]);

  expect(plan.skippedRows).toMatchObject([
    { rowNumber: 4, key: 'csv.rowErrors.otherTable' },
  ]);
});
