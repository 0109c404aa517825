/** Why a file or one row cannot be imported; `t(key, params)` explains it. */
export class ImportError extends Error {
  constructor(key, params = {}) {
    super(`CSV import failed: ${key}`);
    this.name = 'ImportError';
    this.key = key;
    this.params = params;
  }
}

/** Calls `readCell`, and returns `{ value, isUnreadable }` instead of throwing. */
export function readOptional(readCell) {
  try {
    return { value: readCell(), isUnreadable: false };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    return { value: null, isUnreadable: true };
  }
}
