import {
  getWeightFormValues,
  validateFirstWeight,
  validateWeightForm,
} from '../../../services/forms/weightForm';
import { buildWeight, TODAY } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

function submitForm(changes, original = null) {
  const context = buildFormContext({ original });
  return validateWeightForm(
    { ...getWeightFormValues(original, context), ...changes },
    context,
  );
}

test('93,5 is 93.5 g, dated today', () => {
  expect(submitForm({ grams: '93,5' })).toEqual({
    errors: {},
    fields: { date: TODAY, grams: 93.5 },
  });
});

test.each([
  ['1,250', 'Leave out the thousands separator: type 1250.'],
  ['1.250', 'Leave out the thousands separator: type 1250.'],
  ['1e3', 'Use digits only, like 28 or 28.5.'],
  ['', 'Enter a number.'],
  ['0', 'The weight must be from 1 to 20000 g.'],
])('"%s" is an error', (grams, message) => {
  expect(translateErrors(submitForm({ grams }).errors)).toEqual({
    grams: message,
  });
});

test('a stored weight with three decimals can be saved unedited', () => {
  expect(submitForm({}, buildWeight({ grams: 12.345 }))).toEqual({
    errors: {},
    fields: { date: TODAY, grams: 12.345 },
  });
});

describe('validateFirstWeight', () => {
  test.each([
    ['', null],
    ['1', 1],
    ['20000', 20000],
  ])('"%s" gives %s', (text, grams) => {
    expect(validateFirstWeight(text)).toEqual({ error: null, grams });
  });

  test.each([
    ['0.9', 'validation.weight'],
    ['20000.1', 'validation.weight'],
    ['1,250', 'validation.thousandsSeparator'],
  ])('"%s" gives %s', (text, key) => {
    expect(validateFirstWeight(text)).toMatchObject({
      error: { key },
      grams: null,
    });
  });
});
