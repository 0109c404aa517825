import Papa from 'papaparse';
import {
  generateCsvParts,
  getExportFileName,
} from '../../../services/csv/csvExport';
import { buildFeeding, buildHistory, buildWeight, TODAY } from '../../builders';
import { exportCsvText } from '../../support/csvFiles';

async function exportRows(historyOptions) {
  const text = await exportCsvText([buildHistory(historyOptions)]);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function exportNotes(notes) {
  const rows = await exportRows({ feedings: [buildFeeding({ notes })] });
  return rows.find(row => row.record_type === 'feeding').notes;
}

test('the file starts with a byte order mark and the three key columns', async () => {
  expect(await exportCsvText([])).toMatch(
    /^\uFEFFrecord_type,snake_id,snake_name,/,
  );
});

test('every row names its snake', async () => {
  const rows = await exportRows({ weights: [buildWeight()] });

  expect(rows.map(row => [row.record_type, row.snake_name])).toEqual([
    ['snake', 'Ember'],
    ['habitat', 'Ember'],
    ['reading', 'Ember'],
    ['weight', 'Ember'],
  ]);
});

test('a weight has an ISO date and its unit in the column name', async () => {
  const rows = await exportRows({ weights: [buildWeight({ grams: 93.5 })] });

  expect(rows.at(-1)).toMatchObject({ date: TODAY, weight_g: '93.5' });
});

test('a snake without a habitat has no habitat row', async () => {
  const rows = await exportRows({ habitat: null, readings: [] });

  expect(rows.map(row => row.record_type)).toEqual(['snake']);
});

test('commas, quotes and line breaks in notes survive', async () => {
  expect(await exportNotes('6" rat, warm\ntook it')).toBe(
    '6" rat, warm\ntook it',
  );
});

test.each(['=1+1', '+5 g', '-5 g', '@vet', '=A1\nB', '\t=1', '007', '24-01'])(
  '%j is marked as text for a spreadsheet',
  async notes => {
    expect(await exportNotes(notes)).toBe(`'${notes}`);
  },
);

test('a long history is written in parts, with rising progress', async () => {
  const weights = Array.from({ length: 3997 }, () => buildWeight());
  const onProgress = jest.fn();
  const rowCounts = [];

  const parts = generateCsvParts([buildHistory({ weights })], onProgress);
  for await (const part of parts) {
    rowCounts.push(part.split('\r\n').length - 1);
  }

  expect(rowCounts).toEqual([1, 2000, 2000]);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test.each([
  [{ isComplete: true }, 'scutewise-2026-06-15.csv'],
  [{ isComplete: false }, 'scutewise-2026-06-15-incomplete.csv'],
  [
    { isComplete: true, snakeName: '../Zoë 2' },
    'scutewise-zoe-2-2026-06-15.csv',
  ],
])('the file name for %j is %s', (options, expectedName) => {
  expect(getExportFileName({ date: TODAY, ...options })).toBe(expectedName);
});
