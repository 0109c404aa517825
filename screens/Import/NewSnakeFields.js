import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import FormContent from '../../components/form/FormContent';
import TextField from '../../components/form/TextField';
import HabitatFields from '../../components/HabitatFields';
import SectionTitle from '../../components/SectionTitle';
import SpeciesPicker from '../../components/SpeciesPicker';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormField } from '../../hooks/useFormField';
import { getHabitatFormValues } from '../../services/forms/habitatForm';
import { OTHER_SPECIES } from '../../services/forms/snakeForm';
import { findGuide, getGuideHabitatFields } from '../../services/guideService';

/** With `isBulk`, each snake keeps the name that the file gives it. */
export default function NewSnakeFields({ form, isBulk, onSkip }) {
  const { t, tempUnit } = useFormatter();
  const {
    containerRef,
    value: speciesId,
    error,
    setValue,
  } = useFormField(form, 'speciesId');

  function changeSpecies(nextSpeciesId) {
    setValue(nextSpeciesId);
    const guide = findGuide(nextSpeciesId);
    // "Other" keeps the values, so that a related species can be the start.
    if (guide) {
      const values = getHabitatFormValues(getGuideHabitatFields(guide), {
        tempUnit,
      });
      Object.entries(values).forEach(([name, value]) =>
        form.setValue(name, value),
      );
    }
  }

  return (
    <FormContent form={form}>
      {isBulk ? (
        <AppText color="textMuted">{t('csv.newSnake.message')}</AppText>
      ) : (
        <TextField form={form} name="name" label={t('csv.newSnake.name')} />
      )}
      <Field ref={containerRef} label={t('csv.fields.species')} error={error}>
        <SpeciesPicker value={speciesId} onChange={changeSpecies} />
      </Field>
      {speciesId === OTHER_SPECIES && (
        <TextField
          form={form}
          name="speciesName"
          label={t('csv.newSnake.speciesName')}
        />
      )}
      {speciesId !== null && (
        <>
          <SectionTitle>{t('csv.newSnake.habitat')}</SectionTitle>
          <HabitatFields form={form} guide={findGuide(speciesId)} />
        </>
      )}
      {isBulk && (
        <Button
          variant="text"
          label={t('csv.newSnake.skipAll')}
          onPress={onSkip}
        />
      )}
    </FormContent>
  );
}
