import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { Typography } from '../../components/texts/Typography';
import { useGetExceptionCountsQuery } from '../../redux/api/exceptions-api';

/** Counts the answered queries of all dates, as the tab's badge does. */
export function RepliesNotice({ onPress }: { onPress(): void }): ReactElement | null {
  const { t } = useTranslation('exceptions');
  const count = useGetExceptionCountsQuery({}).data?.answered;

  return count ? (
    <NoticeCard
      icon={MessageCircle}
      tone="info"
      title={t('replies.title', { count })}
      onPress={onPress}
    >
      <Typography variant="label">{t('replies.action', { count })}</Typography>
    </NoticeCard>
  ) : null;
}
