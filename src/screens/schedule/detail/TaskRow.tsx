import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatus } from '../../../components/feedback/DeliveryStatus';
import { Icon } from '../../../components/icons/Icon';
import { CheckboxRow } from '../../../components/list-items/CheckboxRow';
import { ListRow, type ListRowProps } from '../../../components/list-items/ListRow';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppSelector } from '../../../redux/hooks';
import { selectHasFailedAttempt } from '../../../redux/outbox/outbox-selectors';
import { spacing } from '../../../themes/sizes';
import { RecordDeliveryStatus } from '../../common/RecordDeliveryStatus';

const RESULT_ICONS = {
  pending: { icon: CircleDashed, color: 'textSecondary' },
  done: { icon: CircleCheck, color: 'success' },
  not_done: { icon: CircleX, color: 'danger' },
} as const;

interface TaskRowProps {
  task: ProjectedJob['tasks'][number];
  isEditable: boolean;
  onChange(isDone: boolean): void;
}

export function TaskRow({ task, isEditable, onChange }: TaskRowProps): ReactElement {
  const { t } = useTranslation(['schedule', 'visit']);
  const isOffline = useIsOffline();
  const hasFailedAttempt = useAppSelector(selectHasFailedAttempt);
  // A marker during the first attempt would rewrap the label after every tap.
  const isDelayed = task.delivery_status === 'pending' && (isOffline || hasFailedAttempt);
  const rowProps: ListRowProps = {
    title: task.label,
    titleWeight: 'regular',
    subtitle:
      task.result === 'not_done'
        ? t('visit:tasks.notDoneWithReason', { reason: task.not_done_reason })
        : undefined,
    subtitleColor: 'danger',
    trailing: isDelayed && <DeliveryStatus status="pending" isCompact />,
  };

  return (
    <View>
      {isEditable ? (
        <CheckboxRow {...rowProps} value={task.result === 'done'} onChange={onChange} />
      ) : (
        <ListRow
          {...rowProps}
          leading={
            <Icon
              {...RESULT_ICONS[task.result]}
              size="lg"
              label={t(`tasks.results.${task.result}`)}
            />
          }
        />
      )}
      {task.delivery_status === 'rejected' && (
        <View style={styles.retry}>
          <RecordDeliveryStatus record={task} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  retry: { paddingHorizontal: spacing.lg },
});
