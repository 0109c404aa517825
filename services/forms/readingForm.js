import {
  checkEntryRules,
  HABITAT_TEMPERATURE_LIMITS,
  isWithinLimits,
} from '../entryRules';
import { getNumberValues, parseNumberValues } from './numberInput';

const NUMBER_FIELDS = ['warmC', 'coolC', 'humidity'];

export function getReadingFormValues(fields, context) {
  return {
    takenAt: fields?.takenAt ?? context.now.toISOString(),
    ...getNumberValues(NUMBER_FIELDS, fields, context),
  };
}

export function validateReadingForm(values, context) {
  const { numbers, parseErrors } = parseNumberValues(
    NUMBER_FIELDS,
    values,
    context,
  );
  const fields = { takenAt: values.takenAt, ...numbers };
  const ruleErrors = checkEntryRules('readings', fields, context);
  return { errors: { ...ruleErrors, ...parseErrors }, fields };
}

/**
 * A temperature that no habitat range allows is either a typo or a failed
 * heater, so the keeper confirms it before it is saved.
 */
export function isUnusualReading({ warmC, coolC }) {
  return [warmC, coolC].some(
    celsius =>
      celsius !== null && !isWithinLimits(celsius, HABITAT_TEMPERATURE_LIMITS),
  );
}
