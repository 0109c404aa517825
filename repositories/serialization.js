import { findInvalidField, isValidSettings } from '../services/recordShapes';
import { STORAGE_ERROR_CODES, StorageError } from './errors';

// Whatever these functions accept is readable again at the next launch.

/**
 * Some Android phones cannot read a value over 1 MB. A UTF-16 code unit takes
 * at most 3 bytes in UTF-8, so a chunk of this length stays under 768 kB.
 */
export const MAX_CHUNK_LENGTH = 256000;

const createInvalidRecordError = message =>
  new StorageError(message, { code: STORAGE_ERROR_CODES.invalidRecord });

export function serializeRecord(type, record) {
  const invalidField = findInvalidField(type, record);
  if (invalidField !== null) {
    throw createInvalidRecordError(
      `Record ${record?.id} of type ${type} has an invalid ${invalidField}`,
    );
  }
  const text = JSON.stringify(record);
  if (text.length + '[]'.length > MAX_CHUNK_LENGTH) {
    throw createInvalidRecordError(
      `Record ${record.id} of type ${type} exceeds ${MAX_CHUNK_LENGTH} characters`,
    );
  }
  return text;
}

export function serializeSettings(settings) {
  const text = JSON.stringify(settings);
  if (!isValidSettings(settings) || text.length > MAX_CHUNK_LENGTH) {
    throw createInvalidRecordError('Settings have an invalid shape');
  }
  return text;
}

export function assertUniqueIds(type, records) {
  if (new Set(records.map(record => record?.id)).size < records.length) {
    throw createInvalidRecordError(`Records of type ${type} repeat an id`);
  }
}
