import type { LocationProvider, LocationResult } from '../../src/device/location-provider';
import { isPermissionDenied } from '../../src/domain/location-outcome';
import { waitForDelay } from '../../src/services/concurrency/delay';
import type { FakeControls } from './fake-controls';
import type { FakeDeviceState } from './fake-device-state';
import { offsetCoordinates } from './offset-coordinates';

function buildLocationResult(state: FakeDeviceState): LocationResult {
  if (isPermissionDenied(state.locationPermission)) {
    return { status: 'permission_denied' };
  }
  if (state.fixFailure !== null) {
    return { status: state.fixFailure };
  }
  return {
    status: 'located',
    fix: {
      ...offsetCoordinates(state.fixOrigin ?? state.mapClientCoordinates, state.fixDistanceM),
      accuracyM: state.fixAccuracyM,
      timestampMs: Date.now() - state.fixAgeMs,
      isMocked: state.isFixMocked,
    },
  };
}

export function createFakeLocationProvider(controls: FakeControls): LocationProvider {
  return {
    getPermissionStatus: async () => controls.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, locationPromptResult } = controls.getState();
      if (locationPermission === 'requestable' || locationPermission === 'approximate') {
        controls.setState({ locationPermission: locationPromptResult });
      }
      return controls.getState().locationPermission;
    },
    async getCurrentFix({ timeoutMs }) {
      const { fixDelayMs } = controls.getState();
      if (fixDelayMs > 0) {
        await waitForDelay(Math.min(fixDelayMs, timeoutMs));
      }
      return fixDelayMs > timeoutMs
        ? { status: 'timeout' }
        : buildLocationResult(controls.getState());
    },
  };
}
