import { buildEvent, buildJob, buildJobSummary } from '../../dev/testing/api-builders';
import { findConflictingJob, hasValidDuration, isEditableJob } from './job-booking';

function buildInterval(startTime: string, endTime: string) {
  return { scheduled_start: `2027-01-08T${startTime}Z`, scheduled_end: `2027-01-08T${endTime}Z` };
}

it.each([
  ['09:14', false],
  ['09:15', true],
  ['21:00', true],
  ['21:01', false],
])('hasValidDuration from 09:00 to %s is %s', (endTime, expected) => {
  expect(hasValidDuration(buildInterval('09:00', endTime))).toBe(expected);
});

describe('findConflictingJob', () => {
  const job = buildJobSummary(buildInterval('09:00', '10:00'));
  const overlappingInterval = buildInterval('09:30', '10:30');

  it('returns an overlapping job', () => {
    expect(findConflictingJob([job], overlappingInterval)).toBe(job);
  });

  it('ignores a job that ends at the start', () => {
    expect(findConflictingJob([job], buildInterval('10:00', '11:00'))).toBeUndefined();
  });

  it('ignores the job that is being edited', () => {
    expect(findConflictingJob([job], overlappingInterval, job.id)).toBeUndefined();
  });

  it('ignores a cancelled job', () => {
    expect(
      findConflictingJob([{ ...job, status: 'cancelled' }], overlappingInterval),
    ).toBeUndefined();
  });
});

describe('isEditableJob', () => {
  it.each([
    ['scheduled', true],
    ['in_progress', false],
    ['completed', false],
    ['missed', false],
    ['cancelled', false],
  ] as const)('for status %s is %s', (status, expected) => {
    expect(isEditableJob(buildJob({ status }))).toBe(expected);
  });

  it("is false for a scheduled job with a former assignee's event", () => {
    expect(isEditableJob(buildJob({ events: [buildEvent()] }))).toBe(false);
  });
});
