export type UnlockResult = 'unlocked' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceUnlock {
  /** False when the device has no passcode or biometric enrolment. */
  isAvailable(): Promise<boolean>;
  requestUnlock(prompt: { message: string; cancelLabel: string }): Promise<UnlockResult>;
}
