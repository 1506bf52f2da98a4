import type { LinkHandler } from '../../src/device/link-handler';
import type { FakeControls } from './fake-controls';
import { createListenerSet } from './listener-set';

export interface FakeLinkHandler extends LinkHandler {
  /** Delivers a deep link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinkHandler(
  controls: FakeControls,
  initialUrl: string | null,
): FakeLinkHandler {
  const urlListeners = createListenerSet<string>();

  async function openUrl(url: string): Promise<void> {
    const { canOpenUrls, openedUrls } = controls.getState();
    if (!canOpenUrls) {
      throw new Error(`Cannot open "${url}": canOpenUrls is false.`);
    }
    controls.setState({ openedUrls: [...openedUrls, url] });
  }

  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener: urlListeners.addListener,
    receiveUrl: urlListeners.notifyListeners,
    openUrl,
    openNavigationApp: destination =>
      openUrl(
        typeof destination === 'string'
          ? `geo:0,0?q=${encodeURIComponent(destination)}`
          : `geo:${destination.lat},${destination.lng}`,
      ),
    openSystemSettings: () => openUrl('app-settings:'),
    async shareUrl(url) {
      controls.setState({ sharedUrls: [...controls.getState().sharedUrls, url] });
    },
  };
}
