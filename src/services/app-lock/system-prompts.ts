import type { Device } from '../../device/device';

export interface SystemPromptTracker {
  /** The given device, with each call that can open a system prompt counted while it is pending. */
  device: Device;
  isPromptOpen(): boolean;
}

/**
 * Android reports `background` under the camera and under permission, location and PIN prompts.
 * The app lock uses this tracker to distinguish those from the user leaving the app.
 */
export function trackSystemPrompts(device: Device): SystemPromptTracker {
  const { deviceUnlock, locationProvider, notifier, photoPicker } = device;
  let openPromptCount = 0;

  async function trackPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
    openPromptCount++;
    try {
      return await openPrompt();
    } finally {
      openPromptCount--;
    }
  }

  return {
    isPromptOpen: () => openPromptCount > 0,
    device: {
      ...device,
      deviceUnlock: {
        ...deviceUnlock,
        requestUnlock: prompt => trackPrompt(() => deviceUnlock.requestUnlock(prompt)),
      },
      locationProvider: {
        ...locationProvider,
        requestPermission: () => trackPrompt(() => locationProvider.requestPermission()),
        getCurrentFix: options =>
          options.allowSystemDialog
            ? trackPrompt(() => locationProvider.getCurrentFix(options))
            : locationProvider.getCurrentFix(options),
      },
      notifier: {
        ...notifier,
        requestPermission: () => trackPrompt(() => notifier.requestPermission()),
      },
      photoPicker: { takePhoto: () => trackPrompt(() => photoPicker.takePhoto()) },
    },
  };
}
