import { Linking, Platform, Share } from 'react-native';

import { nativeLinkHandler } from './native-link-handler';

it.each([
  ['android', { lat: -37.77, lng: 0 }, 'geo:0,0?q=-37.77,0'],
  ['android', '4/12 A & B St', 'geo:0,0?q=4%2F12%20A%20%26%20B%20St'],
  ['ios', { lat: -37.77, lng: 145 }, 'https://maps.apple.com/?daddr=-37.77,145'],
  ['ios', 'Unit #4', 'https://maps.apple.com/?daddr=Unit%20%234'],
] as const)('opens navigation on %s to %j', async (platform, destination, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeLinkHandler.openNavigationApp(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeLinkHandler.openUrl('tel:0400000000')).rejects.toThrow('No Activity found');
});

it.each([
  ['android', 'message'],
  ['ios', 'url'],
] as const)('shares a URL on %s in the %s field', async (platform, field) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeLinkHandler.shareUrl('https://example.org/export');

  expect(Share.share).toHaveBeenLastCalledWith({ [field]: 'https://example.org/export' });
});
