import { findCheckOutChainJob } from '../../domain/back-to-back';
import { getCompletionDraftKey } from '../../domain/completion-draft';
import type { LocationEvidence } from '../../domain/location-outcome';
import { getVisitAction, listChainPredecessors } from '../../domain/visit-actions';
import {
  createDraftItems,
  createEventItem,
  createTaskResultItem,
  createTransitionItems,
} from '../../domain/visit-items';
import type { Job } from '../../services/api/generated/types.gen';
import type { AppThunk } from '../app-thunk';
import { removeDraft, saveDraft } from '../drafts/draft-thunks';
import { selectJob, selectScheduleJobs } from '../jobs/job-selectors';
import { enqueueOutboxItems } from '../outbox/outbox-thunks';
import { selectCompletionDraft } from './visit-selectors';

// Each thunk checks the job's state and writes in the same tick, so the second press of a double
// tap records nothing. Each throws, with nothing stored, when the storage write fails.

export interface RecordedEvent {
  occurredAt: string;
  /** The back-to-back job that a check-out started. */
  nextJob?: Job;
}

/** Returns null if the job does not allow a check-in. */
export function recordCheckIn(
  jobId: string,
  evidence: LocationEvidence,
): AppThunk<RecordedEvent | null> {
  return (dispatch, getState) => {
    const job = selectJob(getState(), jobId);
    const jobs = selectScheduleJobs(getState());
    if (job === undefined || getVisitAction(job, jobs, Date.now()).type !== 'check_in') {
      return null;
    }
    const occurredAt = new Date().toISOString();
    dispatch(
      enqueueOutboxItems([createEventItem(jobId, { kind: 'check_in', evidence }, occurredAt)]),
    );
    return { occurredAt };
  };
}

/**
 * Records the job's completion draft with its check-out. Returns null unless the visit is open.
 * It starts only `offeredJobId`, the back-to-back job that was on screen at the confirmation.
 */
export function recordCheckOut(
  jobId: string,
  evidence: LocationEvidence,
  offeredJobId?: string,
): AppThunk<RecordedEvent | null> {
  return (dispatch, getState) => {
    const state = getState();
    const job = selectJob(state, jobId);
    if (job?.attendance_status !== 'checked_in') {
      return null;
    }
    const jobs = selectScheduleJobs(state);
    const occurredAt = new Date().toISOString();
    const offeredJobs = jobs.filter(({ id }) => id === offeredJobId);
    const nextJob = selectCompletionDraft(state, jobId).isChainEnabled
      ? findCheckOutChainJob(job, offeredJobs, Date.now())
      : undefined;
    // The last check-out of a chain locks its earlier jobs, so their drafts are recorded with it.
    const draftJobs = nextJob ? [job] : [...listChainPredecessors(job, jobs), job];
    const draftItems = draftJobs.flatMap(draftJob =>
      createDraftItems(draftJob, selectCompletionDraft(state, draftJob.id), occurredAt),
    );
    const eventItems = nextJob
      ? createTransitionItems({ job, nextJob }, evidence, occurredAt)
      : [createEventItem(jobId, { kind: 'check_out', evidence }, occurredAt)];

    dispatch(enqueueOutboxItems([...draftItems, ...eventItems]));
    draftJobs.forEach(({ id }) => dispatch(removeDraft(getCompletionDraftKey(id))));
    return { occurredAt, nextJob };
  };
}

/** Records the draft of a job that is already checked out. Returns false for any other job. */
export function recordRemainingTasks(jobId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const job = selectJob(state, jobId);
    if (job?.attendance_status !== 'checked_out') {
      return false;
    }
    const draft = selectCompletionDraft(state, jobId);
    dispatch(enqueueOutboxItems(createDraftItems(job, draft, new Date().toISOString())));
    dispatch(removeDraft(getCompletionDraftKey(jobId)));
    return true;
  };
}

/** Records a result for a task of an open visit, and discards that task's draft result. */
export function recordTaskResult(
  jobId: string,
  taskId: string,
  result: 'done' | 'pending',
): AppThunk {
  return (dispatch, getState) => {
    const job = selectJob(getState(), jobId);
    if (job?.attendance_status !== 'checked_in') {
      return;
    }
    if (job.tasks.some(task => task.id === taskId && task.result !== result)) {
      const taskResult = { task_id: taskId, result, not_done_reason: null };
      dispatch(
        enqueueOutboxItems([createTaskResultItem(jobId, taskResult, new Date().toISOString())]),
      );
    }
    const draft = selectCompletionDraft(getState(), jobId);
    const { [taskId]: draftResult, ...resultsByTaskId } = draft.resultsByTaskId;
    if (draftResult !== undefined) {
      dispatch(saveDraft(getCompletionDraftKey(jobId), { ...draft, resultsByTaskId }));
    }
  };
}
