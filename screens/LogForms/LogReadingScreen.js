import { useDispatch, useSelector } from 'react-redux';
import DateTimeField from '../../components/form/DateTimeField';
import Notice from '../../components/Notice';
import { showUndoToast } from '../../components/toast';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { createError } from '../../services/entryRules';
import {
  getReadingFormValues,
  isUnusualReading,
  validateReadingForm,
} from '../../services/forms/readingForm';
import { addLogs } from '../../store/logThunks';
import { selectActiveHistories } from '../../store/selectors';
import LogFormScaffold from './LogFormScaffold';
import ReadingValueFields from './ReadingValueFields';
import SnakesField from './SnakesField';
import { useLogForm } from './useLogForm';

function validateGroupReadingForm(values, context) {
  const result = validateReadingForm(values, context);
  if (values.snakeIds.length === 0) {
    result.errors.snakeIds = createError('snakesRequired');
  }
  return result;
}

/** A new reading can go to several snakes; without `snakeId`, none is chosen. */
export default function LogReadingScreen({ route }) {
  const { t, formatSpecies } = useFormatter();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { snakeId } = route.params;
  const logForm = useLogForm('readings', {
    getFormValues: getReadingFormValues,
    validateForm: validateGroupReadingForm,
    presetValues: { snakeIds: snakeId ? [snakeId] : [] },
  });
  const { form, history, record, writeLog } = logForm;
  const { snakeIds } = form.values;
  const activeHistories = useSelector(selectActiveHistories);
  const canChooseSnakes = !record && activeHistories.length > 1;
  const isForRouteSnake = snakeIds.length === 1 && snakeIds[0] === snakeId;

  async function saveReading(fields) {
    if (isUnusualReading(fields) && !(await confirm('logs.readings.unusual'))) {
      return false;
    }
    if (isForRouteSnake) {
      return writeLog(fields);
    }
    const entries = snakeIds.map(id => ({ ...fields, snakeId: id }));
    await dispatch(addLogs('readings', entries, { isUndoable: true }));
    showUndoToast(t('logs.readings.savedForGroup', { count: entries.length }));
  }

  return (
    <LogFormScaffold
      logForm={logForm}
      write={saveReading}
      hasHeading={!canChooseSnakes}
      subtitle={history && formatSpecies(history.snake)}
    >
      {canChooseSnakes && (
        <SnakesField
          form={form}
          snakes={activeHistories.map(({ snake }) => snake)}
        />
      )}
      <ReadingValueFields
        form={form}
        habitat={isForRouteSnake ? history.habitat : null}
      />
      <DateTimeField
        form={form}
        name="takenAt"
        label={t('logs.readings.takenAt')}
      />
      <Notice
        tone="info"
        title={t('logs.readings.tipTitle')}
        message={t('logs.readings.tipMessage')}
      />
    </LogFormScaffold>
  );
}
