import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';
import { useDeviceServices } from '../context/DeviceServicesContext';
import {
  computeReminderSchedule,
  createNotification,
} from '../services/reminderService';
import {
  selectActiveSummaries,
  selectLoadStatus,
  selectSettings,
} from '../store/selectors';
import { createTaskQueue } from '../utils/taskQueue';
import { showErrorToast } from '../components/toast';

const DEBOUNCE_MS = 500;
const NO_SUMMARIES = [];

// The summaries also change with the day.
function selectScheduleInputs(state) {
  const { reminderTime } = selectSettings(state);
  return {
    isReady: selectLoadStatus(state) === 'ready',
    reminderTime,
    summaries:
      reminderTime === null ? NO_SUMMARIES : selectActiveSummaries(state),
  };
}

async function writeSchedule(inputs, notifications, t) {
  const { isReady, reminderTime, summaries } = inputs;
  // Partly unreadable records would replace a correct schedule with a wrong one.
  if (!isReady) {
    return;
  }
  const isEnabled =
    reminderTime !== null && (await notifications.hasPermission());
  const reminders = isEnabled
    ? computeReminderSchedule(summaries, reminderTime, new Date())
    : [];
  await notifications.replaceSchedule(
    reminders.map(reminder => createNotification(reminder, t)),
    { channelName: t('reminders.title') },
  );
}

/**
 * Keeps the scheduled notifications in step with the store, and calls `onPress`
 * when one is tapped. It subscribes directly, so that a write does not
 * re-render the calling component.
 */
export function useFeedingReminders({ onPress }) {
  const { t } = useTranslation();
  const store = useStore();
  const { notifications } = useDeviceServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => notifications.subscribeToPress(() => handlePress()),
    [notifications],
  );

  useEffect(() => {
    const enqueueTask = createTaskQueue();
    let inputs = selectScheduleInputs(store.getState());
    let timer = setTimeout(updateSchedule, DEBOUNCE_MS);

    function updateSchedule() {
      clearTimeout(timer);
      timer = null;
      enqueueTask(() => writeSchedule(inputs, notifications, t)).catch(() =>
        showErrorToast(t('reminders.updateFailed')),
      );
    }

    function updateScheduleSoon() {
      clearTimeout(timer);
      timer = setTimeout(updateSchedule, DEBOUNCE_MS);
    }

    const unsubscribe = store.subscribe(() => {
      const nextInputs = selectScheduleInputs(store.getState());
      if (!shallowEqual(inputs, nextInputs)) {
        inputs = nextInputs;
        updateScheduleSoon();
      }
    });

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        // The time zone or the permission may have changed.
        updateScheduleSoon();
      } else if (timer !== null) {
        // Timers are suspended in the background.
        updateSchedule();
      }
    });

    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [notifications, store, t]);
}
