import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from './src/device/device';
import { DeviceContext } from './src/device/device-context';
import { i18n } from './src/i18n/i18n';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RuntimeProvider } from './src/screens/startup/RuntimeProvider';
import { networkTransport, type Transport } from './src/services/api/transport';

interface AppProps {
  device: Device;
  transport?: Transport;
}

export function App({ device, transport = networkTransport }: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <RuntimeProvider transport={transport}>
              <NavigationRoot />
            </RuntimeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DeviceContext>
  );
}
