import { StorageError } from '../../repositories/errors';
import { createRepository } from '../../repositories/repository';
import {
  addRecords,
  deleteAllData,
  discardUnreadableData,
  loadCollection,
  replaceCollection,
  updateSettings,
} from '../../store/collectionThunks';
import {
  selectHistories,
  selectHistory,
  selectLoadStatus,
  selectSettings,
  selectSnapshot,
} from '../../store/selectors';
import {
  buildHabitat,
  buildHistory,
  buildSnake,
  buildSnapshot,
  buildWeight,
  SNAKE_ID,
} from '../builders';
import { createFakeDeviceServices } from '../fakeDeviceServices';
import { createFakeRepository } from '../fakeRepository';
import { createFakeStorage } from '../fakeStorage';
import { launchStore, launchStoreOn } from './launchStore';

const history = buildHistory({ weights: [buildWeight()] });

async function launchWithCorruptKey(key) {
  const storage = createFakeStorage();
  await createRepository(storage).replaceAll(buildSnapshot([history]));
  const intactText = storage.entries.get(key);
  storage.entries.set(key, '[{');
  const app = await launchStoreOn(createRepository(storage));
  return { ...app, storage, intactText };
}

describe('loadCollection', () => {
  test('groups the stored records by snake', async () => {
    const app = await launchStore(history);

    expect(app.select(selectHistories)).toEqual([history]);
  });

  test('deletes leftover exports at launch only', async () => {
    const app = await launchStore();

    await app.dispatch(loadCollection());

    expect(app.deviceServices.exportStore.deleteFiles).toHaveBeenCalledTimes(1);
  });

  test('succeeds when leftover exports cannot be deleted', async () => {
    const deviceServices = createFakeDeviceServices();
    deviceServices.exportStore.deleteFiles.mockRejectedValue(new Error());

    const app = await launchStoreOn(createFakeRepository(), deviceServices);

    expect(app.select(selectLoadStatus)).toBe('ready');
  });

  test('shows the readable records of damaged data', async () => {
    const app = await launchWithCorruptKey('weights');

    expect(app.select(selectLoadStatus)).toBe('damaged');
    expect(app.select(selectHistories)).toEqual([{ ...history, weights: [] }]);
  });

  test('recovers a key that is readable again', async () => {
    const app = await launchWithCorruptKey('weights');
    app.storage.entries.set('weights', app.intactText);

    await app.dispatch(loadCollection());

    expect(app.select(selectLoadStatus)).toBe('ready');
    expect(app.select(selectHistories)).toEqual([history]);
  });
});

describe('discardUnreadableData', () => {
  test('leaves a snake without its lost habitat', async () => {
    const app = await launchWithCorruptKey('habitats');

    await app.dispatch(discardUnreadableData());

    expect(app.select(selectLoadStatus)).toBe('ready');
    expect(app.select(selectHistory, SNAKE_ID).habitat).toBeNull();
  });

  test('hides the logs of a lost snake', async () => {
    const app = await launchWithCorruptKey('snakes');

    await app.dispatch(discardUnreadableData());

    expect(app.select(selectSnapshot)).toEqual(buildSnapshot());
  });

  test('throws when it finds further damage', async () => {
    const app = await launchWithCorruptKey('weights');
    app.storage.failRead('readings');

    await expect(app.dispatch(discardUnreadableData())).rejects.toThrow(
      StorageError,
    );
  });
});

describe('deleteAllData', () => {
  test('deletes the records and resets the settings', async () => {
    const app = await launchStore(history);
    await app.dispatch(updateSettings({ tempUnit: 'F' }));

    await app.dispatch(deleteAllData());

    expect(app.select(selectSnapshot)).toEqual(buildSnapshot());
    expect(app.repository.getSnapshot()).toEqual(buildSnapshot());
  });

  test('deletes the exports even when the photos cannot be deleted', async () => {
    const app = await launchStore(history);
    const { photoStore, exportStore } = app.deviceServices;
    photoStore.deletePhotosExcept.mockRejectedValue(new Error());
    exportStore.deleteFiles.mockClear();

    await app.dispatch(deleteAllData());

    expect(photoStore.deletePhotosExcept).toHaveBeenCalled();
    expect(exportStore.deleteFiles).toHaveBeenCalled();
  });

  test('keeps the photos when the write fails', async () => {
    const app = await launchStore(history);
    app.repository.failNextWrite();

    await expect(app.dispatch(deleteAllData())).rejects.toThrow(StorageError);

    expect(
      app.deviceServices.photoStore.deletePhotosExcept,
    ).not.toHaveBeenCalled();
  });
});

test('replaceCollection replaces damaged data', async () => {
  const app = await launchWithCorruptKey('weights');
  const snapshot = buildSnapshot([buildHistory({ snake: { id: 'other' } })]);

  await app.dispatch(replaceCollection(snapshot));

  expect(app.select(selectLoadStatus)).toBe('ready');
  expect(app.select(selectSnapshot)).toEqual(snapshot);
});

describe('addRecords', () => {
  test('adds a snake together with its records', async () => {
    const app = await launchStore();

    await app.dispatch(addRecords(buildSnapshot([history]).records));

    expect(app.select(selectHistories)).toEqual([history]);
  });

  test.each([
    ['log', { weights: [{ ...history.weights[0], grams: 1 }] }],
    ['habitat', { habitats: [buildHabitat({ id: 'second', warmMinC: 20 })] }],
  ])('does not replace a stored %s', async (_, records) => {
    const app = await launchStore(history);

    await app.dispatch(addRecords(records));

    expect(app.repository.getSnapshot()).toEqual(buildSnapshot([history]));
  });

  test('adds nothing when one log has no snake', async () => {
    const app = await launchStore(history);
    const weights = [buildWeight(), buildWeight({ snakeId: 'unknown' })];

    await expect(app.dispatch(addRecords({ weights }))).rejects.toMatchObject({
      messageKey: 'validation.recordNotFound',
    });

    expect(app.repository.getSnapshot()).toEqual(buildSnapshot([history]));
  });

  test('shows the hidden records of a snake that it brings back', async () => {
    const app = await launchWithCorruptKey('snakes');
    await app.dispatch(discardUnreadableData());

    await app.dispatch(addRecords({ snakes: [buildSnake()] }));

    expect(app.select(selectHistories)).toEqual([history]);
  });
});

test('updateSettings keeps both of two concurrent changes', async () => {
  const app = await launchStore();

  await Promise.all([
    app.dispatch(updateSettings({ tempUnit: 'F' })),
    app.dispatch(updateSettings({ reminderTime: '18:00' })),
  ]);

  const expected = { tempUnit: 'F', reminderTime: '18:00' };
  expect(app.select(selectSettings)).toMatchObject(expected);
  expect(app.repository.getSnapshot().settings).toMatchObject(expected);
});
