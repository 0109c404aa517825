import { toLocalDate } from '../../utils/dates';
import { checkEntryRules } from '../entryRules';
import { getDefaultMeal } from '../feedingScheduleService';
import { getNumberValues, parseNumberValues } from './numberInput';

const NUMBER_FIELDS = ['preyGrams', 'preyCount'];
const DEFAULT_PREY_COUNT = 1;

export function getFeedingFormValues(fields, context) {
  const meal = fields ?? getDefaultMeal(context.history);
  return {
    date: fields?.date ?? toLocalDate(context.now),
    preyType: meal.preyType,
    preyStage: meal.preyStage,
    ...getNumberValues(NUMBER_FIELDS, meal, context),
    outcome: fields?.outcome ?? 'accepted',
    notes: fields?.notes ?? '',
  };
}

export function validateFeedingForm(values, context) {
  const { numbers, parseErrors } = parseNumberValues(
    NUMBER_FIELDS,
    values,
    context,
  );
  const fields = {
    date: values.date,
    preyType: values.preyType,
    preyStage: values.preyStage,
    preyGrams: numbers.preyGrams,
    preyCount: numbers.preyCount ?? DEFAULT_PREY_COUNT,
    outcome: values.outcome,
    notes: values.notes.trim(),
  };
  const ruleErrors = checkEntryRules('feedings', fields, context);
  return { errors: { ...ruleErrors, ...parseErrors }, fields };
}
