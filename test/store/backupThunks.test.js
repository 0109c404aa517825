import { StorageError } from '../../repositories/errors';
import {
  openBackup,
  restoreBackup,
  saveBackup,
} from '../../store/backupThunks';
import { loadCollection } from '../../store/collectionThunks';
import { createAppStore } from '../../store/createAppStore';
import { selectSettings, selectSnapshot } from '../../store/selectors';
import { buildHistory, buildSnapshot, buildWeight } from '../builders';
import {
  buildPickedFile,
  createFakeDeviceServices,
} from '../fakeDeviceServices';
import { createFakeRepository } from '../fakeRepository';
import {
  buildBackupText,
  encodeBase64,
  readBackupText,
} from '../support/backupFiles';

const OLD_PHOTO = encodeBase64('old photo');
const NEW_PHOTOS = {
  'old.jpg': encodeBase64('Monty’s photo'),
  'other.jpg': encodeBase64('Waffles’ photo'),
};
const options = { onProgress: () => {} };

/** Creates a loaded store with one snake, whose photo is `old.jpg`. */
async function createLoadedStore({ weights } = {}) {
  const repository = createFakeRepository(
    buildSnapshot([buildHistory({ snake: { photoUri: 'old.jpg' }, weights })]),
  );
  const deviceServices = createFakeDeviceServices();
  deviceServices.photoStore.photos.set('old.jpg', OLD_PHOTO);
  const store = createAppStore({ repository, deviceServices });
  await store.dispatch(loadCollection());
  return { store, repository, ...deviceServices };
}

async function buildBackup(settings) {
  const snapshot = buildSnapshot(
    [
      buildHistory({ snake: { id: 'monty', photoUri: 'old.jpg' } }),
      buildHistory({ snake: { id: 'waffles', photoUri: 'other.jpg' } }),
    ],
    settings,
  );
  return readBackupText(
    await buildBackupText(snapshot, { photos: NEW_PHOTOS }),
  );
}

describe('saveBackup', () => {
  test('sets lastBackupAt to the backup’s creation time', async () => {
    const { store, documentPicker } = await createLoadedStore();

    await store.dispatch(saveBackup(options));

    const backup = await readBackupText(documentPicker.savedFiles[0].text);
    expect(selectSettings(store.getState()).lastBackupAt).toBe(
      backup.createdAt,
    );
  });

  test('saves a restorable, incomplete backup when two records share an id', async () => {
    const weight = buildWeight();
    const { store, documentPicker } = await createLoadedStore({
      weights: [weight, weight],
    });

    await store.dispatch(saveBackup(options));

    expect(
      await readBackupText(documentPicker.savedFiles[0].text),
    ).toMatchObject({ isComplete: false, records: { weights: [weight] } });
  });

  test('deletes its temporary file when saving fails', async () => {
    const { store, documentPicker, exportStore } = await createLoadedStore();
    documentPicker.saveFile.mockRejectedValue(new Error('Disk full'));

    await expect(store.dispatch(saveBackup(options))).rejects.toThrow(
      'Disk full',
    );

    expect(exportStore.deleteFiles).toHaveBeenCalled();
  });

  test('succeeds when its temporary file cannot be deleted', async () => {
    const { store, exportStore } = await createLoadedStore();
    exportStore.deleteFiles.mockRejectedValue(new Error('Busy'));

    expect(await store.dispatch(saveBackup(options))).toBe('saved');
  });

  test('saves no file when a photo cannot be read', async () => {
    const { store, documentPicker, photoStore } = await createLoadedStore();
    photoStore.readPhoto.mockRejectedValue(new Error('I/O error'));

    await expect(store.dispatch(saveBackup(options))).rejects.toThrow(
      'I/O error',
    );

    expect(documentPicker.savedFiles).toEqual([]);
  });
});

describe('openBackup', () => {
  test('deletes the local copy of a refused file', async () => {
    const { store, exportStore } = await createLoadedStore();
    const file = buildPickedFile('notes.txt', 'Buy mice');

    await expect(store.dispatch(openBackup(file, options))).rejects.toThrow();

    expect(exportStore.deleteFiles).toHaveBeenCalled();
  });
});

describe('restoreBackup', () => {
  test('gives each snake its own photo', async () => {
    const { store, repository, photoStore } = await createLoadedStore();

    await store.dispatch(restoreBackup(await buildBackup(), options));

    const { snakes } = repository.getSnapshot().records;
    expect(snakes.map(snake => photoStore.photos.get(snake.photoUri))).toEqual(
      Object.values(NEW_PHOTOS),
    );
  });

  test('deletes the old photos', async () => {
    const { store, photoStore } = await createLoadedStore();

    await store.dispatch(restoreBackup(await buildBackup(), options));

    expect(photoStore.photos.has('old.jpg')).toBe(false);
  });

  test('deletes a photo that no readable snake names', async () => {
    const { store, photoStore } = await createLoadedStore();
    photoStore.photos.set('orphan.jpg', OLD_PHOTO);

    await store.dispatch(restoreBackup(await buildBackup(), options));

    expect(photoStore.photos.has('orphan.jpg')).toBe(false);
  });

  test('succeeds when an old photo cannot be deleted', async () => {
    const { store, repository, photoStore } = await createLoadedStore();
    photoStore.deletePhotosExcept.mockRejectedValue(new Error('Busy'));

    await store.dispatch(restoreBackup(await buildBackup(), options));

    expect(repository.getSnapshot().records.snakes).toHaveLength(2);
  });

  test('changes nothing when the commit fails', async () => {
    const { store, repository, photoStore } = await createLoadedStore();
    const originalSnapshot = repository.getSnapshot();
    repository.failNextWrite();

    await expect(
      store.dispatch(restoreBackup(await buildBackup(), options)),
    ).rejects.toThrow(StorageError);

    expect(repository.getSnapshot()).toEqual(originalSnapshot);
    expect(selectSnapshot(store.getState())).toEqual(originalSnapshot);
    expect([...photoStore.photos]).toEqual([['old.jpg', OLD_PHOTO]]);
  });

  test('changes nothing when the second photo cannot be written', async () => {
    const { store, repository, photoStore } = await createLoadedStore();
    const originalSnapshot = repository.getSnapshot();
    photoStore.writePhoto
      .mockImplementationOnce(photoStore.writePhoto.getMockImplementation())
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(
      store.dispatch(restoreBackup(await buildBackup(), options)),
    ).rejects.toThrow('Disk full');

    expect(repository.getSnapshot()).toEqual(originalSnapshot);
    expect([...photoStore.photos]).toEqual([['old.jpg', OLD_PHOTO]]);
  });

  test('keeps the reminder time when notifications are permitted', async () => {
    const { store } = await createLoadedStore();
    const backup = await buildBackup({ reminderTime: '18:30' });

    await store.dispatch(restoreBackup(backup, options));

    expect(selectSettings(store.getState()).reminderTime).toBe('18:30');
  });

  test('requests no permission for a backup without reminders', async () => {
    const { store, notifications } = await createLoadedStore();

    await store.dispatch(restoreBackup(await buildBackup(), options));

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });
});
