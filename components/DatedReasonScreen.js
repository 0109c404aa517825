import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForm } from '../hooks/useForm';
import { useFormField } from '../hooks/useFormField';
import { useFormSubmit } from '../hooks/useFormSubmit';
import {
  getDatedReasonFormValues,
  validateDatedReasonForm,
} from '../services/forms/datedReasonForm';
import Button from './Button';
import DateField from './form/DateField';
import Field from './form/Field';
import FormScreen from './form/FormScreen';
import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import SnakeHeading from './SnakeHeading';

function ReasonField({ form, reasons, textKey }) {
  const { t } = useTranslation();
  const { containerRef, value, error, setValue } = useFormField(form, 'reason');

  return (
    <Field ref={containerRef} label={t('snake.fields.reason')} error={error}>
      <View role="radiogroup" aria-label={t('snake.fields.reason')}>
        <RowGroup>
          {reasons.map(reason => (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={reason === value}
              title={t(`${textKey}.reasons.${reason}.title`)}
              subtitle={t(`${textKey}.reasons.${reason}.hint`)}
              trailing={
                <Icon
                  name={
                    reason === value ? 'radio-button-on' : 'radio-button-off'
                  }
                  size={24}
                  color={reason === value ? 'accent' : 'textMuted'}
                />
              }
              onPress={() => setValue(reason)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}

/**
 * Asks for one of `reasons` and a date, then awaits `onSave({ reason, date })`.
 * `textKey` is the translation key that holds the screen's text.
 */
export default function DatedReasonScreen({ snake, reasons, textKey, onSave }) {
  const { t } = useTranslation();
  const form = useForm({
    getFormValues: getDatedReasonFormValues,
    validateForm: validateDatedReasonForm,
  });
  const { submit, isSaving } = useFormSubmit(form);

  return (
    <FormScreen
      form={form}
      title={t(`${textKey}.title`)}
      footer={
        <Button
          label={t(`${textKey}.title`)}
          isBusy={isSaving}
          onPress={() => submit(onSave)}
        />
      }
    >
      <SnakeHeading snake={snake} subtitle={t(`${textKey}.explanation`)} />
      <ReasonField form={form} reasons={reasons} textKey={textKey} />
      <DateField form={form} name="date" label={t(`${textKey}.date`)} />
    </FormScreen>
  );
}
