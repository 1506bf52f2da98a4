import { createSelector } from '@reduxjs/toolkit';

import {
  completionDraftSchema,
  getCompletionDraftKey,
  hasDraftInput,
} from '../../domain/completion-draft';
import { getNoteDraftKey, noteDraftSchema } from '../../domain/note-draft';
import { parseJson } from '../../services/storage/parse-json';
import type { RootState } from '../root-state';

export interface JobDraft {
  jobId: string;
  kind: 'completion' | 'note';
}

/** The completion and note drafts that hold input. */
export const selectJobDrafts = createSelector([(state: RootState) => state.drafts], drafts =>
  Object.entries(drafts).flatMap(([key, json]): JobDraft[] => {
    const jobId = key.slice(key.indexOf(':') + 1);
    if (key === getCompletionDraftKey(jobId)) {
      const draft = parseJson(json, completionDraftSchema);
      return draft && hasDraftInput(draft) ? [{ jobId, kind: 'completion' }] : [];
    }
    if (key === getNoteDraftKey(jobId)) {
      return parseJson(json, noteDraftSchema)?.body.trim() ? [{ jobId, kind: 'note' }] : [];
    }
    return [];
  }),
);
