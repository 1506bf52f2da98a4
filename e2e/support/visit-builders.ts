import { randomUUID } from 'node:crypto';

import type { Job } from '../../src/services/api/generated/types.gen';
import type { Account } from './accounts';
import { createClient, createEvent, createJob, getLocalTime } from './builders';

/** Null `times` void the visit. */
export function createCorrection(
  coordinator: Account,
  job: Job,
  times: [start: string, end: string] | null,
): Promise<Job> {
  return coordinator.api.post('/corrections', {
    id: randomUUID(),
    job_id: job.id,
    worker_id: job.worker_id,
    corrected_start: times && getLocalTime(times[0]),
    corrected_end: times && getLocalTime(times[1]),
    reason: times ? 'wrong_time' : 'visit_did_not_happen',
    body: 'Confirmed with the client.',
  });
}

/** Times are `HH:mm`, today. */
interface VisitOptions {
  worker: Account;
  clientName: string;
  checkInTime: string;
  checkOutTime?: string;
  /** Puts the check-in outside the geofence. */
  isFlagged?: boolean;
}

export async function createVisit(
  coordinator: Account,
  { worker, clientName, checkInTime, checkOutTime, isFlagged }: VisitOptions,
): Promise<Job> {
  const start = getLocalTime(checkInTime);
  const client = await createClient(coordinator, { name: clientName });
  const job = await createJob(coordinator, {
    worker,
    client,
    start,
    service_type: 'Personal care',
  });
  const openJob = await createEvent(worker, job, 'check_in', {
    time: start,
    ...(isFlagged && { distanceM: 900, exception_reason: 'client_elsewhere' }),
  });
  return checkOutTime
    ? createEvent(worker, job, 'check_out', { time: getLocalTime(checkOutTime) })
    : openJob;
}

/** Creates a job to which `worker` checked in at its start. */
export async function createOpenVisit(
  coordinator: Account,
  options: Parameters<typeof createJob>[1] & { worker: Account },
): Promise<Job> {
  const job = await createJob(coordinator, options);
  return createEvent(options.worker, job, 'check_in', { time: job.scheduled_start });
}
