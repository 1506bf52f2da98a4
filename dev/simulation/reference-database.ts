import { v4 as createUuid } from 'uuid';

import type { Job, Message, Profile, Task } from '../../src/services/api/generated/types.gen';
import {
  buildClient,
  buildEvent,
  buildJob,
  buildNote,
  buildProfile,
  buildTask,
  getTimeFromNow,
} from '../testing/api-builders';
import type { Booking } from './day-arbitrary';
import { filterRecords, findLatestResult, type VisitRecord } from './visit-record';

// The server's rules are restated here without src/domain, so that a fault there is not mirrored.

export const WORKERS: [Profile, Profile] = [
  buildProfile(),
  buildProfile({ id: createUuid(), email: 'second.worker@example.com' }),
];

export interface StoredJob extends Job {
  assigneeIds: string[];
  correctedWorkerIds: string[];
  removedTaskIds: string[];
  isDeleted: boolean;
}

export interface StoredRecord extends VisitRecord {
  id: string;
  body: Record<string, unknown>;
}

export interface Database {
  jobs: StoredJob[];
  records: StoredRecord[];
  messages: Message[];
}

const client = buildClient();
const defaultEvent = buildEvent();
const defaultNote = buildNote();

function buildWorkerJobs(workerId: string, bookings: Booking[]): StoredJob[] {
  let endMinutes = 0;
  return bookings.map(({ gapMinutes, durationMinutes }) => {
    endMinutes += gapMinutes + durationMinutes;
    const job = buildJob({
      client,
      worker_id: workerId,
      scheduled_start: getTimeFromNow(endMinutes - durationMinutes),
      scheduled_end: getTimeFromNow(endMinutes),
      tasks: [buildTask(), buildTask()],
    });
    return {
      ...job,
      assigneeIds: [workerId],
      correctedWorkerIds: [],
      removedTaskIds: [],
      isDeleted: false,
    };
  });
}

export function createDatabase(bookings: Booking[][]): Database {
  const jobs = WORKERS.flatMap(({ id }, index) => buildWorkerJobs(id, bookings[index] ?? []));
  return { jobs, records: [], messages: [] };
}

function listEventKinds(database: Database, jobId: string, workerId: string): string[] {
  const events = filterRecords(database.records, { table: 'events', subjectId: jobId, workerId });
  return events.map(event => event.value);
}

export function deriveAttendance(
  database: Database,
  job: StoredJob,
  workerId: string,
): Job['attendance_status'] {
  const kinds = listEventKinds(database, job.id, workerId);
  if (kinds.includes('check_out') || job.correctedWorkerIds.includes(workerId)) {
    return 'checked_out';
  }
  return kinds.includes('check_in') ? 'checked_in' : 'none';
}

/** Returns the status of `job` once a new record for it is stored. */
export function deriveStatus(database: Database, job: StoredJob): Job['status'] {
  if (job.isDeleted) {
    return 'cancelled';
  }
  const kinds = listEventKinds(database, job.id, job.worker_id);
  if (!['scheduled', 'in_progress'].includes(job.status) || !kinds.includes('check_in')) {
    return job.status;
  }
  return kinds.includes('check_out') ? 'completed' : 'in_progress';
}

/** Returns `job` as the API shows it to `workerId`. The app's schema strips the stored fields. */
export function buildJobReply(database: Database, job: StoredJob, workerId: string): Job {
  const records = filterRecords(database.records, { subjectId: job.id });
  return {
    ...job,
    attendance_status: deriveAttendance(database, job, workerId),
    tasks: job.tasks
      .filter(task => !job.removedTaskIds.includes(task.id))
      .map(task => ({
        ...task,
        result: (findLatestResult(database.records, task.id)?.value ?? 'pending') as Task['result'],
      })),
    events: filterRecords(records, { table: 'events' }).map(record => ({
      ...defaultEvent,
      ...record.body,
      worker_id: record.workerId,
    })),
    notes: filterRecords(records, { table: 'notes' }).map(record => ({
      ...defaultNote,
      ...record.body,
      author_id: record.workerId,
    })),
    attachments: records
      .filter(({ table }) => table === 'photos' || table === 'signatures')
      .map(record => ({
        id: record.id,
        job_id: job.id,
        author_id: record.workerId,
        kind: record.table === 'photos' ? 'photo' : 'signature',
        signer_name: '',
        occurred_at: record.occurredAt,
      })),
  };
}
