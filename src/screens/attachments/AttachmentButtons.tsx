import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { Grid } from '../../components/layout/Grid';
import { readPhotoDraft } from '../../redux/attachments/attachment-thunks';
import { useAppDispatch } from '../../redux/hooks';
import { CameraFailureSheet } from './CameraFailureSheet';
import { usePhotoCapture } from './usePhotoCapture';

interface AttachmentButtonsProps {
  jobId: string;
  canAddPhoto: boolean;
  canAddSignature: boolean;
}

export function AttachmentButtons({
  jobId,
  canAddPhoto,
  canAddSignature,
}: AttachmentButtonsProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isCapturing, failureSheetProps, capturePhoto } = usePhotoCapture(jobId, openReview);

  function openReview(): void {
    navigation.navigate('PhotoReview', undefined, { pop: true });
  }

  function addPhoto(): void {
    // A deep link can cover the review of a draft, which a new photo would overwrite.
    if (dispatch(readPhotoDraft())) {
      openReview();
    } else {
      capturePhoto();
    }
  }

  return (
    <>
      <Grid>
        {canAddPhoto && (
          <PillButton
            isCompact
            variant="secondary"
            icon={Camera}
            label={t('addPhoto')}
            isBusy={isCapturing}
            onPress={addPhoto}
          />
        )}
        {canAddSignature && (
          <PillButton
            isCompact
            variant="secondary"
            icon={Signature}
            label={t('signature.title')}
            onPress={() => navigation.navigate('Signature', { jobId })}
          />
        )}
      </Grid>
      <CameraFailureSheet {...failureSheetProps} />
    </>
  );
}
