import type { Job } from '../../src/services/api/generated/types.gen';
import { createFakeDevice } from '../fakes/fake-device';
import type { FakeDeviceState } from '../fakes/fake-device-state';
import { advanceClock } from './advance-clock';
import { pressControl } from './press-control';
import { renderApp } from './render-app';
import { flushUpdates } from './render-with-store';
import { getTimeMs } from './visit-builders';

/** Starts fake timers at `clockTime`, and launches the whole app for the worker of `jobs`. */
export async function launchApp(
  clockTime: string,
  jobs: Job[],
  state: Partial<FakeDeviceState> = {},
) {
  jest.useFakeTimers({ now: getTimeMs(clockTime) });
  const { device, server } = await renderApp({
    jobs,
    device: createFakeDevice({ state: { hasMap: false, ...state } }),
  });
  return {
    server,
    controls: device.controls,
    getEvents: () => server.getRequests('POST /events').map(({ body }) => body),
    publishJobs(newJobs: Job[]) {
      server.data.jobs = newJobs;
      const jobIds = newJobs.map(({ id }) => id);
      return flushUpdates(() => server.publishChange('job', jobIds));
    },
  };
}

export async function openCompletion() {
  await pressControl('Check out');
  await advanceClock(1000);
}
