import { StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import { useFormatter } from '../../hooks/useFormatter';
import { findNextSnake } from '../../services/collectionService';
import {
  getWeightFormValues,
  validateWeightForm,
} from '../../services/forms/weightForm';
import { selectActiveHistories } from '../../store/selectors';
import LogFormScaffold from './LogFormScaffold';
import { useLogForm } from './useLogForm';

/** `route.params.date` carries a weighing day's date over to the next snake. */
export default function LogWeightScreen({ route }) {
  const { t, formatGrams, formatDate } = useFormatter();
  const { snakeId, date } = route.params;
  const logForm = useLogForm('weights', {
    getFormValues: getWeightFormValues,
    validateForm: validateWeightForm,
    presetValues: date && { date },
  });
  const { form, history, record, submit, writeLog } = logForm;
  const nextSnake = useSelector(state =>
    findNextSnake(selectActiveHistories(state), snakeId),
  );
  const [lastWeight] = history.weights;

  function saveAndOpenNextSnake() {
    // The next screen makes room for the keyboard only when it sees it open.
    Keyboard.dismiss();
    submit(
      writeLog,
      StackActions.replace('LogWeight', {
        snakeId: nextSnake.id,
        date: form.values.date,
      }),
    );
  }

  return (
    <LogFormScaffold
      logForm={logForm}
      subtitle={
        lastWeight &&
        t('logs.weights.last', {
          weight: formatGrams(lastWeight.grams),
          date: formatDate(lastWeight.date),
        })
      }
      extraButton={
        !record &&
        nextSnake && (
          <Button
            isCompact
            variant="secondary"
            label={t('logs.weights.saveAndNext')}
            onPress={saveAndOpenNextSnake}
          />
        )
      }
    >
      <NumberField
        form={form}
        name="grams"
        label={t('logs.weights.grams')}
        hint={t('logs.weights.hint')}
        unit={t('common.units.grams')}
        autoFocus={!record}
      />
      <DateField form={form} name="date" label={t('common.date')} />
    </LogFormScaffold>
  );
}
