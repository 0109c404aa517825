import { screen } from '@testing-library/react-native';
import fs from 'fs';
import path from 'path';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';
import { pressButton, pressTab } from '../actions';
import {
  buildFeeding,
  buildHealthNote,
  buildHistory,
  buildShed,
  buildWeight,
} from '../builders';
import { buildPickedFile } from '../fakeDeviceServices';
import { renderApp } from '../renderApp';

// Holds Ember with a photo, Zoë, and the archived Monty; °F; reminders at 18:00.
const BACKUP_TEXT = fs.readFileSync(
  path.join(__dirname, '../fixtures/backup-v1.jsonl'),
  'utf8',
);

const buildFile = (text = BACKUP_TEXT) => buildPickedFile('backup.jsonl', text);

/** Opens Restore from Settings, on a phone whose only snake is Waffles. */
async function openRestore() {
  const { repository, deviceServices } = await renderApp({
    histories: [buildHistory({ snake: { name: 'Waffles' } })],
  });
  await pressTab('Settings');
  await pressButton('Restore a backup');
  return { repository, ...deviceServices };
}

async function openRestoreOnFreshInstall() {
  const { repository, deviceServices } = await renderApp();
  await pressButton('Restore a backup');
  return { repository, ...deviceServices };
}

async function chooseFile(documentPicker, file = buildFile()) {
  documentPicker.pickFile.mockResolvedValue(file);
  await pressButton(/^Choose .* file$/);
}

const listSnakeNames = repository =>
  repository.getSnapshot().records.snakes.map(snake => snake.name);

test('a backup made in Settings restores whole on a fresh install', async () => {
  const oldPhone = await renderApp({
    histories: [
      buildHistory({
        weights: [buildWeight()],
        feedings: [buildFeeding()],
        sheds: [buildShed()],
        healthNotes: [buildHealthNote()],
      }),
    ],
    settings: { tempUnit: 'F', reminderTime: '18:00' },
  });
  await pressTab('Settings');
  await pressButton(/^Back up/);
  const [{ text }] = oldPhone.deviceServices.documentPicker.savedFiles;
  screen.unmount();

  const { repository, documentPicker } = await openRestoreOnFreshInstall();
  await chooseFile(documentPicker, buildFile(text));
  await pressButton('Restore this backup');

  expect(repository.getSnapshot()).toEqual(oldPhone.repository.getSnapshot());
});

describe('before restoring', () => {
  test('the preview compares the backup with the phone', async () => {
    const { documentPicker } = await openRestore();

    await chooseFile(documentPicker);

    expect(
      screen.getByText('Backup from 15 Jun 2026, 12:00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Snakes: 3 in the backup, 1 on this phone'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Replaces everything on this phone'),
    ).toBeOnTheScreen();
  });

  test('the preview marks an incomplete backup', async () => {
    const { documentPicker } = await openRestore();
    const text = BACKUP_TEXT.replace('"isComplete":true', '"isComplete":false');

    await chooseFile(documentPicker, buildFile(text));

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
  });

  test('cancelling the picker keeps the preview', async () => {
    const { documentPicker } = await openRestore();
    await chooseFile(documentPicker);

    await chooseFile(documentPicker, null);

    expect(screen.getByText('backup.jsonl')).toBeOnTheScreen();
  });

  test('reading the file shows progress', async () => {
    const { documentPicker } = await openRestore();
    const file = buildFile();
    file.readText.mockReturnValue(new Promise(() => {}));

    await chooseFile(documentPicker, file);

    expect(
      screen.getByRole('progressbar', { name: 'Checking the backup' }),
    ).toBeOnTheScreen();
  });

  test('declining the confirmation changes nothing', async () => {
    const { repository, documentPicker, dialogs } = await openRestore();
    dialogs.confirm.mockResolvedValue(false);
    await chooseFile(documentPicker);

    await pressButton('Restore this backup');

    expect(listSnakeNames(repository)).toEqual(['Waffles']);
  });
});

describe('restoring', () => {
  test('replaces the snakes on the Overview', async () => {
    const { documentPicker } = await openRestore();
    await chooseFile(documentPicker);

    await pressButton('Restore this backup');
    await pressButton('Go to Overview');

    expect(screen.getByRole('button', { name: /^Zoë, / })).toBeOnTheScreen();
    expect(screen.queryByText('Waffles')).toBeNull();
  });

  test('cannot be left while it runs', async () => {
    const { documentPicker, photoStore } = await openRestore();
    photoStore.writePhoto.mockReturnValue(new Promise(() => {}));
    await chooseFile(documentPicker);
    await pressButton('Restore this backup');

    await pressButton('Back');

    expect(
      screen.getByRole('progressbar', { name: 'Restoring your snakes' }),
    ).toBeOnTheScreen();
  });

  test('says that reminders are off when notifications are denied', async () => {
    const { documentPicker, notifications } = await openRestore();
    notifications.requestPermission.mockResolvedValue(false);
    await chooseFile(documentPicker);

    await pressButton('Restore this backup');

    expect(screen.getByText('Feeding reminders are off')).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the records', async () => {
    const { repository, documentPicker } = await openRestore();
    await chooseFile(documentPicker);
    repository.failNextWrite();

    await pressButton('Restore this backup');

    expect(screen.getByText('Couldn’t restore')).toBeOnTheScreen();
    expect(listSnakeNames(repository)).toEqual(['Waffles']);
  });

  test('can be tried again after a failed write', async () => {
    const { repository, documentPicker } = await openRestore();
    await chooseFile(documentPicker);
    repository.failNextWrite();
    await pressButton('Restore this backup');

    await pressButton('Restore this backup');

    expect(listSnakeNames(repository)).toEqual(['Ember', 'Zoë', 'Monty']);
  });
});

test.each([
  ['This backup is cut short', buildFile(BACKUP_TEXT.slice(0, 900))],
  ['This isn’t a Scutewise backup', buildFile('name,weight\nEmber,200\n')],
  [
    'This backup is from a newer version',
    buildFile(BACKUP_TEXT.replace('"version":1', '"version":2')),
  ],
  ['This backup is damaged', buildFile(BACKUP_TEXT.replace('404.5', 'null'))],
  ['This file is too large', { ...buildFile(), size: MAX_BACKUP_BYTES + 1 }],
  [
    'Couldn’t open the file',
    { ...buildFile(), readText: () => Promise.reject(new Error('I/O error')) },
  ],
])('a file refused with "%s" changes nothing', async (title, file) => {
  const { repository, documentPicker } = await openRestore();

  await chooseFile(documentPicker, file);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(listSnakeNames(repository)).toEqual(['Waffles']);
});
