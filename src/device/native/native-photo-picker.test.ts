import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import { nativePhotoPicker } from './native-photo-picker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(async () => ({
    path: 'file:///Pictures/scaled.jpg',
    filename: 'original.jpg',
    data: 'anBlZw==',
  })),
  cleanSingle: jest.fn(),
}));

const { openCamera, cleanSingle } = jest.mocked(ImagePicker);

beforeEach(() => jest.clearAllMocks());

it('requests a scaled photo as base64', async () => {
  await nativePhotoPicker.takePhoto();

  expect(openCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      includeBase64: true,
      compressImageMaxWidth: 1600,
    }),
  );
});

it.each([
  ['ios', ['file:///Pictures/scaled.jpg']],
  ['android', ['file:///Pictures/scaled.jpg', 'file:///Pictures/original.jpg']],
] as const)('deletes the temporary files on %s', async (platform, expectedPaths) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativePhotoPicker.takePhoto();

  expect(cleanSingle.mock.calls.flat()).toEqual(expectedPaths);
});

it('returns the photo when a deletion fails', async () => {
  cleanSingle.mockRejectedValueOnce(new Error('File does not exist'));

  expect(await nativePhotoPicker.takePhoto()).toEqual({
    status: 'selected',
    jpegBase64: 'anBlZw==',
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'permission_denied'],
  ['E_NO_LIBRARY_PERMISSION', 'permission_denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'failed'],
])('maps error %s to %s', async (code, status) => {
  openCamera.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

  expect(await nativePhotoPicker.takePhoto()).toEqual({ status });
});
