import { DEFAULT_SETTINGS, RECORD_TYPES } from '../services/recordTypes';
import { createTaskQueue } from '../utils/taskQueue';
import { STORAGE_ERROR_CODES, StorageError } from './errors';
import { getChunkKey, listChunkKeys, SETTINGS_KEY } from './keys';
import {
  createEmptyContents,
  isNewerVersion,
  readJson,
  readStorage,
} from './readStorage';
import { serializeSettings } from './serialization';

const createNewerVersionError = () =>
  new StorageError('Stored data has a newer schemaVersion', {
    code: STORAGE_ERROR_CODES.newerVersion,
  });

/** Runs a storage call that a write depends on. */
async function callStorage(call) {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(`Storage call failed: ${cause?.message}`, { cause });
  }
}

/** Returns the `entries` to store, and `apply` to call once they are stored. */
async function planChanges(contents, { put = {}, remove = {}, settings }) {
  const entries = {};
  // The first write also stores the settings, which hold the schema version.
  const nextSettings = settings ?? contents.settings ?? DEFAULT_SETTINGS;
  if (nextSettings !== contents.settings) {
    entries[SETTINGS_KEY] = serializeSettings(nextSettings);
  }

  const plansByType = new Map();
  for (const type of RECORD_TYPES) {
    const putRecords = put[type] ?? [];
    const removedRecords = remove[type] ?? [];
    if (putRecords.length > 0 || removedRecords.length > 0) {
      const plan = await contents.documents[type].planChange(
        putRecords,
        removedRecords,
      );
      plan.writes.forEach(({ text }, chunkIndex) => {
        entries[getChunkKey(type, chunkIndex)] = text;
      });
      plansByType.set(type, plan);
    }
  }

  function apply() {
    contents.settings = nextSettings;
    plansByType.forEach((plan, type) =>
      contents.documents[type].applyPlan(plan),
    );
  }
  return { entries, apply };
}

/**
 * Keeps the records in `storage`, an AsyncStorage instance. Calls run one at a
 * time; each write is one atomic `setMany` or throws StorageError. The methods
 * and the format are described in docs/storage.md.
 */
export function createRepository(storage) {
  const enqueueTask = createTaskQueue();
  let contents = null;

  const enqueueWithContents = task =>
    enqueueTask(async () => {
      contents = contents ?? (await readStorage(storage));
      return task();
    });

  const listRecords = type => contents.documents[type].listRecords();

  function listSnakeRecords(type, snakeId) {
    const idField = type === 'snakes' ? 'id' : 'snakeId';
    return listRecords(type).filter(record => record[idField] === snakeId);
  }

  const mapRecordTypes = getRecords =>
    Object.fromEntries(RECORD_TYPES.map(type => [type, getRecords(type)]));

  const getLoadResult = () => ({
    status: contents.status,
    records: mapRecordTypes(listRecords),
    settings: contents.settings ?? DEFAULT_SETTINGS,
  });

  async function writeChanges(changes) {
    if (contents.status === 'newerVersion') {
      throw createNewerVersionError();
    }
    if (contents.status === 'damaged') {
      throw new StorageError('Writes are refused while a key is unreadable', {
        code: STORAGE_ERROR_CODES.unreadableData,
      });
    }
    const { entries, apply } = await planChanges(contents, changes);
    if (Object.keys(entries).length > 0) {
      await callStorage(() => storage.setMany(entries));
    }
    apply();
  }

  async function replaceContents({ records, settings }) {
    // Read again: the last load may have failed to list keys or read settings.
    const storedKeys = await callStorage(() => storage.getAllKeys());
    const storedSettings = await readJson(storage, SETTINGS_KEY);
    if (contents?.status === 'newerVersion' || isNewerVersion(storedSettings)) {
      throw createNewerVersionError();
    }

    const nextContents = createEmptyContents('ready');
    const { entries, apply } = await planChanges(nextContents, {
      put: records,
      settings,
    });
    // A set and a remove cannot share a transaction, so the write empties the
    // surplus chunks. If their removal then fails, they are valid empty chunks.
    const surplusKeys = RECORD_TYPES.flatMap(type =>
      listChunkKeys(type, storedKeys),
    ).filter(key => !(key in entries));
    surplusKeys.forEach(key => {
      entries[key] = '[]';
    });
    await callStorage(() => storage.setMany(entries));
    apply();
    contents = nextContents;
    if (surplusKeys.length > 0) {
      await storage.removeMany(surplusKeys).catch(() => {});
    }
  }

  async function repairContents() {
    // Read again, so that a key whose read failed only once is kept. The keeper
    // confirmed the damage of the previous read, and no other damage.
    const confirmedRepairs = contents.repairs;
    contents = await readStorage(storage);
    const { repairs } = contents;
    const keys = Object.keys(repairs);
    const isConfirmed = key => repairs[key] === confirmedRepairs[key];
    if (keys.length > 0 && keys.every(isConfirmed)) {
      await callStorage(() => storage.setMany(repairs));
      contents = { ...contents, status: 'ready', repairs: {} };
    }
    return getLoadResult();
  }

  const commit = changes => enqueueWithContents(() => writeChanges(changes));

  return {
    load: onEarlyResult =>
      enqueueTask(async () => {
        contents = await readStorage(storage, onEarlyResult);
        return getLoadResult();
      }),
    list: (type, snakeId) =>
      enqueueWithContents(() =>
        snakeId === undefined
          ? listRecords(type)
          : listSnakeRecords(type, snakeId),
      ),
    commit,
    put: (type, record) => commit({ put: { [type]: [record] } }),
    remove: (type, id) => commit({ remove: { [type]: [{ id }] } }),
    removeSnake: snakeId =>
      enqueueWithContents(() =>
        writeChanges({
          remove: mapRecordTypes(type => listSnakeRecords(type, snakeId)),
        }),
      ),
    replaceAll: snapshot => enqueueTask(() => replaceContents(snapshot)),
    discardUnreadable: () => enqueueWithContents(repairContents),
  };
}
