import { normalizeText } from '../../utils/text';
import { parseQuantity } from './numberCells';
import { parseOutcomeText } from './outcomeText';
import { isWeightUnit } from './units';
import { EVENT_TERMS, PREY_TYPE_TERMS, splitWords } from './vocabulary';

// Headers such as "Type" and "Amount" fit several fields, so the unit or the
// values decide. Each function takes one column and all of them; a column is
// `{ key, unit, isKnown, values }`, where `values` are its first filled cells.

const TYPE_KEYS = ['type', 'kind', 'category', 'entry', 'entrytype'];
const AMOUNT_KEYS = ['amount', 'quantity', 'qty'];
const SIZE_KEYS = ['size', 'preysize', 'foodsize', 'feedersize', 'mealsize'];
const ANIMAL_ID_PATTERN = /^[a-z][a-z\d]{0,5}[-_ ]?\d[\d-]{0,6}$/i;

const isMajority = (values, predicate) =>
  values.filter(predicate).length > values.length / 2;

export const containsEvents = ({ key, values }) =>
  TYPE_KEYS.includes(key) &&
  values.some(value => EVENT_TERMS.has(normalizeText(value)));

export const containsPrey = ({ key, values }) =>
  TYPE_KEYS.includes(key) &&
  isMajority(values, value =>
    splitWords(value).some(word => PREY_TYPE_TERMS.has(word)),
  );

export const containsPreyWeights = ({ key, unit, values }) =>
  (AMOUNT_KEYS.includes(key) &&
    isMajority(values, value => isWeightUnit(parseQuantity(value)?.unit))) ||
  ([...AMOUNT_KEYS, ...SIZE_KEYS].includes(key) && isWeightUnit(unit));

/** A larger amount, or one beside a Unit column, may be a weight or a price. */
export const containsPreyCounts = ({ key, values }, columns) =>
  key === 'amount' &&
  values.every(value => /^\d$/.test(value)) &&
  !columns.some(column => column.key === 'unit');

export const containsOutcomes = ({ isKnown, values }) =>
  !isKnown &&
  isMajority(values, value => parseOutcomeText(value) !== null) &&
  values.some(value => parseOutcomeText(value) === 'refused');

/** "ID" may also number the rows, and then no value repeats. */
export const containsAnimalIds = ({ key, values }) =>
  key === 'id' &&
  (new Set(values).size < values.length ||
    isMajority(values, value => ANIMAL_ID_PATTERN.test(value)));

export const containsExtraOunces = ({ key, unit }, columns) =>
  unit === 'oz' &&
  columns.some(column => column.key === key && column.unit === 'lb');

export const containsWeighDates = ({ key }, columns) =>
  key === 'date' && columns.some(column => column.key === 'weight');

/** "Shed" may also number the sheds. */
export const containsShedMarks = ({ key, values }) =>
  key === 'shed' && !values.some(value => Number(value) > 1);
