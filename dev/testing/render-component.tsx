import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '../../src/device/device';
import { DeviceContext } from '../../src/device/device-context';
import { i18n } from '../../src/i18n/i18n';
import { ReduceMotionContext } from '../../src/themes/motion';
import { createFakeDevice } from '../fakes/fake-device';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a component that needs the device, translations and insets, but no store. */
export function renderComponent(element: ReactElement, device: Device = createFakeDevice()) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <ReduceMotionContext value>{children}</ReduceMotionContext>
          </SafeAreaProvider>
        </I18nextProvider>
      </DeviceContext>
    );
  }

  return render(element, { wrapper: Providers });
}
