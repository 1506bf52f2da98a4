import ruleCases from '../../server/doorstep/visits/tests/rule_cases.json';
import { evaluateGeofence, isPoorAccuracy } from './geofence';

describe.each(ruleCases.geofence)('$name', ({ client, fix, ...expected }) => {
  it('gives the same geofence result as the server', () => {
    const result = evaluateGeofence(
      { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracy_m },
      { ...client, has_confirmed_location: true },
    );

    expect(result).toEqual({
      distanceM: expect.closeTo(expected.distance_m, 1),
      isWithinFence: expected.within_fence,
    });
  });

  it('classifies the accuracy as the server does', () => {
    expect(isPoorAccuracy(fix.accuracy_m)).toBe(expected.is_poor_accuracy);
  });
});

it('does not measure against unconfirmed coordinates', () => {
  const client = { lat: 0, lng: 0, geofence_m: 150, has_confirmed_location: false };

  expect(evaluateGeofence({ lat: 0, lng: 0, accuracyM: 5 }, client)).toBeNull();
});
