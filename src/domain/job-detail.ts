import type {
  Job,
  JobClient,
  Message,
  Task,
  VisitEvent,
} from '../services/api/generated/types.gen';

type JobNotice =
  'voided' | 'reassigned' | 'cancelled' | 'cancelled_attended' | 'missed' | 'missed_attended';

type WithheldReason = 'reassigned' | 'cancelled' | 'future' | 'past';

export type QueryStatus = 'none' | 'unanswered' | 'answered';

export function countDoneTasks(tasks: Task[]): number {
  return tasks.filter(task => task.result === 'done').length;
}

/** Splits the address before its suburb, or pairs it with the suburb if it does not name one. */
export function splitAddress({ address, suburb }: Pick<JobClient, 'address' | 'suburb'>): {
  street: string;
  locality: string;
} {
  const separatorIndex = suburb === '' ? -1 : address.lastIndexOf(`, ${suburb}`);
  return separatorIndex === -1
    ? { street: address, locality: suburb }
    : {
        street: address.slice(0, separatorIndex),
        locality: address.slice(separatorIndex + 1).trim(),
      };
}

/** Returns the change to `job` that the worker needs explained, if any. */
export function getJobNotice(job: Job, workerId: string): JobNotice | null {
  if (job.is_voided) {
    return 'voided';
  }
  if (job.worker_id !== workerId) {
    return 'reassigned';
  }
  if (job.status !== 'cancelled' && job.status !== 'missed') {
    return null;
  }
  return job.attendance_status === 'none' ? job.status : `${job.status}_attended`;
}

/** Returns why the server withheld the access and handover notes, or null if it did not. */
export function getWithheldReason(
  job: Job,
  workerId: string,
  nowMs: number,
): WithheldReason | null {
  if (!job.are_notes_withheld) {
    return null;
  }
  if (job.worker_id !== workerId) {
    return 'reassigned';
  }
  if (job.status === 'cancelled') {
    return 'cancelled';
  }
  return Date.parse(job.scheduled_start) > nowMs ? 'future' : 'past';
}

export function listQueriedEvents(job: Job, workerId: string): VisitEvent[] {
  return job.events.filter(event => event.worker_id === workerId && event.review === 'queried');
}

/**
 * A query is answered by a note that the worker wrote after it. Its time is that of the last
 * message about `job` in `messages`, the worker's thread, which is sorted oldest first.
 */
export function getQueryStatus(job: Job, workerId: string, messages: Message[]): QueryStatus {
  if (listQueriedEvents(job, workerId).length === 0) {
    return 'none';
  }
  const queryMessage = messages.filter(message => message.job_id === job.id).at(-1);
  const isAnswered =
    queryMessage !== undefined &&
    job.notes.some(
      note =>
        note.author_id === workerId &&
        Date.parse(note.occurred_at) >= Date.parse(queryMessage.sent_at),
    );
  return isAnswered ? 'answered' : 'unanswered';
}
