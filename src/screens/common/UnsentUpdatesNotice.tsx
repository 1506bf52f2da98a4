import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentCount } from '../../redux/outbox/outbox-selectors';

/** Warns, before a sign-out, that the outbox is not empty. */
export function UnsentUpdatesNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const profile = useProfile();
  const count = useAppSelector(selectUnsentCount);

  return count > 0 ? (
    <NoticeCard
      isAlert
      tone="warning"
      icon={Clock}
      title={t('unsentNotice.title', { count })}
      message={t('unsentNotice.message', { count, name: profile.display_name })}
    />
  ) : null;
}
