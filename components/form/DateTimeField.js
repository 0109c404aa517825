import moment from 'moment';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormField } from '../../hooks/useFormField';
import { toLocalDate } from '../../utils/dates';
import DateTimePicker from '../DateTimePicker';
import Field from './Field';
import FieldRow from './FieldRow';
import PickerInput from './PickerInput';

function combineDateAndTime(date, time) {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}

/** An ISO instant, picked as a date and a time: Android has no joint picker. */
export default function DateTimeField({ form, name, label }) {
  const { t, today, formatRelativeDate, formatTime } = useFormatter();
  const { containerRef, value, error, setValue } = useFormField(form, name);
  const [openMode, setOpenMode] = useState(null);
  const instant = new Date(value);

  function selectPart(picked) {
    const combined =
      openMode === 'date'
        ? combineDateAndTime(picked, instant)
        : combineDateAndTime(instant, picked);
    setOpenMode(null);
    setValue(combined.toISOString());
  }

  return (
    <Field ref={containerRef} label={label} error={error}>
      <FieldRow>
        <PickerInput
          label={t('common.date')}
          text={formatRelativeDate(toLocalDate(instant))}
          icon="calendar-outline"
          isInvalid={Boolean(error)}
          onPress={() => setOpenMode('date')}
        />
        <PickerInput
          label={t('common.time')}
          text={formatTime(value)}
          icon="time-outline"
          isInvalid={Boolean(error)}
          onPress={() => setOpenMode('time')}
        />
      </FieldRow>
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={t(`common.${openMode}`)}
          value={instant}
          maximumDate={moment(today).endOf('day').toDate()}
          onSelect={selectPart}
          onDismiss={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
