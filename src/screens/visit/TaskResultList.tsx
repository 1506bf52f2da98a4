import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/headers/SectionHeader';
import { ListGroup } from '../../components/list-items/ListGroup';
import { applyDraftResults } from '../../domain/completion-draft';
import { countPendingTasks, isTaskLocked } from '../../domain/visit-actions';
import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import type { Job, Task } from '../../services/api/generated/types.gen';
import { NotDoneReasonSheet } from './NotDoneReasonSheet';
import { TaskResultRow } from './TaskResultRow';

/** Edits the task results of the job's completion draft. */
export function TaskResultList({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['visit', 'schedule']);
  const { draft, setTaskResult } = useCompletionDraft(job.id);
  const [taskNeedingReason, setTaskNeedingReason] = useState<Task | null>(null);
  const tasks = applyDraftResults(job.tasks, draft);
  const markedCount = tasks.length - countPendingTasks(tasks);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('schedule:tasks.title')}
        detail={t('tasks.progress', { markedCount, taskCount: tasks.length })}
      />
      <ListGroup>
        {tasks.map(task => (
          <TaskResultRow
            key={task.id}
            task={task}
            isLocked={isTaskLocked(job, task.id)}
            onSelect={result =>
              result === 'done'
                ? setTaskResult(task.id, { result, not_done_reason: null })
                : setTaskNeedingReason(task)
            }
          />
        ))}
      </ListGroup>
      {taskNeedingReason && (
        <NotDoneReasonSheet
          task={taskNeedingReason}
          onSelect={reason => {
            setTaskResult(taskNeedingReason.id, { result: 'not_done', not_done_reason: reason });
            setTaskNeedingReason(null);
          }}
          onClose={() => setTaskNeedingReason(null)}
        />
      )}
    </>
  );
}
