import type { PhotoPicker } from '../../src/device/photo-picker';
import type { FakeControls } from './fake-controls';

/** A grey JPEG of 8 by 8 pixels. */
export const GREY_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export function createFakePhotoPicker(
  controls: FakeControls,
  createJpegBase64: () => string = () => GREY_JPEG_BASE64,
): PhotoPicker {
  return {
    async takePhoto() {
      const status = controls.getState().photoStatus;
      return status === 'selected' ? { status, jpegBase64: createJpegBase64() } : { status };
    },
  };
}
