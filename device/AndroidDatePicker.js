import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Shows the system's date or time dialog while mounted. */
export default function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) {
  // Effect events read the latest props without reopening the dialog.
  const selectDate = useEffectEvent(date => onSelect(date));
  const dismissPicker = useEffectEvent(() => onDismiss());
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDates(),
      onValueChange: (event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
