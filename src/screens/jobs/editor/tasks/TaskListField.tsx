import { getIn, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Card } from '../../../../components/cards/Card';
import { FieldFrame } from '../../../../components/inputs/FieldFrame';
import { ListRow } from '../../../../components/list-items/ListRow';
import { moveItem } from '../../../../domain/list-order';
import type { JobFormValues, TaskValue } from '../../../../services/jobs/job-form-values';
import { MoveTaskSheet } from './MoveTaskSheet';
import { TaskInputRow } from './TaskInputRow';
import { useRowDrag } from './useRowDrag';

export function TaskListField(): ReactElement {
  const { t } = useTranslation('jobs');
  const { values, errors, setFieldValue } = useFormikContext<JobFormValues>();
  const { tasks } = values;
  const [newestKey, setNewestKey] = useState<string>();
  const [movingIndex, setMovingIndex] = useState<number | null>(null);
  const taskKeys = tasks.map(task => task.key);
  const getDragProps = useRowDrag(taskKeys, moveTask);

  function createTask(label = ''): TaskValue {
    const key = createUuid();
    setNewestKey(key);
    return { key, label };
  }

  function replaceTask(index: number, replacements: TaskValue[]): void {
    setFieldValue('tasks', [...tasks.slice(0, index), ...replacements, ...tasks.slice(index + 1)]);
  }

  function moveTask(fromIndex: number, toIndex: number): void {
    setFieldValue('tasks', moveItem(tasks, fromIndex, toIndex));
  }

  /** Each further line of a pasted list becomes a task. */
  function changeTask(task: TaskValue, index: number, text: string): void {
    const [label = '', ...otherLabels] = text.split(/[\r\n]+/);
    replaceTask(index, [{ ...task, label }, ...otherLabels.map(createTask)]);
  }

  function submitTask(task: TaskValue, index: number): void {
    if (task.label === '') {
      Keyboard.dismiss();
    } else {
      replaceTask(index, [task, createTask()]);
    }
  }

  return (
    <FieldFrame
      label={t('tasks.title')}
      labelVariant="section"
      error={typeof errors.tasks === 'string' ? errors.tasks : undefined}
    >
      <Card isFlush>
        {tasks.map((task, index) => (
          <TaskInputRow
            key={task.key}
            index={index}
            label={task.label}
            error={getIn(errors, `tasks.${index}.label`)}
            autoFocus={task.key === newestKey}
            canMove={tasks.length > 1}
            drag={getDragProps(task.key)}
            onChange={text => changeTask(task, index, text)}
            onSubmit={() => submitTask(task, index)}
            onMovePress={() => setMovingIndex(index)}
            onRemove={() => replaceTask(index, [])}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('tasks.add')}
          titleColor="success"
          onPress={() => setFieldValue('tasks', [...tasks, createTask()])}
        />
      </Card>
      {movingIndex !== null && (
        <MoveTaskSheet
          tasks={tasks}
          index={movingIndex}
          onMove={moveTask}
          onClose={() => setMovingIndex(null)}
        />
      )}
    </FieldFrame>
  );
}
