import {
  getSnakeFormValues,
  validateSnakeForm,
} from '../../../services/forms/snakeForm';
import { buildSnake } from '../../builders';
import { buildFormContext, translateErrors } from '../../support/formContext';

const submitForm = changes =>
  validateSnakeForm(
    { ...getSnakeFormValues(buildSnake()), ...changes },
    buildFormContext(),
  );

test('a blank form asks only for a name and a species', () => {
  const { errors } = submitForm(getSnakeFormValues(null));

  expect(translateErrors(errors)).toEqual({
    name: 'Enter a name.',
    speciesId: 'Choose a species, or Other if yours isn’t listed.',
  });
});

test('a name of spaces only is an error', () => {
  expect(translateErrors(submitForm({ name: '   ' }).errors)).toEqual({
    name: 'Enter a name.',
  });
});

test('a name of 31 characters is an error', () => {
  expect(translateErrors(submitForm({ name: 'a'.repeat(31) }).errors)).toEqual({
    name: 'Use 30 characters or fewer.',
  });
});

test('padding does not count towards the length of a name', () => {
  expect(submitForm({ name: ` ${'a'.repeat(30)} ` }).errors).toEqual({});
});

test('text is trimmed', () => {
  const { fields } = submitForm({
    name: ' Monty ',
    morph: 'Pied ',
    rack: ' A',
  });

  expect(fields).toMatchObject({ name: 'Monty', morph: 'Pied', rack: 'A' });
});

test('Other is stored as a null speciesId with its name', () => {
  const { fields } = submitForm({
    speciesId: 'other',
    speciesName: ' Rat snake',
  });

  expect(fields).toMatchObject({ speciesId: null, speciesName: 'Rat snake' });
});

test('a null speciesId reopens as Other', () => {
  expect(getSnakeFormValues(buildSnake({ speciesId: null })).speciesId).toBe(
    'other',
  );
});

test('choosing a guide discards the name typed for Other', () => {
  expect(
    submitForm({ speciesId: 'rosy-boa', speciesName: 'Rat snake' }).fields
      .speciesName,
  ).toBe('');
});

test.each(['America/New_York', 'Pacific/Auckland'])(
  'hatch date 2026-01-01 reopens unchanged in %s',
  timeZone => {
    setTimeZone(timeZone);

    const { fields } = submitForm({ hatchDate: '2026-01-01' });

    expect(getSnakeFormValues(fields).hatchDate).toBe('2026-01-01');
  },
);
