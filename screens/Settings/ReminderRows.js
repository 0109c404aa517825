import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DateTimePicker from '../../components/DateTimePicker';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useSave } from '../../hooks/useSave';
import {
  getReminderInstant,
  toReminderTime,
} from '../../services/reminderService';
import { updateSettings } from '../../store/collectionThunks';
import { selectSettings } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import SwitchIndicator from './SwitchIndicator';
import { useNotificationPermission } from './useNotificationPermission';

const SUGGESTED_TIME = '18:00';

export default function ReminderRows() {
  const { t, today, formatTime } = useFormatter();
  const dispatch = useDispatch();
  const { system } = useDeviceServices();
  const { save } = useSave();
  const { reminderTime } = useSelector(selectSettings);
  const isOn = reminderTime !== null;
  const { isDenied, requestPermission } = useNotificationPermission(isOn);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const instant = getReminderInstant(today, reminderTime ?? SUGGESTED_TIME);
  const time = formatTime(instant);

  const saveTime = nextTime =>
    save(() => dispatch(updateSettings({ reminderTime: nextTime })));

  async function toggleReminders() {
    if (isOn) {
      await saveTime(null);
    } else if (await requestPermission()) {
      setIsPickerOpen(true);
    }
  }

  function selectTime(pickedInstant) {
    setIsPickerOpen(false);
    saveTime(toReminderTime(pickedInstant));
  }

  return (
    <>
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon="notifications"
        title={t('reminders.title')}
        subtitle={isOn ? t('reminders.on', { time }) : t('reminders.off')}
        onPress={toggleReminders}
        trailing={<SwitchIndicator isOn={isOn} />}
      />
      {isDenied && (
        <View style={styles.notice}>
          <Notice
            role="alert"
            tone="warn"
            title={t('reminders.denied.title')}
            message={t('reminders.denied.message')}
          >
            <Button
              isCompact
              label={t('common.openSettings')}
              onPress={() => system.openSettings()}
            />
          </Notice>
        </View>
      )}
      {isOn && (
        <>
          <Divider />
          <ListRow
            hasChevron
            icon="time-outline"
            title={t('reminders.time')}
            trailing={<AppText color="textMuted">{time}</AppText>}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('reminders.time')}
          value={instant}
          onSelect={selectTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
