import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDevice } from '../../device/device-context';
import type { CameraFailure } from './usePhotoCapture';

interface CameraFailureSheetProps {
  failure: CameraFailure | null;
  onClose(): void;
}

export function CameraFailureSheet({ failure, onClose }: CameraFailureSheetProps): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { crashReporter, linkHandler } = useDevice();

  function openSystemSettings(): void {
    onClose();
    linkHandler.openSystemSettings().catch(error => crashReporter.reportError(error));
  }

  return (
    <>
      <ConfirmSheet
        isVisible={failure === 'permission_denied'}
        title={t('cameraDenied.title')}
        message={t('cameraDenied.message')}
        confirmLabel={t('common:actions.openPhoneSettings')}
        cancelLabel={t('common:actions.notNow')}
        onConfirm={openSystemSettings}
        onClose={onClose}
      />
      <BottomSheet
        isVisible={failure === 'failed'}
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        footer={<PillButton variant="secondary" label={t('common:actions.ok')} onPress={onClose} />}
        onClose={onClose}
      />
    </>
  );
}
