import { createSelector } from '@reduxjs/toolkit';

import {
  completionDraftSchema,
  getCompletionDraftKey,
  hasDraftInput,
} from '../../domain/completion-draft';
import { getNoteDraftKey, type NoteDraft, noteDraftSchema } from '../../domain/note-draft';
import { parseJson } from '../../services/storage/parse-json';
import type { RootState } from '../root-state';

export interface JobNoteDraft extends NoteDraft {
  kind: 'note';
  key: string;
  jobId: string;
  isNoAnswerReport: boolean;
}

export type JobDraft = JobNoteDraft | { kind: 'completion'; key: string; jobId: string };

/** The completion and note drafts that hold input. */
export const selectJobDrafts = createSelector([(state: RootState) => state.drafts], drafts =>
  Object.entries(drafts).flatMap(([key, json]): JobDraft[] => {
    const jobId = key.slice(key.indexOf(':') + 1);
    if (key === getCompletionDraftKey(jobId)) {
      const draft = parseJson(json, completionDraftSchema);
      return draft && hasDraftInput(draft) ? [{ kind: 'completion', key, jobId }] : [];
    }
    const isNoAnswerReport = key === getNoteDraftKey(jobId, { isNoAnswerReport: true });
    if (isNoAnswerReport || key === getNoteDraftKey(jobId)) {
      const draft = parseJson(json, noteDraftSchema);
      return draft?.body.trim() ? [{ ...draft, kind: 'note', key, jobId, isNoAnswerReport }] : [];
    }
    return [];
  }),
);

export const selectNoteDrafts = createSelector([selectJobDrafts], drafts =>
  drafts.filter(draft => draft.kind === 'note'),
);
