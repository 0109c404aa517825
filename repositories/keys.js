export const SETTINGS_KEY = 'settings';

/** Returns `readings`, `readings:1`, `readings:2` and so on. */
export function getChunkKey(type, chunkIndex) {
  return chunkIndex === 0 ? type : `${type}:${chunkIndex}`;
}

/**
 * Returns every chunk key of `type` up to the highest one in `storedKeys`,
 * including any that are missing from `storedKeys`.
 */
export function listChunkKeys(type, storedKeys) {
  const keyPattern = new RegExp(`^${type}(?::([1-9]\\d{0,3}))?$`);
  const chunkCounts = storedKeys
    .map(key => keyPattern.exec(key))
    .filter(match => match !== null)
    .map(match => Number(match[1] ?? 0) + 1);
  return Array.from({ length: Math.max(0, ...chunkCounts) }, (_, chunkIndex) =>
    getChunkKey(type, chunkIndex),
  );
}
