import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import { useFormatter } from '../../hooks/useFormatter';
import {
  getHealthNoteFormValues,
  validateHealthNoteForm,
} from '../../services/forms/healthNoteForm';
import { HEALTH_NOTE_KINDS } from '../../services/recordTypes';
import LogFormScaffold from './LogFormScaffold';
import NotesField from './NotesField';
import { useLogForm } from './useLogForm';

export default function LogHealthNoteScreen() {
  const { t, formatSpecies } = useFormatter();
  const logForm = useLogForm('healthNotes', {
    getFormValues: getHealthNoteFormValues,
    validateForm: validateHealthNoteForm,
  });
  const { form, history } = logForm;

  return (
    <LogFormScaffold logForm={logForm} subtitle={formatSpecies(history.snake)}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('logs.healthNotes.kind')}
        choices={HEALTH_NOTE_KINDS}
        choicesKey="logs.noteKinds"
      />
      <DateField form={form} name="date" label={t('common.date')} />
      <NotesField
        form={form}
        placeholder={t('logs.healthNotes.notesPlaceholder')}
      />
    </LogFormScaffold>
  );
}
