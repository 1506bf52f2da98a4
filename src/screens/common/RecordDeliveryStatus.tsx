import type { ReactNode } from 'react';

import { DeliveryStatus } from '../../components/feedback/DeliveryStatus';
import type { Delivery } from '../../domain/outbox-projection';
import { useAppDispatch } from '../../redux/hooks';
import { retryOutboxItems } from '../../redux/outbox/outbox-thunks';

/** "Pending", or "Not sent" with Retry. Renders nothing once `record` is sent. */
export function RecordDeliveryStatus({ record }: { record: Delivery }): ReactNode {
  const dispatch = useAppDispatch();
  const itemId = record.outbox_item_id;

  return itemId === null ? null : (
    <DeliveryStatus
      status={record.delivery_status}
      onRetry={() => dispatch(retryOutboxItems([itemId]))}
    />
  );
}
