import { createSelector } from '@reduxjs/toolkit';

import { findTimedTransition, type TimedTransition } from '../../domain/back-to-back';
import {
  type CompletionDraft,
  completionDraftSchema,
  EMPTY_COMPLETION_DRAFT,
  getCompletionDraftKey,
} from '../../domain/completion-draft';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { findOpenVisit } from '../../domain/visit-actions';
import { parseJson } from '../../services/storage/parse-json';
import { selectScheduleJobs } from '../jobs/job-selectors';
import type { RootState } from '../root-state';
import { selectUserId } from '../session/session-selectors';

export function selectOpenVisit(state: RootState): ProjectedJob | undefined {
  return findOpenVisit(selectScheduleJobs(state));
}

/** Returns a new object on each call. Components use `useCompletionDraft`. */
export function selectCompletionDraft(state: RootState, jobId: string): CompletionDraft {
  const json = state.drafts[getCompletionDraftKey(jobId)];
  return parseJson(json, completionDraftSchema) ?? EMPTY_COMPLETION_DRAFT;
}

const selectScheduledTransition = createSelector(
  [selectScheduleJobs, selectUserId],
  (jobs, userId) => (userId === undefined ? undefined : findTimedTransition(jobs, userId)),
);

/** The open visit's timed transition, unless the worker has said that they are leaving. */
export function selectTimedTransition(state: RootState): TimedTransition | undefined {
  const transition = selectScheduledTransition(state);
  return transition && selectCompletionDraft(state, transition.job.id).isChainEnabled
    ? transition
    : undefined;
}
