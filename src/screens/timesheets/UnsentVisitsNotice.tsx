import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { Typography } from '../../components/texts/Typography';
import { useAppSelector } from '../../redux/hooks';
import { selectOutboxItems } from '../../redux/outbox/outbox-selectors';

/** The server calculates the hours, so they omit the events that are still in the outbox. */
export function UnsentVisitsNotice(): ReactNode {
  const { t } = useTranslation('timesheets');
  const items = useAppSelector(selectOutboxItems);
  const count = new Set(items.flatMap(item => (item.table === 'events' ? item.job_id : []))).size;

  return (
    count > 0 && (
      <NoticeCard icon={Clock} title={t('unsent.title', { count })}>
        <Typography variant="label">{t('unsent.message', { count })}</Typography>
      </NoticeCard>
    )
  );
}
