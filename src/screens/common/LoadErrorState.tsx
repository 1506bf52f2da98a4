import type { ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { isConnectionError } from '../../services/api/app-error';
import { getErrorMessage } from '../../services/api/error-message';

interface LoadErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function LoadErrorState({ error, onRetry }: LoadErrorStateProps): ReactElement {
  return (
    <ErrorState
      message={getErrorMessage(error)}
      isOffline={isConnectionError(error)}
      onRetry={onRetry}
    />
  );
}
