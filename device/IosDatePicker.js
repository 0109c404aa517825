import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** Shows the system's calendar or time wheel in `Sheet`, and selects on Done. */
export default function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  Sheet,
}) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet onConfirm={() => onSelect(draftValue)}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setDraftValue(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
