import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { StoreProviders } from '../../src/screens/startup/StoreProviders';
import type { ScreenProps, StackParams } from '../../src/types/navigation';
import {
  flushPromises,
  startTestRuntime,
  type TestRuntime,
  type TestRuntimeOptions,
} from './test-runtime';
import { TestProviders } from './TestProviders';

/** Redux Toolkit defers RTK Query's notifications to an animation frame, a 0 ms timeout here. */
async function flushStoreUpdates(): Promise<void> {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(0);
}

/** Runs `action`, then waits until the requests and renders that it caused have finished. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushStoreUpdates();
  });
  // Effects of the first pass can send requests of their own.
  await act(flushStoreUpdates);
}

function createWrapper({ device, store }: TestRuntime) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <TestProviders device={device}>
        <StoreProviders store={store}>
          <NavigationContainer>{children}</NavigationContainer>
        </StoreProviders>
      </TestProviders>
    );
  };
}

export async function renderWithStore(
  element: ReactElement,
  options?: TestRuntimeOptions,
): Promise<TestRuntime> {
  const runtime = await startTestRuntime(options);
  render(element, { wrapper: createWrapper(runtime) });
  await flushUpdates();
  return runtime;
}

/** Renders one screen as the only route. Use `renderApp` to follow navigation to another. */
export function renderScreen<Name extends keyof StackParams>(
  name: Name,
  Screen: ComponentType<ScreenProps<Name>>,
  params: StackParams[Name],
  options?: TestRuntimeOptions,
): Promise<TestRuntime> {
  const Stack = createNativeStackNavigator();
  return renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={Screen as ComponentType} initialParams={params} />
    </Stack.Navigator>,
    options,
  );
}

export async function renderHookWithStore<Result>(
  useHook: () => Result,
  options?: TestRuntimeOptions,
) {
  const runtime = await startTestRuntime(options);
  const { result, unmount } = renderHook(useHook, { wrapper: createWrapper(runtime) });
  await flushUpdates();
  return { ...runtime, result, unmount };
}
