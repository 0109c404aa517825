import { StorageError } from '../../repositories/errors';
import { selectHistories, selectHistory } from '../../store/selectors';
import {
  addSnake,
  deleteSnake,
  saveHabitat,
  updateSnake,
} from '../../store/snakeThunks';
import {
  buildHabitat,
  buildHistory,
  buildSnake,
  buildSnapshot,
  NOW,
  SNAKE_ID,
  TODAY,
} from '../builders';
import { freezeClock, launchStore } from './launchStore';

freezeClock();

const PICKED_URI = 'file:///cache/picked.jpg';
const OLD_PHOTO = 'old.jpg';

const addEmber = options =>
  addSnake({
    snakeFields: buildSnake(),
    habitatFields: buildHabitat(),
    ...options,
  });

const listPhotos = app => [...app.deviceServices.photoStore.photos.keys()];
const getSnake = app => app.select(selectHistory, SNAKE_ID).snake;

async function launchWithPhoto() {
  const app = await launchStore(
    buildHistory({ snake: { photoUri: OLD_PHOTO } }),
  );
  app.deviceServices.photoStore.photos.set(OLD_PHOTO, 'AAAA');
  app.deviceServices.exportStore.deleteFiles.mockClear();
  return app;
}

describe('addSnake', () => {
  test('stores the snake, its habitat and its first weight', async () => {
    const app = await launchStore();

    const snakeId = await app.dispatch(addEmber({ firstWeightGrams: 93.5 }));

    expect(app.repository.getSnapshot().records).toMatchObject({
      snakes: [{ id: snakeId, name: 'Ember', createdAt: NOW.toISOString() }],
      habitats: [{ snakeId, warmMinC: 29 }],
      weights: [{ snakeId, date: TODAY, grams: 93.5 }],
    });
  });

  test('stores no weight when none is given', async () => {
    const app = await launchStore();

    const snakeId = await app.dispatch(addEmber());

    expect(app.select(selectHistory, snakeId).weights).toEqual([]);
  });

  test('stores the name of the saved photo', async () => {
    const app = await launchStore();

    const snakeId = await app.dispatch(
      addEmber({ pickedPhotoUri: PICKED_URI }),
    );

    expect(listPhotos(app)).toEqual([
      app.select(selectHistory, snakeId).snake.photoUri,
    ]);
  });

  test('fails, and adds no snake, when the photo cannot be saved', async () => {
    const app = await launchStore();
    app.deviceServices.photoStore.savePhoto.mockRejectedValue(new Error());

    await expect(
      app.dispatch(addEmber({ pickedPhotoUri: PICKED_URI })),
    ).rejects.toThrow(StorageError);

    expect(app.select(selectHistories)).toEqual([]);
  });
});

describe('updateSnake', () => {
  test('changes only the given fields and updatedAt', async () => {
    const app = await launchWithPhoto();
    const snake = getSnake(app);

    await app.dispatch(updateSnake(SNAKE_ID, { snakeFields: { rack: 'A' } }));

    expect(app.repository.getSnapshot().records.snakes).toEqual([
      { ...snake, rack: 'A', updatedAt: NOW.toISOString() },
    ]);
  });

  test('keeps both of two concurrent edits', async () => {
    const app = await launchStore(buildHistory());

    await Promise.all([
      app.dispatch(updateSnake(SNAKE_ID, { snakeFields: { rack: 'A' } })),
      app.dispatch(updateSnake(SNAKE_ID, { snakeFields: { morph: 'Snow' } })),
    ]);

    expect(getSnake(app)).toMatchObject({ rack: 'A', morph: 'Snow' });
  });

  test('replaces the values of the one habitat', async () => {
    const app = await launchStore(buildHistory());

    await app.dispatch(
      updateSnake(SNAKE_ID, { habitatFields: { warmMaxC: 33 } }),
    );

    expect(app.repository.getSnapshot().records.habitats).toEqual([
      buildHabitat({ warmMaxC: 33 }),
    ]);
  });

  test('deletes the photo that it replaces', async () => {
    const app = await launchWithPhoto();

    await app.dispatch(updateSnake(SNAKE_ID, { pickedPhotoUri: PICKED_URI }));

    expect(listPhotos(app)).toEqual([getSnake(app).photoUri]);
    expect(listPhotos(app)).not.toContain(OLD_PHOTO);
  });

  test('removes the photo for a null photoUri', async () => {
    const app = await launchWithPhoto();

    await app.dispatch(
      updateSnake(SNAKE_ID, { snakeFields: { photoUri: null } }),
    );

    expect(getSnake(app).photoUri).toBeNull();
    expect(listPhotos(app)).toEqual([]);
  });

  test('keeps only the old photo when the write fails', async () => {
    const app = await launchWithPhoto();
    app.repository.failNextWrite();

    await expect(
      app.dispatch(updateSnake(SNAKE_ID, { pickedPhotoUri: PICKED_URI })),
    ).rejects.toThrow(StorageError);

    expect(listPhotos(app)).toEqual([OLD_PHOTO]);
  });
});

test('saveHabitat creates the habitat of a snake that has none', async () => {
  const app = await launchStore(buildHistory({ habitat: null }));

  await app.dispatch(saveHabitat(SNAKE_ID, buildHabitat()));

  expect(app.select(selectHistory, SNAKE_ID).habitat).toEqual(
    buildHabitat({ id: expect.any(String) }),
  );
});

describe('deleteSnake', () => {
  test('deletes the snake with its records', async () => {
    const app = await launchStore(buildHistory());

    await app.dispatch(deleteSnake(SNAKE_ID));

    expect(app.select(selectHistories)).toEqual([]);
    expect(app.repository.getSnapshot()).toEqual(buildSnapshot());
  });

  test('deletes the photo and the exports', async () => {
    const app = await launchWithPhoto();

    await app.dispatch(deleteSnake(SNAKE_ID));

    expect(listPhotos(app)).toEqual([]);
    expect(app.deviceServices.exportStore.deleteFiles).toHaveBeenCalled();
  });

  test('keeps the photo when the write fails', async () => {
    const app = await launchWithPhoto();
    app.repository.failNextWrite();

    await expect(app.dispatch(deleteSnake(SNAKE_ID))).rejects.toThrow(
      StorageError,
    );

    expect(listPhotos(app)).toEqual([OLD_PHOTO]);
  });

  test('succeeds when the photo cannot be deleted', async () => {
    const app = await launchWithPhoto();
    app.deviceServices.photoStore.deletePhoto.mockRejectedValue(new Error());

    await app.dispatch(deleteSnake(SNAKE_ID));

    expect(app.select(selectHistories)).toEqual([]);
  });
});
