import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Typography } from '../../components/texts/Typography';
import type { PhotoDraft } from '../../domain/attachments';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { recordPhotoDraft, removePhotoDraft } from '../../redux/attachments/attachment-thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectJob } from '../../redux/jobs/job-selectors';
import { getErrorMessage } from '../../services/api/error-message';
import { AttachmentImage } from './AttachmentImage';
import { CameraFailureSheet } from './CameraFailureSheet';
import { toJpegSource } from './useAttachmentSource';
import { usePhotoCapture } from './usePhotoCapture';
import { ZoomableView } from './ZoomableView';

const MIN_BUTTON_WIDTH = 100;

interface PhotoReviewProps {
  draft: PhotoDraft;
  onRetake(draft: PhotoDraft): void;
}

export function PhotoReview({ draft, onRetake }: PhotoReviewProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeWithToast = useCloseWithToast();
  const clientName = useAppSelector(state => selectJob(state, draft.job_id)?.client.name);
  const source = useMemo(() => toJpegSource(draft.content_base64), [draft]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { discardSheetProps, allowRemoval } = useDiscardGuard(true);
  const { isCapturing, failureSheetProps, capturePhoto } = usePhotoCapture(draft.job_id, onRetake);

  function recordPhoto(): void {
    try {
      dispatch(recordPhotoDraft());
      allowRemoval();
      closeWithToast(t('review.added'));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function discardPhoto(): void {
    dispatch(removePhotoDraft());
    discardSheetProps.onConfirm();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('review.title')} subtitle={clientName} />}
      footer={
        <>
          {errorMessage === undefined ? (
            <Typography variant="label" color="textSecondary" align="center">
              {t('review.hint')}
            </Typography>
          ) : (
            <ErrorNotice message={errorMessage} />
          )}
          <PillButton label={t('review.add')} isDisabled={isCapturing} onPress={recordPhoto} />
          <Grid minCellWidth={MIN_BUTTON_WIDTH}>
            <TextButton
              icon={Camera}
              color="text"
              label={t('review.retake')}
              isDisabled={isCapturing}
              onPress={capturePhoto}
            />
            <TextButton
              color="danger"
              label={t('review.discard')}
              onPress={() => navigation.goBack()}
            />
          </Grid>
        </>
      }
    >
      <ZoomableView label={t('review.imageLabel')}>
        <AttachmentImage kind="photo" source={source} />
      </ZoomableView>
      <CameraFailureSheet {...failureSheetProps} />
      <ConfirmSheet
        {...discardSheetProps}
        isDestructive
        title={t('discardPhoto.title')}
        message={t('discardPhoto.message')}
        confirmLabel={t('discardPhoto.confirm')}
        cancelLabel={t('discardPhoto.cancel')}
        onConfirm={discardPhoto}
      />
    </Screen>
  );
}
