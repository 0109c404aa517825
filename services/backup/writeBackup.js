import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { RECORD_TYPES } from '../recordTypes';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  countRecordsByType,
} from './backupFormat';
import { createRecordChecker } from './recordChecker';

const RECORDS_PER_LINE = 2000;

function splitIntoBatches(records) {
  return RECORD_TYPES.flatMap(type => {
    const batches = [];
    for (
      let index = 0;
      index < records[type].length;
      index += RECORDS_PER_LINE
    ) {
      batches.push({
        type,
        records: records[type].slice(index, index + RECORDS_PER_LINE),
      });
    }
    return batches;
  });
}

const escapeCodeUnit = character =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

// In an ASCII file a character is a byte, so its size is known while it is
// written, Hermes holds it in half the memory, and truncation cannot split a
// character.
const toAsciiLine = entry =>
  `${JSON.stringify(entry).replace(/[\u0080-\uffff]/g, escapeCodeUnit)}\n`;

/**
 * Leaves out the records that `readBackup` would refuse, so that one bad record
 * cannot cost the keeper the whole backup.
 */
export async function filterRestorableRecords(records) {
  const checkRecord = createRecordChecker();
  const restorable = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
  let omittedCount = 0;

  for (const batch of splitIntoBatches(records)) {
    const accepted = batch.records.filter(
      record => checkRecord(batch.type, record) === null,
    );
    restorable[batch.type].push(...accepted);
    omittedCount += batch.records.length - accepted.length;
    await yieldToEventLoop();
  }
  return { records: restorable, omittedCount };
}

async function* generateLines(backup, { readPhoto, onProgress }) {
  const { records, settings, createdAt, isComplete } = backup;
  const batches = splitIntoBatches({
    ...records,
    snakes: records.snakes.map(snake => ({ ...snake, photoUri: null })),
  });
  const snakesWithPhoto = records.snakes.filter(snake => snake.photoUri);
  const stepCount = batches.length + snakesWithPhoto.length;
  let photoCount = 0;

  yield toAsciiLine({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    isComplete,
    settings: {
      tempUnit: settings.tempUnit,
      reminderTime: settings.reminderTime,
    },
  });

  for (const [index, batch] of batches.entries()) {
    yield toAsciiLine({ kind: 'records', ...batch });
    onProgress((index + 1) / stepCount);
    await yieldToEventLoop();
  }

  for (const [index, snake] of snakesWithPhoto.entries()) {
    const base64 = await readPhoto(snake.photoUri);
    // A snake whose file is missing already shows the default avatar.
    if (base64) {
      photoCount += 1;
      yield toAsciiLine({ kind: 'photo', snakeId: snake.id, base64 });
    }
    onProgress((batches.length + index + 1) / stepCount);
  }

  yield toAsciiLine({
    kind: 'end',
    counts: { ...countRecordsByType(records), photos: photoCount },
  });
}

/**
 * Yields the lines of the file for `{ records, settings, createdAt, isComplete }`,
 * where `records` come from `filterRestorableRecords`. Throws BackupError
 * 'tooLarge' as soon as the file would pass MAX_BACKUP_BYTES.
 */
export async function* writeBackup(backup, { readPhoto, onProgress }) {
  let byteCount = 0;
  for await (const line of generateLines(backup, { readPhoto, onProgress })) {
    byteCount += line.length;
    if (byteCount > MAX_BACKUP_BYTES) {
      throw new BackupError(
        'tooLarge',
        `Backup size exceeds ${MAX_BACKUP_BYTES} bytes`,
      );
    }
    yield line;
  }
}
