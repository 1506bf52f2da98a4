import { WORKER_ID } from '../../dev/testing/api-builders';
import { buildOpenVisit, buildTimedJob, getTimeMs } from '../../dev/testing/visit-builders';
import type { Job } from '../services/api/generated/types.gen';
import { MAX_FUTURE_REMINDER_COUNT, planReminders } from './reminder-plan';

function planRemindersAtNine(jobs: Job[], hasTimedTransition = false) {
  return planReminders({
    jobs,
    workerId: WORKER_ID,
    hasTimedTransition,
    nowMs: getTimeMs('09:00'),
  });
}

it('plans a reminder 15 minutes before a job', () => {
  const job = buildTimedJob('11:00', '12:00');

  expect(planRemindersAtNine([job])).toEqual([
    { kind: 'job_start', job, timeMs: getTimeMs('10:45') },
  ]);
});

it.each(['cancelled', 'missed', 'completed'] as const)('plans nothing for a %s job', status => {
  expect(planRemindersAtNine([buildTimedJob('11:00', '12:00', { status })])).toEqual([]);
});

it('plans a check-out reminder 15 minutes after the end of the open visit', () => {
  const job = buildOpenVisit('09:00', '10:00');

  expect(planRemindersAtNine([job])).toEqual([
    { kind: 'check_out', job, timeMs: getTimeMs('10:15') },
  ]);
});

it('keeps the check-out reminder of an open visit that was cancelled', () => {
  const job = buildOpenVisit('09:00', '10:00', { status: 'cancelled' });

  expect(planRemindersAtNine([job])).toMatchObject([{ kind: 'check_out' }]);
});

describe('a chain of three jobs', () => {
  const first = buildOpenVisit('09:00', '10:00');
  const second = buildTimedJob('10:05', '11:00');
  const third = buildTimedJob('11:00', '12:00');

  it('gets each transition, and one check-out reminder after the last job', () => {
    expect(planRemindersAtNine([first, second, third], true)).toEqual([
      { kind: 'job_start', job: second, timeMs: getTimeMs('09:50') },
      { kind: 'transition', job: second, timeMs: getTimeMs('10:00') },
      { kind: 'job_start', job: third, timeMs: getTimeMs('10:45') },
      { kind: 'transition', job: third, timeMs: getTimeMs('11:00') },
      { kind: 'check_out', job: third, timeMs: getTimeMs('12:15') },
    ]);
  });

  it('gets a check-out reminder for the open visit if the worker is leaving', () => {
    const reminders = planRemindersAtNine([first, second, third], false);

    expect(reminders.filter(({ kind }) => kind !== 'job_start')).toEqual([
      { kind: 'check_out', job: first, timeMs: getTimeMs('10:15') },
    ]);
  });
});

it('limits the future reminders to the earliest, without counting past ones', () => {
  const pastJob = buildTimedJob('09:05', '10:00');
  const nextJobs = Array.from({ length: MAX_FUTURE_REMINDER_COUNT }, () =>
    buildTimedJob('11:00', '12:00'),
  );

  const reminders = planRemindersAtNine([buildTimedJob('15:00', '16:00'), ...nextJobs, pastJob]);

  expect(reminders.map(({ job }) => job)).toEqual([pastJob, ...nextJobs]);
});
