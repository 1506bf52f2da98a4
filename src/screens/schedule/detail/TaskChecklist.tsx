import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/headers/SectionHeader';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { getJobPhase } from '../../../domain/day-schedule';
import { countDoneTasks } from '../../../domain/job-detail';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useTaskChecklist } from '../../../hooks/useTaskChecklist';
import { TaskRow } from './TaskRow';

export function TaskChecklist({ job }: { job: ProjectedJob }): ReactNode {
  const { t } = useTranslation('schedule');
  const { tasks, isEditable, setTaskDone } = useTaskChecklist(job);
  const detail =
    getJobPhase(job) === 'upcoming'
      ? t('tasks.checkInFirst')
      : t('tasks.progress', { doneCount: countDoneTasks(tasks), taskCount: tasks.length });

  return tasks.length === 0 ? null : (
    <>
      <SectionHeader title={t('tasks.title')} detail={detail} />
      <ListGroup>
        {tasks.map(task => (
          <TaskRow
            key={task.id}
            task={task}
            isEditable={isEditable}
            onChange={isDone => setTaskDone(task.id, isDone)}
          />
        ))}
      </ListGroup>
    </>
  );
}
