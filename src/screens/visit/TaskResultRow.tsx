import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/list-items/ListRow';
import type { Task } from '../../services/api/generated/types.gen';

interface TaskResultRowProps {
  task: Task;
  isLocked: boolean;
  onSelect(result: 'done' | 'not_done'): void;
}

export function TaskResultRow({ task, isLocked, onSelect }: TaskResultRowProps): ReactElement {
  const { t } = useTranslation('visit');
  const isDone = task.result === 'done';
  const isNotDone = task.result === 'not_done';
  const reason = task.not_done_reason ?? undefined;
  const resultChip = isDone ? (
    <Chip icon={Check} tone="success" label={t('tasks.done')} />
  ) : (
    <Chip icon={X} tone="danger" label={t('tasks.notDone')} />
  );

  return (
    <ListRow
      title={task.label}
      titleWeight="regular"
      subtitle={isNotDone && !isLocked ? t('tasks.notDoneWithReason', { reason }) : reason}
      subtitleColor="danger"
      trailing={
        isLocked ? (
          resultChip
        ) : (
          <Row role="radiogroup" aria-label={task.label}>
            <IconButton
              role="radio"
              aria-checked={isNotDone}
              icon={X}
              label={t('tasks.markNotDone', { label: task.label })}
              tone={isNotDone ? 'danger' : 'neutral'}
              iconColor={isNotDone ? undefined : 'textSecondary'}
              onPress={() => onSelect('not_done')}
            />
            <IconButton
              role="radio"
              aria-checked={isDone}
              icon={Check}
              label={t('tasks.markDone', { label: task.label })}
              tone={isDone ? 'primary' : 'neutral'}
              iconColor={isDone ? undefined : 'textSecondary'}
              onPress={() => onSelect('done')}
            />
          </Row>
        )
      }
    />
  );
}
