import {
  getHabitatFormValues,
  validateHabitatForm,
} from '../../../services/forms/habitatForm';
import { buildHabitat } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

function submitForm(
  changes,
  { tempUnit = 'C', original = buildHabitat() } = {},
) {
  const context = buildFormContext({ tempUnit, original });
  return validateHabitatForm(
    { ...getHabitatFormValues(original, context), ...changes },
    context,
  );
}

test('a blank form requires every number', () => {
  const { errors } = submitForm({}, { original: null });

  expect(translateErrors(errors)).toEqual({
    warmMinC: 'Enter a number.',
    warmMaxC: 'Enter a number.',
    coolMinC: 'Enter a number.',
    coolMaxC: 'Enter a number.',
    humidityMin: 'Enter a number.',
    humidityMax: 'Enter a number.',
    feedIntervalDays: 'Enter a number.',
  });
});

test('a warm minimum of 34 with a maximum of 30 is an error on both fields', () => {
  const { errors } = submitForm({ warmMinC: '34', warmMaxC: '30' });

  expect(translateErrors(errors)).toEqual({
    warmMinC: 'The minimum can’t be higher than the maximum.',
    warmMaxC: 'The minimum can’t be higher than the maximum.',
  });
});

test('text that is not a number is an error on its own field only', () => {
  expect(translateErrors(submitForm({ warmMaxC: '3o' }).errors)).toEqual({
    warmMaxC: 'Use digits only, like 28 or 28.5.',
  });
});

test('a humidity minimum of 0 is a value', () => {
  const { errors, fields } = submitForm({ humidityMin: '0' });

  expect(errors).toEqual({});
  expect(fields.humidityMin).toBe(0);
});

describe('in °F', () => {
  const tempUnit = 'F';

  test('only the temperatures are converted for display', () => {
    expect(getHabitatFormValues(buildHabitat(), { tempUnit })).toEqual({
      warmMinC: '84.2',
      warmMaxC: '89.6',
      coolMinC: '69.8',
      coolMaxC: '77',
      humidityMin: '40',
      humidityMax: '60',
      feedIntervalDays: '7',
      enclosureNote: '',
    });
  });

  test('the limits 50 and 113 are stored as 10 and 45 °C', () => {
    const { errors, fields } = submitForm(
      { warmMinC: '50', warmMaxC: '113' },
      { tempUnit },
    );

    expect(errors).toEqual({});
    expect(fields).toMatchObject({ warmMinC: 10, warmMaxC: 45 });
  });

  test.each([
    ['warmMinC', '49.9'],
    ['warmMaxC', '113.1'],
  ])('%s of %s names the limits in °F', (field, text) => {
    expect(
      translateErrors(submitForm({ [field]: text }, { tempUnit }).errors),
    ).toEqual({
      [field]: 'The temperature must be from 50 to 113 °F.',
    });
  });

  test('71 saved and reopened five times is still 71', () => {
    let { fields } = submitForm({ coolMinC: '71' }, { tempUnit });
    for (let saveCount = 0; saveCount < 5; saveCount += 1) {
      fields = submitForm({}, { tempUnit, original: fields }).fields;
    }

    expect(getHabitatFormValues(fields, { tempUnit }).coolMinC).toBe('71');
  });

  test('an unedited field keeps its stored value', () => {
    const original = buildHabitat({ warmMinC: 28.3 });

    expect(
      submitForm({ warmMaxC: '90' }, { tempUnit, original }).fields.warmMinC,
    ).toBe(28.3);
  });
});

test('a value entered in °F keeps its precision when saved again in °C', () => {
  const original = buildHabitat({ coolMinC: 21.67 });

  expect(submitForm({}, { original }).fields.coolMinC).toBe(21.67);
});
