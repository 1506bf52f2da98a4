import { buildTask, COORDINATOR_ID } from '../../dev/testing/api-builders';
import { buildTimedJob, getTimestamp } from '../../dev/testing/visit-builders';
import type { Job } from '../services/api/generated/types.gen';
import { findScheduleChanges } from './schedule-changes';

const range = { from: getTimestamp('08:00'), to: getTimestamp('18:00') };
const task = buildTask();
const job = buildTimedJob('11:00', '12:00', { tasks: [task] });
const timesOutsideRange = {
  scheduled_start: getTimestamp('20:00'),
  scheduled_end: getTimestamp('21:00'),
};

it.each<[string, string, Partial<Job>]>([
  ['a new end time', 'moved', { scheduled_end: getTimestamp('12:30') }],
  ['a move out of the range', 'moved', timesOutsideRange],
  ['a cancellation', 'cancelled', { status: 'cancelled' }],
  ['a reassignment', 'removed', { worker_id: COORDINATOR_ID }],
  ['a new task', 'edited', { tasks: [task, buildTask({ label: 'Shopping' })] }],
  ['new access notes', 'edited', { client: { ...job.client, access_notes: 'Use the side gate.' } }],
])('reports %s as %s', (_name, kind, changes) => {
  expect(findScheduleChanges([job], [{ ...job, ...changes }], range)).toMatchObject([{ kind }]);
});

it('reports a new job', () => {
  expect(findScheduleChanges([], [job], range)).toEqual([{ kind: 'added', job }]);
});

it('reports a job that is no longer returned', () => {
  expect(findScheduleChanges([job], [], range)).toEqual([{ kind: 'removed', job }]);
});

it('reports a move into the range', () => {
  expect(findScheduleChanges([{ ...job, ...timesOutsideRange }], [job], range)).toEqual([
    { kind: 'moved', job },
  ]);
});

it.each<[string, Partial<Job>]>([
  ['a check-in', { status: 'in_progress', attendance_status: 'checked_in' }],
  ['a task result', { tasks: [{ ...task, result: 'done' }] }],
  ['a job that becomes missed', { status: 'missed' }],
])('ignores %s', (_name, changes) => {
  expect(findScheduleChanges([job], [{ ...job, ...changes }], range)).toEqual([]);
});

it('ignores jobs outside the range', () => {
  expect(
    findScheduleChanges(
      [buildTimedJob('20:00', '21:00')],
      [buildTimedJob('19:00', '20:00')],
      range,
    ),
  ).toEqual([]);
});

it('reports a cancellation once', () => {
  const cancelledJob = { ...job, status: 'cancelled' as const };

  expect(findScheduleChanges([cancelledJob], [cancelledJob], range)).toEqual([]);
});
