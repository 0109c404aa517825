import { MAX_ROW_COUNT, parseTable } from '../../../services/csv/csvTable';

async function parseCells(text) {
  const { headers, rows } = await parseTable(text);
  return [headers, ...rows.map(row => row.cells.map(cell => cell.trim()))];
}

test.each([
  ['semicolons', 'Snake;Weight\nAtlas;93,5\nPepper;41'],
  ['tabs', 'Snake\tWeight\nAtlas\t93,5\nPepper\t41'],
  ['vertical bars', 'Snake|Weight\nAtlas|93,5\nPepper|41'],
  ['a byte order mark', '\uFEFF"Snake",Weight\nAtlas,"93,5"\nPepper,41'],
  ['old Mac line breaks', 'Snake;Weight\rAtlas;93,5\rPepper;41'],
  ['mixed line breaks', 'Snake;Weight\r\nAtlas;93,5\nPepper;"41"\r\n'],
  ['padding before quotes', 'Snake, Weight\n"Atlas", "93,5"\nPepper, 41'],
  [
    'title rows',
    'Rack A, 2025\nSaved;2025-01-01\nSnake;Weight\nAtlas;93,5\nPepper;41',
  ],
  ['empty rows', '\nSnake;Weight\n;\nAtlas;93,5\n \nPepper;41\n\n'],
  ['a repeated header', 'Snake;Weight\nAtlas;93,5\nSnake;Weight\nPepper;41'],
  ['Excel’s separator line', 'sep=;\nSnake;Weight\nAtlas;93,5\nPepper;41'],
])('a file with %s reads like a clean one', async (_, text) => {
  expect(await parseCells(text)).toEqual([
    ['Snake', 'Weight'],
    ['Atlas', '93,5'],
    ['Pepper', '41'],
  ]);
});

test('row numbers count titles and empty rows, and a two-line cell once', async () => {
  const { rows } = await parseTable('Title\n\nSnake,Notes\nA,"1\n2"\n\nB,3');

  expect(rows.map(row => row.number)).toEqual([4, 6]);
});

test('column names in another language are still the header', async () => {
  const { headers } = await parseTable('Liste\nTier;Datum\nAtlas;1.2.2025');

  expect(headers).toEqual(['Tier', 'Datum']);
});

test('a file without column names loses no row', async () => {
  expect(await parseCells('Atlas,2025-01-01\nPepper,2025-01-02')).toEqual([
    ['', ''],
    ['Atlas', '2025-01-01'],
    ['Pepper', '2025-01-02'],
  ]);
});

test('a row of units becomes part of the headers', async () => {
  const { headers } = await parseTable('Date,Weight\ndd/mm/yy,(oz)\n1/1/25,30');

  expect(headers).toEqual(['Date', 'Weight (oz)']);
});

test.each([
  ['empty', ' \n,,\n'],
  ['noRows', 'Snake,Date,Weight\n'],
  ['notCsv', '{"format":"scutewise-backup"}'],
  ['notCsv', '<html><table>'],
])('the error %s is given for %j', async (reason, text) => {
  await expect(parseTable(text)).rejects.toMatchObject({
    key: `csv.fileErrors.${reason}`,
  });
});

test('an unclosed quote is refused with its row, not read as one cell', async () => {
  await expect(
    parseTable('Snake,Notes\nA,ok\nB,"big\nC,ok'),
  ).rejects.toMatchObject({
    key: 'csv.fileErrors.quotes',
    params: { rowNumber: 3 },
  });
});

test('more rows than the limit are refused', async () => {
  await expect(
    parseTable(`Name\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`),
  ).rejects.toMatchObject({
    key: 'csv.fileErrors.tooManyRows',
  });
});

test('a large file reports progress until it is read', async () => {
  const onProgress = jest.fn();

  await parseTable(`Snake,Weight\n${'Atlas,300\n'.repeat(60000)}`, onProgress);

  const fractions = onProgress.mock.calls.flat();
  expect(fractions.map(fraction => fraction.toFixed(1))).toEqual([
    '0.4',
    '0.9',
    '1.0',
  ]);
});
