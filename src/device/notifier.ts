import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'reminders' | 'updates';
  title: string;
  body: string;
  /** Deep link that a press opens. */
  url: string;
}

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False when Android withholds exact alarms, so scheduled notifications can be late. */
  hasExactAlarmPermission(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** The `url` of the notification whose press launched the app. */
  getInitialUrl(): Promise<string | null>;
  addPressListener(listener: (url: string) => void): Unsubscribe;
}
