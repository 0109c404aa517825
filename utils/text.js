const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const PADDED_NUMBER_LENGTH = 30;

/** Trims `text` and removes differences of case, accent and apostrophe. */
export function normalizeText(text) {
  const lowerCaseText = text.trim().toLowerCase();
  // Hermes calls into the platform for normalize(), so ASCII text skips it.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/’/g, "'");
}

// Intl.Collator calls into the platform for each comparison on Hermes. A sort
// key is computed once per name and then compared as a plain string.
const sortKeysByName = new Map();

function getSortKey(name) {
  if (!sortKeysByName.has(name)) {
    const sortKey = normalizeText(name).replace(/\d+/g, digits =>
      digits.padStart(PADDED_NUMBER_LENGTH, '0'),
    );
    sortKeysByName.set(name, sortKey);
  }
  return sortKeysByName.get(name);
}

/** Orders names ignoring case and accents, with BP-2 before BP-10. */
export function compareNames(firstName, secondName) {
  const firstKey = getSortKey(firstName);
  const secondKey = getSortKey(secondName);
  if (firstKey === secondKey) {
    return 0;
  }
  return firstKey < secondKey ? -1 : 1;
}
