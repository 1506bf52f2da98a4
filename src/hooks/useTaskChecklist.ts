import { useToast } from '../components/feedback/toast-context';
import { applyDraftResults } from '../domain/completion-draft';
import type { ProjectedJob } from '../domain/outbox-projection';
import { useAppDispatch } from '../redux/hooks';
import { recordTaskResult } from '../redux/visits/visit-thunks';
import { getErrorMessage } from '../services/api/error-message';
import { useCompletionDraft } from './useCompletionDraft';

interface TaskChecklist {
  /** The job's tasks, with the unconfirmed results of Visit completion applied. */
  tasks: ProjectedJob['tasks'];
  isEditable: boolean;
  /** Records the result at once. A storage failure is shown as a toast. */
  setTaskDone(taskId: string, isDone: boolean): void;
}

export function useTaskChecklist(job: ProjectedJob): TaskChecklist {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { draft } = useCompletionDraft(job.id);

  function setTaskDone(taskId: string, isDone: boolean): void {
    try {
      dispatch(recordTaskResult(job.id, taskId, isDone ? 'done' : 'pending'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  const isEditable = job.attendance_status === 'checked_in';
  return {
    tasks: isEditable ? applyDraftResults(job.tasks, draft) : job.tasks,
    isEditable,
    setTaskDone,
  };
}
