import { STORAGE_ERROR_CODES, StorageError } from '../repositories/errors';
import {
  flattenHistories,
  groupRecordsBySnake,
} from '../services/historyService';
import { DEFAULT_SETTINGS, RECORD_TYPES } from '../services/recordTypes';
import { ignoreFailures } from '../utils/ignoreFailures';
import { collectionLoaded, settingsChanged } from './collectionSlice';
import {
  selectHistoriesById,
  selectLoadStatus,
  selectSettings,
} from './selectors';
import { commitChanges, createWriteThunk } from './writeThunk';

function showCollection(dispatch, { status, records, settings }) {
  const historiesById = groupRecordsBySnake(records);
  dispatch(collectionLoaded({ status, historiesById, settings }));
}

async function writeSnapshot({ dispatch, repository }, snapshot) {
  await repository.replaceAll(snapshot);
  showCollection(dispatch, { ...snapshot, status: 'ready' });
}

/** Reads the storage, at launch and for "Try again". Never throws. */
export const loadCollection = () =>
  createWriteThunk(async context => {
    const { dispatch, getState, repository, deviceServices } = context;
    const isLaunch = selectLoadStatus(getState()) === 'loading';
    if (!isLaunch) {
      showCollection(dispatch, await repository.load());
      return;
    }
    const result = await repository.load(earlyResult =>
      showCollection(dispatch, earlyResult),
    );
    // The result differs from an early one only when it is not 'ready'.
    if (selectLoadStatus(getState()) !== result.status) {
      showCollection(dispatch, result);
    }
    await ignoreFailures([deviceServices.exportStore.deleteFiles()]);
  });

/** Throws StorageError, and discards nothing, if it finds further damage. */
export const discardUnreadableData = () =>
  createWriteThunk(async ({ dispatch, repository }) => {
    const result = await repository.discardUnreadable();
    showCollection(dispatch, result);
    if (result.status === 'damaged') {
      throw new StorageError('Storage has unconfirmed unreadable keys', {
        code: STORAGE_ERROR_CODES.unreadableData,
      });
    }
  });

export const deleteAllData = () =>
  createWriteThunk(async context => {
    const { photoStore, exportStore } = context.deviceServices;
    await writeSnapshot(context, {
      records: flattenHistories([]),
      settings: DEFAULT_SETTINGS,
    });
    await ignoreFailures([
      photoStore.deletePhotosExcept([]),
      exportStore.deleteFiles(),
    ]);
  });

/** Replaces every record and the settings. The caller manages photo files. */
export const replaceCollection = snapshot =>
  createWriteThunk(context => writeSnapshot(context, snapshot));

/**
 * Adds complete records, keyed by record type, in one write. It never replaces
 * a stored record or a snake's habitat, so repeating it changes nothing.
 */
export const addRecords = recordsByType =>
  createWriteThunk(async context => {
    const historiesById = selectHistoriesById(context.getState());
    const newSnakeIds = new Set(
      recordsByType.snakes
        ?.map(snake => snake.id)
        .filter(id => !Object.hasOwn(historiesById, id)),
    );
    const put = {};
    for (const type of RECORD_TYPES) {
      const keyField = type === 'habitats' ? 'snakeId' : 'id';
      const storedRecords = await context.repository.list(type);
      const storedKeys = new Set(storedRecords.map(record => record[keyField]));
      put[type] = [
        // Records hidden by the loss of their snake return with that snake.
        ...storedRecords.filter(record => newSnakeIds.has(record.snakeId)),
        ...(recordsByType[type] ?? []).filter(
          record => !storedKeys.has(record[keyField]),
        ),
      ];
    }
    await commitChanges(context, { put });
  });

export const updateSettings = changes =>
  createWriteThunk(async ({ dispatch, getState, repository }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await repository.commit({ settings });
    dispatch(settingsChanged(settings));
  });
