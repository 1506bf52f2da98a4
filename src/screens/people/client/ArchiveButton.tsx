import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/buttons/TextButton';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useUpdateClientMutation } from '../../../redux/api/clients-api';
import type { Client } from '../../../services/api/generated/types.gen';
import { DeactivationSheet } from '../editor/DeactivationSheet';

/** Archives an active client after a confirmation, or restores an archived one. */
export function ArchiveButton({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'client' });
  const showOutcome = useOutcomeToast();
  const [updateClient, { isLoading }] = useUpdateClientMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function setArchived(archived: boolean): Promise<Client> {
    return updateClient({ clientId: client.id, changes: { archived } }).unwrap();
  }

  return (
    <>
      {client.archived ? (
        <TextButton
          label={t('restore')}
          isDisabled={isLoading}
          onPress={() => showOutcome(setArchived(false), t('restored'))}
        />
      ) : (
        <TextButton label={t('archive')} color="danger" onPress={() => setIsConfirming(true)} />
      )}
      <DeactivationSheet
        isVisible={isConfirming}
        participant={{ client_id: client.id }}
        title={t('archiveTitle', { name: client.name })}
        message={t('archiveMessage')}
        confirmLabel={t('archiveConfirm')}
        successMessage={t('archived')}
        cancellationReason={t('archived')}
        onDeactivate={() => setArchived(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
