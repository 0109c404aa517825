import { RECORD_TYPES } from '../../../services/recordTypes';

/** The expected contents of the storage: every acknowledged, undamaged record. */
export function createModel() {
  const recordsByType = Object.fromEntries(
    RECORD_TYPES.map(type => [type, new Map()]),
  );
  const listStored = type => [...recordsByType[type].values()];

  return {
    // True from a load that met a fault until a load or a discard that met none.
    isDamaged: false,
    // True while the last load missed records because a read failed.
    isPartlyLoaded: false,
    // The text of each corrupt key; undefined for a key that went missing.
    corruptEntries: new Map(),
    // null, or the `{ type, record }` that an undo restores.
    deletedLog: null,

    listStored,
    listVisible: type =>
      listStored(type).filter(record =>
        recordsByType.snakes.has(record.snakeId ?? record.id),
      ),
    put: (type, record) => recordsByType[type].set(record.id, record),
    remove: (type, record) => recordsByType[type].delete(record.id),
  };
}

export const listChunkKeys = (storage, type) =>
  [...storage.entries.keys()].filter(key => key.split(':')[0] === type);

/** Reads a chunk without the repository, skipping what a test corrupted. */
export function readChunk(storage, key) {
  const text = storage.entries.get(key);
  return text?.endsWith(']')
    ? JSON.parse(text).filter(record => record.id)
    : [];
}

export const pickItem = (items, step) => items[step.index % items.length];
