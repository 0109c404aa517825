import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  assertUniqueIds,
  MAX_CHUNK_LENGTH,
  serializeRecord,
} from './serialization';

const createWrite = records => ({ records, text: JSON.stringify(records) });

/** Edits and removes records. `movedRecords` are edits that no longer fit. */
function rewriteChunk(chunk, editsById, removedIds) {
  const records = chunk
    .filter(record => !removedIds.has(record.id))
    .map(record => editsById.get(record.id) ?? record);
  const write = createWrite(records);
  if (write.text.length <= MAX_CHUNK_LENGTH) {
    return { write, movedRecords: [] };
  }
  const isEdited = record => editsById.has(record.id);
  return {
    write: createWrite(records.filter(record => !isEdited(record))),
    movedRecords: records.filter(isEdited),
  };
}

/** Fills the last chunk with `newRecords` and starts more chunks as needed. */
async function appendRecords(plan, type, chunks, newRecords) {
  let chunkIndex = Math.max(chunks.length - 1, 0);
  const lastChunk =
    plan.writes.get(chunkIndex) ?? createWrite(chunks[chunkIndex] ?? []);
  let records = lastChunk.records.slice();
  let texts = records.length > 0 ? [lastChunk.text.slice(1, -1)] : [];
  let length = lastChunk.text.length;

  function finishChunk() {
    const text = `[${texts.join(',')}]`;
    // A last chunk without room for the first record needs no write.
    if (text !== lastChunk.text) {
      plan.writes.set(chunkIndex, { records, text });
    }
  }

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
    plan.newChunkIndexesById.set(record.id, chunkIndex);
  }
  finishChunk();
}

/**
 * The in-memory copy of one record type; `chunks` is an array of record arrays.
 *
 * A change takes two steps, so that a failed write leaves memory as it was.
 * `planChange` returns a plan whose `writes` map each changed chunk's index to
 * `{ records, text }`, and `applyPlan` adopts the plan once those are stored.
 */
export function createChunkedDocument(type, chunks = []) {
  const chunkIndexesById = new Map();
  chunks.forEach((records, chunkIndex) =>
    records.forEach(record => chunkIndexesById.set(record.id, chunkIndex)),
  );

  async function planChange(putRecords, removedRecords) {
    assertUniqueIds(type, putRecords);
    const isStored = record => chunkIndexesById.has(record?.id);
    const edits = putRecords.filter(isStored);
    edits.forEach(record => serializeRecord(type, record)); // Validates.
    const editsById = new Map(edits.map(record => [record.id, record]));
    const removedIds = new Set(
      removedRecords.filter(isStored).map(record => record.id),
    );
    const changedChunkIndexes = new Set(
      [...editsById.keys(), ...removedIds].map(id => chunkIndexesById.get(id)),
    );

    const plan = {
      writes: new Map(),
      removedIds,
      newChunkIndexesById: new Map(),
    };
    const newRecords = putRecords.filter(record => !isStored(record));
    for (const chunkIndex of changedChunkIndexes) {
      if (plan.writes.size > 0) {
        await yieldToEventLoop();
      }
      const chunk = chunks[chunkIndex];
      const { write, movedRecords } = rewriteChunk(
        chunk,
        editsById,
        removedIds,
      );
      plan.writes.set(chunkIndex, write);
      newRecords.push(...movedRecords);
    }
    if (newRecords.length > 0) {
      await appendRecords(plan, type, chunks, newRecords);
    }
    return plan;
  }

  function applyPlan({ writes, removedIds, newChunkIndexesById }) {
    writes.forEach(({ records }, chunkIndex) => {
      chunks[chunkIndex] = records;
    });
    removedIds.forEach(id => chunkIndexesById.delete(id));
    newChunkIndexesById.forEach((chunkIndex, id) =>
      chunkIndexesById.set(id, chunkIndex),
    );
  }

  return { listRecords: () => [].concat(...chunks), planChange, applyPlan };
}
