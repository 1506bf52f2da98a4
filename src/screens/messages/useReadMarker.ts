import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { ModalSuspensionContext } from '../../components/sheets/modal-suspension-context';
import { useDevice } from '../../device/device-context';
import { findLastIncomingMessage, getMessageNotificationId } from '../../domain/messages';
import { useProfile } from '../../hooks/useProfile';
import { useMarkThreadReadMutation } from '../../redux/api/threads-api';
import { useAppSelector } from '../../redux/hooks';
import type { Message } from '../../services/api/generated/types.gen';

/** Marks `messages` as read, and removes their notification, once the loaded thread is visible. */
export function useReadMarker(workerId: string, messages: Message[], isLoaded: boolean): void {
  const { appLifecycle, crashReporter, notifier } = useDevice();
  const profile = useProfile();
  const isFocused = useIsFocused();
  const isCoveredByLock = useContext(ModalSuspensionContext);
  const lifecycleState = useSyncExternalStore(appLifecycle.addStateListener, appLifecycle.getState);
  const isLive = useAppSelector(state => state.sync.isLive);
  const [markThreadRead] = useMarkThreadReadMutation();
  const [readMessageId, setReadMessageId] = useState<string>();
  const isVisible = isLoaded && isFocused && !isCoveredByLock && lifecycleState === 'active';
  const lastIncomingId = findLastIncomingMessage(messages, profile.id)?.id;

  useEffect(() => {
    if (isVisible && lastIncomingId !== undefined) {
      setReadMessageId(lastIncomingId);
      notifier
        .cancelNotifications([getMessageNotificationId(workerId)])
        .catch(crashReporter.reportError);
    }
  }, [crashReporter, isVisible, lastIncomingId, notifier, workerId]);

  // `isLive` repeats the request after a reconnect, for a thread that was read offline.
  useEffect(() => {
    if (readMessageId !== undefined) {
      markThreadRead({ workerId, messageId: readMessageId });
    }
  }, [isLive, markThreadRead, readMessageId, workerId]);
}
