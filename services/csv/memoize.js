const MAX_ENTRY_COUNT = 10000;

/** Caches `parseText` by its one argument. A file repeats most of its values. */
export function memoize(parseText) {
  const results = new Map();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = parseText(text);
      if (results.size === MAX_ENTRY_COUNT) {
        results.clear();
      }
      results.set(text, result);
    }
    return result;
  };
}
