import { screen } from '@testing-library/react-native';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';
import { pressButton, pressTab } from '../actions';
import { buildHistory, getInstantDaysAgo } from '../builders';
import { renderApp } from '../renderApp';
import { encodeBase64 } from '../support/backupFiles';

async function openSettings(options) {
  const app = await renderApp({
    histories: [buildHistory({ snake: { photoUri: 'ember.jpg' } })],
    ...options,
  });
  await pressTab('Settings');
  return { repository: app.repository, ...app.deviceServices };
}

const pressBackUp = () => pressButton(/^Back up/);

test('Back up saves one file, named for today, with records and photos', async () => {
  const { documentPicker, photoStore } = await openSettings();
  const base64 = encodeBase64('Ember’s photo');
  photoStore.photos.set('ember.jpg', base64);

  await pressBackUp();

  const [{ fileName, text }] = documentPicker.savedFiles;
  expect(fileName).toBe('scutewise-backup-2026-06-15.jsonl');
  expect(text).toContain('"name":"Ember"');
  expect(text).toContain(base64);
});

test('a saved backup is confirmed and dated today', async () => {
  await openSettings();

  await pressBackUp();

  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  expect(screen.getByText('Last backup today, 15 Jun')).toBeOnTheScreen();
});

test.each([
  [1, 'Last backup yesterday, 14 Jun'],
  [12, 'Last backup 12 days ago, 3 Jun'],
])('a backup made %i days ago shows as "%s"', async (dayCount, text) => {
  await openSettings({
    settings: { lastBackupAt: getInstantDaysAgo(dayCount) },
  });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('cancelling the save dialog records no backup', async () => {
  const { documentPicker } = await openSettings();
  documentPicker.saveFile.mockResolvedValue(false);

  await pressBackUp();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  expect(screen.queryByText('Backup saved')).toBeNull();
});

test('a failed save is reported and records no backup', async () => {
  const { documentPicker } = await openSettings();
  documentPicker.saveFile.mockRejectedValue(new Error('Disk full'));

  await pressBackUp();

  expect(screen.getByText(/Couldn’t save the backup/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a backup is reported as saved when only its date cannot be stored', async () => {
  const { repository } = await openSettings();
  repository.failNextWrite();

  await pressBackUp();

  expect(screen.getByText(/Backup saved, but its date/)).toBeOnTheScreen();
});

test('a backup above the size limit is not saved', async () => {
  const { documentPicker, photoStore } = await openSettings();
  photoStore.photos.set('ember.jpg', 'A'.repeat(MAX_BACKUP_BYTES));

  await pressBackUp();

  expect(screen.getByText(/would be over 128 MB/)).toBeOnTheScreen();
  expect(documentPicker.savedFiles).toEqual([]);
});

test('a running backup shows its progress', async () => {
  const { photoStore } = await openSettings();
  photoStore.readPhoto.mockReturnValue(new Promise(() => {}));

  await pressBackUp();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
});

test('a second tap during a backup starts no other', async () => {
  const { exportStore, photoStore } = await openSettings();
  photoStore.readPhoto.mockReturnValue(new Promise(() => {}));

  await pressBackUp();
  await pressBackUp();

  expect(exportStore.writeFile).toHaveBeenCalledTimes(1);
});

test.each([
  /^Export CSV/,
  /^Import CSV/,
  /^Restore a backup/,
  /^Delete all data/,
])('a running backup disables %s', async name => {
  const { photoStore } = await openSettings();
  photoStore.readPhoto.mockReturnValue(new Promise(() => {}));

  await pressBackUp();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('Back up is disabled without snakes', async () => {
  await openSettings({ histories: [] });

  expect(screen.getByRole('button', { name: /^Back up/ })).toBeDisabled();
});
