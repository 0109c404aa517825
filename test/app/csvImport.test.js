import { screen } from '@testing-library/react-native';
import { i18n } from '../../locales/i18n';
import { createRepository } from '../../repositories/repository';
import { MAX_FILE_MEGABYTES } from '../../services/csv/csvFile';
import { fillFields, press, pressButton } from '../actions';
import {
  buildFeeding,
  buildHistory,
  buildSnapshot,
  buildWeight,
} from '../builders';
import { buildPickedFile } from '../fakeDeviceServices';
import { createFakeStorage } from '../fakeStorage';
import { advanceTime } from '../renderApp';
import { exportCsvText } from '../support/csvFiles';
import {
  buildNamedHistories,
  openImport,
  openImportFile,
  openSample,
} from '../support/importFlow';

const WEIGHT_SHEET = 'Snake,Date,Weight\nAtlas,2026-01-04,300';

const getNextButton = () => screen.getByRole('button', { name: 'Next' });

describe('the app’s own export', () => {
  const histories = [
    buildHistory({ weights: [buildWeight()], feedings: [buildFeeding()] }),
  ];

  test('goes straight to the review and imports whole', async () => {
    const { getRecords } = await openImportFile(await exportCsvText(histories));

    await pressButton('Import');

    expect(getRecords()).toEqual(buildSnapshot(histories).records);
    expect(
      screen.getByText('Added 1 snake, 1 reading, 1 weight, 1 feeding.'),
    ).toBeVisible();
  });

  test('shows its snakes on the Overview afterwards', async () => {
    await openImportFile(await exportCsvText(histories));
    await pressButton('Import');

    await pressButton('Go to Overview');

    expect(screen.getByRole('button', { name: /^Ember, / })).toBeVisible();
  });

  test('says in the review that a snake will be archived', async () => {
    const archive = { reason: 'died', date: '2026-01-04' };

    await openImportFile(
      await exportCsvText([buildHistory({ snake: { archive } })]),
    );

    expect(screen.getByText('1 snake is archived')).toBeVisible();
  });

  test('has nothing to add the second time', async () => {
    await openImportFile(await exportCsvText(histories), histories);

    expect(screen.getByText('Nothing new to add')).toBeVisible();
    expect(screen.getByText('Already there')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });
});

describe('the column match', () => {
  const GERMAN_SHEET = 'Tier;Datum;Gewicht\nAtlas;24.1.2026;300';

  async function assignField(columnName, fieldLabel) {
    await pressButton(new RegExp(`^${columnName}: `));
    await press('radio', fieldLabel);
  }

  test('names the missing columns and waits for them', async () => {
    await openImportFile(GERMAN_SHEET);

    await press('radio', 'Weights');

    expect(
      screen.getByText('Choose the column that holds: Date, Weight.'),
    ).toBeVisible();
    expect(getNextButton()).toBeDisabled();
  });

  test('can be corrected by the keeper', async () => {
    const { getRecords } = await openImportFile(
      GERMAN_SHEET,
      buildNamedHistories('Atlas'),
    );

    await press('radio', 'Weights');
    await assignField('Tier', 'Snake name');
    await assignField('Datum', 'Date');
    await assignField('Gewicht', 'Weight');
    await pressButton('Next');
    await pressButton('Import');

    expect(getRecords().weights).toMatchObject([
      { snakeId: 'Atlas', date: '2026-01-24', grams: 300 },
    ]);
  });

  test('keeps a correction when the keeper comes back to it', async () => {
    await openImportFile(WEIGHT_SHEET);
    await assignField('Snake', 'Not imported');
    await pressButton('Next');

    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Snake: Not imported' }),
    ).toBeVisible();
  });
});

describe('a question', () => {
  test('has no default answer', async () => {
    await openSample('weights-ambiguous-dates.csv');

    expect(getNextButton()).toBeDisabled();
  });

  test.each([
    ['Weight', '1.250', '1250 g', 'weights', { grams: 1250 }],
    ['Weight', '1.2', '1.2 kg', 'weights', { grams: 1200 }],
    ['Warm side', '50', '50 °F', 'readings', { warmC: 10 }],
  ])(
    'about the %s %s takes the answer %s',
    async (header, cell, answer, type, expectedFields) => {
      const { getRecords } = await openImportFile(
        `Snake,Date,${header}\nAtlas,2026-01-04,${cell}`,
        buildNamedHistories('Atlas'),
      );
      await pressButton('Next');

      await press('radio', answer);
      await pressButton('Next');
      await pressButton('Import');

      expect(getRecords()[type]).toMatchObject([expectedFields]);
    },
  );
});

describe('unknown snakes', () => {
  async function openUnknownSnakes(names) {
    const rows = names.map(name => `${name},2026-01-04,300`);
    const app = await openImportFile(['Snake,Date,Weight', ...rows].join('\n'));
    await pressButton('Next');
    return app;
  }

  async function setUpSnakes(snakeCount, species) {
    await pressButton(`Set up ${snakeCount} snakes together`);
    await press('radio', species);
    await pressButton('Done');
  }

  const listNames = (prefix, count) =>
    Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

  test('block the import until each has a choice', async () => {
    await openUnknownSnakes(['Atlas']);

    expect(getNextButton()).toBeDisabled();
  });

  test('150 of two species are set up with a search and two forms', async () => {
    const { getRecords } = await openUnknownSnakes([
      ...listNames('BP', 100),
      ...listNames('CS', 50),
    ]);

    fillFields({ 'Search snakes': 'BP' });
    await setUpSnakes(100, 'Ball python');
    fillFields({ 'Search snakes': '' });
    await setUpSnakes(50, 'Corn snake');
    await pressButton('Next');
    await pressButton('Import');

    expect(getRecords().snakes.map(snake => snake.speciesId)).toEqual([
      ...Array(100).fill('ball-python'),
      ...Array(50).fill('corn-snake'),
    ]);
    expect(new Set(getRecords().habitats.map(habitat => habitat.id)).size).toBe(
      150,
    );
  });

  test('a new snake needs a species', async () => {
    await openUnknownSnakes(['Atlas']);
    await pressButton(/^Atlas/);
    await pressButton(/^Add as a new snake/);

    await pressButton('Done');

    expect(screen.getByText(/^Choose a species/)).toBeVisible();
  });

  test('going back asks before the choices are lost', async () => {
    const { dialogs } = await openUnknownSnakes(['Atlas', 'Pepper']);
    await setUpSnakes(2, 'Corn snake');
    dialogs.confirm.mockResolvedValue(false);

    await pressButton('Back');

    expect(screen.getByText('Match your snakes')).toBeVisible();
  });
});

test('the keeper picks among several snakes with one name', async () => {
  const histories = ['A', 'B'].map(rack =>
    buildHistory({
      snake: { id: rack, name: 'Atlas', rack: `Rack ${rack}` },
      readings: [],
    }),
  );
  const { getRecords } = await openImportFile(WEIGHT_SHEET, histories);
  await pressButton('Next');

  await pressButton(/2 of your snakes have this name/);
  await pressButton(/Rack B/);
  await pressButton('Next');
  await pressButton('Import');

  expect(getRecords().weights).toMatchObject([{ snakeId: 'B' }]);
});

test('an archived snake of the same name is put to the keeper', async () => {
  const archive = { reason: 'died', date: '2026-01-04' };
  await openImportFile(WEIGHT_SHEET, [
    buildHistory({ snake: { name: 'Atlas', archive } }),
  ]);

  await pressButton('Next');

  expect(screen.getByText('An archived snake has this name')).toBeVisible();
});

test('a search among stored snakes says when nothing matches', async () => {
  await openImportFile(WEIGHT_SHEET, buildNamedHistories(...'BCDEFGHIJKLM'));
  await pressButton('Next');
  await pressButton(/^Atlas/);

  fillFields({ 'Search snakes': 'Zoe' });

  expect(screen.getByText(i18n.t('common.search.emptyTitle'))).toBeVisible();
});

describe('a failed write', () => {
  async function failImport() {
    const app = await openImportFile(
      'Name,Species,Weight\nAtlas,Corn snake,300',
    );
    await pressButton('Next');
    app.repository.failNextWrite();
    await pressButton('Import');
    return app;
  }

  test('is shown and adds nothing', async () => {
    const { getRecords } = await failImport();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getRecords()).toEqual(buildSnapshot().records);
  });

  test('can be tried again', async () => {
    const { getRecords } = await failImport();

    await pressButton('Import');

    expect(getRecords().snakes).toHaveLength(1);
  });
});

describe('choosing a file', () => {
  const buildFile = overrides => ({
    ...buildPickedFile('sheet.csv', WEIGHT_SHEET),
    ...overrides,
  });

  test('a file over the size limit is refused before it is read', async () => {
    const { chooseFile } = await openImport();
    const file = buildFile({ size: MAX_FILE_MEGABYTES * 1e6 + 1 });

    await chooseFile(file);

    expect(
      screen.getByText(/^The file is 61 MB, and the limit is 60 MB/),
    ).toBeVisible();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['NOT_UTF8', /choose Save As, then CSV UTF-8/],
    ['ENOENT', /^The file couldn’t be opened/],
  ])('the read error %s names its cause', async (code, expectedMessage) => {
    const { chooseFile } = await openImport();

    await chooseFile(buildFile({ readText: () => Promise.reject({ code }) }));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a cancelled picker leaves the first step as it is', async () => {
    const { chooseFile } = await openImport();

    await chooseFile(null);

    expect(screen.getByText('Bring your records')).toBeVisible();
  });

  test('the local copy of the file is deleted once it is read', async () => {
    const { chooseFile, exportStore } = await openImport();
    exportStore.deleteFiles.mockClear();

    await chooseFile(buildFile());

    expect(exportStore.deleteFiles).toHaveBeenCalled();
  });

  test('going back while a file is read abandons it', async () => {
    const { chooseFile } = await openImport();
    const readText = () =>
      new Promise(resolve => setTimeout(resolve, 1000, WEIGHT_SHEET));
    await chooseFile(buildFile({ readText }));
    expect(screen.getByText('Reading the file')).toBeVisible();

    await pressButton('Back');
    await advanceTime(2000);

    expect(screen.getByText('Bring your records')).toBeVisible();
  });

  test('no file is asked for while stored data is unreadable', async () => {
    const storage = createFakeStorage();
    storage.entries.set('weights', '[{"id":');

    await openImport({ repository: createRepository(storage) });

    expect(screen.getByText('Import has to wait')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Choose file' })).toBeNull();
  });
});
