import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  assertUniqueIds,
  MAX_CHUNK_LENGTH,
  serializeRecord,
} from './serialization';

/**
 * The in-memory copy of one record type; `chunks` is an array of record arrays.
 *
 * A change takes two steps, so that a failed write leaves memory as it was:
 * `planWrites` returns a Map from chunk index to `{ records, text }`, and
 * `applyWrites` adopts that Map once it is stored.
 */
export function createChunkedDocument(type, chunks = []) {
  // Built by the first write, because start-up does not need it.
  let chunkIndexesById = null;

  function indexChunk(records, chunkIndex) {
    records.forEach(record => chunkIndexesById.set(record.id, chunkIndex));
  }

  function findChunkIndex(id) {
    if (chunkIndexesById === null) {
      chunkIndexesById = new Map();
      chunks.forEach(indexChunk);
    }
    return chunkIndexesById.get(id);
  }

  const createWrite = records => ({ records, text: JSON.stringify(records) });

  /** Plans edits and removals. Returns the records that no longer fit. */
  function planRewrite(writes, chunkIndex, editsById, removedIds) {
    const records = chunks[chunkIndex]
      .filter(record => !removedIds.has(record.id))
      .map(record => editsById.get(record.id) ?? record);
    const write = createWrite(records);
    if (write.text.length <= MAX_CHUNK_LENGTH) {
      writes.set(chunkIndex, write);
      return [];
    }
    const isEdited = record => editsById.has(record.id);
    writes.set(
      chunkIndex,
      createWrite(records.filter(record => !isEdited(record))),
    );
    return records.filter(isEdited);
  }

  /** Fills the last chunk with `newRecords` and starts more chunks as needed. */
  async function planAppend(writes, newRecords) {
    let chunkIndex = Math.max(chunks.length - 1, 0);
    const lastChunk =
      writes.get(chunkIndex) ?? createWrite(chunks[chunkIndex] ?? []);
    let records = [...lastChunk.records];
    let texts = records.length > 0 ? [lastChunk.text.slice(1, -1)] : [];
    let length = lastChunk.text.length;

    const finishChunk = () =>
      writes.set(chunkIndex, { records, text: `[${texts.join(',')}]` });

    for (const record of newRecords) {
      const text = serializeRecord(type, record);
      if (records.length > 0 && length + text.length >= MAX_CHUNK_LENGTH) {
        finishChunk();
        chunkIndex += 1;
        records = [];
        texts = [];
        length = '[]'.length;
        await yieldToEventLoop();
      }
      length += text.length + (records.length > 0 ? ','.length : 0);
      records.push(record);
      texts.push(text);
    }
    finishChunk();
  }

  async function planWrites(putRecords, removedRecords = []) {
    assertUniqueIds(type, putRecords);
    const removedIds = new Set(removedRecords.map(record => record.id));
    const editsById = new Map();
    let newRecords = [];
    for (const record of putRecords) {
      if (findChunkIndex(record?.id) === undefined) {
        newRecords.push(record);
      } else {
        serializeRecord(type, record); // Throws for an invalid record.
        editsById.set(record.id, record);
      }
    }

    const chunkIndexes = new Set(
      [...editsById.keys(), ...removedIds].map(findChunkIndex),
    );
    chunkIndexes.delete(undefined);

    const writes = new Map();
    for (const chunkIndex of chunkIndexes) {
      if (writes.size > 0) {
        await yieldToEventLoop();
      }
      const moved = planRewrite(writes, chunkIndex, editsById, removedIds);
      newRecords = moved.length > 0 ? newRecords.concat(moved) : newRecords;
    }
    if (newRecords.length > 0) {
      await planAppend(writes, newRecords);
    }
    return writes;
  }

  function applyWrites(writes) {
    // A record can move between two chunks, so unindex all of them first.
    for (const chunkIndex of writes.keys()) {
      chunks[chunkIndex]?.forEach(record => chunkIndexesById.delete(record.id));
    }
    for (const [chunkIndex, { records }] of writes) {
      chunks[chunkIndex] = records;
      indexChunk(records, chunkIndex);
    }
  }

  return { listRecords: () => [].concat(...chunks), planWrites, applyWrites };
}
