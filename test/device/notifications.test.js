import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { loadNotifications } from './support/loadNotifications';

const HOUR_MS = 60 * 60 * 1000;
const OPTIONS = { channelName: 'Feeding reminders' };

const buildReminder = (id, overrides) => ({
  id,
  timestamp: Date.now() + HOUR_MS,
  title: 'Feeding day',
  body: 'Ember is due',
  ...overrides,
});

const listScheduledIds = nativeModule =>
  nativeModule.scheduled.map(({ id }) => id);

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([
    ['not determined', -1, false],
    ['denied', 0, false],
    ['authorized', 1, true],
  ])(
    'the %s status (%i) gives the permission %s',
    async (name, status, expected) => {
      const { notifications, nativeModule } = loadNotifications(platform);
      nativeModule.settings.authorizationStatus = status;

      expect(await notifications.requestPermission()).toBe(expected);
      expect(await notifications.hasPermission()).toBe(expected);
    },
  );

  test('a reminder is scheduled with its time and text', async () => {
    const { notifications, nativeModule } = loadNotifications(platform);
    const { timestamp, ...content } = buildReminder('a');

    await notifications.replaceSchedule([{ timestamp, ...content }], OPTIONS);

    expect(nativeModule.scheduled).toMatchObject([
      { ...content, trigger: { timestamp } },
    ]);
  });

  test('an empty schedule cancels every reminder', async () => {
    const { notifications, nativeModule } = loadNotifications(platform);
    await notifications.replaceSchedule([buildReminder('a')], OPTIONS);

    await notifications.replaceSchedule([], OPTIONS);

    expect(nativeModule.scheduled).toEqual([]);
  });

  test('of two overlapping calls, only the later schedule remains', async () => {
    const { notifications, nativeModule } = loadNotifications(platform);

    await Promise.all([
      notifications.replaceSchedule([buildReminder('earlier')], OPTIONS),
      notifications.replaceSchedule([buildReminder('later')], OPTIONS),
    ]);

    expect(listScheduledIds(nativeModule)).toEqual(['later']);
  });

  test('a past timestamp is skipped', async () => {
    const { notifications, nativeModule } = loadNotifications(platform);
    const pastReminder = buildReminder('past', { timestamp: Date.now() - 1 });

    await notifications.replaceSchedule(
      [pastReminder, buildReminder('future')],
      OPTIONS,
    );

    expect(listScheduledIds(nativeModule)).toEqual(['future']);
  });

  test('at most 50 reminders are scheduled', async () => {
    const { notifications, nativeModule } = loadNotifications(platform);
    const schedule = Array.from({ length: 51 }, (_, index) =>
      buildReminder(`reminder-${index}`),
    );

    await notifications.replaceSchedule(schedule, OPTIONS);

    expect(nativeModule.scheduled).toHaveLength(50);
  });

  test.each(['emitForegroundEvent', 'emitBackgroundPress'])(
    'a press from %s reaches the listener',
    emitterName => {
      const context = loadNotifications(platform);
      const listener = jest.fn();
      context.notifications.subscribeToPress(listener);

      context[emitterName]();

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('a delivery is not a press', () => {
    const { notifications, emitForegroundEvent } = loadNotifications(platform);
    const { EventType } = require('react-native-notify-kit');
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitForegroundEvent({ type: EventType.DELIVERED, detail: {} });

    expect(listener).not.toHaveBeenCalled();
  });

  test('an unsubscribed listener is not called', () => {
    const { notifications, emitForegroundEvent } = loadNotifications(platform);
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPress(listener);

    unsubscribe();
    emitForegroundEvent();

    expect(listener).not.toHaveBeenCalled();
  });

  test('the press that launched the app is delivered once, though also reported as an event', async () => {
    const { notifications, emitBackgroundPress } = loadNotifications(platform, {
      initialNotification: { notification: { id: 'a' } },
    });
    const listener = jest.fn();
    emitBackgroundPress();
    await yieldToEventLoop();

    notifications.subscribeToPress(listener);
    await yieldToEventLoop();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the press that launched the app goes only to the first subscriber', async () => {
    const { notifications } = loadNotifications(platform, {
      initialNotification: { notification: { id: 'a' } },
    });
    const [firstListener, laterListener] = [jest.fn(), jest.fn()];
    notifications.subscribeToPress(firstListener);
    await yieldToEventLoop();

    notifications.subscribeToPress(laterListener);
    await yieldToEventLoop();

    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(laterListener).not.toHaveBeenCalled();
  });
});

test('on Android a reminder uses the named channel and an inexact alarm', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  const { AlarmType } = require('react-native-notify-kit');

  await notifications.replaceSchedule([buildReminder('a')], OPTIONS);

  const [channel] = nativeModule.channels;
  expect(channel.name).toBe('Feeding reminders');
  expect(nativeModule.scheduled[0]).toMatchObject({
    android: { channelId: channel.id },
    trigger: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  });
});

test.each([
  ['android', '&lt;Salt> &amp; Pepper'],
  ['ios', '<Salt> & Pepper'],
])(
  'on %s a name with markup characters is sent as %s',
  async (platform, expected) => {
    const { notifications, nativeModule } = loadNotifications(platform);

    await notifications.replaceSchedule(
      [buildReminder('a', { body: '<Salt> & Pepper' })],
      OPTIONS,
    );

    expect(nativeModule.scheduled[0].body).toBe(expected);
  },
);
