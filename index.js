import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native/native-device';

// Created at module scope: it registers notifee's background event handler, which Android calls
// in a headless task where no component mounts.
const device = createNativeDevice();

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
