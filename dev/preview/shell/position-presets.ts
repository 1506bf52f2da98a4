import type { FakeDeviceState } from '../../fakes/fake-device-state';

export const POSITION_PRESETS = {
  'At the client': { locationPermission: 'granted', fixDistanceM: 40, fixAccuracyM: 8 },
  '900 m away': { locationPermission: 'granted', fixDistanceM: 900, fixAccuracyM: 12 },
  'Poor accuracy': { locationPermission: 'granted', fixDistanceM: 120, fixAccuracyM: 350 },
  Denied: { locationPermission: 'blocked' },
} satisfies Record<string, Partial<FakeDeviceState>>;

export function isPresetSelected(
  preset: Partial<FakeDeviceState>,
  state: FakeDeviceState,
): boolean {
  return state.locationPermission === 'blocked'
    ? preset.locationPermission === 'blocked'
    : preset.fixDistanceM === state.fixDistanceM;
}
