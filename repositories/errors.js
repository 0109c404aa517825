export const STORAGE_ERROR_CODES = {
  writeFailed: 'WRITE_FAILED',
  invalidRecord: 'INVALID_RECORD',
  unreadableData: 'UNREADABLE_DATA',
  newerVersion: 'NEWER_VERSION',
};

/** A write that changed nothing. `code` is one of STORAGE_ERROR_CODES. */
export class StorageError extends Error {
  constructor(message, { code = STORAGE_ERROR_CODES.writeFailed, cause } = {}) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
    this.cause = cause;
  }
}
