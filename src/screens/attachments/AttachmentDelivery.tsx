import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { Typography } from '../../components/texts/Typography';
import type { Delivery } from '../../domain/outbox-projection';
import { useAppSelector } from '../../redux/hooks';
import { selectOutboxItems } from '../../redux/outbox/outbox-selectors';
import { getErrorCodeMessage } from '../../services/api/error-message';
import { RecordDeliveryStatus } from '../common/RecordDeliveryStatus';

/** The status of an unsent attachment, with the reason if the server rejected it. */
export function AttachmentDelivery({ attachment }: { attachment: Delivery }): ReactElement {
  const errorCode = useAppSelector(
    state =>
      selectOutboxItems(state).find(({ id }) => id === attachment.outbox_item_id)?.last_error,
  );

  return (
    <Column align="center">
      {attachment.delivery_status === 'rejected' && errorCode ? (
        <Typography variant="label" align="center">
          {getErrorCodeMessage(errorCode)}
        </Typography>
      ) : null}
      <RecordDeliveryStatus record={attachment} />
    </Column>
  );
}
