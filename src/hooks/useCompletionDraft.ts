import {
  type CompletionDraft,
  completionDraftSchema,
  EMPTY_COMPLETION_DRAFT,
  getCompletionDraftKey,
  type TaskResult,
} from '../domain/completion-draft';
import { useDraft } from './useDraft';

interface CompletionDraftEditor {
  draft: CompletionDraft;
  updateDraft(changes: Partial<CompletionDraft>): void;
  setTaskResult(taskId: string, taskResult: TaskResult): void;
}

export function useCompletionDraft(jobId: string): CompletionDraftEditor {
  const [draft, setDraft] = useDraft(
    getCompletionDraftKey(jobId),
    completionDraftSchema,
    EMPTY_COMPLETION_DRAFT,
  );

  return {
    draft,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    setTaskResult: (taskId, taskResult) =>
      setDraft(current => ({
        ...current,
        resultsByTaskId: { ...current.resultsByTaskId, [taskId]: taskResult },
      })),
  };
}
