import ReactNativeBiometrics from 'react-native-biometrics';

import type { DeviceUnlock } from '../device-unlock';

// On Android 10 and earlier, allowDeviceCredentials depends on the patch in patches/.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

async function isAvailable(): Promise<boolean> {
  const { available } = await biometrics.isSensorAvailable();
  return available;
}

export const nativeDeviceUnlock: DeviceUnlock = {
  isAvailable,

  async requestUnlock({ message, cancelLabel }) {
    try {
      if (!(await isAvailable())) {
        return 'unavailable';
      }
      const { success } = await biometrics.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'unlocked' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
