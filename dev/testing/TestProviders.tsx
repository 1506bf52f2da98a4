import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '../../src/device/device';
import { DeviceContext } from '../../src/device/device-context';
import { i18n } from '../../src/i18n/i18n';

export const TEST_WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Provides the device, translations and insets. */
export function TestProviders({ device, children }: { device: Device; children: ReactNode }) {
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={TEST_WINDOW_METRICS}>{children}</SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
