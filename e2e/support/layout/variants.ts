import { profileSettingsChanged } from '../../../src/redux/preferences/preferences-slice';
import type { Phone } from '../phone';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'dark' | 'light';
  isLarge: boolean;
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  name: 'dark-390',
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  isLarge: false,
  fontScale: 1,
};

const SMALL_VARIANT = { ...DEFAULT_VARIANT, viewport: { width: 320, height: 568 } };

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'light-390', colorScheme: 'light' },
  { ...DEFAULT_VARIANT, name: 'large-390', isLarge: true },
  { ...DEFAULT_VARIANT, name: 'double-font-390', colorScheme: 'light', fontScale: 2 },
  { ...SMALL_VARIANT, name: 'dark-320' },
  { ...SMALL_VARIANT, name: 'light-320', colorScheme: 'light' },
  { ...SMALL_VARIANT, name: 'large-320', isLarge: true },
];

/** Runs in the page. Resolves after three frames with no DOM change, or after 60 frames. */
async function waitForStableLayout(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  for (let frameCount = 0; frameCount < 60 && stableFrameCount <= 3; frameCount++) {
    // The fake clock replaces requestAnimationFrame. A ResizeObserver reports on a real frame.
    await new Promise(resolve => {
      new ResizeObserver((_, frameObserver) => resolve(frameObserver.disconnect())).observe(
        document.body,
      );
    });
    await new Promise(resolve => window.setTimeout(resolve));
    stableFrameCount++;
  }
  observer.disconnect();
}

export async function applyVariant(phone: Phone, variant: Variant): Promise<void> {
  const { page } = phone;
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // A media query that a render reads before the next frame fires no change event.
  await page.evaluate(waitForStableLayout);
  await page.setViewportSize(variant.viewport);
  await phone.setDeviceState({ fontScale: variant.fontScale });
  await page.evaluate(
    action => window.appStore.dispatch(action),
    profileSettingsChanged({ large_ui: variant.isLarge }),
  );
  await page.evaluate(waitForStableLayout);
}
