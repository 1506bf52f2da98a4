import type { KeyValueStore } from '../../src/device/encrypted-storage';
import type { Unsubscribe } from '../../src/device/subscription';
import { DEFAULT_DEVICE_STATE, type FakeDeviceState } from './fake-device-state';
import { createListenerSet } from './listener-set';

export const DEVICE_STATE_KEY = 'device-state';

export interface FakeControls {
  getState(): FakeDeviceState;
  setState(changes: Partial<FakeDeviceState>): void;
  /** Reads the state from the disk again, after another window has written it. */
  reloadState(): void;
  addStateListener(listener: (state: FakeDeviceState) => void): Unsubscribe;
  addFieldListener<Key extends keyof FakeDeviceState>(
    key: Key,
    listener: (value: FakeDeviceState[Key]) => void,
  ): Unsubscribe;
}

export function createFakeControls(disk: KeyValueStore): FakeControls {
  const { addListener, notifyListeners } = createListenerSet<FakeDeviceState>();
  const readState = (): FakeDeviceState => ({
    ...DEFAULT_DEVICE_STATE,
    ...JSON.parse(disk.getItem(DEVICE_STATE_KEY) ?? '{}'),
  });
  let state = readState();

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      disk.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
      notifyListeners(state);
    },
    reloadState() {
      state = readState();
      notifyListeners(state);
    },
    addStateListener: addListener,
    addFieldListener(key, listener) {
      let previousValue = state[key];
      return addListener(() => {
        if (state[key] !== previousValue) {
          previousValue = state[key];
          listener(state[key]);
        }
      });
    },
  };
}
