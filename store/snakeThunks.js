import { StorageError } from '../repositories/errors';
import { requireHistory } from '../services/historyChanges';
import { createId } from '../utils/ids';
import { ignoreFailures } from '../utils/ignoreFailures';
import { snakeDeleted } from './collectionSlice';
import { selectHistoriesById, selectHistory, selectToday } from './selectors';
import { commitChanges, createWriteThunk } from './writeThunk';

const createHabitat = (snakeId, habitatFields, currentHabitat) => ({
  ...currentHabitat,
  ...habitatFields,
  id: currentHabitat?.id ?? createId(),
  snakeId,
});

async function savePhoto(photoStore, pickedPhotoUri) {
  try {
    return await photoStore.savePhoto(pickedPhotoUri);
  } catch (cause) {
    throw new StorageError(`Cannot save photo ${pickedPhotoUri}`, { cause });
  }
}

/**
 * Stores `snake` and `otherRecords`. A picked photo is saved first, and is
 * deleted again if the records cannot be stored.
 */
async function commitSnake(context, snake, otherRecords, pickedPhotoUri) {
  const { photoStore } = context.deviceServices;
  const photoUri = pickedPhotoUri
    ? await savePhoto(photoStore, pickedPhotoUri)
    : snake.photoUri;
  try {
    await commitChanges(context, {
      put: { snakes: [{ ...snake, photoUri }], ...otherRecords },
    });
  } catch (error) {
    if (pickedPhotoUri) {
      await ignoreFailures([photoStore.deletePhoto(photoUri)]);
    }
    throw error;
  }
}

/** Exports go too, since they hold copies. Never rejects. */
function deleteSnakeFiles({ photoStore, exportStore }, snake) {
  return ignoreFailures([
    snake.photoUri && photoStore.deletePhoto(snake.photoUri),
    exportStore.deleteFiles(),
  ]);
}

/** Resolves to the id of the new snake. */
export const addSnake = ({
  snakeFields,
  habitatFields,
  firstWeightGrams = null,
  pickedPhotoUri = null,
}) =>
  createWriteThunk(async context => {
    const snakeId = createId();
    const createdAt = new Date().toISOString();
    const snake = {
      ...snakeFields,
      id: snakeId,
      photoUri: null,
      feedingPause: null,
      archive: null,
      createdAt,
      updatedAt: createdAt,
    };
    const otherRecords = { habitats: [createHabitat(snakeId, habitatFields)] };
    if (firstWeightGrams !== null) {
      const date = selectToday(context.getState());
      otherRecords.weights = [
        { id: createId(), snakeId, createdAt, date, grams: firstWeightGrams },
      ];
    }
    await commitSnake(context, snake, otherRecords, pickedPhotoUri);
    return snakeId;
  });

/** `snakeFields` is partial; `photoUri: null` in it removes the photo. */
export const updateSnake = (
  snakeId,
  { snakeFields = {}, habitatFields, pickedPhotoUri },
) =>
  createWriteThunk(async context => {
    const historiesById = selectHistoriesById(context.getState());
    const { snake, habitat } = requireHistory(historiesById, snakeId);
    const isPhotoDropped = snakeFields.photoUri === null || !!pickedPhotoUri;
    const updatedSnake = {
      ...snake,
      ...snakeFields,
      id: snakeId,
      photoUri: isPhotoDropped ? null : snake.photoUri,
      updatedAt: new Date().toISOString(),
    };
    const otherRecords = habitatFields
      ? { habitats: [createHabitat(snakeId, habitatFields, habitat)] }
      : {};
    await commitSnake(context, updatedSnake, otherRecords, pickedPhotoUri);
    if (isPhotoDropped && snake.photoUri !== null) {
      await deleteSnakeFiles(context.deviceServices, snake);
    }
  });

/** Also creates the habitat of a snake that has none. */
export const saveHabitat = (snakeId, habitatFields) =>
  createWriteThunk(context => {
    const historiesById = selectHistoriesById(context.getState());
    const { habitat } = requireHistory(historiesById, snakeId);
    return commitChanges(context, {
      put: { habitats: [createHabitat(snakeId, habitatFields, habitat)] },
    });
  });

export const deleteSnake = snakeId =>
  createWriteThunk(async context => {
    const { dispatch, getState, repository, deviceServices } = context;
    const history = selectHistory(getState(), snakeId);
    if (history) {
      await repository.removeSnake(snakeId);
      dispatch(snakeDeleted(snakeId));
      await deleteSnakeFiles(deviceServices, history.snake);
    }
  });
