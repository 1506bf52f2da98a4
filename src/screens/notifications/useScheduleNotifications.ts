import { useEffect } from 'react';

import { findScheduleChanges } from '../../domain/schedule-changes';
import { useFormatters } from '../../hooks/useFormatters';
import { addAppListener, useAppDispatch } from '../../redux/hooks';
import { selectScheduleJobs } from '../../redux/jobs/job-selectors';
import { showNotification } from '../../redux/notifications/notification-thunks';
import { selectRole } from '../../redux/session/session-selectors';
import { getDayRange } from '../../services/format/calendar';
import { buildScheduleNotification } from '../../services/reminders/notification-content';

/** Notifies a worker when the office changes today's jobs. */
export function useScheduleNotifications(): void {
  const dispatch = useAppDispatch();
  const formatters = useFormatters();

  useEffect(
    () =>
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            selectRole(state) === 'worker' &&
            previousState.jobs.isScheduleLoaded &&
            state.jobs.byId !== previousState.jobs.byId,
          effect(_action, { getOriginalState, getState }) {
            const changes = findScheduleChanges(
              selectScheduleJobs(getOriginalState()),
              selectScheduleJobs(getState()),
              getDayRange(getState().sync.today),
            );
            const notification = buildScheduleNotification(changes, formatters);
            if (notification) {
              dispatch(showNotification(notification));
            }
          },
        }),
      ),
    [dispatch, formatters],
  );
}
