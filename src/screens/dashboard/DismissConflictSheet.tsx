import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useDismissSeriesConflictMutation } from '../../redux/api/roster-api';
import { getErrorMessage } from '../../services/api/error-message';
import type { SeriesConflict } from '../../services/api/generated/types.gen';

interface DismissConflictSheetProps {
  conflict: SeriesConflict;
  onClose(): void;
}

/** Open while mounted. */
export function DismissConflictSheet({
  conflict,
  onClose,
}: DismissConflictSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDay } = useFormatters();
  const { showToast } = useToast();
  const [dismissConflict, { isLoading, error }] = useDismissSeriesConflictMutation();

  async function submitDismissal(): Promise<void> {
    const result = await dismissConflict(conflict.id);
    if (result.error === undefined) {
      onClose();
      showToast(t('conflicts.dismissed'), 'info');
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('conflicts.dismissTitle')}
      message={t('conflicts.dismissMessage', {
        client: conflict.client_name,
        date: formatDay(conflict.scheduled_start, 'long'),
      })}
      confirmLabel={t('conflicts.dismissConfirm')}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitDismissal}
      onClose={onClose}
    />
  );
}
