import type { Route } from '@react-navigation/native';
import { isAnyOf } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useDevice } from '../../device/device-context';
import { findNewIncomingMessage } from '../../domain/messages';
import { useProfile } from '../../hooks/useProfile';
import { addAppListener, useAppDispatch } from '../../redux/hooks';
import { latestPageReceived, liveMessagesReceived } from '../../redux/messages/messages-slice';
import { showNotification } from '../../redux/notifications/notification-thunks';
import { buildMessageNotification } from '../../services/reminders/notification-content';

function isThreadRoute(route: Route<string> | undefined, workerId: string): boolean {
  return (
    route?.name === 'Messages' ||
    (route?.name === 'Conversation' && shallowEqual(route.params, { workerId }))
  );
}

/** Notifies the user of a new message in a thread that `route` does not show. */
export function useMessageNotifications(route: Route<string> | undefined): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDevice();
  const { id: userId } = useProfile();

  useEffect(
    () =>
      dispatch(
        addAppListener({
          matcher: isAnyOf(liveMessagesReceived, latestPageReceived),
          effect(action, { getOriginalState, getState }) {
            for (const [workerId, thread] of Object.entries(getState().messages)) {
              const previousThread = getOriginalState().messages[workerId];
              const isFirstLoad = latestPageReceived.match(action) && !previousThread?.isLoaded;
              const isVisible =
                appLifecycle.getState() === 'active' && isThreadRoute(route, workerId);
              const message = findNewIncomingMessage(
                previousThread?.messages ?? [],
                thread.messages,
                userId,
              );
              if (message && !isFirstLoad && !isVisible) {
                dispatch(showNotification(buildMessageNotification(message)));
              }
            }
          },
        }),
      ),
    [appLifecycle, dispatch, route, userId],
  );
}
