import fc from 'fast-check';
import Papa from 'papaparse';
import { groupRecordsBySnake } from '../../../services/historyService';
import {
  buildFeeding,
  buildHealthNote,
  buildHistory,
  buildOpenShed,
  buildReading,
  buildShed,
  buildWeight,
} from '../../builders';
import { exportCsvText, importCsvText } from '../../support/csvFiles';

const buildFullHistory = ({ snake, notes = '=6" rat, warm' } = {}) =>
  buildHistory({
    snake: {
      sex: 'female',
      hatchDate: '2024-07-03',
      morph: 'Amel',
      rack: '1-2',
      feedingPause: {
        reason: 'seasonalFast',
        startDate: '2026-01-02',
        endDate: null,
      },
      archive: { reason: 'rehomed', date: '2026-05-04' },
      ...snake,
    },
    habitat: { warmMinC: 28.33, enclosureNote: '150 × 50 cm' },
    readings: [buildReading({ warmC: 29.44, coolC: null, humidity: 0 })],
    weights: [
      buildWeight({ grams: 1250 }),
      buildWeight({ grams: 93.5, date: '2026-03-04' }),
    ],
    feedings: [buildFeeding({ notes, preyGrams: 7.5, preyCount: 2 })],
    sheds: [
      buildOpenShed({ startDate: '2026-06-14' }),
      buildShed({ quality: 'stuck', resolvedDate: '2026-06-14', notes }),
    ],
    healthNotes: [buildHealthNote()],
  });

const listHistories = plan => Object.values(groupRecordsBySnake(plan.records));
const countRecords = plan => Object.values(plan.records).flat().length;

/** Exports `histories`, and lets `editRows` change the rows as a keeper would. */
async function exportAndEdit(histories, editRows) {
  const text = await exportCsvText(histories);
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return Papa.unparse(editRows(data));
}

const findWeightRow = rows => rows.find(row => row.record_type === 'weight');

test('an export imports whole, with nothing to ask', async () => {
  const histories = [buildFullHistory()];

  const plan = await importCsvText(await exportCsvText(histories));

  expect(listHistories(plan)).toEqual(histories);
  expect(plan.questions).toEqual([]);
  expect(plan.fileSnakes[0].needsReview).toBe(false);
});

test('any text in names and notes comes back the same', async () => {
  const awkwardUnit = fc.constantFrom(...'"\',;=+-@ \t\r\n\uFEFF0a/', 'n/a');
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.string({ unit: awkwardUnit, maxLength: 10 }),
  );
  const nameArbitrary = textArbitrary.filter(text => text.trim() !== '');

  await fc.assert(
    fc.asyncProperty(nameArbitrary, textArbitrary, async (name, text) => {
      const snake = { name, speciesId: null, speciesName: text, morph: text };
      const histories = [buildFullHistory({ snake, notes: text })];

      const plan = await importCsvText(await exportCsvText(histories));

      expect(listHistories(plan)).toEqual(histories);
    }),
    { seed: 20260615, numRuns: 200 },
  );
});

test('quoted notes survive the boundaries between parsed chunks', async () => {
  const notes = '"a",\r\n'.repeat(300).trim();
  const feedings = Array.from({ length: 400 }, () => buildFeeding({ notes }));
  const histories = [buildHistory({ feedings: feedings.reverse() })];

  const plan = await importCsvText(await exportCsvText(histories));

  expect(listHistories(plan)).toEqual(histories);
});

test('importing an export a second time adds nothing', async () => {
  const histories = [buildFullHistory()];

  const plan = await importCsvText(await exportCsvText(histories), {
    histories,
  });

  expect(countRecords(plan)).toBe(0);
  expect(plan.duplicateCounts).toEqual({
    snakes: 1,
    habitats: 1,
    readings: 1,
    weights: 2,
    feedings: 1,
    sheds: 2,
    healthNotes: 1,
  });
});

test('a deleted record comes back although an identical one is stored', async () => {
  const history = buildHistory({ weights: [buildWeight(), buildWeight()] });
  const [keptWeight, deletedWeight] = history.weights;

  const plan = await importCsvText(await exportCsvText([history]), {
    histories: [{ ...history, weights: [keptWeight] }],
  });

  expect(plan.records.weights).toEqual([deletedWeight]);
});

test('a stored snake without a habitat gets the exported one', async () => {
  const history = buildHistory();

  const plan = await importCsvText(await exportCsvText([history]), {
    histories: [{ ...history, habitat: null }],
  });

  expect(plan.records.habitats).toEqual([history.habitat]);
});

test('two exported snakes with one name stay two snakes', async () => {
  const histories = ['a', 'b'].map(id => buildHistory({ snake: { id } }));

  const plan = await importCsvText(await exportCsvText(histories));

  expect(plan.records.snakes.map(snake => snake.id)).toEqual(['a', 'b']);
});

test('a stored snake with the name of an exported one is put to the keeper', async () => {
  const text = await exportCsvText([buildHistory({ snake: { id: 'theirs' } })]);

  const plan = await importCsvText(text, { histories: [buildHistory()] });

  expect(plan.fileSnakes[0].needsReview).toBe(true);
});

test('a photo name is not imported, since the file holds no photo', async () => {
  const history = buildHistory({ snake: { photoUri: 'photo-1.jpg' } });

  const plan = await importCsvText(await exportCsvText([history]));

  expect(plan.records.snakes[0].photoUri).toBeNull();
});

describe('after a spreadsheet saved it again', () => {
  const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

  test.each([
    ['US dates', ',', cell => cell.replace(ISO_DATE_PATTERN, '$2/$3/$1')],
    [
      'German dates and numbers',
      ';',
      cell =>
        cell
          .replace(ISO_DATE_PATTERN, '$3.$2.$1')
          .replace(/^(\d+)\.(\d+)$/, '$1,$2'),
    ],
    ['apostrophes removed', ',', cell => cell.replace(/^'/, '')],
  ])(
    'an export with %s gives the same records',
    async (_, delimiter, editCell) => {
      const histories = [buildFullHistory()];
      const { data } = Papa.parse(await exportCsvText(histories));
      const text = Papa.unparse(
        data.map(cells => cells.map(editCell)),
        { delimiter },
      );

      expect(listHistories(await importCsvText(text))).toEqual(histories);
    },
  );

  test('rows sorted in another order give the same records', async () => {
    const histories = [buildFullHistory()];
    const text = await exportAndEdit(histories, rows => rows.reverse());

    expect(listHistories(await importCsvText(text))).toEqual(histories);
  });

  test('a row that was copied and edited is a new record', async () => {
    const histories = [buildHistory({ weights: [buildWeight()] })];
    const text = await exportAndEdit(histories, rows => [
      { ...findWeightRow(rows), weight_g: '210' },
      ...rows,
    ]);

    const { records } = await importCsvText(text, { histories });

    expect(records.weights).toMatchObject([{ grams: 210 }]);
    expect(records.weights[0].id).not.toBe(histories[0].weights[0].id);
  });

  test('rows copied under another name make a second snake with its own ids', async () => {
    const histories = [buildHistory({ weights: [buildWeight()] })];
    const text = await exportAndEdit(histories, rows => [
      ...rows,
      ...rows.map(row => ({ ...row, snake_name: 'Cinder' })),
    ]);

    const { records } = await importCsvText(text, { histories });

    expect(records.snakes).toMatchObject([{ name: 'Cinder' }]);
    expect(records.weights).toMatchObject([{ snakeId: records.snakes[0].id }]);
    expect(records.habitats[0].id).not.toBe(histories[0].habitat.id);
  });

  test('a row typed with only a name goes to the snake of that name', async () => {
    const text = await exportAndEdit([buildHistory()], rows => [
      ...rows,
      {
        record_type: 'weight',
        snake_name: 'ember',
        date: '2026-06-01',
        weight_g: '80',
      },
    ]);

    const { records } = await importCsvText(text);

    expect(records.weights).toMatchObject([{ snakeId: 'snake-1', grams: 80 }]);
  });

  test('an edited row never overwrites the stored record', async () => {
    const histories = [buildHistory({ weights: [buildWeight()] })];
    const text = await exportAndEdit(histories, rows =>
      rows.map(row => (row.weight_g ? { ...row, weight_g: '210' } : row)),
    );

    const plan = await importCsvText(text, { histories });

    expect(plan.skipReasons).toEqual([
      '5: You have this record with different values, and yours are kept.',
    ]);
  });

  test('a row that lost a value is skipped with the column’s name', async () => {
    const histories = [buildHistory({ feedings: [buildFeeding()] })];
    const text = await exportAndEdit(histories, rows =>
      rows.map(row => ({ ...row, outcome: '' })),
    );

    expect((await importCsvText(text)).skipReasons).toEqual([
      '5: “outcome” is empty or incomplete.',
    ]);
  });
});
