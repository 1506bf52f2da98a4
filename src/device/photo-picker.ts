export type PhotoResult =
  | { status: 'selected'; jpegBase64: string }
  | { status: 'cancelled' | 'permission_denied' | 'failed' };

export interface PhotoPicker {
  /** Returns a scaled-down JPEG. Leaves no copy in the camera roll or in temporary files. */
  takePhoto(): Promise<PhotoResult>;
}
