import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { type AppError, isConnectionError } from '../../services/api/app-error';
import { getErrorMessage } from '../../services/api/error-message';

interface MagicLinkFailureProps {
  error: AppError;
  onRetry(): void;
  onNewLinkRequest(): void;
}

export function MagicLinkFailure({
  error,
  onRetry,
  onNewLinkRequest,
}: MagicLinkFailureProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'linkVerify' });
  // The link's code is the request's only field.
  const errorCode = error.code === 'validation_error' ? 'magic_link_invalid' : error.code;

  switch (errorCode) {
    case 'magic_link_expired':
    case 'magic_link_used':
    case 'magic_link_invalid':
      return (
        <EmptyState
          {...t(`failures.${errorCode}`, { returnObjects: true })}
          icon={errorCode === 'magic_link_expired' ? Hourglass : Link2Off}
          tone="warning"
          action={{ icon: Mail, label: t('requestLink'), onPress: onNewLinkRequest }}
        />
      );
    case 'account_disabled':
      return (
        <EmptyState
          {...t('failures.account_disabled', { returnObjects: true })}
          icon={UserX}
          tone="danger"
        />
      );
    default:
      return (
        <ErrorState
          title={t('errorTitle')}
          message={getErrorMessage(error)}
          isOffline={isConnectionError(error)}
          onRetry={onRetry}
        />
      );
  }
}
