import {
  getShedFormValues,
  validateShedForm,
} from '../../../services/forms/shedForm';
import { buildHistory, buildOpenShed, buildShed, TODAY } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

function submitForm(changes, { original = null, sheds = [] } = {}) {
  const context = buildFormContext({
    original,
    history: buildHistory({ sheds }),
  });
  return validateShedForm(
    { ...getShedFormValues(original, context), ...changes },
    context,
  );
}

test('a new shed starts today and is open', () => {
  expect(submitForm({})).toEqual({
    errors: {},
    fields: {
      startDate: TODAY,
      endDate: null,
      quality: null,
      resolvedDate: null,
      notes: '',
    },
  });
});

test('an open shed discards the chosen quality', () => {
  expect(submitForm({ quality: 'stuck' }).fields.quality).toBeNull();
});

describe('while a shed is open', () => {
  const openShed = buildOpenShed();
  const finishedShed = buildShed();
  const sheds = [openShed, finishedShed];
  const expectedMessages = {
    endDate: 'A shed is already in progress. Finish that one first.',
  };

  test('a second open shed is rejected', () => {
    expect(translateErrors(submitForm({}, { sheds }).errors)).toEqual(
      expectedMessages,
    );
  });

  test('reopening a finished shed is rejected', () => {
    const { errors } = submitForm(
      { endDate: null },
      { sheds, original: finishedShed },
    );

    expect(translateErrors(errors)).toEqual(expectedMessages);
  });

  test('the open shed can be edited', () => {
    expect(
      submitForm({ notes: 'Eyes cleared' }, { sheds, original: openShed })
        .errors,
    ).toEqual({});
  });

  test('a finished shed can be added', () => {
    expect(
      submitForm({ endDate: TODAY, quality: 'complete' }, { sheds }).errors,
    ).toEqual({});
  });
});

describe('editing a resolved problem shed', () => {
  const original = buildShed({ quality: 'stuck', resolvedDate: TODAY });

  test('keeps resolvedDate while it is still a problem shed', () => {
    expect(
      submitForm({ quality: 'incomplete' }, { original }).fields.resolvedDate,
    ).toBe(TODAY);
  });

  test.each([{ quality: 'complete' }, { endDate: null }])(
    'clears resolvedDate with %j',
    changes => {
      expect(submitForm(changes, { original }).fields.resolvedDate).toBeNull();
    },
  );
});
