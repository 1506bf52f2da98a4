import type { AuditEntry, VisitEvent } from '../services/api/generated/types.gen';
import type { ProjectedJob } from './outbox-projection';
import { addMinutes } from './time';

const LATE_UPLOAD_MINUTES = 5;

export type RecordEntry = { id: string; time: string } & (
  | { type: 'event'; event: ProjectedJob['events'][number] }
  | { type: 'note'; note: ProjectedJob['notes'][number] }
  | { type: 'change'; auditEntry: AuditEntry }
);

/** A check-in or check-out also appends an audit entry, which would repeat the event. */
function isEventStatusChange({ action, changes }: AuditEntry): boolean {
  return action === 'updated' && changes.every(change => change.field === 'status');
}

/** Merges a job's events, notes and audit entries, oldest first. */
export function buildRecordTimeline(job: ProjectedJob, auditEntries: AuditEntry[]): RecordEntry[] {
  const entries = [
    // Notes come first, because a check-out's note shares its time and reads before it.
    ...job.notes.map((note): RecordEntry => ({
      type: 'note',
      id: note.id,
      time: note.occurred_at,
      note,
    })),
    ...job.events.map((event): RecordEntry => ({
      type: 'event',
      id: event.id,
      time: event.occurred_at,
      event,
    })),
    ...auditEntries
      .filter(auditEntry => !isEventStatusChange(auditEntry))
      .map((auditEntry): RecordEntry => ({
        type: 'change',
        id: auditEntry.id,
        time: auditEntry.created_at,
        auditEntry,
      })),
  ];
  return entries.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

export function isLateUpload(event: VisitEvent): boolean {
  return Date.parse(event.recorded_at) > addMinutes(event.occurred_at, LATE_UPLOAD_MINUTES);
}
