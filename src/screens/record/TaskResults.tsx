import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/headers/SectionHeader';
import { Icon, type IconComponent } from '../../components/icons/Icon';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { countDoneTasks } from '../../domain/job-detail';
import type { Task, TaskOutcome } from '../../services/api/generated/types.gen';
import type { ColorName } from '../../themes/colors';

const RESULT_ICONS: Record<TaskOutcome, { icon: IconComponent; color: ColorName }> = {
  done: { icon: Check, color: 'success' },
  not_done: { icon: X, color: 'danger' },
  pending: { icon: Minus, color: 'textSecondary' },
};

export function TaskResults({ tasks }: { tasks: Task[] }): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'tasks' });
  const doneCount = countDoneTasks(tasks);

  return (
    <>
      <SectionHeader
        title={t('title')}
        detail={t('summary', { doneCount, taskCount: tasks.length })}
      />
      <ListGroup>
        {tasks.map(({ id, label, result, not_done_reason: reason }) => (
          <ListRow
            key={id}
            accessible
            title={label}
            titleWeight="regular"
            subtitle={reason ? t('notDoneReason', { reason }) : t(`results.${result}`)}
            leading={<Icon {...RESULT_ICONS[result]} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
