import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatus } from '../../components/feedback/DeliveryStatus';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { isIncomingMessage } from '../../domain/messages';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch } from '../../redux/hooks';
import { retryOutboxItems } from '../../redux/outbox/outbox-thunks';
import { spacing } from '../../themes/sizes';
import type { ConversationRow } from './conversation-rows';
import { MessageBubble } from './MessageBubble';

export const MessageRow = memo(function MessageRowContent({
  message,
  date,
  isFirstOfDay,
}: ConversationRow): ReactElement {
  const { t } = useTranslation('messages');
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const today = useToday();
  const { formatRelativeDay, formatTimeForDay } = useFormatters();
  const isIncoming = isIncomingMessage(message, profile.id);
  const isOwn = message.sender_id === profile.id;
  const time = formatTimeForDay(message.sent_at, date);

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Typography role="heading" variant="caption" color="textSecondary" align="center">
          {formatRelativeDay(date, today)}
        </Typography>
      )}
      <Column gap="xxs" align={isIncoming ? 'flex-start' : 'flex-end'}>
        <MessageBubble message={message} isIncoming={isIncoming} />
        <Row isWrapping justify={isIncoming ? 'flex-start' : 'flex-end'}>
          {message.delivery_status === 'sent' && (
            <Typography variant="caption" color="textSecondary">
              {isOwn ? time : t('senderAndTime', { name: message.sender_name, time })}
            </Typography>
          )}
          {isOwn && (
            <DeliveryStatus
              isCompact
              status={message.delivery_status}
              onRetry={() => dispatch(retryOutboxItems([message.client_msg_id]))}
            />
          )}
        </Row>
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingTop: spacing.md },
});
