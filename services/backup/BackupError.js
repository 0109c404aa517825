/**
 * A backup that cannot be written or read. `code` is one of 'tooLarge',
 * 'foreign', 'newerVersion', 'truncated' and 'damaged'.
 */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
