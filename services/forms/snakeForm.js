import { checkEntryRules, createError } from '../entryRules';

/** The form's value for "Other", which is stored as `speciesId: null`. */
export const OTHER_SPECIES = 'other';

export function getSnakeFormValues(fields) {
  return {
    name: fields?.name ?? '',
    speciesId: fields ? fields.speciesId ?? OTHER_SPECIES : null,
    speciesName: fields?.speciesName ?? '',
    sex: fields?.sex ?? 'unknown',
    hatchDate: fields?.hatchDate ?? null,
    morph: fields?.morph ?? '',
    rack: fields?.rack ?? '',
  };
}

export function validateSnakeForm(values, context) {
  const isOtherSpecies = values.speciesId === OTHER_SPECIES;
  const fields = {
    name: values.name.trim(),
    speciesId: isOtherSpecies ? null : values.speciesId,
    speciesName: isOtherSpecies ? values.speciesName.trim() : '',
    sex: values.sex,
    hatchDate: values.hatchDate,
    morph: values.morph.trim(),
    rack: values.rack.trim(),
  };
  const errors = checkEntryRules('snakes', fields, context);
  if (values.speciesId === null) {
    errors.speciesId = createError('speciesRequired');
  }
  return { errors, fields };
}
