import type { EventKind, Job, VisitEvent } from '../services/api/generated/types.gen';

/** One worker's attendance at a job. The times are null until recorded, and when voided. */
export interface RecordedVisit {
  workerId: string;
  workerName: string;
  startedAt: string | null;
  endedAt: string | null;
  checkOut: VisitEvent | undefined;
  isCorrected: boolean;
  isVoided: boolean;
}

function findCountedEvent(events: VisitEvent[], kind: EventKind): VisitEvent | undefined {
  return events
    .filter(event => event.kind === kind)
    .sort((first, second) => Date.parse(first.recorded_at) - Date.parse(second.recorded_at))[0];
}

/** The latest correction sets the times. Without one, the first stored event of each kind does. */
export function getRecordedVisit(job: Job, workerId: string): RecordedVisit {
  const events = job.events.filter(event => event.worker_id === workerId);
  const checkIn = findCountedEvent(events, 'check_in');
  const checkOut = findCountedEvent(events, 'check_out');
  const correction = job.notes
    .filter(note => note.correction?.worker_id === workerId)
    .at(-1)?.correction;

  return {
    workerId,
    workerName: events[0]?.worker_name ?? job.worker_name,
    startedAt: (correction ? correction.corrected_start : checkIn?.occurred_at) ?? null,
    endedAt: (correction ? correction.corrected_end : checkOut?.occurred_at) ?? null,
    checkOut,
    isCorrected: Boolean(correction),
    isVoided: correction?.reason === 'visit_did_not_happen',
  };
}

/** Returns the assignee's visit, then those of former assignees who recorded an event. */
export function listRecordedVisits(job: Job): RecordedVisit[] {
  const workerIds = new Set([job.worker_id, ...job.events.map(event => event.worker_id)]);
  return [...workerIds].map(workerId => getRecordedVisit(job, workerId));
}
