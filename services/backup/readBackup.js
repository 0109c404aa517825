import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { isValidSettings } from '../recordShapes';
import { DEFAULT_SETTINGS, RECORD_TYPES } from '../recordTypes';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  countRecordsByType,
} from './backupFormat';
import { createRecordChecker } from './recordChecker';

const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

const createDamagedError = message => new BackupError('damaged', message);

const isBase64 = value =>
  typeof value === 'string' &&
  value.length > 0 &&
  value.length % 4 === 0 &&
  !/[^A-Za-z0-9+/=]|=[^=]|===/.test(value);

/** Returns null for a line that is not JSON. */
function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

async function readLines(file) {
  if (file.size > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `File size ${file.size} exceeds ${MAX_BACKUP_BYTES} bytes`,
    );
  }
  const text = await file.readText().catch(error => {
    throw error.code === 'NOT_UTF8'
      ? new BackupError('foreign', 'File is not UTF-8 text')
      : error;
  });
  // A file that ends inside the signature is truncated, not foreign.
  if (!SIGNATURE.startsWith(text.slice(0, SIGNATURE.length))) {
    throw new BackupError('foreign', `File does not start with ${SIGNATURE}`);
  }
  return text.trimEnd().split('\n');
}

function checkHeaderAndFooter(header, footer) {
  if (header?.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup version ${header.version} is above ${BACKUP_VERSION}`,
    );
  }
  if (footer?.kind !== 'end') {
    throw new BackupError('truncated', 'Last line is not the closing line');
  }
  if (
    header?.version !== BACKUP_VERSION ||
    typeof header.createdAt !== 'string' ||
    typeof header.isComplete !== 'boolean'
  ) {
    throw createDamagedError('Header has an invalid field');
  }
}

function readSettings(header) {
  const settings = {
    ...DEFAULT_SETTINGS,
    tempUnit: header.settings?.tempUnit,
    reminderTime: header.settings?.reminderTime,
    // After a restore, this file is the latest backup of the phone's data.
    lastBackupAt: header.createdAt,
  };
  if (!isValidSettings(settings)) {
    throw createDamagedError('Header has invalid settings or createdAt');
  }
  return settings;
}

const isRecordsEntry = entry =>
  entry?.kind === 'records' &&
  RECORD_TYPES.includes(entry.type) &&
  Array.isArray(entry.records);

const isPhotoEntry = entry => entry?.kind === 'photo' && isBase64(entry.base64);

async function readEntries(lines, onProgress) {
  const checkRecord = createRecordChecker();
  const records = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
  const photos = [];

  for (const [index, line] of lines.entries()) {
    const entry = parseLine(line);
    if (isRecordsEntry(entry)) {
      entry.records.forEach(record => {
        const problem = checkRecord(entry.type, record);
        if (problem !== null) {
          throw createDamagedError(`Record in ${entry.type}: ${problem}`);
        }
        records[entry.type].push(record);
      });
    } else if (isPhotoEntry(entry)) {
      photos.push({ snakeId: entry.snakeId, base64: entry.base64 });
    } else {
      throw createDamagedError(`Entry ${index} is neither records nor a photo`);
    }
    onProgress((index + 1) / lines.length);
    await yieldToEventLoop();
  }
  return { records, photos };
}

function checkPhotoReferences({ records, photos }) {
  const unusedSnakeIds = new Set(records.snakes.map(snake => snake.id));
  for (const { snakeId } of photos) {
    if (!unusedSnakeIds.delete(snakeId)) {
      throw createDamagedError(
        `Photo has unknown or repeated snakeId ${snakeId}`,
      );
    }
  }
}

function checkCounts({ records, photos }, expectedCounts) {
  const counts = { ...countRecordsByType(records), photos: photos.length };
  for (const [name, count] of Object.entries(counts)) {
    if (count !== expectedCounts?.[name]) {
      throw createDamagedError(
        `Found ${count} ${name}, expected ${expectedCounts?.[name]}`,
      );
    }
  }
}

/**
 * Reads and validates the whole of a picked `file`. Resolves to
 * `{ createdAt, isComplete, settings, records, photos: [{ snakeId, base64 }] }`
 * or rejects with a BackupError. No check depends on the clock or time zone.
 */
export async function readBackup(file, { onProgress }) {
  const lines = await readLines(file);
  const header = parseLine(lines[0]);
  const footer = parseLine(lines[lines.length - 1]);
  checkHeaderAndFooter(header, footer);
  const settings = readSettings(header);

  const contents = await readEntries(lines.slice(1, -1), onProgress);
  checkPhotoReferences(contents);
  checkCounts(contents, footer.counts);

  const { createdAt, isComplete } = header;
  return { createdAt, isComplete, settings, ...contents };
}
