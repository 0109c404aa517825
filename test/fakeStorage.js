import { Buffer } from 'buffer';

const MAX_VALUE_BYTES = 1024 * 1024;
const MAX_BATCH_KEYS = 998;

function assertBatchSize(keys) {
  if (keys.length > MAX_BATCH_KEYS) {
    throw new Error(`Batch of ${keys.length} keys exceeds ${MAX_BATCH_KEYS}`);
  }
}

/**
 * The part of AsyncStorage that the repository uses, with Android's limits.
 * `entries` is a Map of the stored strings. The `fail…` methods inject faults;
 * all but `failNextWrite` last until `clearFaults`.
 */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const faults = new Set();

  function throwIfInjected(fault) {
    if (faults.has(fault)) {
      throw new Error(`Injected failure of ${fault}`);
    }
  }

  return {
    async getAllKeys() {
      throwIfInjected('getAllKeys');
      return [...entries.keys()];
    },
    async getItem(key) {
      throwIfInjected(`getItem ${key}`);
      return entries.get(key) ?? null;
    },
    async setMany(newEntries) {
      if (faults.delete('setMany')) {
        throw new Error('Injected failure of setMany');
      }
      assertBatchSize(Object.keys(newEntries));
      for (const [key, value] of Object.entries(newEntries)) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
      }
      Object.entries(newEntries).forEach(entry => entries.set(...entry));
    },
    async removeMany(keys) {
      throwIfInjected('removeMany');
      assertBatchSize(keys);
      keys.forEach(key => entries.delete(key));
    },

    entries,
    failNextWrite: () => faults.add('setMany'),
    failRead: key => faults.add(`getItem ${key}`),
    failListing: () => faults.add('getAllKeys'),
    failRemoval: () => faults.add('removeMany'),
    clearFaults: () => faults.clear(),
  };
}
