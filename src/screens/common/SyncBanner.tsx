import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../redux/hooks';
import {
  selectHasFailedAttempt,
  selectRejectedCount,
  selectUnsentCount,
} from '../../redux/outbox/outbox-selectors';

/** Reports a lost connection or unsent updates, and opens the Sync screen. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const unsentCount = useAppSelector(selectUnsentCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const hasFailedAttempt = useAppSelector(selectHasFailedAttempt);
  const openSync = (): void => navigation.navigate('Sync');

  if (rejectedCount > 0) {
    const message = t(isOffline ? 'banner.offlineRejected' : 'banner.rejected', {
      count: rejectedCount,
    });
    return <Banner tone="danger" icon={CircleAlert} message={message} onPress={openSync} />;
  }
  if (isOffline) {
    return <Banner message={t('banner.offline', { count: unsentCount })} onPress={openSync} />;
  }
  // An update on its first attempt shows no banner, which would flash after every tap.
  if (hasFailedAttempt) {
    return (
      <Banner
        icon={Clock}
        message={t('banner.pending', { count: unsentCount })}
        onPress={openSync}
      />
    );
  }
  return null;
}
