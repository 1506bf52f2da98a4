import { setImmediate } from 'node:timers/promises';

import { cleanup } from '@testing-library/react-native';

import { type Runtime, startRuntime } from '../../src/redux/runtime';
import { signInWithTokens } from '../../src/redux/session/session-thunks';
import type { Profile } from '../../src/services/api/generated/types.gen';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { buildProfile } from './api-builders';
import type { TestData } from './test-routes';
import { createTestServer, type TestServer } from './test-server';

export interface TestRuntimeOptions extends Partial<TestData> {
  /** The user to sign in: by default a worker. Null leaves the device's session as it is. */
  profile?: Profile | null;
  device?: FakeDevice;
  /** When given, the `TestData` options are not used. */
  server?: TestServer;
}

export interface TestRuntime extends Runtime {
  device: FakeDevice;
  server: TestServer;
}

const activeRuntimes = new Set<Runtime>();

afterEach(() => {
  // Stopping dispatches actions, which must not reach mounted components.
  cleanup();
  activeRuntimes.forEach(runtime => runtime.stop());
});

/** Resolves when all in-memory requests have been answered. Works with real and fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Starts the app's store and services, with no user interface, on a fake device. */
export async function startTestRuntime({
  profile = buildProfile(),
  device = createFakeDevice(),
  server: existingServer,
  ...data
}: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const server = existingServer ?? createTestServer(data);
  const { store, stop } = await startRuntime(device, server.transport);
  const runtime = {
    store,
    device,
    server,
    stop() {
      activeRuntimes.delete(runtime);
      stop();
    },
  };
  activeRuntimes.add(runtime);
  if (profile) {
    server.data.profiles = [profile, ...server.data.profiles.filter(({ id }) => id !== profile.id)];
    await store.dispatch(signInWithTokens(server.issueTokens(profile.id)));
  }
  await flushPromises();
  return runtime;
}

export function restartTestRuntime({ device, server, stop }: TestRuntime): Promise<TestRuntime> {
  stop();
  return startTestRuntime({
    profile: null,
    device: createFakeDevice({ disk: device.disk }),
    server,
  });
}

export async function setAirplaneMode(
  { device, server }: Pick<TestRuntime, 'device' | 'server'>,
  isAirplaneMode: boolean,
): Promise<void> {
  server.setReachable(!isAirplaneMode);
  device.controls.setState({ isAirplaneMode });
  await flushPromises();
}
