import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { i18n } from '../../i18n/i18n';
import type { LocalNotification, Notifier } from '../notifier';
import { observeNotificationPresses } from './notification-presses';
import { toPermissionStatus } from './permission-status';

/** Idempotent on Android, and a no-op on iOS. */
async function createChannel(channel: LocalNotification['channel']): Promise<void> {
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`notifications:channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function toNotifeeNotification({ id, channel, title, body, url }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: { url },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  };
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await createChannel(notification.channel);
  await notifee.displayNotification(toNotifeeNotification(notification));
}

async function scheduleNotification(
  notification: LocalNotification,
  timestampMs: number,
): Promise<void> {
  await createChannel(notification.channel);
  // Without the permission, notifee drops an exact trigger and reports no error.
  const alarmType = (await hasExactAlarmPermission())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // timestampMs can elapse during the calls above, and notifee throws for a past trigger.
  if (timestampMs <= Date.now()) {
    await showNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampMs,
    alarmManager: { type: alarmType },
  });
}

export function createNativeNotifier(): Notifier {
  return {
    ...observeNotificationPresses(),

    async getPermissionStatus() {
      const { status } = await checkNotifications();
      return toPermissionStatus(status);
    },

    async requestPermission() {
      const { status } = await requestNotifications(['alert', 'sound']);
      return toPermissionStatus(status);
    },

    hasExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    showNotification,
    scheduleNotification,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotifications: ids => notifee.cancelAllNotifications(ids),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
