const MIN_SHELL_WIDTH = 720;

// A wide window shows the shell, which loads this page again in a phone-sized iframe.
if (window.innerWidth >= MIN_SHELL_WIDTH) {
  const { renderShell } = await import('./shell/render-shell');
  renderShell();
} else {
  const { launchApp } = await import('./phone/launch-app');
  await launchApp();
}

export {};
