import { StorageError } from '../../../repositories/errors';
import { discardUnreadableData } from '../../../store/collectionThunks';
import { listChunkKeys, pickItem, readChunk } from './model';

const CORRUPTIONS = [
  function truncateChunk(storage, key) {
    storage.entries.set(key, storage.entries.get(key).slice(0, -1));
  },
  function addMalformedRecord(storage, key) {
    storage.entries.set(key, JSON.stringify([...readChunk(storage, key), {}]));
  },
  function deleteChunk(storage, key) {
    storage.entries.delete(key);
  },
];

export const LAUNCH_OPERATIONS = {
  restart: run => run.restart(),

  async restartWithReadFailure(run, step) {
    const key = pickItem([...run.storage.entries.keys(), null], step);
    if (key === null) {
      run.storage.failListing();
    } else {
      run.storage.failRead(key);
    }
    await run.restart();
    run.storage.clearFaults();
    Object.assign(run.model, { isDamaged: true, isPartlyLoaded: true });
  },

  async corruptChunk(run, step) {
    const { model, storage } = run;
    const type = step.corruptType;
    const keys = listChunkKeys(storage, type);
    const key = pickItem(keys, step);
    if (key === undefined || model.corruptEntries.has(key)) {
      return;
    }
    // The loss of a whole last chunk leaves no gap, so it cannot be detected.
    const nextKey = `${type}:${Number(key.split(':')[1] ?? 0) + 1}`;
    const corruptions = CORRUPTIONS.slice(0, keys.includes(nextKey) ? 3 : 2);
    readChunk(storage, key).forEach(record => model.remove(type, record));
    corruptions[step.variant % corruptions.length](storage, key);
    readChunk(storage, key).forEach(record => model.put(type, record));
    model.corruptEntries.set(key, storage.entries.get(key));
    await run.restart();
  },

  async discardUnreadable({ app, model, storage }, step) {
    if (step.failsWrite) {
      storage.failNextWrite();
    }
    const [outcome] = await Promise.allSettled([
      app.dispatch(discardUnreadableData()),
    ]);
    storage.clearFaults();
    // After a failed read, the discard may first have to show the real damage.
    const canFail =
      model.corruptEntries.size > 0 &&
      (step.failsWrite || model.isPartlyLoaded);
    if (outcome.status === 'rejected') {
      expect(canFail && outcome.reason).toBeInstanceOf(StorageError);
      return;
    }
    model.corruptEntries.clear();
    Object.assign(model, {
      isDamaged: false,
      isPartlyLoaded: false,
      deletedLog: null,
    });
  },
};
