const PRESS_EVENT = { type: 1, detail: {} };
const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

function createNativeModule(initialNotification) {
  const scheduled = [];
  const channels = [];
  const settings = { authorizationStatus: 1 };
  return {
    scheduled,
    channels,
    settings,
    addListener: () => {},
    removeListeners: () => {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    createChannel: async channel => channels.push(channel),
    createTriggerNotification: async (notification, trigger) =>
      scheduled.push({ ...notification, trigger }),
    cancelTriggerNotifications: async () => scheduled.splice(0),
  };
}

/**
 * Creates the adapter on the real react-native-notify-kit, so that the
 * library's validation runs, with only its native module replaced. The library
 * reads the platform at import, so each call loads new copies of all modules.
 */
export function loadNotifications(
  platform,
  { initialNotification = null } = {},
) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = createNativeModule(initialNotification);
  const taskProviders = {};
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, createTask) => {
      taskProviders[name] = createTask;
    });
  const { createNotifications } = require('../../../device/notifications');

  return {
    notifications: createNotifications(),
    nativeModule,
    emitForegroundEvent: (event = PRESS_EVENT) =>
      DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundPress: () =>
      platform === 'ios'
        ? DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, PRESS_EVENT)
        : taskProviders[EVENT_NAME]()(PRESS_EVENT),
  };
}
