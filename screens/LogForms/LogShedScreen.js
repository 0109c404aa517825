import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import { useFormatter } from '../../hooks/useFormatter';
import {
  getShedFormValues,
  validateShedForm,
} from '../../services/forms/shedForm';
import { SHED_QUALITIES } from '../../services/recordTypes';
import { getShedDurationDays } from '../../services/shedService';
import LogFormScaffold from './LogFormScaffold';
import NotesField from './NotesField';
import { useLogForm } from './useLogForm';

/** `route.params.isFinishing` opens an open shed with today as its completion. */
export default function LogShedScreen({ route }) {
  const { t, today, formatSpecies } = useFormatter();
  const { isFinishing } = route.params;
  const logForm = useLogForm('sheds', {
    getFormValues: getShedFormValues,
    validateForm: validateShedForm,
    presetValues: isFinishing && { endDate: today },
  });
  const { form, history } = logForm;
  const { startDate, endDate, quality } = form.values;
  const hasDuration = endDate !== null && endDate >= startDate;

  return (
    <LogFormScaffold
      logForm={logForm}
      title={isFinishing && t('logs.sheds.finish')}
      subtitle={formatSpecies(history.snake)}
    >
      <DateField
        form={form}
        name="startDate"
        label={t('logs.sheds.startDate')}
        hint={t('logs.sheds.startHint')}
      />
      <DateField
        form={form}
        name="endDate"
        label={t('logs.sheds.endDate')}
        placeholder={t('logs.sheds.endPlaceholder')}
        hint={
          hasDuration
            ? t('logs.sheds.duration', {
                count: getShedDurationDays(form.values),
              })
            : t('logs.sheds.endHint')
        }
      />
      {endDate !== null && (
        <ChoiceField
          form={form}
          name="quality"
          label={t('logs.sheds.quality')}
          hint={quality && t(`logs.sheds.qualityHints.${quality}`)}
          choices={SHED_QUALITIES}
          choicesKey="logs.qualities"
        />
      )}
      <NotesField form={form} placeholder={t('logs.sheds.notesPlaceholder')} />
    </LogFormScaffold>
  );
}
