import { buildJobSummary, COORDINATOR_ID } from '../../dev/testing/api-builders';
import type { JobSummary } from '../services/api/generated/types.gen';
import {
  countJobs,
  filterJobGroups,
  findEarlierOpenVisit,
  getDelayMinutes,
  groupJobsByStatus,
} from './day-overview';
import { MINUTE_MS } from './time';

const NOW_MS = Date.parse('2027-01-08T10:00:00Z');
const OPEN_VISIT = { status: 'in_progress', attendance_status: 'checked_in' } as const;
const ATTENDED_LATE = { status: 'missed', attendance_status: 'checked_out' } as const;

function buildHourJob(startOffsetMinutes: number, overrides: Partial<JobSummary> = {}) {
  const startMs = NOW_MS + startOffsetMinutes * MINUTE_MS;
  return buildJobSummary({
    scheduled_start: new Date(startMs).toISOString(),
    scheduled_end: new Date(startMs + 60 * MINUTE_MS).toISOString(),
    ...overrides,
  });
}

describe('groupJobsByStatus', () => {
  it('orders the groups by urgency and omits empty ones', () => {
    const jobs = [buildHourJob(60), buildHourJob(-180, OPEN_VISIT), buildHourJob(-20)];

    const statuses = groupJobsByStatus(jobs, NOW_MS).map(group => group.status);

    expect(statuses).toEqual(['late', 'overdue', 'scheduled']);
  });
});

describe('countJobs', () => {
  it('counts a missed job that was attended as completed, not missed', () => {
    const jobs = [buildHourJob(-300, ATTENDED_LATE), buildHourJob(-200, { status: 'missed' })];

    expect(countJobs(groupJobsByStatus(jobs, NOW_MS))).toMatchObject({ completed: 1, missed: 1 });
  });

  it('excludes cancelled jobs from the booked count', () => {
    const jobs = [buildHourJob(0), buildHourJob(60, { status: 'cancelled' })];

    expect(countJobs(groupJobsByStatus(jobs, NOW_MS)).booked).toBe(1);
  });
});

describe('filterJobGroups', () => {
  it('keeps flagged jobs in their status groups', () => {
    const flaggedJob = buildHourJob(0, { ...OPEN_VISIT, is_flagged: true });
    const groups = groupJobsByStatus(
      [flaggedJob, buildHourJob(0, OPEN_VISIT), buildHourJob(60)],
      NOW_MS,
    );

    expect(filterJobGroups(groups, 'flagged')).toEqual([
      { status: 'in_progress', jobs: [flaggedJob] },
    ]);
  });
});

describe('getDelayMinutes', () => {
  it.each([
    ['a late job from its start', buildHourJob(-22), 22],
    ['an overdue visit from its end', buildHourJob(-130, OPEN_VISIT), 70],
    ['nothing before a job is late', buildHourJob(-14), undefined],
  ])('measures %s', (_, job, expectedMinutes) => {
    expect(getDelayMinutes(job, NOW_MS)).toBe(expectedMinutes);
  });
});

describe('findEarlierOpenVisit', () => {
  const lateJob = buildHourJob(-20);

  it("returns the worker's open visit", () => {
    const openVisit = buildHourJob(-90, OPEN_VISIT);

    expect(findEarlierOpenVisit(lateJob, [openVisit, lateJob])).toBe(openVisit);
  });

  it.each([
    ["another worker's visit", buildHourJob(-90, { ...OPEN_VISIT, worker_id: COORDINATOR_ID })],
    ['a later visit', buildHourJob(20, OPEN_VISIT)],
    ["yesterday's forgotten check-out", buildHourJob(-24 * 60, OPEN_VISIT)],
  ])('ignores %s', (_, otherJob) => {
    expect(findEarlierOpenVisit(lateJob, [otherJob, lateJob])).toBeUndefined();
  });
});
