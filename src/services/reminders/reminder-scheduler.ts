import type { LocalNotification, Notifier } from '../../device/notifier';
import { createTaskQueue } from '../concurrency/task-queue';

interface PlannedNotification {
  notification: LocalNotification;
  timeMs: number;
}

interface ReminderScheduler {
  /** Schedules the future notifications of `plan`, and removes reminders that are not in it. */
  applyPlan(plan: PlannedNotification[]): Promise<void>;
}

/**
 * A new scheduler schedules its whole first plan again: Android drops the alarms of an app that
 * is force-stopped, while their ids stay listed.
 */
export function createReminderScheduler(
  notifier: Notifier,
  isSignedIn: () => boolean,
): ReminderScheduler {
  const queue = createTaskQueue();
  const appliedIds = new Set<string>();

  async function removeObsoleteNotifications(plan: PlannedNotification[]): Promise<void> {
    const obsoleteIds = new Set([...appliedIds, ...(await notifier.getScheduledIds())]);
    plan.forEach(({ notification }) => obsoleteIds.delete(notification.id));
    if (obsoleteIds.size > 0) {
      await notifier.cancelNotifications([...obsoleteIds]);
      obsoleteIds.forEach(id => appliedIds.delete(id));
    }
  }

  async function scheduleNotification({
    notification,
    timeMs,
  }: PlannedNotification): Promise<void> {
    if (isSignedIn() && timeMs > Date.now() && !appliedIds.has(notification.id)) {
      await notifier.scheduleNotification(notification, timeMs);
      // A sign-out during the call cleared the notifications before this one existed.
      if (!isSignedIn()) {
        await notifier.cancelNotifications([notification.id]);
      }
    }
    appliedIds.add(notification.id);
  }

  return {
    applyPlan: plan =>
      queue.runTask(async () => {
        await removeObsoleteNotifications(plan);
        for (const plannedNotification of plan) {
          await scheduleNotification(plannedNotification);
        }
      }),
  };
}
