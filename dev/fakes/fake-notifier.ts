import type { LocalNotification, Notifier } from '../../src/device/notifier';
import type { FakeControls } from './fake-controls';
import { createListenerSet } from './listener-set';

export interface FakeNotifier extends Notifier {
  /** Shows every scheduled notification whose time has passed. The fake runs no timer. */
  showDueNotifications(): void;
  pressNotification(id: string): void;
}

function excludeIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return items.filter(item => !ids.includes(item.id));
}

export function createFakeNotifier(
  { getState, setState }: FakeControls,
  initialUrl: string | null,
): FakeNotifier {
  const pressListeners = createListenerSet<string>();

  function removeNotifications(ids: string[]): void {
    setState({
      scheduledNotifications: excludeIds(getState().scheduledNotifications, ids),
      shownNotifications: excludeIds(getState().shownNotifications, ids),
    });
  }

  function showNotification(notification: LocalNotification): void {
    removeNotifications([notification.id]);
    if (getState().notificationPermission === 'granted') {
      setState({ shownNotifications: [...getState().shownNotifications, notification] });
    }
  }

  return {
    getPermissionStatus: async () => getState().notificationPermission,
    async requestPermission() {
      if (getState().notificationPermission === 'requestable') {
        setState({ notificationPermission: getState().notificationPromptResult });
      }
      return getState().notificationPermission;
    },
    hasExactAlarmPermission: async () => getState().hasExactAlarmPermission,
    openExactAlarmSettings: async () => setState({ hasExactAlarmPermission: true }),
    showNotification: async notification => showNotification(notification),
    async scheduleNotification(notification, timestampMs) {
      const others = excludeIds(getState().scheduledNotifications, [notification.id]);
      setState({ scheduledNotifications: [...others, { ...notification, timestampMs }] });
    },
    getScheduledIds: async () => getState().scheduledNotifications.map(({ id }) => id),
    cancelNotifications: async ids => removeNotifications(ids),
    cancelAllNotifications: async () =>
      setState({ scheduledNotifications: [], shownNotifications: [] }),
    getInitialUrl: async () => initialUrl,
    addPressListener: pressListeners.addListener,
    showDueNotifications() {
      getState()
        .scheduledNotifications.filter(({ timestampMs }) => timestampMs <= Date.now())
        .forEach(showNotification);
    },
    pressNotification(id) {
      const notification = getState().shownNotifications.find(shown => shown.id === id);
      if (notification === undefined) {
        throw new Error(`No shown notification has id "${id}".`);
      }
      removeNotifications([id]);
      setState({ lifecycleState: 'active' });
      pressListeners.notifyListeners(notification.url);
    },
  };
}
