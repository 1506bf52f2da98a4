import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';

import { useDevice } from '../../device/device-context';
import { planReminders } from '../../domain/reminder-plan';
import { MINUTE_MS } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../redux/hooks';
import { selectScheduleJobs } from '../../redux/jobs/job-selectors';
import type { RootState } from '../../redux/root-state';
import { selectUserId } from '../../redux/session/session-selectors';
import { selectTimedTransition } from '../../redux/visits/visit-selectors';
import { buildReminderNotification } from '../../services/reminders/notification-content';
import { createReminderScheduler } from '../../services/reminders/reminder-scheduler';

/** A plan holds a limited number of future reminders, so it is extended as they pass. */
const REPLAN_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the scheduled reminders in step with the schedule. A coordinator has none. */
export function useReminders(): void {
  const { crashReporter, notifier } = useDevice();
  const store = useStore<RootState>();
  const { id: userId, role } = useProfile();
  const formatters = useFormatters();
  const nowMs = useNow(REPLAN_INTERVAL_MS);
  const permissions = useAppSelector(state => state.notifications);
  const jobs = useAppSelector(selectScheduleJobs);
  const isScheduleLoaded = useAppSelector(state => state.jobs.isScheduleLoaded);
  const hasTimedTransition = useAppSelector(state => selectTimedTransition(state) !== undefined);

  // Each change of `permissions` creates a scheduler, which replaces inexact alarms.
  const scheduler = useMemo(
    () =>
      permissions.permissionStatus === 'granted'
        ? createReminderScheduler(notifier, () => selectUserId(store.getState()) === userId)
        : undefined,
    [notifier, permissions, store, userId],
  );

  useEffect(() => {
    if (role === 'coordinator') {
      scheduler?.applyPlan([]).catch(crashReporter.reportError);
    } else if (isScheduleLoaded) {
      const reminders = planReminders({ jobs, workerId: userId, hasTimedTransition, nowMs });
      const plan = reminders.map(reminder => ({
        notification: buildReminderNotification(reminder, formatters),
        timeMs: reminder.timeMs,
      }));
      scheduler?.applyPlan(plan).catch(crashReporter.reportError);
    }
  }, [
    crashReporter,
    formatters,
    hasTimedTransition,
    isScheduleLoaded,
    jobs,
    nowMs,
    role,
    scheduler,
    userId,
  ]);
}
