import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { createRepository } from '../../repositories/repository';
import { chooseMenuItem, openSnake, pressButton, pressTab } from '../actions';
import {
  buildFeeding,
  buildHealthNote,
  buildHistory,
  buildSnapshot,
  buildWeight,
  TODAY,
} from '../builders';
import { createFakeStorage } from '../fakeStorage';
import { renderApp } from '../renderApp';

const EMBER = buildHistory({
  weights: [buildWeight()],
  feedings: [buildFeeding()],
});
const ATLAS = buildHistory({
  snake: {
    id: 'atlas',
    name: 'Atlas',
    archive: { reason: 'rehomed', date: TODAY },
  },
  readings: [],
  healthNotes: [buildHealthNote()],
});

async function renderCollection() {
  const { deviceServices } = await renderApp({ histories: [EMBER, ATLAS] });
  return deviceServices;
}

async function renderDamagedCollection() {
  const storage = createFakeStorage();
  await createRepository(storage).replaceAll(buildSnapshot([EMBER]));
  storage.entries.set('weights', '[{"id":');
  const { deviceServices } = await renderApp({
    repository: createRepository(storage),
  });
  return deviceServices;
}

async function exportCollection() {
  await pressTab('Settings');
  await pressButton(/^Export CSV/);
}

const parseRows = ({ text }) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const listSnakeNames = file => [
  ...new Set(parseRows(file).map(row => row.snake_name)),
];

test('Export CSV shares every record, of archived snakes too', async () => {
  const { shareSheet } = await renderCollection();

  await exportCollection();

  const rows = parseRows(shareSheet.sharedFiles[0]);
  expect(rows.map(row => `${row.snake_name} ${row.record_type}`)).toEqual([
    'Atlas snake',
    'Atlas habitat',
    'Atlas health_note',
    'Ember snake',
    'Ember habitat',
    'Ember reading',
    'Ember weight',
    'Ember feeding',
  ]);
});

test('temperatures are exported in °C when the keeper uses °F', async () => {
  const { deviceServices } = await renderApp({
    histories: [EMBER],
    settings: { tempUnit: 'F' },
  });

  await exportCollection();

  expect(parseRows(deviceServices.shareSheet.sharedFiles[0])).toContainEqual(
    expect.objectContaining({ warm_c: '30' }),
  );
});

test('a deleted snake and its records are no longer in the export', async () => {
  const { shareSheet } = await renderCollection();
  await openSnake();
  await chooseMenuItem('Delete snake');

  await exportCollection();

  expect(shareSheet.sharedFiles[0].text).not.toContain(EMBER.snake.id);
  expect(listSnakeNames(shareSheet.sharedFiles[0])).toEqual(['Atlas']);
});

test('Share history exports one snake, in a file named after it', async () => {
  const { shareSheet } = await renderCollection();
  await openSnake();

  await chooseMenuItem('Share history');

  const [file] = shareSheet.sharedFiles;
  expect(file.fileName).toBe('scutewise-ember-2026-06-15.csv');
  expect(listSnakeNames(file)).toEqual(['Ember']);
});

test('Share history leaves out that a snake was rehomed', async () => {
  const { shareSheet } = await renderCollection();
  await pressButton('1 archived snake');
  await pressButton(/Rehomed on/);

  await chooseMenuItem('Share history');

  const [snakeRow] = parseRows(shareSheet.sharedFiles[0]);
  expect(snakeRow).toMatchObject({ snake_name: 'Atlas', archive_reason: '' });
});

test('a running export shows progress and ignores another tap', async () => {
  const { exportStore } = await renderCollection();
  exportStore.writeFile.mockReturnValue(new Promise(() => {}));

  await exportCollection();
  await pressButton(/^Export CSV/);

  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(exportStore.writeFile).toHaveBeenCalledTimes(1);
});

test('a failed write is shown, and nothing is shared', async () => {
  const { exportStore, shareSheet } = await renderCollection();
  exportStore.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await exportCollection();

  expect(screen.getByText(/^Couldn’t export the file/)).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);
});

test('an export made while data is unreadable says that it is incomplete', async () => {
  const { dialogs, shareSheet } = await renderDamagedCollection();

  await exportCollection();

  expect(dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'This export will be incomplete' }),
  );
  expect(shareSheet.sharedFiles[0].fileName).toMatch(/-incomplete\.csv$/);
});

test('an incomplete export can be cancelled', async () => {
  const { dialogs, exportStore } = await renderDamagedCollection();
  dialogs.confirm.mockResolvedValue(false);

  await exportCollection();

  expect(exportStore.writeFile).not.toHaveBeenCalled();
});
