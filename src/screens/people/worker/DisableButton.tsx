import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/buttons/TextButton';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useProfile } from '../../../hooks/useProfile';
import { useUpdateWorkerMutation } from '../../../redux/api/workers-api';
import type { Worker } from '../../../services/api/generated/types.gen';
import { DeactivationSheet } from '../editor/DeactivationSheet';

/** Disables an active account after a confirmation, or re-enables a disabled one. */
export function DisableButton({ worker }: { worker: Worker }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'worker' });
  const showOutcome = useOutcomeToast();
  const isOwnAccount = useProfile().id === worker.id;
  const [updateWorker, { isLoading }] = useUpdateWorkerMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function setActive(active: boolean): Promise<Worker> {
    return updateWorker({ workerId: worker.id, changes: { active } }).unwrap();
  }

  return (
    <>
      {worker.active ? (
        <TextButton label={t('disable')} color="danger" onPress={() => setIsConfirming(true)} />
      ) : (
        <TextButton
          label={t('enable')}
          isDisabled={isLoading}
          onPress={() => showOutcome(setActive(true), t('enabled'))}
        />
      )}
      <DeactivationSheet
        isVisible={isConfirming}
        participant={{ worker_id: worker.id }}
        title={t('disableTitle', { name: worker.display_name })}
        message={t(isOwnAccount ? 'disableOwnMessage' : 'disableMessage')}
        confirmLabel={t('disableConfirm')}
        successMessage={t('disabled')}
        // A coordinator who disables their own account cannot send the second request.
        cancellationReason={isOwnAccount ? undefined : t('cancellationReason')}
        onDeactivate={() => setActive(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
