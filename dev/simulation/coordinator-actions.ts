import { addMinutes } from '../../src/domain/time';
import { COORDINATOR_ID } from '../testing/api-builders';
import { pickCandidate, type Step } from './day-arbitrary';
import { deriveAttendance, type StoredJob, WORKERS } from './reference-database';
import { createUniqueText, type Simulation } from './simulation';

const RESCHEDULE_OFFSET_MINUTES = 30;

function isScheduled(job: StoredJob): boolean {
  return job.status === 'scheduled';
}

function editJob(
  { server }: Simulation,
  index: number,
  isEditable: (job: StoredJob) => boolean,
  buildChanges: (job: StoredJob) => Partial<StoredJob>,
): void {
  const editableJobs = server.database.jobs.filter(job => !job.isDeleted && isEditable(job));
  const job = pickCandidate(editableJobs, index);
  if (job) {
    server.updateJob(job, buildChanges(job));
  }
}

export function cancelJob(simulation: Simulation, { index }: Step): void {
  const isCancellable = (job: StoredJob): boolean =>
    isScheduled(job) || job.status === 'in_progress';
  editJob(simulation, index, isCancellable, () => ({ status: 'cancelled' }));
}

export function deleteJob(simulation: Simulation, { index }: Step): void {
  const isDeletable = (job: StoredJob): boolean =>
    isScheduled(job) &&
    job.assigneeIds.every(id => deriveAttendance(simulation.server.database, job, id) === 'none');
  editJob(simulation, index, isDeletable, () => ({ isDeleted: true }));
}

export function reassignJob(simulation: Simulation, { index }: Step): void {
  editJob(simulation, index, isScheduled, job => {
    const { id } = WORKERS[job.worker_id === WORKERS[0].id ? 1 : 0];
    return { worker_id: id, assigneeIds: [...job.assigneeIds, id] };
  });
}

export function rescheduleJob(simulation: Simulation, { index }: Step): void {
  const shiftTime = (timestamp: string): string =>
    new Date(addMinutes(timestamp, RESCHEDULE_OFFSET_MINUTES)).toISOString();
  editJob(simulation, index, isScheduled, job => ({
    scheduled_start: shiftTime(job.scheduled_start),
    scheduled_end: shiftTime(job.scheduled_end),
  }));
}

export function removeTask(simulation: Simulation, { index }: Step): void {
  editJob(simulation, index, isScheduled, job => ({
    removedTaskIds: job.tasks.slice(0, 1).map(task => task.id),
  }));
}

export function correctVisit(simulation: Simulation, { index }: Step): void {
  const { server, workerId } = simulation;
  const isOpen = (job: StoredJob): boolean =>
    deriveAttendance(server.database, job, workerId) === 'checked_in';
  editJob(simulation, index, isOpen, job => ({
    correctedWorkerIds: [...job.correctedWorkerIds, workerId],
  }));
}

export function sendCoordinatorMessage({ server, workerId }: Simulation): void {
  server.addMessage({
    thread_worker_id: workerId,
    sender_id: COORDINATOR_ID,
    body: createUniqueText(),
  });
}
