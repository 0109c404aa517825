import {
  getHealthNoteFormValues,
  validateHealthNoteForm,
} from '../../../services/forms/healthNoteForm';
import { buildHealthNote, TODAY } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

const context = buildFormContext();

const submitForm = changes =>
  validateHealthNoteForm(
    { ...getHealthNoteFormValues(null, context), ...changes },
    context,
  );

test('a note is trimmed and dated today', () => {
  expect(submitForm({ notes: ' Mite check\n' })).toEqual({
    errors: {},
    fields: { date: TODAY, kind: 'vetVisit', notes: 'Mite check' },
  });
});

test('a note of spaces only is an error', () => {
  expect(translateErrors(submitForm({ notes: '  ' }).errors)).toEqual({
    notes: 'Write a few words for the note.',
  });
});

test('a stored note reopens with its fields', () => {
  const fields = { date: '2026-05-01', kind: 'medication', notes: 'Day 1' };

  expect(getHealthNoteFormValues(buildHealthNote(fields), context)).toEqual(
    fields,
  );
});
