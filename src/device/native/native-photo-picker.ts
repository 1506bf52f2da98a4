import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';

import type { PhotoPicker, PhotoResult } from '../photo-picker';

const MAX_DIMENSION_PX = 1600;
const JPEG_QUALITY = 0.7;

function getTemporaryPaths({ path, filename }: Image): string[] {
  if (Platform.OS === 'ios' || !filename) {
    return [path];
  }
  // Android keeps the full-size original, named `filename`, beside the scaled copy at `path`.
  // ImagePicker.clean() removes neither.
  const directory = path.slice(0, path.lastIndexOf('/'));
  return [path, `${directory}/${filename}`];
}

function toFailureResult(error: unknown): PhotoResult {
  switch (error instanceof Error && 'code' in error ? error.code : null) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'permission_denied' };
    default:
      return { status: 'failed' };
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    try {
      const image = await ImagePicker.openCamera({
        mediaType: 'photo',
        includeBase64: true,
        compressImageMaxWidth: MAX_DIMENSION_PX,
        compressImageMaxHeight: MAX_DIMENSION_PX,
        compressImageQuality: JPEG_QUALITY,
      });
      // A failed deletion must not discard the photo.
      await Promise.allSettled(getTemporaryPaths(image).map(path => ImagePicker.cleanSingle(path)));
      return image.data ? { status: 'selected', jpegBase64: image.data } : { status: 'failed' };
    } catch (error) {
      return toFailureResult(error);
    }
  },
};
