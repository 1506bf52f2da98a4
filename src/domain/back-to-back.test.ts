import { buildClient, buildEvent, WORKER_ID } from '../../dev/testing/api-builders';
import {
  buildFix,
  buildOpenVisit,
  buildTimedJob,
  getTimeMs,
  getTimestamp,
} from '../../dev/testing/visit-builders';
import {
  findCheckOutChainJob,
  findNextChainedJob,
  findTimedTransition,
  getTransitionTiming,
  isBackToBack,
} from './back-to-back';

const job = buildOpenVisit('09:00', '10:00');
const nextJob = buildTimedJob('10:00', '11:00');

describe('isBackToBack', () => {
  it.each([
    ['09:59', false],
    ['10:00', true],
    ['10:05', true],
    ['10:05:01', false],
  ])('for a 10:00 end and a %s start is %s', (startTime, expected) => {
    expect(isBackToBack(job, buildTimedJob(startTime, '11:00'))).toBe(expected);
  });

  it.each([
    [199, true],
    [201, false],
  ])('for clients %i m apart is %s', (distanceM, expected) => {
    const { lat, lng } = buildFix(distanceM);

    expect(isBackToBack(job, { ...nextJob, client: buildClient({ lat, lng }) })).toBe(expected);
  });

  it('ignores an unconfirmed pin', () => {
    expect(
      isBackToBack(job, { ...nextJob, client: buildClient({ has_confirmed_location: false }) }),
    ).toBe(false);
  });

  it('needs no pin for the same client', () => {
    const client = buildClient({ lat: null, lng: null, has_confirmed_location: false });

    expect(
      isBackToBack(
        buildTimedJob('09:00', '10:00', { client }),
        buildTimedJob('10:00', '11:00', { client }),
      ),
    ).toBe(true);
  });

  it('requires the same worker', () => {
    expect(isBackToBack({ ...job, worker_id: 'new-assignee' }, nextJob)).toBe(false);
  });
});

describe('findNextChainedJob', () => {
  it('skips a cancelled job in favour of its replacement', () => {
    const cancelledJob = buildTimedJob('10:00', '11:00', { status: 'cancelled' });

    expect(findNextChainedJob(job, [job, cancelledJob, nextJob])).toBe(nextJob);
  });

  it('skips an attended job', () => {
    expect(
      findNextChainedJob(job, [{ ...nextJob, attendance_status: 'checked_out' }]),
    ).toBeUndefined();
  });
});

it.each([
  ['09:05', true],
  ['12:00', true],
  ['12:00:01', false],
])('a manual check-out at %s chains: %s', (time, expected) => {
  expect(findCheckOutChainJob(job, [job, nextJob], getTimeMs(time)) === nextJob).toBe(expected);
});

it.each([
  ['09:59:59', true],
  ['10:00', false],
])('a check-in at %s has a timed transition: %s', (time, expected) => {
  const events = [buildEvent({ occurred_at: getTimestamp(time) })];

  expect(findTimedTransition([{ ...job, events }, nextJob], WORKER_ID) !== undefined).toBe(
    expected,
  );
});

it.each([
  ['09:59:59', 'not_due'],
  ['10:00', 'on_time'],
  ['10:00:31', 'late'],
  ['11:15', 'late'],
  ['11:15:01', 'needs_confirmation'],
])('the transition timing at %s is %s', (time, expected) => {
  expect(getTransitionTiming({ job, nextJob }, getTimeMs(time))).toBe(expected);
});
