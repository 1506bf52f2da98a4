import { type ReactElement, useEffect } from 'react';

import { useDevice } from '../../device/device-context';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectScheduleJobs } from '../../redux/jobs/job-selectors';
import { checkNotificationPermissions } from '../../redux/notifications/notification-thunks';
import type { RootState } from '../../redux/root-state';
import { NotificationRationaleSheet } from './NotificationRationaleSheet';
import { useCurrentRoute } from './useCurrentRoute';
import { useMessageNotifications } from './useMessageNotifications';
import { useReminders } from './useReminders';
import { useScheduleNotifications } from './useScheduleNotifications';

/** The rationale appears once, on a screen where its benefit is evident. */
function selectIsRationaleDue(state: RootState, routeName: string | undefined): boolean {
  if (
    state.notifications.permissionStatus !== 'requestable' ||
    state.preferences.hasAnsweredNotificationRationale
  ) {
    return false;
  }
  return routeName === 'Schedule'
    ? selectScheduleJobs(state).some(job => job.status === 'scheduled')
    : routeName === 'Messages' || routeName === 'Inbox';
}

/** Schedules and shows the signed-in user's notifications, and offers to turn them on. */
export function NotificationTasks(): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDevice();
  const route = useCurrentRoute();
  const isRationaleDue = useAppSelector(state => selectIsRationaleDue(state, route?.name));

  useReminders();
  useScheduleNotifications();
  useMessageNotifications(route);

  useEffect(() => {
    dispatch(checkNotificationPermissions());
    return appLifecycle.addStateListener(state => {
      if (state === 'active') {
        dispatch(checkNotificationPermissions());
      }
    });
  }, [appLifecycle, dispatch]);

  return <NotificationRationaleSheet isVisible={isRationaleDue} />;
}
