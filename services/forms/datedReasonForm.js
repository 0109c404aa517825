import { toLocalDate } from '../../utils/dates';
import { checkDate, createError } from '../entryRules';

// The form of a feeding pause and of an archive entry: why, and from when.

export function getDatedReasonFormValues(_fields, { now }) {
  return { reason: null, date: toLocalDate(now) };
}

export function validateDatedReasonForm({ reason, date }, { now }) {
  const errors = {};
  if (reason === null) {
    errors.reason = createError('reasonRequired');
  }
  const dateError = checkDate(date, now);
  if (dateError) {
    errors.date = dateError;
  }
  return { errors, fields: { reason, date } };
}
