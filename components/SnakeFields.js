import { useTranslation } from 'react-i18next';
import { useFormField } from '../hooks/useFormField';
import { OTHER_SPECIES } from '../services/forms/snakeForm';
import { SEXES } from '../services/recordTypes';
import ChoiceField from './form/ChoiceField';
import DateField from './form/DateField';
import Field from './form/Field';
import FieldRow from './form/FieldRow';
import TextField from './form/TextField';
import PhotoField from './PhotoField';
import SpeciesPicker from './SpeciesPicker';

function SpeciesField({ form }) {
  const { t } = useTranslation();
  const { containerRef, value, error, setValue } = useFormField(
    form,
    'speciesId',
  );
  return (
    <Field ref={containerRef} label={t('snake.fields.species')} error={error}>
      <SpeciesPicker value={value} onChange={setValue} />
    </Field>
  );
}

/** The fields of a snake `form`; see PhotoField for its photo values. */
export default function SnakeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <PhotoField form={form}>
        <TextField
          form={form}
          name="name"
          label={t('snake.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </PhotoField>
      <SpeciesField form={form} />
      {form.values.speciesId === OTHER_SPECIES && (
        <TextField
          form={form}
          name="speciesName"
          label={t('snake.fields.speciesName')}
        />
      )}
      <ChoiceField
        form={form}
        name="sex"
        label={t('snake.fields.sex')}
        choices={SEXES}
        choicesKey="snake.sexes"
      />
      <DateField
        form={form}
        name="hatchDate"
        label={t('snake.fields.hatchDate')}
        placeholder={t('snake.fields.hatchDatePlaceholder')}
      />
      <FieldRow>
        <TextField
          form={form}
          name="morph"
          nextName="rack"
          label={t('snake.fields.morph')}
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="rack"
          label={t('snake.fields.rack')}
          autoCorrect={false}
        />
      </FieldRow>
    </>
  );
}
