import { checkEntryRules } from '../entryRules';
import { getNumberValues, parseNumberValues } from './numberInput';

const NUMBER_FIELDS = [
  'warmMinC',
  'warmMaxC',
  'coolMinC',
  'coolMaxC',
  'humidityMin',
  'humidityMax',
  'feedIntervalDays',
];

export function getHabitatFormValues(fields, context) {
  return {
    ...getNumberValues(NUMBER_FIELDS, fields, context),
    enclosureNote: fields?.enclosureNote ?? '',
  };
}

export function validateHabitatForm(values, context) {
  const { numbers, parseErrors } = parseNumberValues(
    NUMBER_FIELDS,
    values,
    context,
  );
  const fields = { ...numbers, enclosureNote: values.enclosureNote.trim() };
  const ruleErrors = checkEntryRules('habitats', fields, context);
  return { errors: { ...ruleErrors, ...parseErrors }, fields };
}
