import {
  getReadingFormValues,
  isUnusualReading,
  validateReadingForm,
} from '../../../services/forms/readingForm';
import { buildReading, NOW } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

function submitForm(changes, contextOverrides) {
  const context = buildFormContext(contextOverrides);
  return validateReadingForm(
    { ...getReadingFormValues(context.original, context), ...changes },
    context,
  );
}

test('a blank form asks for at least one value', () => {
  expect(translateErrors(submitForm({}).errors)).toEqual({
    values: 'Enter at least one temperature or the humidity.',
  });
});

test.each(['28,5', ' 28.5 '])(
  'warm side "%s" alone is a reading of 28.5, taken now',
  warmC => {
    expect(submitForm({ warmC })).toEqual({
      errors: {},
      fields: {
        takenAt: NOW.toISOString(),
        warmC: 28.5,
        coolC: null,
        humidity: null,
      },
    });
  },
);

test('humidity 0 is a value', () => {
  const { errors, fields } = submitForm({ humidity: '0' });

  expect(errors).toEqual({});
  expect(fields.humidity).toBe(0);
});

test('humidity 0 reopens as 0', () => {
  expect(
    getReadingFormValues(buildReading({ humidity: 0 }), buildFormContext())
      .humidity,
  ).toBe('0');
});

test('a mistyped value is not also reported as a blank form', () => {
  expect(Object.keys(submitForm({ warmC: '12abc' }).errors)).toEqual(['warmC']);
});

test('clearing a value in °F stores null', () => {
  const { fields } = submitForm(
    { coolC: '' },
    { tempUnit: 'F', original: buildReading() },
  );

  expect(fields.coolC).toBeNull();
});

test('85 in °C suggests °F', () => {
  expect(translateErrors(submitForm({ warmC: '85' }).errors)).toEqual({
    warmC: 'The temperature must be from 0 to 60 °C. Was it measured in °F?',
  });
});

test('the limits 32 and 140 °F are stored as 0 and 60 °C', () => {
  const { errors, fields } = submitForm(
    { coolC: '32', warmC: '140' },
    { tempUnit: 'F' },
  );

  expect(errors).toEqual({});
  expect(fields).toMatchObject({ coolC: 0, warmC: 60 });
});

test.each(['31.9', '140.1'])('%s in °F names the limits in °F', warmC => {
  expect(
    translateErrors(submitForm({ warmC }, { tempUnit: 'F' }).errors),
  ).toEqual({
    warmC: 'The temperature must be from 32 to 140 °F. Was it measured in °C?',
  });
});

describe.each(['warmC', 'coolC'])('isUnusualReading by %s', field => {
  test.each([
    [0, true],
    [9.9, true],
    [10, false],
    [45, false],
    [45.1, true],
    [null, false],
  ])('%s is %s', (celsius, expected) => {
    expect(isUnusualReading(buildReading({ [field]: celsius }))).toBe(expected);
  });
});
