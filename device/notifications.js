import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { createTaskQueue } from '../utils/taskQueue';

const CHANNEL_ID = 'feeding-reminders';
const MAX_SCHEDULED_COUNT = 50;

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// On Android the library parses a notification's text as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

function scheduleNotification({ id, timestamp, title, body }) {
  return notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default alarm type needs the SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function writeSchedule(schedule, channelName) {
  await notifee.cancelTriggerNotifications();
  if (schedule.length === 0) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: 'default',
  });
  // The library throws for a past timestamp.
  const upcoming = schedule.filter(({ timestamp }) => timestamp > Date.now());
  await Promise.all(
    upcoming.slice(0, MAX_SCHEDULED_COUNT).map(scheduleNotification),
  );
}

/** Returns `subscribeToPress`. A press waits until there is a listener. */
function observePresses() {
  const listeners = new Set();
  let hasPendingPress = false;

  function deliverPendingPress() {
    if (hasPendingPress && listeners.size > 0) {
      hasPendingPress = false;
      listeners.forEach(listener => listener());
    }
  }

  function recordPress() {
    hasPendingPress = true;
    deliverPendingPress();
  }

  async function handleEvent({ type }) {
    if (type === EventType.PRESS) {
      recordPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // A press that brings the app to the foreground is a background event.
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initialNotification => {
    if (initialNotification) {
      recordPress();
    }
  });

  return listener => {
    listeners.add(listener);
    // Deferred, so that the subscriber has finished mounting.
    Promise.resolve().then(deliverPendingPress);
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Call once, outside React: Android delivers events without starting the UI. */
export function createNotifications() {
  // Without the queue, an earlier call could add to a later call's schedule.
  const enqueueTask = createTaskQueue();

  return {
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    replaceSchedule: (schedule, { channelName } = {}) =>
      enqueueTask(() => writeSchedule(schedule, channelName)),
    subscribeToPress: observePresses(),
  };
}
