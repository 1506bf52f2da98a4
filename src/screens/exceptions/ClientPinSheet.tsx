import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { getSuggestedPin } from '../../domain/event-review';
import { useUpdateClientMutation } from '../../redux/api/clients-api';
import { getErrorMessage } from '../../services/api/error-message';
import { EventLocationCard } from '../common/EventLocationCard';
import type { ExceptionSheetProps } from './sheet-props';

export function ClientPinSheet({ event, onClose }: ExceptionSheetProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const { showToast } = useToast();
  const [updateClient, { isLoading, error }] = useUpdateClientMutation();

  async function movePin(): Promise<void> {
    const result = await updateClient({
      clientId: event.client_id,
      changes: { ...getSuggestedPin(event) },
    });
    if (result.error === undefined) {
      onClose();
      showToast(t('pin.success', { client: event.client_name }));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('pin.title')}
      message={t('pin.message', { client: event.client_name })}
      confirmLabel={t('pin.confirm')}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={movePin}
      onClose={onClose}
    >
      <EventLocationCard event={event} />
    </ConfirmSheet>
  );
}
