import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import FormScreen from '../components/form/FormScreen';
import HabitatFields from '../components/HabitatFields';
import SnakeHeading from '../components/SnakeHeading';
import { useFormatter } from '../hooks/useFormatter';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useHabitatForm } from '../hooks/useHabitatForm';
import { useHistory } from '../hooks/useHistory';
import { findGuide, getGuideHabitatFields } from '../services/guideService';
import { applyGuideToHabitat } from '../services/speciesChangeService';
import { saveHabitat } from '../store/snakeThunks';

export default function EditHabitatScreen({ route }) {
  const { t, formatSpecies } = useFormatter();
  const dispatch = useDispatch();
  const { snake, habitat } = useHistory(route.params.snakeId);
  const guide = findGuide(snake.speciesId);
  const guideFields = guide && getGuideHabitatFields(guide);
  const form = useHabitatForm(habitat ?? guideFields);
  const { submit, isSaving } = useFormSubmit(form);

  const saveFields = fields => dispatch(saveHabitat(snake.id, fields));

  return (
    <FormScreen
      form={form}
      title={t('snake.menu.editHabitat')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={() => submit(saveFields)}
        />
      }
    >
      <SnakeHeading snake={snake} subtitle={formatSpecies(snake)} />
      {guide && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('snake.habitat.reset')}
          onPress={() =>
            form.loadFields(
              applyGuideToHabitat(guide, form.values.enclosureNote),
            )
          }
        />
      )}
      <HabitatFields form={form} guide={guide} />
    </FormScreen>
  );
}
