import { z } from 'zod';

import type { Task } from '../services/api/generated/types.gen';

const taskResultSchema = z.object({
  result: z.enum(['pending', 'done', 'not_done']),
  not_done_reason: z.string().nullable(),
});

/** The storage format of the unconfirmed input of Visit completion. */
export const completionDraftSchema = z.object({
  resultsByTaskId: z.record(z.string(), taskResultSchema.optional()),
  note: z.string(),
  concern: z.enum(['general', 'no_answer']).nullable(),
  /** False once the worker has said that they are not staying for the back-to-back job. */
  isChainEnabled: z.boolean(),
});

export type TaskResult = z.infer<typeof taskResultSchema>;
export type CompletionDraft = z.infer<typeof completionDraftSchema>;

export const EMPTY_COMPLETION_DRAFT: CompletionDraft = {
  resultsByTaskId: {},
  note: '',
  concern: null,
  isChainEnabled: true,
};

export function getCompletionDraftKey(jobId: string): string {
  return `completion:${jobId}`;
}

export function hasDraftInput(draft: CompletionDraft): boolean {
  return draft.note !== '' || Object.keys(draft.resultsByTaskId).length > 0;
}

export function applyDraftResults<Row extends Task>(tasks: Row[], draft: CompletionDraft): Row[] {
  return tasks.map(task => ({ ...task, ...draft.resultsByTaskId[task.id] }));
}
