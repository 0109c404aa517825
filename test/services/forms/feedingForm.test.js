import {
  getFeedingFormValues,
  validateFeedingForm,
} from '../../../services/forms/feedingForm';
import {
  buildFeeding,
  buildHistory,
  getDateDaysAgo,
  TODAY,
} from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

function submitForm(changes, contextOverrides) {
  const context = buildFormContext(contextOverrides);
  return validateFeedingForm(
    { ...getFeedingFormValues(context.original, context), ...changes },
    context,
  );
}

const PAST_FIELDS = {
  date: getDateDaysAgo(7),
  preyType: 'rat',
  preyStage: 'fuzzy',
  preyGrams: 18.5,
  preyCount: 2,
  outcome: 'refused',
  notes: 'In blue',
};

test('a new feeding repeats the last meal without its date, outcome or notes', () => {
  const history = buildHistory({ feedings: [buildFeeding(PAST_FIELDS)] });

  expect(getFeedingFormValues(null, buildFormContext({ history }))).toEqual({
    date: TODAY,
    preyType: 'rat',
    preyStage: 'fuzzy',
    preyGrams: '18.5',
    preyCount: '2',
    outcome: 'accepted',
    notes: '',
  });
});

test('an unedited feeding keeps its fields', () => {
  expect(submitForm({}, { original: buildFeeding(PAST_FIELDS) })).toEqual({
    errors: {},
    fields: PAST_FIELDS,
  });
});

test('a blank prey weight and count are stored as null and 1', () => {
  const { errors, fields } = submitForm({ preyGrams: '', preyCount: '' });

  expect(errors).toEqual({});
  expect(fields).toMatchObject({ preyGrams: null, preyCount: 1 });
});

test('a mistyped count is an error', () => {
  expect(translateErrors(submitForm({ preyCount: 'two' }).errors)).toEqual({
    preyCount: 'Use digits only, like 28 or 28.5.',
  });
});

test('a feeding at 21:00 on 10 March in New York is dated 10 March', () => {
  const { errors, fields } = submitForm(
    {},
    { now: new Date('2026-03-10T21:00:00-04:00') },
  );

  expect(errors).toEqual({});
  expect(fields.date).toBe('2026-03-10');
});
