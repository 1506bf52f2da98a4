import { buildClient, WORKER_ID } from '../../dev/testing/api-builders';
import {
  buildFix,
  buildOpenVisit,
  buildTimedJob,
  getTimestamp,
} from '../../dev/testing/visit-builders';
import {
  findCurrentJobIndex,
  getDistanceToNextJobM,
  getJobPhase,
  hasBackToBackJob,
  isJobOfWorker,
  listDayJobs,
} from './day-schedule';

const client = buildClient();
const { lat, lng } = buildFix(3000);
const distantClient = buildClient({ lat, lng });
const job = buildTimedJob('09:00', '10:00', { client });

it.each([
  ['scheduled', 'none', 'upcoming'],
  ['cancelled', 'none', 'finished'],
  ['missed', 'checked_in', 'active'],
  ['scheduled', 'checked_out', 'finished'],
] as const)('a %s job with attendance %s is %s', (status, attendance_status, expected) => {
  expect(getJobPhase({ ...job, status, attendance_status })).toBe(expected);
});

it.each([
  ['none', false],
  ['checked_in', true],
] as const)(
  "a reassigned job with attendance %s is the worker's: %s",
  (attendance_status, expected) => {
    expect(isJobOfWorker({ ...job, worker_id: 'other', attendance_status }, WORKER_ID)).toBe(
      expected,
    );
  },
);

describe('listDayJobs', () => {
  const range = { from: getTimestamp('12:00'), to: getTimestamp('18:00') };
  const openVisit = buildOpenVisit('07:00', '08:00');

  it('includes a job that starts before the range and ends in it', () => {
    const crossingJob = buildTimedJob('11:00', '13:00');

    expect(listDayJobs([job, crossingJob], range, { isToday: false })).toEqual([crossingJob]);
  });

  it('includes an earlier open visit in the list for today', () => {
    expect(listDayJobs([openVisit], range, { isToday: true })).toEqual([openVisit]);
  });

  it('omits an earlier open visit from the list for another day', () => {
    expect(listDayJobs([openVisit], range, { isToday: false })).toEqual([]);
  });
});

describe('findCurrentJobIndex', () => {
  it('prefers the open visit to an earlier upcoming job', () => {
    expect(findCurrentJobIndex([job, buildOpenVisit('10:00', '11:00')])).toBe(1);
  });

  it('skips finished jobs', () => {
    expect(findCurrentJobIndex([{ ...job, status: 'missed' }, job])).toBe(1);
  });
});

describe('hasBackToBackJob', () => {
  const nextJob = buildTimedJob('10:00', '11:00', { client });

  it('is true for both jobs of a pair only', () => {
    const jobs = [job, nextJob, buildTimedJob('12:00', '13:00', { client })];

    expect(jobs.map(row => hasBackToBackJob(row, jobs))).toEqual([true, true, false]);
  });

  it('is false for both jobs once one is cancelled', () => {
    const jobs = [job, { ...nextJob, status: 'cancelled' as const }];

    expect(jobs.map(row => hasBackToBackJob(row, jobs))).toEqual([false, false]);
  });
});

describe('getDistanceToNextJobM', () => {
  const distantJob = buildTimedJob('12:00', '13:00', { client: distantClient });

  it('measures past a cancelled job', () => {
    const cancelledJob = buildTimedJob('10:30', '11:00', { status: 'cancelled' });

    expect(getDistanceToNextJobM(job, [job, cancelledJob, distantJob])).toBeCloseTo(3000, -1);
  });

  it.each([
    ['has started', buildOpenVisit('12:00', '13:00', { client: distantClient })],
    ['is at the same home', buildTimedJob('12:00', '13:00', { client })],
    [
      'is back to back',
      buildTimedJob('10:00', '11:00', { client: buildClient({ lat: buildFix(50).lat }) }),
    ],
    [
      'has an unconfirmed pin',
      { ...distantJob, client: { ...distantClient, has_confirmed_location: false } },
    ],
  ])('is null when the next job %s', (_, nextJob) => {
    expect(getDistanceToNextJobM(job, [job, nextJob])).toBeNull();
  });
});
