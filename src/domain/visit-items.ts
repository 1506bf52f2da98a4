import { v4 as createUuid } from 'uuid';

import type { Job, VisitEvent, VisitNote } from '../services/api/generated/types.gen';
import type { CompletionDraft, TaskResult } from './completion-draft';
import type { LocationEvidence } from './location-outcome';
import { INITIAL_DELIVERY_FIELDS, type OutboxItemOf, type VisitItem } from './outbox-item';

/** Matches runs of at most the 2000 code points that one note can hold. */
const NOTE_BODY_PATTERN = /\S[\s\S]{0,1999}/gu;

interface EventOptions {
  kind: VisitEvent['kind'];
  evidence: LocationEvidence;
  isAutomatic?: boolean;
  chainedFrom?: string;
}

export function createEventItem(
  jobId: string,
  { kind, evidence, isAutomatic = false, chainedFrom }: EventOptions,
  occurredAt: string,
): OutboxItemOf<'events'> {
  const id = createUuid();
  const payload = {
    id,
    job_id: jobId,
    kind,
    occurred_at: occurredAt,
    lat: evidence.fix?.lat ?? null,
    lng: evidence.fix?.lng ?? null,
    accuracy_m: evidence.fix?.accuracyM ?? null,
    is_mock_location: evidence.fix?.isMocked ?? false,
    auto: isAutomatic,
    chained_from: chainedFrom ?? null,
    exception_reason: evidence.exceptionReason ?? null,
    exception_text: evidence.exceptionText ?? null,
  };
  return { ...INITIAL_DELIVERY_FIELDS, id, table: 'events', job_id: jobId, payload };
}

/** Returns the check-out of `job` and the check-in of `nextJob`, with one time and one fix. */
export function createTransitionItems(
  { job, nextJob }: { job: Job; nextJob: Job },
  evidence: LocationEvidence,
  occurredAt: string,
): VisitItem[] {
  const options = { evidence, isAutomatic: true };
  return [
    createEventItem(job.id, { ...options, kind: 'check_out' }, occurredAt),
    createEventItem(nextJob.id, { ...options, kind: 'check_in', chainedFrom: job.id }, occurredAt),
  ];
}

export function createTaskResultItem(
  jobId: string,
  taskResult: TaskResult & { task_id: string },
  occurredAt: string,
): OutboxItemOf<'task_results'> {
  const id = createUuid();
  const payload = { ...taskResult, id, occurred_at: occurredAt };
  return { ...INITIAL_DELIVERY_FIELDS, id, table: 'task_results', job_id: jobId, payload };
}

export function createNoteItem(
  jobId: string,
  { body, concern }: Pick<VisitNote, 'body' | 'concern'>,
  occurredAt: string,
): OutboxItemOf<'notes'> {
  const id = createUuid();
  const payload = { id, job_id: jobId, body: body.trim(), concern, occurred_at: occurredAt };
  return { ...INITIAL_DELIVERY_FIELDS, id, table: 'notes', job_id: jobId, payload };
}

/**
 * Returns an item for each result in `draft` that differs from the recorded one. A result for a
 * task that was removed meanwhile is included: the server restores that task.
 */
export function createDraftResultItems(
  job: Job,
  draft: CompletionDraft,
  occurredAt: string,
): VisitItem[] {
  return Object.entries(draft.resultsByTaskId).flatMap(([taskId, taskResult]) => {
    const { result = 'pending', not_done_reason = null } =
      job.tasks.find(({ id }) => id === taskId) ?? {};
    const isChanged =
      taskResult !== undefined &&
      (taskResult.result !== result || taskResult.not_done_reason !== not_done_reason);
    return isChanged
      ? [createTaskResultItem(job.id, { ...taskResult, task_id: taskId }, occurredAt)]
      : [];
  });
}

/**
 * Returns the task results and the note of `draft`. The draft of an earlier job in a chain is
 * recorded without validation, so a note over the limit is split instead of being rejected.
 */
export function createDraftItems(
  job: Job,
  draft: CompletionDraft,
  occurredAt: string,
): VisitItem[] {
  const noteBodies = draft.note.match(NOTE_BODY_PATTERN) ?? [];
  return [
    ...createDraftResultItems(job, draft, occurredAt),
    ...noteBodies.map(body => createNoteItem(job.id, { body, concern: draft.concern }, occurredAt)),
  ];
}
