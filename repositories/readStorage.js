import {
  areValidRecords,
  isObject,
  isValidRecord,
  isValidSettings,
} from '../services/recordShapes';
import {
  DEFAULT_SETTINGS,
  LOG_TYPES,
  RECORD_TYPES,
  SCHEMA_VERSION,
} from '../services/recordTypes';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { createChunkedDocument } from './chunkedDocument';
import { listChunkKeys, SETTINGS_KEY } from './keys';

// "Contents" are what the storage holds:
//   status     'ready', 'damaged' or 'newerVersion'
//   settings   null when none are stored or they are unreadable
//   documents  a chunked document for each record type
//   repairs    for each unreadable key, the JSON of the part that was readable

export function createEmptyContents(status) {
  return {
    status,
    settings: null,
    documents: Object.fromEntries(
      RECORD_TYPES.map(type => [type, createChunkedDocument(type)]),
    ),
    repairs: {},
  };
}

/** Returns null when `key` is missing, fails to read or is not JSON. */
export async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export const isNewerVersion = settings =>
  Number.isInteger(settings?.schemaVersion) &&
  settings.schemaVersion > SCHEMA_VERSION;

/** Resolves to `{ key, value }` for each chunk, keyed by record type. */
async function readChunks(storage, storedKeys) {
  const chunksByType = {};
  for (const type of RECORD_TYPES) {
    chunksByType[type] = await Promise.all(
      listChunkKeys(type, storedKeys).map(async key => ({
        key,
        value: await readJson(storage, key),
      })),
    );
  }
  return chunksByType;
}

const isIntact = (type, value) =>
  Array.isArray(value) && areValidRecords(type, value);

/**
 * Returns the records after checking only the snakes, the habitats and each
 * log's last chunk. Returns null on any damage.
 */
function getEarlyRecords(chunksByType) {
  const records = {};
  for (const type of RECORD_TYPES) {
    const values = chunksByType[type].map(chunk => chunk.value);
    const checkedValues = LOG_TYPES.includes(type) ? values.slice(-1) : values;
    records[type] = [].concat(...values);
    if (
      !records[type].every(isObject) ||
      !checkedValues.every(value => isIntact(type, value))
    ) {
      return null;
    }
  }
  return records;
}

/** Returns the valid records of each chunk, and reports the damaged chunks. */
async function checkChunks(type, chunks, markDamaged) {
  const recordsByChunk = [];
  for (const { key, value } of chunks) {
    if (chunks.length > 1) {
      await yieldToEventLoop();
    }
    if (isIntact(type, value)) {
      recordsByChunk.push(value);
    } else {
      const records = Array.isArray(value)
        ? value.filter(record => isValidRecord(type, record))
        : [];
      markDamaged(key, records);
      recordsByChunk.push(records);
    }
  }
  return recordsByChunk;
}

/**
 * Reads every key on its own, so one failure does not hide the other keys.
 * Checking every record costs more than parsing it, so `onEarlyResult` gets a
 * load result before the older logs are checked, unless damage is found first.
 */
export async function readStorage(storage, onEarlyResult) {
  let storedKeys;
  try {
    storedKeys = await storage.getAllKeys();
  } catch {
    return createEmptyContents('damaged');
  }

  const contents = createEmptyContents('ready');
  const markDamaged = (key, readableValue) => {
    contents.status = 'damaged';
    contents.repairs[key] = JSON.stringify(readableValue);
  };

  if (storedKeys.includes(SETTINGS_KEY)) {
    const settings = await readJson(storage, SETTINGS_KEY);
    if (isNewerVersion(settings)) {
      return createEmptyContents('newerVersion');
    }
    if (isValidSettings(settings)) {
      contents.settings = settings;
    } else {
      markDamaged(SETTINGS_KEY, DEFAULT_SETTINGS);
    }
  }

  const chunksByType = await readChunks(storage, storedKeys);
  if (onEarlyResult && contents.status === 'ready') {
    const records = getEarlyRecords(chunksByType);
    if (records) {
      onEarlyResult({
        status: 'ready',
        records,
        settings: contents.settings ?? DEFAULT_SETTINGS,
      });
    }
  }

  for (const type of RECORD_TYPES) {
    contents.documents[type] = createChunkedDocument(
      type,
      await checkChunks(type, chunksByType[type], markDamaged),
    );
  }
  return contents;
}
