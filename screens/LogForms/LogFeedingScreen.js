import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import MealFields from '../../components/MealFields';
import { useFormatter } from '../../hooks/useFormatter';
import {
  getFeedingFormValues,
  validateFeedingForm,
} from '../../services/forms/feedingForm';
import { computePreySuggestion } from '../../services/preyService';
import { FEEDING_OUTCOMES } from '../../services/recordTypes';
import LogFormScaffold from './LogFormScaffold';
import NotesField from './NotesField';
import { useLogForm } from './useLogForm';

export default function LogFeedingScreen() {
  const { t, formatGramsRange } = useFormatter();
  const logForm = useLogForm('feedings', {
    getFormValues: getFeedingFormValues,
    validateForm: validateFeedingForm,
  });
  const { form, history, record } = logForm;
  const suggestion = computePreySuggestion(history);
  const subtitle = [
    !record && history.feedings.length > 0 && t('logs.feedings.sameAsLast'),
    suggestion &&
      t('logs.feedings.suggested', {
        range: formatGramsRange(suggestion.minGrams, suggestion.maxGrams),
      }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <LogFormScaffold logForm={logForm} subtitle={subtitle}>
      <ChoiceField
        form={form}
        name="outcome"
        label={t('logs.feedings.outcome')}
        choices={FEEDING_OUTCOMES}
        choicesKey="logs.outcomes"
      />
      <DateField form={form} name="date" label={t('common.date')} />
      <MealFields form={form} />
      <NotesField
        form={form}
        placeholder={t('logs.feedings.notesPlaceholder')}
      />
    </LogFormScaffold>
  );
}
