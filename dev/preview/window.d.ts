import type { FakeDevice } from '../fakes/fake-device';

declare global {
  interface Window {
    /** Set in the phone's window, for the control panel and the end-to-end tests. */
    fakeDevice: FakeDevice;
  }
}
