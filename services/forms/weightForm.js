import { toLocalDate } from '../../utils/dates';
import { checkBodyWeight, checkEntryRules } from '../entryRules';
import {
  getNumberValues,
  parseNumberInput,
  parseNumberValues,
} from './numberInput';

const NUMBER_FIELDS = ['grams'];

export function getWeightFormValues(fields, context) {
  return {
    date: fields?.date ?? toLocalDate(context.now),
    ...getNumberValues(NUMBER_FIELDS, fields, context),
  };
}

export function validateWeightForm(values, context) {
  const { numbers, parseErrors } = parseNumberValues(
    NUMBER_FIELDS,
    values,
    context,
  );
  const fields = { date: values.date, ...numbers };
  const ruleErrors = checkEntryRules('weights', fields, context);
  return { errors: { ...ruleErrors, ...parseErrors }, fields };
}

/** Validates the optional weight of a new snake; blank `text` has no error. */
export function validateFirstWeight(text) {
  const { value, error: parseError } = parseNumberInput(text);
  if (value === null) {
    return { error: null, grams: null };
  }
  const error = parseError ?? checkBodyWeight(value);
  return { error, grams: error ? null : value };
}
