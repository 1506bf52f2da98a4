import { createRoot } from 'react-dom/client';

import type { DeviceUnlock, UnlockResult } from '../../../src/device/device-unlock';
import type { FakeDevice } from '../../fakes/fake-device';

/** Asks for the result in a dialog. The app is `inactive` meanwhile, as under a system prompt. */
export function createPromptingDeviceUnlock({ controls, deviceUnlock }: FakeDevice): DeviceUnlock {
  return {
    isAvailable: deviceUnlock.isAvailable,
    async requestUnlock({ message, cancelLabel }) {
      if (!(await deviceUnlock.isAvailable())) {
        return 'unavailable';
      }
      const element = document.body.appendChild(document.createElement('aside'));
      const root = createRoot(element);
      controls.setState({ lifecycleState: 'inactive' });
      const labels: [UnlockResult, string][] = [
        ['unlocked', 'Fingerprint matches'],
        ['failed', 'No match'],
        ['cancelled', cancelLabel],
      ];
      const selectedResult = await new Promise<UnlockResult>(resolve => {
        root.render(
          <div className="unlock-prompt">
            <p>{message}</p>
            {labels.map(([result, label]) => (
              <button key={result} data-testid={`unlock-${result}`} onClick={() => resolve(result)}>
                {label}
              </button>
            ))}
          </div>,
        );
      });
      root.unmount();
      element.remove();
      controls.setState({ lifecycleState: 'active' });
      return selectedResult;
    },
  };
}
