import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';

import type { Notifier } from '../notifier';

function getNotificationUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Registers notifee's foreground and background event handlers for the life of the process. */
export function observeNotificationPresses(): Pick<Notifier, 'getInitialUrl' | 'addPressListener'> {
  const listeners = new Set<(url: string) => void>();
  let undeliveredUrl: string | null = null;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = getNotificationUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      undeliveredUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      // getInitialNotification depends on launch options, which iOS omits for an app with scenes.
      // There the launching press arrives as an event, possibly before the first listener.
      const initialNotification = await notifee.getInitialNotification();
      const url = undeliveredUrl ?? getNotificationUrl(initialNotification?.notification);
      undeliveredUrl = null;
      return url;
    },

    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
