import moment from 'moment';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormField } from '../../hooks/useFormField';
import { parseLocalDate, toLocalDate } from '../../utils/dates';
import DateTimePicker from '../DateTimePicker';
import Field from './Field';
import PickerInput from './PickerInput';

/** A date up to today. With a `placeholder` it is optional and can be cleared. */
export default function DateField({ form, name, label, hint, placeholder }) {
  const { today, formatRelativeDate } = useFormatter();
  const { containerRef, value, error, setValue } = useFormField(form, name);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(instant) {
    setIsOpen(false);
    setValue(toLocalDate(instant));
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} error={error}>
      <PickerInput
        label={label}
        text={value && formatRelativeDate(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        onClear={placeholder && (() => setValue(null))}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={parseLocalDate(value ?? today)}
          maximumDate={moment(today).endOf('day').toDate()}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
