import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { flushUpdates } from './render-with-store';
import { startTestRuntime, type TestRuntime, type TestRuntimeOptions } from './test-runtime';
import { TEST_WINDOW_METRICS } from './TestProviders';

/** Signs `options.profile` in on the device, then launches the whole app on it. */
export async function renderApp(
  options?: TestRuntimeOptions,
): Promise<Pick<TestRuntime, 'device' | 'server'>> {
  const { device, server, stop } = await startTestRuntime(options);
  stop();
  render(<App device={device} transport={server.transport} />);
  // SafeAreaProvider renders its children once the native view has reported the insets.
  const safeAreaView = screen.root.find(node => node.props.onInsetsChange !== undefined);
  fireEvent(safeAreaView, 'insetsChange', { nativeEvent: TEST_WINDOW_METRICS });
  await flushUpdates();
  return { device, server };
}
