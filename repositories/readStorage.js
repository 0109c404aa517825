import {
  areValidRecords,
  isValidRecord,
  isValidSettings,
} from '../services/recordShapes';
import {
  DEFAULT_SETTINGS,
  RECORD_TYPES,
  SCHEMA_VERSION,
} from '../services/recordTypes';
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

async function readChunk(storage, type, key) {
  const value = await readJson(storage, key);
  if (!Array.isArray(value)) {
    return { key, records: [], isIntact: false };
  }
  if (areValidRecords(type, value)) {
    return { key, records: value, isIntact: true };
  }
  const records = value.filter(record => isValidRecord(type, record));
  return { key, records, isIntact: false };
}

/** Reads every key on its own, so one failure does not hide the other keys. */
export async function readStorage(storage) {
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

  for (const type of RECORD_TYPES) {
    const chunks = await Promise.all(
      listChunkKeys(type, storedKeys).map(key => readChunk(storage, type, key)),
    );
    chunks
      .filter(chunk => !chunk.isIntact)
      .forEach(chunk => markDamaged(chunk.key, chunk.records));
    contents.documents[type] = createChunkedDocument(
      type,
      chunks.map(chunk => chunk.records),
    );
  }
  return contents;
}
