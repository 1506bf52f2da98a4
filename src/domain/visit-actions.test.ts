import { buildEvent, buildTask, WORKER_ID } from '../../dev/testing/api-builders';
import {
  buildOpenVisit,
  buildTimedJob,
  getTimeMs,
  getTimestamp,
} from '../../dev/testing/visit-builders';
import {
  findWorkerEvent,
  getCheckOutReminderTimeMs,
  getPrimaryAction,
  getVisitAction,
  isTaskLocked,
} from './visit-actions';

const FINISHED = { status: 'completed', attendance_status: 'checked_out' } as const;

describe('getVisitAction', () => {
  const job = buildTimedJob('09:00', '10:00');

  it('reports when check-in opens', () => {
    expect(getVisitAction(job, [job], getTimeMs('08:29:59'))).toEqual({
      type: 'not_open_yet',
      opensAtMs: getTimeMs('08:30'),
    });
  });

  it('allows check-in from 30 minutes before the start', () => {
    expect(getVisitAction(job, [job], getTimeMs('08:30')).type).toBe('check_in');
  });

  it('blocks check-in while another visit is open', () => {
    const openVisit = buildOpenVisit('07:00', '08:00');

    expect(getVisitAction(job, [openVisit, job], getTimeMs('09:00'))).toEqual({
      type: 'other_visit_open',
      openVisit,
    });
  });

  it('allows no check-in to a cancelled job', () => {
    expect(getVisitAction({ ...job, status: 'cancelled' }, [], getTimeMs('09:00')).type).toBe(
      'none',
    );
  });

  it.each([
    ['check_in', '23:59'],
    ['none', '24:00'],
  ])('returns %s for a missed job at %s', (expectedType, time) => {
    expect(getVisitAction({ ...job, status: 'missed' }, [], getTimeMs(time)).type).toBe(
      expectedType,
    );
  });

  it.each(['missed', 'cancelled'] as const)(
    'allows check-out of an open visit to a %s job',
    status => {
      const openVisit = buildOpenVisit('09:00', '10:00', { status });

      expect(getVisitAction(openVisit, [openVisit], getTimeMs('12:00')).type).toBe('check_out');
    },
  );

  describe('in a chain of three', () => {
    const first = buildTimedJob('09:00', '10:00', { ...FINISHED, tasks: [buildTask()] });
    const second = buildTimedJob('10:00', '11:00', { ...FINISHED, chained_from: first.id });
    const third = buildOpenVisit('11:00', '12:00', { chained_from: second.id });

    it('offers the pending tasks of the first job while the last is open', () => {
      expect(getVisitAction(first, [first, second, third], getTimeMs('11:30')).type).toBe(
        'finish_tasks',
      );
    });

    it('locks them at the last check-out', () => {
      const jobs = [first, second, { ...third, ...FINISHED }];

      expect(getVisitAction(first, jobs, getTimeMs('12:00')).type).toBe('none');
    });
  });
});

describe('getPrimaryAction', () => {
  const jobs = [
    buildTimedJob('09:00', '10:00'),
    buildTimedJob('10:15', '11:00'),
    buildTimedJob('14:00', '15:00'),
  ];

  it.each([
    ['08:00', 'open_job', 0],
    ['08:30', 'check_in', 0],
    ['09:50', 'check_in', 0],
    ['10:00', 'check_in', 1],
    ['12:00', 'check_in', 1],
    ['12:01', 'open_job', 2],
  ])('at %s returns %s for job %i', (time, type, index) => {
    expect(getPrimaryAction(jobs, getTimeMs(time))).toEqual({ type, job: jobs[index] });
  });

  it('prefers the open visit to a due job', () => {
    const job = buildOpenVisit('06:00', '07:00');

    expect(getPrimaryAction([job, ...jobs], getTimeMs('09:00'))).toEqual({
      type: 'check_out',
      job,
    });
  });

  it('skips a missed job, also when the device clock is behind', () => {
    const job = buildTimedJob('09:00', '10:00', { status: 'missed' });

    expect(getPrimaryAction([job], getTimeMs('10:50'))).toBeNull();
  });

  it('returns null when no job remains', () => {
    expect(getPrimaryAction(jobs, getTimeMs('17:00'))).toBeNull();
  });
});

it("findWorkerEvent skips a former assignee's event", () => {
  const events = [buildEvent({ worker_id: 'former-assignee' }), buildEvent()];

  expect(findWorkerEvent({ events }, WORKER_ID, 'check_in')).toBe(events[1]);
});

it('isTaskLocked locks only the tasks that had a result at check-out', () => {
  const job = buildTimedJob('09:00', '10:00', {
    ...FINISHED,
    tasks: [buildTask({ result: 'done' }), buildTask()],
  });

  expect(job.tasks.map(task => isTaskLocked(job, task.id))).toEqual([true, false]);
});

it.each([
  ['09:00', '10:15'],
  ['10:30', '10:45'],
])('getCheckOutReminderTimeMs for a check-in at %s is %s', (checkInTime, expectedTime) => {
  const job = buildOpenVisit('09:00', '10:00', {
    events: [buildEvent({ occurred_at: getTimestamp(checkInTime) })],
  });

  expect(getCheckOutReminderTimeMs(job, WORKER_ID)).toBe(getTimeMs(expectedTime));
});
