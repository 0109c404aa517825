import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import FormContent from '../../components/form/FormContent';
import MealFields from '../../components/MealFields';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useFormatter } from '../../hooks/useFormatter';
import {
  getFeedingFormValues,
  validateFeedingForm,
} from '../../services/forms/feedingForm';
import { computePreySuggestion } from '../../services/preyService';

export default function MealSheet({ history, meal, onChange, onClose }) {
  const { t, formatGramsRange } = useFormatter();
  const confirm = useConfirm();
  const form = useForm({
    getFormValues: getFeedingFormValues,
    validateForm: validateFeedingForm,
    fields: meal,
    history,
  });
  const suggestion = computePreySuggestion(history);

  function applyMeal() {
    const fields = form.validate();
    if (fields === null) {
      return;
    }
    if (form.isDirty) {
      const { preyType, preyStage, preyGrams, preyCount } = fields;
      onChange({ preyType, preyStage, preyGrams, preyCount });
    }
    onClose();
  }

  async function dismissSheet() {
    if (
      !form.isDirty ||
      (await confirm('common.discard', { isDestructive: true }))
    ) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('feedingDay.meal.title', { name: history.snake.name })}
      onDismiss={dismissSheet}
      footer={<Button label={t('common.done')} onPress={applyMeal} />}
    >
      <FormContent form={form}>
        <MealFields form={form} />
        {suggestion && (
          <AppText variant="secondary" color="textMuted">
            {t('logs.feedings.suggested', {
              range: formatGramsRange(suggestion.minGrams, suggestion.maxGrams),
            })}
          </AppText>
        )}
      </FormContent>
    </BottomSheet>
  );
}
