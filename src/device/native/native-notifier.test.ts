import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { requestNotifications } from 'react-native-permissions';

import type { LocalNotification } from '../notifier';
import { createNativeNotifier } from './native-notifier';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
  };
  // The library's own JavaScript runs, so its validators check each notification and trigger.
  return jest.requireActual('@notifee/react-native');
});

const createChannel = jest.spyOn(notifee, 'createChannel');
const createTriggerNotification = jest.spyOn(notifee, 'createTriggerNotification');
const displayNotification = jest.spyOn(notifee, 'displayNotification');
const getNotificationSettings: jest.SpyInstance = jest.spyOn(notifee, 'getNotificationSettings');
const eventRegistrations = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};

const reminder: LocalNotification = {
  id: 'reminder-1',
  channel: 'reminders',
  title: 'Job in 15 minutes',
  body: 'Open Doorstep for the details.',
  url: 'doorstep://jobs/1',
};

function emitEvent(appState: keyof typeof eventRegistrations, type: EventType) {
  const handleEvent = eventRegistrations[appState].mock.lastCall?.[0];
  handleEvent?.({ type, detail: { notification: { data: { url: reminder.url } } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting.ENABLED },
  });
});

it('creates a named Android channel', async () => {
  await createNativeNotifier().showNotification(reminder);

  expect(createChannel.mock.lastCall?.[0]).toMatchObject({
    id: 'reminders',
    name: 'Job reminders',
  });
});

it('sets the Android channel, icon and press action', async () => {
  await createNativeNotifier().showNotification(reminder);

  expect(displayNotification.mock.lastCall?.[0]).toMatchObject({
    data: { url: reminder.url },
    android: {
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
] as const)('with exact alarms %s schedules with %s', async (setting, alarmType) => {
  getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting[setting] },
  });
  const timestamp = Date.now() + 3_600_000;

  await createNativeNotifier().scheduleNotification(reminder, timestamp);

  expect(createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

it('shows a notification at once when its time has elapsed', async () => {
  await createNativeNotifier().scheduleNotification(reminder, Date.now());

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('reports a blocked permission', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await createNativeNotifier().requestPermission()).toBe('blocked');
});

it.each(['foreground', 'background'] as const)('delivers a %s press', appState => {
  const listener = jest.fn();
  createNativeNotifier().addPressListener(listener);

  emitEvent(appState, EventType.PRESS);

  expect(listener).toHaveBeenCalledWith(reminder.url);
});

it('ignores an event that is not a press', () => {
  const listener = jest.fn();
  createNativeNotifier().addPressListener(listener);

  emitEvent('foreground', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('returns a press that had no listener as the initial URL, once', async () => {
  const notifier = createNativeNotifier();

  emitEvent('foreground', EventType.PRESS);

  expect([await notifier.getInitialUrl(), await notifier.getInitialUrl()]).toEqual([
    reminder.url,
    null,
  ]);
});
