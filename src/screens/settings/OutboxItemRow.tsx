import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeliveryStatus } from '../../components/feedback/DeliveryStatus';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/texts/Typography';
import { isVisitItem, type OutboxItem } from '../../domain/outbox-item';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { retryOutboxItems } from '../../redux/outbox/outbox-thunks';
import { getErrorCodeMessage } from '../../services/api/error-message';
import { spacing } from '../../themes/sizes';
import { describeOutboxItem } from './outbox-item-description';

export function OutboxItemRow({ item }: { item: OutboxItem }): ReactElement {
  const { formatDayAndTime } = useFormatters();
  const job = useAppSelector(state =>
    isVisitItem(item) ? state.jobs.byId[item.job_id] : undefined,
  );
  const task =
    item.table === 'task_results' && job?.tasks.find(({ id }) => id === item.payload.task_id);
  const capturedAt = item.table === 'messages' ? item.payload.sent_at : item.payload.occurred_at;

  return (
    <ListRow {...describeOutboxItem(item)}>
      {task && <Typography variant="label">{task.label}</Typography>}
      {job && (
        <Typography variant="label" color="textSecondary">
          {job.client.name}
        </Typography>
      )}
      <Row isWrapping justify="space-between">
        <Typography variant="label" color="textSecondary">
          {formatDayAndTime(capturedAt)}
        </Typography>
        {item.status === 'pending' && <DeliveryStatus isCompact status="pending" />}
      </Row>
      {item.status === 'rejected' && <RejectionDetails item={item} />}
    </ListRow>
  );
}

/** The user's text is selectable, so that it can be passed on if the server never accepts it. */
function RejectionDetails({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();

  return (
    <Column gap="xs" style={styles.rejection}>
      {'body' in item.payload && <Typography selectable>{item.payload.body}</Typography>}
      <Typography variant="label" color="danger">
        {item.last_error === null || item.last_error === 'validation_error'
          ? t('notAccepted')
          : getErrorCodeMessage(item.last_error)}
      </Typography>
      <DeliveryStatus status="rejected" onRetry={() => dispatch(retryOutboxItems([item.id]))} />
    </Column>
  );
}

const styles = StyleSheet.create({
  rejection: { paddingTop: spacing.sm },
});
