import { type ReactElement, useState } from 'react';

import type { FakeDeviceState } from '../../fakes/fake-device-state';
import type { FakeNotifier } from '../../fakes/fake-notifier';
import logoUrl from '../logo.svg';

interface SystemBannersProps {
  notifier: FakeNotifier;
  state: FakeDeviceState;
}

/** Shows the latest notification, and each URL that left the app. CSS hides them after a delay. */
export function SystemBanners({ notifier, state }: SystemBannersProps): ReactElement {
  const [launchState] = useState(state);
  const notification = state.shownNotifications.at(-1);
  const notificationKey = JSON.stringify(notification);
  const isNew = notificationKey !== JSON.stringify(launchState.shownNotifications.at(-1));

  function renderUrls(field: 'openedUrls' | 'sharedUrls', title: string): ReactElement[] {
    return state[field].slice(launchState[field].length).map((url, index) => (
      <a
        key={index}
        className="banner"
        href={url.startsWith('http') ? url : undefined}
        target="_blank"
      >
        <strong>{title}</strong>
        <span className="banner-url">{url}</span>
      </a>
    ));
  }

  return (
    <>
      {renderUrls('openedUrls', 'Opened outside the app')}
      {renderUrls('sharedUrls', 'Shared')}
      {notification && isNew && (
        <button
          key={notificationKey}
          className="banner"
          onClick={() => notifier.pressNotification(notification.id)}
        >
          <strong>
            <img src={logoUrl} alt="" width={20} height={20} />
            {notification.title}
          </strong>
          <span>{notification.body}</span>
        </button>
      )}
    </>
  );
}
