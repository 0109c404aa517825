import { normalizeText } from '../../utils/text';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Replaces no-break spaces, full-width characters and ℃ by their plain forms. */
export function foldCharacters(text) {
  // Hermes calls into the platform for normalize(), so ASCII text skips it.
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text;
}

/** Splits "Prey_weightKg (2)" into ['prey', 'weight', 'kg', '2']. */
export function splitWords(text) {
  const spacedText = foldCharacters(text).replace(
    /([a-z]{2})([A-Z])/g,
    '$1 $2',
  );
  return normalizeText(spacedText).match(/[a-z0-9]+/g) ?? [];
}

/** Reduces a cell such as "Yes." to the form in which terms are listed. */
export const normalizeTerm = text => normalizeText(text).replace(/[.!]$/, '');

/** Reduces "Female (probed)" to "female", and "No - in blue" to "no". */
export const getFirstClause = text =>
  normalizeTerm(text.split(/[,;(]| [-–—] /)[0]);

/** Turns `{ value: 'term, other term' }` into a Map from term to value. */
export function createLookup(termsByValue) {
  return new Map(
    Object.entries(termsByValue).flatMap(([value, terms]) =>
      terms.split(',').map(term => [term.trim(), value]),
    ),
  );
}

/** Returns the first term of each value in `lookup`. */
export function listMainTerms(lookup) {
  const terms = [...lookup.keys()];
  const values = [...lookup.values()];
  return terms.filter((_, index) => values.indexOf(values[index]) === index);
}

const YES = 'yes, y, true, t, 1, ✓, ✔, ✔️, ✅';
const NO = 'no, n, false, f, 0, ✗, ❌';

/** A column such as "Refused", in which any mark means that it happened. */
export const FLAG_TERMS = createLookup({
  yes: `${YES}, x, refused, regurgitated`,
  no: NO,
});

export const OUTCOME_TERMS = createLookup({
  accepted: `accepted, ${YES}, ate, eaten, fed, took, taken, ok, success`,
  refused: `refused, ${NO}, refusal, refuse, rejected, declined, not eaten,
    did not eat, didn't eat`,
  regurgitated: 'regurgitated, regurgitation, regurge, regurged, regurg',
});

export const QUALITY_TERMS = createLookup({
  complete: `complete, ${YES}, full, good, perfect, clean, whole, one piece,
    1 piece, ok, normal, great, excellent`,
  incomplete: `incomplete, ${NO}, partial, pieces, in pieces, patchy, bad, poor`,
  stuck: `stuck, retained, stuck retained, stuck shed, retained shed,
    retained eye cap, retained eye caps`,
});

// Breeders write 1.0 for a male, 0.1 for a female and 0.0.1 for unsexed.
export const SEX_TERMS = createLookup({
  male: 'male, m, boy, 1.0, 1.0.0, ♂',
  female: 'female, f, girl, 0.1, 0.1.0, ♀',
  unknown: 'unknown, u, unk, unsexed, 0.0.1',
});

/** Values of an "Event" column, for a sheet that mixes several logs. */
export const EVENT_TERMS = createLookup({
  weights: 'weight, weights, weighed, weighing, weigh in, weigh-in',
  feedings: `feeding, feedings, feed, fed, meal, ate, refused, refusal,
    refused food, refused meal, food refused, rejected, did not eat,
    regurgitation, regurgitated, regurge, regurg`,
  readings: 'reading, readings, temperature, humidity, environment',
  sheds: 'shed, sheds, shedding',
});

export const PREY_TYPE_TERMS = createLookup({
  mouse: 'mouse, mice',
  rat: 'rat, rats',
  chick: 'chick, chicks',
});

export const PREY_STAGE_TERMS = createLookup({
  pinky: 'pinky, pinkie, pinkies, pinkys, pink, pinks',
  fuzzy: 'fuzzy, fuzzie, fuzzies, fuzzys',
  hopper: 'hopper, hoppers',
  adult: 'adult, adults',
});
