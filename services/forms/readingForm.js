import {
  checkEntryRules,
  HABITAT_TEMPERATURE_LIMITS,
  isWithinLimits,
} from '../entryRules';
import { READING_FIELDS } from '../habitatService';
import { getNumberValues, parseNumberValues } from './numberInput';

export function getReadingFormValues(fields, context) {
  return {
    takenAt: fields?.takenAt ?? context.now.toISOString(),
    ...getNumberValues(READING_FIELDS, fields, context),
  };
}

export function validateReadingForm(values, context) {
  const { numbers, parseErrors } = parseNumberValues(
    READING_FIELDS,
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
