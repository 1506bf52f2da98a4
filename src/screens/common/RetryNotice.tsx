import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { Typography } from '../../components/texts/Typography';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSynchronize } from '../../hooks/useSynchronize';

/** Reports a part of a screen that failed to load. While offline, the banner says so. */
export function RetryNotice({ title }: { title: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const synchronizeData = useSynchronize();

  return isOffline ? null : (
    <NoticeCard icon={RefreshCw} tone="warning" title={title} onPress={synchronizeData}>
      <Typography variant="label">{t('actions.tryAgain')}</Typography>
    </NoticeCard>
  );
}
