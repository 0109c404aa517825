import { createLookup, splitWords } from './vocabulary';

export const GRAMS_PER_UNIT = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
};

/** The heaviest valid snake is 20 kg, so larger values cannot be kilograms. */
export const MAX_KILOGRAMS = 20;

const WEIGHT_UNITS = Object.keys(GRAMS_PER_UNIT);

export const isWeightUnit = unit => WEIGHT_UNITS.includes(unit);

const UNITS = createLookup({
  g: 'g, gr, gm, gms, gram, grams',
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms',
  oz: 'oz, ounce, ounces',
  lb: 'lb, lbs, pound, pounds',
  C: 'c, degc, celsius, centigrade',
  F: 'f, degf, fahrenheit',
});

/** Returns the unit that one lower-case `word` names, or null. */
export const findUnit = word => UNITS.get(word) ?? null;

/** Returns the unit named anywhere in `text`, such as "Hot side (°F)". */
export function findUnitInText(text) {
  return splitWords(text).map(findUnit).find(Boolean) ?? null;
}
