import './phone.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../../App';
import { createFakeDevice } from '../../fakes/fake-device';
import type { FakeDeviceState } from '../../fakes/fake-device-state';
import { openPhoneDisk } from '../phone-disk';
import { consumeLaunchUrl, convertToDeepLink } from '../preview-url';
import { installAirplaneMode } from './airplane-mode';
import { drawPhoto } from './draw-photo';
import { installFontScale } from './font-scale';
import { SystemOverlay } from './SystemOverlay';
import { createPromptingDeviceUnlock } from './unlock-prompt';

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

const FRESH_INSTALL_STATE: Partial<FakeDeviceState> = {
  locationPermission: 'requestable',
  notificationPermission: 'requestable',
  fixDelayMs: 400,
  areBannersEnabled: true,
};

export async function launchApp(): Promise<void> {
  const disk = openPhoneDisk();
  const launchUrl = consumeLaunchUrl();
  const device = createFakeDevice({
    apiUrl: import.meta.env.VITE_API_URL ?? 'http://localhost:8000',
    disk,
    state: disk.getKeys().length === 0 ? FRESH_INSTALL_STATE : {},
    initialUrl: launchUrl && convertToDeepLink(launchUrl),
    createJpegBase64: drawPhoto,
    onReportedError: error => window.reportError(error),
  });
  device.deviceUnlock = createPromptingDeviceUnlock(device);
  window.fakeDevice = device;
  window.addEventListener('storage', device.controls.reloadState);
  window.setInterval(device.notifier.showDueNotifications, NOTIFICATION_POLL_INTERVAL_MS);
  installAirplaneMode(device);
  installFontScale(device.controls);

  const overlayElement = document.body.appendChild(document.createElement('aside'));
  createRoot(overlayElement).render(<SystemOverlay device={device} />);

  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root')!).render(<App device={device} />);
}
