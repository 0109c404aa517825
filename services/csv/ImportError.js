/** Why a file or one row cannot be imported; `t(key, params)` explains it. */
export class ImportError extends Error {
  constructor(key, params = {}) {
    super(`CSV import failed: ${key}`);
    this.name = 'ImportError';
    this.key = key;
    this.params = params;
  }
}
