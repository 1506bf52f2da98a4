import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { MINUTE_MS } from '../../domain/time';
import { createReminderScheduler } from './reminder-scheduler';

function buildPlannedNotification(id: string, offsetMinutes = 30) {
  return {
    notification: {
      id,
      channel: 'reminders' as const,
      title: id,
      body: '',
      url: 'doorstep://home',
    },
    timeMs: Date.now() + offsetMinutes * MINUTE_MS,
  };
}

function createTestScheduler({
  device = createFakeDevice(),
  isSignedIn = (): boolean => true,
} = {}) {
  return {
    device,
    notifier: device.notifier,
    scheduler: createReminderScheduler(device.notifier, isSignedIn),
  };
}

it('schedules only future reminders', async () => {
  const { notifier, scheduler } = createTestScheduler();

  await scheduler.applyPlan([
    buildPlannedNotification('past', -1),
    buildPlannedNotification('future'),
  ]);

  expect(await notifier.getScheduledIds()).toEqual(['future']);
});

it('schedules an unchanged reminder once', async () => {
  const { notifier, scheduler } = createTestScheduler();
  const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');
  const plan = [buildPlannedNotification('first')];

  await Promise.all([scheduler.applyPlan(plan), scheduler.applyPlan(plan)]);

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

it('cancels a reminder from before a restart that is not in the plan', async () => {
  const { device, notifier, scheduler } = createTestScheduler();
  await scheduler.applyPlan([buildPlannedNotification('obsolete')]);

  await createTestScheduler({ device }).scheduler.applyPlan([buildPlannedNotification('current')]);

  expect(await notifier.getScheduledIds()).toEqual(['current']);
});

it('keeps a late alarm whose reminder still applies', async () => {
  const { notifier, scheduler } = createTestScheduler();
  await scheduler.applyPlan([buildPlannedNotification('late')]);

  await scheduler.applyPlan([buildPlannedNotification('late', -1)]);

  expect(await notifier.getScheduledIds()).toEqual(['late']);
});

it('removes a shown reminder that no longer applies', async () => {
  const { device, notifier, scheduler } = createTestScheduler();
  const plannedNotification = buildPlannedNotification('shown', -1);
  await notifier.showNotification(plannedNotification.notification);
  await scheduler.applyPlan([plannedNotification]);

  await scheduler.applyPlan([]);

  expect(device.controls.getState().shownNotifications).toEqual([]);
});

it('leaves nothing scheduled after a sign-out during scheduling', async () => {
  const isSignedIn = jest.fn(() => false).mockReturnValueOnce(true);
  const { notifier, scheduler } = createTestScheduler({ isSignedIn });

  await scheduler.applyPlan([
    buildPlannedNotification('first'),
    buildPlannedNotification('second'),
  ]);

  expect(await notifier.getScheduledIds()).toEqual([]);
});
