import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

import { getLocationPermissionStatus, requestLocationAccess } from './location-permission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const permissions = jest.mocked(Permissions);
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = Permissions.PERMISSIONS.ANDROID;

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ])('maps fine %s and coarse %s to %s', async (fineStatus, coarseStatus, expected) => {
    (Permissions.requestMultiple as jest.Mock).mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: fineStatus,
      [ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(await requestLocationAccess()).toBe(expected);
  });

  it('requests fine and coarse location together', async () => {
    await requestLocationAccess();

    expect(permissions.requestMultiple).toHaveBeenLastCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', 'reduced', 'requestable'],
    ['blocked', 'reduced', 'blocked'],
    ['unavailable', 'reduced', 'blocked'],
  ] as const)('maps %s with %s accuracy to %s', async (status, accuracy, expected) => {
    permissions.check.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await getLocationPermissionStatus()).toBe(expected);
  });

  it('requests precise accuracy with the purpose key from Info.plist', async () => {
    await requestLocationAccess();

    expect(permissions.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'VisitVerification',
    });
  });

  it('stays approximate when the accuracy prompt cannot be shown', async () => {
    permissions.requestLocationAccuracy.mockRejectedValueOnce(new Error('Prompt declined'));

    expect(await requestLocationAccess()).toBe('approximate');
  });
});
