import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { useToast } from '../../components/feedback/toast-context';
import { useAcceptExceptionsMutation } from '../../redux/api/exceptions-api';
import { getErrorMessage } from '../../services/api/error-message';
import { MAX_SELECTED_COUNT } from './useEventSelection';

interface BulkAcceptButtonProps {
  eventIds: string[];
  /** `skippedIds` are the events that need a correction first. */
  onAccepted(skippedIds: string[]): void;
}

export function BulkAcceptButton({ eventIds, onAccepted }: BulkAcceptButtonProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const { showToast } = useToast();
  const [acceptExceptions, { isLoading }] = useAcceptExceptionsMutation();
  const isOverLimit = eventIds.length > MAX_SELECTED_COUNT;

  async function acceptEvents(): Promise<void> {
    const { data, error } = await acceptExceptions(eventIds);
    if (data === undefined) {
      showToast(getErrorMessage(error), 'danger');
      return;
    }
    if (data.accepted_ids.length > 0) {
      showToast(t('selection.success', { count: data.accepted_ids.length }));
    }
    onAccepted(data.skipped_ids);
  }

  return (
    <PillButton
      label={t('selection.accept', { count: eventIds.length })}
      isBusy={isLoading}
      isDisabled={eventIds.length === 0 || isOverLimit}
      disabledReason={
        isOverLimit ? t('selection.limit', { limit: MAX_SELECTED_COUNT }) : t('selection.hint')
      }
      onPress={acceptEvents}
    />
  );
}
