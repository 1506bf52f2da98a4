import { MINUTE_MS } from './time';

/** For this long after a sign-in by link, the server accepts a new password without the old one. */
const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE_MS;

export function isCurrentPasswordRequired(
  hasPassword: boolean,
  magicLinkSignedInAt: string | undefined,
  nowMs: number,
): boolean {
  const isInResetWindow =
    magicLinkSignedInAt !== undefined &&
    nowMs - Date.parse(magicLinkSignedInAt) < PASSWORD_RESET_WINDOW_MS;
  return hasPassword && !isInResetWindow;
}
