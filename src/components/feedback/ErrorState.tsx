import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  isOffline?: boolean;
  onRetry(): void;
}

export function ErrorState({
  title,
  message,
  isOffline = false,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t(isOffline ? 'states.offline' : 'states.loadFailed')}
      message={message}
      action={{
        label: t('actions.tryAgain'),
        icon: RotateCw,
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
