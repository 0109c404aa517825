import {
  BACKUP_MIME_TYPE,
  getBackupFileName,
} from '../services/backup/backupFormat';
import { readBackup } from '../services/backup/readBackup';
import {
  filterRestorableRecords,
  writeBackup,
} from '../services/backup/writeBackup';
import { toLocalDate } from '../utils/dates';
import { ignoreFailures } from '../utils/ignoreFailures';
import { replaceCollection, updateSettings } from './collectionThunks';
import { selectLoadStatus, selectSnapshot } from './selectors';

// The share of a restore's progress that its photos take; the rest is the commit.
const PHOTO_PROGRESS_SHARE = 0.8;

/**
 * Writes a backup and lets the keeper choose where to save it. Resolves to
 * 'cancelled', 'saved', 'savedIncomplete' or, when only the update of
 * `lastBackupAt` failed, 'savedWithoutDate'.
 */
export const saveBackup =
  ({ onProgress }) =>
  async (dispatch, getState, { deviceServices }) => {
    const { documentPicker, exportStore, photoStore } = deviceServices;
    const createdAt = new Date().toISOString();
    const isReadable = selectLoadStatus(getState()) === 'ready';
    const snapshot = selectSnapshot(getState());
    const { records, omittedCount } = await filterRestorableRecords(
      snapshot.records,
    );
    const isComplete = isReadable && omittedCount === 0;

    try {
      const file = await exportStore.writeFile(
        getBackupFileName(toLocalDate(createdAt), { isComplete }),
        writeBackup(
          { records, settings: snapshot.settings, createdAt, isComplete },
          { readPhoto: name => photoStore.readPhoto(name), onProgress },
        ),
      );
      const options = { mimeType: BACKUP_MIME_TYPE };
      if (!(await documentPicker.saveFile(file, options))) {
        return 'cancelled';
      }
    } finally {
      await ignoreFailures([exportStore.deleteFiles()]);
    }

    if (!isComplete) {
      return 'savedIncomplete';
    }
    return dispatch(updateSettings({ lastBackupAt: createdAt })).then(
      () => 'saved',
      () => 'savedWithoutDate',
    );
  };

/** Resolves to the validated backup in a picked `file`. Changes nothing. */
export const openBackup =
  (file, { onProgress }) =>
  async (dispatch, getState, { deviceServices }) => {
    try {
      return await readBackup(file, { onProgress });
    } finally {
      await ignoreFailures([deviceServices.exportStore.deleteFiles()]);
    }
  };

/** Reminders need this phone's permission, which a backup cannot carry. */
async function resolveReminderTime(reminderTime, notifications) {
  if (reminderTime === null) {
    return null;
  }
  const isPermitted = await notifications
    .requestPermission()
    .catch(() => false);
  return isPermitted ? reminderTime : null;
}

/**
 * Replaces all data with a `backup` from `openBackup`. The commit of the
 * records is the only step that takes effect: the new photos are written before
 * it under new names, and the old photos are deleted after it.
 */
export const restoreBackup =
  (backup, { onProgress }) =>
  async (dispatch, getState, { deviceServices }) => {
    const { notifications, photoStore } = deviceServices;
    const reminderTime = await resolveReminderTime(
      backup.settings.reminderTime,
      notifications,
    );
    const photoNamesBySnakeId = new Map();
    const listNewPhotoNames = () => [...photoNamesBySnakeId.values()];

    try {
      for (const { snakeId, base64 } of backup.photos) {
        photoNamesBySnakeId.set(snakeId, await photoStore.writePhoto(base64));
        onProgress(
          (PHOTO_PROGRESS_SHARE * photoNamesBySnakeId.size) /
            backup.photos.length,
        );
      }
      const snakes = backup.records.snakes.map(snake => ({
        ...snake,
        photoUri: photoNamesBySnakeId.get(snake.id) ?? null,
      }));
      await dispatch(
        replaceCollection({
          records: { ...backup.records, snakes },
          settings: { ...backup.settings, reminderTime },
        }),
      );
    } catch (error) {
      await ignoreFailures(
        listNewPhotoNames().map(name => photoStore.deletePhoto(name)),
      );
      throw error;
    }
    await ignoreFailures([photoStore.deletePhotosExcept(listNewPhotoNames())]);
  };
