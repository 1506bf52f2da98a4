import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import type { Device } from '../../src/device/device';
import { ReduceMotionContext } from '../../src/themes/motion';
import { createFakeDevice } from '../fakes/fake-device';
import { TestProviders } from './TestProviders';

/** Renders a component that needs the device, translations and insets, but no store. */
export function renderComponent(element: ReactElement, device: Device = createFakeDevice()) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <TestProviders device={device}>
        <ReduceMotionContext value>{children}</ReduceMotionContext>
      </TestProviders>
    );
  }

  return render(element, { wrapper: Providers });
}
