import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useDevice } from '../../device/device-context';
import { type Runtime, startRuntime } from '../../redux/runtime';
import type { Transport } from '../../services/api/transport';
import { ThemeProvider } from '../../themes/ThemeProvider';
import { FailureScreen } from './FailureScreen';
import { StoreProviders } from './StoreProviders';

interface RuntimeProviderProps {
  transport: Transport;
  children: ReactNode;
}

/** Starts the store and the services behind the splash screen. */
export function RuntimeProvider({
  transport,
  children,
}: RuntimeProviderProps): ReactElement | null {
  const device = useDevice();
  const [outcome, setOutcome] = useState<Runtime | 'starting' | 'failed'>('starting');
  const [retryCount, setRetryCount] = useState(0);
  const isStarting = outcome === 'starting';

  useEffect(() => {
    let isCurrent = true;
    const pendingRuntime = startRuntime(device, transport).catch(error => {
      device.crashReporter.reportError(error);
      return null;
    });
    pendingRuntime.then(runtime => isCurrent && setOutcome(runtime ?? 'failed'));
    return () => {
      isCurrent = false;
      pendingRuntime.then(runtime => runtime?.stop());
    };
  }, [device, transport, retryCount]);

  useEffect(() => {
    if (!isStarting) {
      device.splashScreen.hideSplash();
    }
  }, [device, isStarting]);

  if (isStarting) {
    return null;
  }
  if (outcome === 'failed') {
    return (
      <ThemeProvider preference="system" isLarge={false}>
        <FailureScreen kind="startup" onRetry={() => setRetryCount(retryCount + 1)} />
      </ThemeProvider>
    );
  }
  return <StoreProviders store={outcome.store}>{children}</StoreProviders>;
}
