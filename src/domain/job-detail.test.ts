import {
  buildEvent,
  buildMessage,
  buildNote,
  COORDINATOR_ID,
  WORKER_ID,
} from '../../dev/testing/api-builders';
import { buildTimedJob, getTimeMs, getTimestamp } from '../../dev/testing/visit-builders';
import type { Job } from '../services/api/generated/types.gen';
import { getJobNotice, getQueryStatus, getWithheldReason, splitAddress } from './job-detail';

const job = buildTimedJob('09:00', '10:00');

it.each([
  ['14 Wattle Grove, Northcote 3070', 'Northcote', '14 Wattle Grove', 'Northcote 3070'],
  ['Unit 2, Northcote Road, Northcote', 'Northcote', 'Unit 2, Northcote Road', 'Northcote'],
  ['14 Wattle Grove', 'Northcote', '14 Wattle Grove', 'Northcote'],
  ['Unit 2, 14 Wattle Grove', '', 'Unit 2, 14 Wattle Grove', ''],
])('splits "%s" with suburb "%s"', (address, suburb, street, locality) => {
  expect(splitAddress({ address, suburb })).toEqual({ street, locality });
});

it.each<[Partial<Job>, string | null]>([
  [{}, null],
  [{ status: 'cancelled' }, 'cancelled'],
  [{ status: 'cancelled', attendance_status: 'checked_in' }, 'cancelled_attended'],
  [{ status: 'missed', attendance_status: 'checked_out' }, 'missed_attended'],
  [{ status: 'missed', attendance_status: 'checked_out', is_voided: true }, 'voided'],
  [{ status: 'missed', worker_id: 'other' }, 'reassigned'],
])('a job with %j has the notice %s', (changes, expected) => {
  expect(getJobNotice({ ...job, ...changes }, WORKER_ID)).toBe(expected);
});

it.each<[Partial<Job>, string, string | null]>([
  [{ are_notes_withheld: false }, '08:00', null],
  [{}, '08:00', 'future'],
  [{}, '11:00', 'past'],
  [{ status: 'cancelled' }, '08:00', 'cancelled'],
  [{ worker_id: 'other' }, '08:00', 'reassigned'],
])('a job with %j at %s has the withheld reason %s', (changes, clockTime, expected) => {
  const withheldJob = { ...job, are_notes_withheld: true, ...changes };

  expect(getWithheldReason(withheldJob, WORKER_ID, getTimeMs(clockTime))).toBe(expected);
});

describe('getQueryStatus', () => {
  const queriedJob = { ...job, events: [buildEvent({ review: 'queried' })] };
  const note = buildNote({ occurred_at: getTimestamp('11:00') });
  const buildQuery = (clockTime: string) =>
    buildMessage({ job_id: job.id, sender_id: COORDINATOR_ID, sent_at: getTimestamp(clockTime) });

  it("ignores a query about another worker's event", () => {
    const events = [buildEvent({ review: 'queried', worker_id: 'other' })];

    expect(getQueryStatus({ ...job, events }, WORKER_ID, [])).toBe('none');
  });

  it('is answered by a later note of the worker', () => {
    expect(getQueryStatus({ ...queriedJob, notes: [note] }, WORKER_ID, [buildQuery('10:30')])).toBe(
      'answered',
    );
  });

  it('is unanswered again after a second query', () => {
    const messages = [buildQuery('10:30'), buildQuery('11:30')];

    expect(getQueryStatus({ ...queriedJob, notes: [note] }, WORKER_ID, messages)).toBe(
      'unanswered',
    );
  });

  it("is not answered by a coordinator's note", () => {
    const notes = [{ ...note, author_id: COORDINATOR_ID }];

    expect(getQueryStatus({ ...queriedJob, notes }, WORKER_ID, [buildQuery('10:30')])).toBe(
      'unanswered',
    );
  });
});
