import { useState } from 'react';

import { useModalReservation } from '../../components/sheets/useModalPresentation';
import { useDevice } from '../../device/device-context';
import type { PhotoDraft } from '../../domain/attachments';
import { savePhotoDraft } from '../../redux/attachments/attachment-thunks';
import { useAppDispatch } from '../../redux/hooks';

export type CameraFailure = 'permission_denied' | 'failed';

interface PhotoCapture {
  isCapturing: boolean;
  /** Props for CameraFailureSheet. */
  failureSheetProps: { failure: CameraFailure | null; onClose(): void };
  capturePhoto(): Promise<void>;
}

/** Opens the camera, and stores its photo as the draft before it calls `onCapture`. */
export function usePhotoCapture(
  jobId: string,
  onCapture: (draft: PhotoDraft) => void,
): PhotoCapture {
  const dispatch = useAppDispatch();
  const { photoPicker } = useDevice();
  const [isCapturing, setIsCapturing] = useState(false);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  useModalReservation(isCapturing);

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    const result = await photoPicker.takePhoto();
    setIsCapturing(false);
    if (result.status === 'selected') {
      onCapture(dispatch(savePhotoDraft(jobId, result.jpegBase64)));
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  }

  return {
    isCapturing,
    failureSheetProps: { failure, onClose: () => setFailure(null) },
    capturePhoto,
  };
}
