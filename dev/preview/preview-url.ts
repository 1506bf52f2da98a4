const PHONE_PARAMETER = 'phone';

/** Each phone number has storage of its own, so that two tabs can hold different accounts. */
export function getPhoneNumber(): number {
  return Number(new URLSearchParams(window.location.search).get(PHONE_PARAMETER)) || 1;
}

export function buildPhonePath(phoneNumber: number): string {
  return phoneNumber === 1 ? '/' : `/?${PHONE_PARAMETER}=${phoneNumber}`;
}

/** Maps `http://host/magic-link?code=1` to `doorstep://magic-link?code=1`. */
export function convertToDeepLink(url: string): string {
  return url.replace(/^https?:\/\/[^/]+\//, 'doorstep://');
}

/** Returns the link in the address bar and removes it, so that a reload does not repeat it. */
export function consumeLaunchUrl(): string | null {
  const { href, pathname } = window.location;
  window.history.replaceState(null, '', buildPhonePath(getPhoneNumber()));
  return pathname === '/' ? null : href;
}
