import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import SnakeFields from '../../components/SnakeFields';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useHabitatForm } from '../../hooks/useHabitatForm';
import { useHistory } from '../../hooks/useHistory';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import {
  getSnakeFormValues,
  validateSnakeForm,
} from '../../services/forms/snakeForm';
import { validateFirstWeight } from '../../services/forms/weightForm';
import { findGuide } from '../../services/guideService';
import { applyGuideToHabitat } from '../../services/speciesChangeService';
import { addSnake } from '../../store/snakeThunks';
import HabitatStep from './HabitatStep';
import StepDots from './StepDots';
import WeightStep from './WeightStep';

const STEP_COUNT = 3;

function validateWeightStep({ grams: text }) {
  const { error, grams } = validateFirstWeight(text);
  return { errors: error ? { grams: error } : {}, fields: { grams } };
}

/** `route.params.templateId` names a snake whose species and habitat to copy. */
export default function AddSnakeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { save, isSaving } = useSave();
  const template = useHistory(route.params?.templateId);
  const [stepIndex, setStepIndex] = useState(0);

  const snakeForm = useForm({
    getFormValues: getSnakeFormValues,
    validateForm: validateSnakeForm,
    fields: template?.snake,
    presetValues: {
      name: '',
      sex: 'unknown',
      morph: '',
      photoUri: null,
      pickedPhotoUri: null,
    },
  });
  const habitatForm = useHabitatForm(template?.habitat);
  const weightForm = useForm({
    getFormValues: () => ({ grams: '' }),
    validateForm: validateWeightStep,
  });

  // `speciesId` is the species that the habitat's values were last set for.
  const [habitatSource, setHabitatSource] = useState({
    speciesId: template?.habitat && snakeForm.values.speciesId,
    origin: 'template',
  });
  const guide = findGuide(snakeForm.values.speciesId);

  const allowLeave = useLeaveGuard({
    isDirty: snakeForm.isDirty || habitatForm.isDirty || weightForm.isDirty,
    onStepBack: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null,
  });

  async function fillHabitat({ speciesId }) {
    const shouldReplace =
      !habitatForm.isEdited ||
      (await confirm(guide ? 'snake.replaceHabitat' : 'snake.clearHabitat', {
        params: { species: guide?.commonName },
      }));
    if (shouldReplace) {
      habitatForm.loadFields(
        guide && applyGuideToHabitat(guide, habitatForm.values.enclosureNote),
      );
    }
    const replacedOrigin = guide ? 'guide' : 'blank';
    setHabitatSource({
      speciesId,
      origin: shouldReplace ? replacedOrigin : 'keeper',
    });
  }

  async function finishSnakeStep() {
    if (!snakeForm.validate()) {
      return;
    }
    if (snakeForm.values.speciesId !== habitatSource.speciesId) {
      await fillHabitat(snakeForm.values);
    }
    setStepIndex(1);
  }

  function finishHabitatStep() {
    if (habitatForm.validate()) {
      setStepIndex(2);
    }
  }

  async function saveSnake() {
    const weight = weightForm.validate();
    if (!weight) {
      return;
    }
    await save(async () => {
      await dispatch(
        addSnake({
          snakeFields: snakeForm.validate(),
          habitatFields: habitatForm.validate(),
          firstWeightGrams: weight.grams,
          pickedPhotoUri: snakeForm.values.pickedPhotoUri,
        }),
      );
      allowLeave();
      navigation.popTo('Tabs', { screen: 'Overview' });
    });
  }

  const step = [
    { form: snakeForm, label: t('common.next'), onPress: finishSnakeStep },
    { form: habitatForm, label: t('common.next'), onPress: finishHabitatStep },
    { form: weightForm, label: t('common.save'), onPress: saveSnake },
  ][stepIndex];

  return (
    <FormScreen
      key={stepIndex}
      form={step.form}
      title={t('snake.add.title')}
      trailing={<StepDots stepIndex={stepIndex} stepCount={STEP_COUNT} />}
      footer={
        <Button label={step.label} isBusy={isSaving} onPress={step.onPress} />
      }
    >
      {stepIndex === 0 && <SnakeFields form={snakeForm} />}
      {stepIndex === 1 && (
        <HabitatStep
          form={habitatForm}
          name={snakeForm.values.name.trim()}
          guide={guide}
          origin={habitatSource.origin}
          templateName={template?.snake.name}
        />
      )}
      {stepIndex === 2 && (
        <WeightStep form={weightForm} snakeValues={snakeForm.values} />
      )}
    </FormScreen>
  );
}
