import { toLocalDate } from '../../utils/dates';
import { checkEntryRules, createError } from '../entryRules';
import { findOpenShed, isOpenShed } from '../shedService';

export function getShedFormValues(fields, { now }) {
  return {
    startDate: fields?.startDate ?? toLocalDate(now),
    endDate: fields?.endDate ?? null,
    quality: fields?.quality ?? null,
    notes: fields?.notes ?? '',
  };
}

function hasOtherOpenShed({ original, history }) {
  const isEditingOpenShed = original?.endDate === null;
  return !isEditingOpenShed && Boolean(findOpenShed(history.sheds));
}

export function validateShedForm(values, context) {
  const isOpen = isOpenShed(values);
  const isProblemShed = !isOpen && values.quality !== 'complete';
  const fields = {
    startDate: values.startDate,
    endDate: values.endDate,
    quality: isOpen ? null : values.quality,
    resolvedDate: isProblemShed ? context.original?.resolvedDate ?? null : null,
    notes: values.notes.trim(),
  };
  const errors = checkEntryRules('sheds', fields, context);
  if (isOpen && hasOtherOpenShed(context)) {
    errors.endDate = createError('openShedExists');
  }
  return { errors, fields };
}
