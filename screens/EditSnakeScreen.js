import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import FormScreen from '../components/form/FormScreen';
import SnakeFields from '../components/SnakeFields';
import { useConfirm } from '../hooks/useConfirm';
import { useForm } from '../hooks/useForm';
import { useFormatter } from '../hooks/useFormatter';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useHistory } from '../hooks/useHistory';
import {
  getSnakeFormValues,
  validateSnakeForm,
} from '../services/forms/snakeForm';
import { findGuide } from '../services/guideService';
import {
  applyGuideToHabitat,
  getPauseForSpecies,
  isGuideHabitat,
} from '../services/speciesChangeService';
import { updateSnake } from '../store/snakeThunks';

export default function EditSnakeScreen({ route }) {
  const { t, today } = useFormatter();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const history = useHistory(route.params.snakeId);
  const { snake } = history;
  const form = useForm({
    getFormValues: getSnakeFormValues,
    validateForm: validateSnakeForm,
    fields: snake,
    presetValues: { photoUri: snake.photoUri, pickedPhotoUri: null },
  });
  const { submit, isSaving } = useFormSubmit(form);

  /** Resolves to the new guide's habitat, or undefined to keep the current one. */
  async function chooseHabitatFields(speciesId) {
    const guide = findGuide(speciesId);
    if (speciesId === snake.speciesId || guide === null) {
      return undefined;
    }
    const shouldReplace =
      isGuideHabitat(history) ||
      (await confirm('snake.replaceHabitat', {
        params: { species: guide.commonName },
      }));
    return shouldReplace
      ? applyGuideToHabitat(guide, history.habitat?.enclosureNote ?? '')
      : undefined;
  }

  async function saveSnake(fields) {
    const { photoUri, pickedPhotoUri } = form.values;
    const habitatFields = await chooseHabitatFields(fields.speciesId);
    const feedingPause = getPauseForSpecies(snake, fields.speciesId, today);
    await dispatch(
      updateSnake(snake.id, {
        snakeFields: { ...fields, photoUri, feedingPause },
        habitatFields,
        pickedPhotoUri,
      }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('snake.menu.editSnake')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={() => submit(saveSnake)}
        />
      }
    >
      <SnakeFields form={form} />
    </FormScreen>
  );
}
