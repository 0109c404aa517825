import { screen } from '@testing-library/react-native';
import { createRepository } from '../../repositories/repository';
import { SCHEMA_VERSION } from '../../services/recordTypes';
import { press, pressButton, pressTab } from '../actions';
import {
  buildHistory,
  buildSnapshot,
  buildWeight,
  getInstantDaysAgo,
} from '../builders';
import { buildPickedFile } from '../fakeDeviceServices';
import { createFakeStorage } from '../fakeStorage';
import { renderApp } from '../renderApp';
import { buildBackupText } from '../support/backupFiles';

const BANNER_TITLE = 'Some records can’t be read';
const CORRUPT_JSON = '[{"id":"wei';
const DISCARD_LABEL = 'Continue without the damaged records';
const SNAPSHOT = buildSnapshot([buildHistory({ weights: [buildWeight()] })], {
  lastBackupAt: getInstantDaysAgo(12),
});

/** Stores SNAPSHOT, lets `damageStorage` alter the storage, and opens the app. */
async function renderDamagedApp(
  damageStorage = storage => storage.entries.set('weights', CORRUPT_JSON),
) {
  const storage = createFakeStorage();
  await createRepository(storage).replaceAll(SNAPSHOT);
  damageStorage(storage);
  const { deviceServices } = await renderApp({
    repository: createRepository(storage),
  });
  return { storage, ...deviceServices };
}

async function saveBackup() {
  await pressTab('Settings');
  await pressButton(/^Back up/);
}

async function restoreBackup(documentPicker, text) {
  documentPicker.pickFile.mockResolvedValue(buildPickedFile('a.jsonl', text));
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
  await pressButton('Restore this backup');
}

test('the banner shows above the snakes that could be read', async () => {
  await renderDamagedApp();

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ember, / })).toBeOnTheScreen();
});

test('an ordinary write is refused with the reason', async () => {
  await renderDamagedApp();
  await pressTab('Settings');

  await press('radio', '°F');

  expect(screen.getByText(/^Couldn’t save, because/)).toBeOnTheScreen();
});

describe('Try again', () => {
  test('removes the banner once the read succeeds', async () => {
    const { storage } = await renderDamagedApp(({ failRead }) =>
      failRead('weights'),
    );
    storage.clearFaults();

    await pressButton('Try again');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('says when the records are still unreadable', async () => {
    await renderDamagedApp();

    await pressButton('Try again');

    expect(
      screen.getByText('Some records still can’t be read'),
    ).toBeOnTheScreen();
  });
});

describe('Continue without the damaged records', () => {
  test('removes the banner and keeps the readable snake', async () => {
    await renderDamagedApp();

    await pressButton(DISCARD_LABEL);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    expect(screen.getByRole('button', { name: /^Ember, / })).toBeOnTheScreen();
  });

  test('overwrites nothing when the confirmation is declined', async () => {
    const { storage, dialogs } = await renderDamagedApp();
    dialogs.confirm.mockResolvedValue(false);

    await pressButton(DISCARD_LABEL);

    expect(storage.entries.get('weights')).toBe(CORRUPT_JSON);
  });

  test('reports a failed write', async () => {
    const { storage } = await renderDamagedApp();
    storage.failNextWrite();

    await pressButton(DISCARD_LABEL);

    expect(screen.getByText(/^Couldn’t continue/)).toBeOnTheScreen();
  });
});

describe('Restore a backup', () => {
  test('replaces the unreadable records', async () => {
    const text = await buildBackupText(SNAPSHOT);
    const { storage, documentPicker } = await renderDamagedApp();

    await restoreBackup(documentPicker, text);
    await pressButton('Go to Overview');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    expect(JSON.parse(storage.entries.get('weights'))).toEqual(
      SNAPSHOT.records.weights,
    );
  });

  test('asks first although no snake could be read', async () => {
    const text = await buildBackupText(SNAPSHOT);
    const { storage, documentPicker, dialogs } = await renderDamagedApp(
      ({ entries }) => entries.set('snakes', CORRUPT_JSON),
    );
    dialogs.confirm.mockResolvedValue(false);

    await restoreBackup(documentPicker, text);

    expect(storage.entries.get('snakes')).toBe(CORRUPT_JSON);
  });
});

describe('a backup of damaged data', () => {
  test('says that it is incomplete, as its file name does', async () => {
    const { documentPicker } = await renderDamagedApp();

    await saveBackup();

    expect(screen.getByText(/but it’s incomplete/)).toBeOnTheScreen();
    expect(documentPicker.savedFiles[0].fileName).toBe(
      'scutewise-backup-2026-06-15-incomplete.jsonl',
    );
  });

  test('leaves the date of the last backup unchanged', async () => {
    const { storage } = await renderDamagedApp();

    await saveBackup();

    expect(JSON.parse(storage.entries.get('settings'))).toEqual(
      SNAPSHOT.settings,
    );
  });

  test('restores although the habitats were unreadable', async () => {
    const { documentPicker } = await renderDamagedApp(({ entries }) =>
      entries.set('habitats', CORRUPT_JSON),
    );
    await saveBackup();

    await restoreBackup(documentPicker, documentPicker.savedFiles[0].text);

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

test('data from a newer version is left unchanged, with a message', async () => {
  const settings = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });

  const { storage } = await renderDamagedApp(({ entries }) =>
    entries.set('settings', settings),
  );

  expect(screen.getByText('Update Scutewise')).toBeOnTheScreen();
  expect(storage.entries.get('settings')).toBe(settings);
});
