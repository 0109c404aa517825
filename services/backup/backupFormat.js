import { RECORD_TYPES } from '../recordTypes';

// docs/backup-format.md describes the file.

export const BACKUP_FORMAT = 'scutewise-backup';
export const BACKUP_VERSION = 1;

// Android appends its own extension to a file that is saved as JSON.
export const BACKUP_MIME_TYPE = 'application/octet-stream';

export const MAX_BACKUP_MEGABYTES = 128;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

/** An incomplete backup has its own name, so it never replaces a whole one. */
export function getBackupFileName(date, { isComplete }) {
  return `scutewise-backup-${date}${isComplete ? '' : '-incomplete'}.jsonl`;
}

/** Returns `{ [type]: recordCount }` for every record type. */
export function countRecordsByType(records) {
  return Object.fromEntries(
    RECORD_TYPES.map(type => [type, records[type].length]),
  );
}
