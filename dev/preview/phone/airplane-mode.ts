import type { FakeDevice } from '../../fakes/fake-device';

/**
 * Fails the app's HTTP requests and WebSockets while `isAirplaneMode` is set. These two classes
 * are the whole network interface of React Native, whose `fetch` is built on XMLHttpRequest.
 */
export function installAirplaneMode({ controls, buildConfig }: FakeDevice): void {
  const apiHost = new URL(buildConfig.apiUrl).host;

  function closeOnAirplaneMode(connection: EventTarget, endEvent: string, close: () => void): void {
    connection.addEventListener(endEvent, controls.addFieldListener('isAirplaneMode', close));
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: Document | XMLHttpRequestBodyInit | null): void {
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (controls.getState().isAirplaneMode) {
        queueMicrotask(failRequest);
        return;
      }
      closeOnAirplaneMode(this, 'loadend', failRequest);
      super.send(body);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Vite's hot reload socket stays connected.
      if (new URL(url).host !== apiHost) {
        return;
      }
      if (controls.getState().isAirplaneMode) {
        // Closing before the handshake fails the connection: `error`, then `close` with code 1006.
        this.close();
      } else {
        closeOnAirplaneMode(this, 'close', () => this.close());
      }
    }
  };
}
