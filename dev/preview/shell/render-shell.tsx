import './shell.css';

import { createRef } from 'react';
import { createRoot } from 'react-dom/client';

import { createFakeControls } from '../../fakes/fake-controls';
import { openPhoneDisk } from '../phone-disk';
import { consumeLaunchUrl, convertToDeepLink } from '../preview-url';
import { ControlPanel } from './ControlPanel';

export function renderShell(): void {
  const frameRef = createRef<HTMLIFrameElement>();
  const frameUrl = consumeLaunchUrl() ?? window.location.href;
  // The panel and the phone share the device state through localStorage.
  const controls = createFakeControls(openPhoneDisk());
  window.addEventListener('storage', controls.reloadState);

  function openLink(url: string): void {
    frameRef.current?.contentWindow?.fakeDevice.linkHandler.receiveUrl(convertToDeepLink(url));
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  createRoot(document.getElementById('root')!).render(
    <main className="shell">
      <iframe ref={frameRef} src={frameUrl} title="Phone" />
      <ControlPanel controls={controls} onOpenLink={openLink} onRestart={restartApp} />
    </main>,
  );
}
