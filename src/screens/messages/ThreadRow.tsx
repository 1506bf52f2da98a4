import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/badges/Avatar';
import { CountBadge } from '../../components/badges/CountBadge';
import { BasePressable } from '../../components/buttons/BasePressable';
import { DeliveryStatus } from '../../components/feedback/DeliveryStatus';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import type { Thread } from '../../services/api/generated/types.gen';
import { createThemedStyles } from '../../themes/theme-context';
import { useThreadPreview } from './useThreadPreview';

export const ThreadRow = memo(function ThreadRowContent({
  thread,
}: {
  thread: Thread;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { text, time, unsentStatus } = useThreadPreview(thread);
  const isUnread = thread.unread_count > 0;
  const labelParts = [
    thread.worker_name,
    isUnread && t('inbox.unread', { count: thread.unread_count }),
    text,
    time,
    unsentStatus && t(`common:delivery.${unsentStatus}`),
    !thread.worker_active && t('accountDisabled'),
  ];

  return (
    <BasePressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => navigation.navigate('Conversation', { workerId: thread.worker_id })}
    >
      <Avatar name={thread.worker_name} size="sm" />
      <Column isFlexible gap="xxs">
        <Row isWrapping justify="space-between">
          <Typography weight="bold">{thread.worker_name}</Typography>
          {time !== undefined && (
            <Typography variant="caption" color={isUnread ? 'success' : 'textSecondary'}>
              {time}
            </Typography>
          )}
        </Row>
        <Row align="flex-start">
          <Column isFlexible>
            <Typography
              variant="label"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'text' : 'textSecondary'}
            >
              {text}
            </Typography>
          </Column>
          <CountBadge count={thread.unread_count} />
        </Row>
        {unsentStatus && <DeliveryStatus isCompact status={unsentStatus} />}
        {!thread.worker_active && (
          <IconText icon={UserX} variant="caption" text={t('accountDisabled')} />
        )}
      </Column>
    </BasePressable>
  );
});

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
