import { StorageError } from '../repositories/errors';
import {
  assertUniqueIds,
  serializeRecord,
  serializeSettings,
} from '../repositories/serialization';
import { RECORD_TYPES } from '../services/recordTypes';
import { buildSnapshot } from './builders';

const belongsToSnake = (record, snakeId) =>
  (record.snakeId ?? record.id) === snakeId;

function applyChanges(snapshot, { put = {}, remove = {}, settings }) {
  const records = {};
  for (const type of RECORD_TYPES) {
    const recordsById = new Map(
      snapshot.records[type].map(record => [record.id, record]),
    );
    assertUniqueIds(type, put[type] ?? []);
    put[type]?.forEach(record =>
      recordsById.set(record?.id, JSON.parse(serializeRecord(type, record))),
    );
    remove[type]?.forEach(record => recordsById.delete(record.id));
    records[type] = [...recordsById.values()];
  }
  return {
    records,
    settings: JSON.parse(serializeSettings(settings ?? snapshot.settings)),
  };
}

/**
 * An in-memory Repository. It is never damaged: to test unreadable data, pass
 * a fake storage to the real repository.
 */
export function createFakeRepository(initialSnapshot = buildSnapshot()) {
  let snapshot = initialSnapshot;
  let shouldFailNextWrite = false;

  async function write(baseSnapshot, changes) {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new StorageError('Injected write failure');
    }
    snapshot = applyChanges(baseSnapshot, changes);
  }

  const commit = changes => write(snapshot, changes);
  const load = async () => ({ status: 'ready', ...snapshot });
  const listRecords = (type, snakeId) =>
    snapshot.records[type].filter(
      record => snakeId === undefined || belongsToSnake(record, snakeId),
    );

  return {
    load,
    list: async (type, snakeId) => listRecords(type, snakeId),
    commit,
    put: (type, record) => commit({ put: { [type]: [record] } }),
    remove: (type, id) => commit({ remove: { [type]: [{ id }] } }),
    removeSnake: snakeId =>
      commit({
        remove: Object.fromEntries(
          RECORD_TYPES.map(type => [type, listRecords(type, snakeId)]),
        ),
      }),
    replaceAll: ({ records, settings }) =>
      write(buildSnapshot(), { put: records, settings }),
    discardUnreadable: load,

    failNextWrite() {
      shouldFailNextWrite = true;
    },
    getSnapshot: () => snapshot,
  };
}
