import {
  getHabitatFormValues,
  validateHabitatForm,
} from '../forms/habitatForm';
import { getSnakeFormValues, validateSnakeForm } from '../forms/snakeForm';

// The form for a snake that an import creates: the snake and habitat forms in one.

export function getNewSnakeFormValues(fields, context) {
  const values = {
    ...getSnakeFormValues(fields),
    ...getHabitatFormValues(fields, context),
  };
  const isSpeciesKnown =
    fields?.speciesId || fields?.speciesName || fields?.feedIntervalDays;
  return isSpeciesKnown ? values : { ...values, speciesId: null };
}

/** With `context.isBulk` the form has no name, and the name is ''. */
export function validateNewSnakeForm(values, context) {
  const snake = validateSnakeForm(values, context);
  const habitat = validateHabitatForm(values, context);
  const errors = { ...snake.errors, ...habitat.errors };
  if (context.isBulk) {
    delete errors.name;
  }
  return {
    errors,
    fields: { snakeFields: snake.fields, habitatFields: habitat.fields },
  };
}

/** Combines the form's fields with what the file says about `fileSnake`. */
export function getCreationChoice(fileSnake, { snakeFields, habitatFields }) {
  const { name, speciesId, speciesName } = snakeFields;
  const fileFields = fileSnake.snakeFields;
  return {
    action: 'create',
    snakeFields: {
      ...fileFields,
      name: name || fileFields.name,
      speciesId,
      speciesName: speciesId ? '' : speciesName || fileFields.speciesName,
    },
    habitatFields,
  };
}
