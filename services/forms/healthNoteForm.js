import { toLocalDate } from '../../utils/dates';
import { checkEntryRules } from '../entryRules';

export function getHealthNoteFormValues(fields, { now }) {
  return {
    date: fields?.date ?? toLocalDate(now),
    kind: fields?.kind ?? 'vetVisit',
    notes: fields?.notes ?? '',
  };
}

export function validateHealthNoteForm(values, context) {
  const fields = {
    date: values.date,
    kind: values.kind,
    notes: values.notes.trim(),
  };
  return { errors: checkEntryRules('healthNotes', fields, context), fields };
}
