import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import type { LinkHandler } from '../link-handler';

function buildNavigationUrl(destination: Coordinates | string): string {
  const query =
    typeof destination === 'string'
      ? encodeURIComponent(destination)
      : `${destination.lat},${destination.lng}`;
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

export const nativeLinkHandler: LinkHandler = {
  getInitialUrl: () => Linking.getInitialURL(),

  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openUrl: url => Linking.openURL(url),

  openNavigationApp: destination => Linking.openURL(buildNavigationUrl(destination)),

  openSystemSettings: () => Linking.openSettings(),

  async shareUrl(url) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
