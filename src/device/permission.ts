/**
 * `requestable`: a request shows the system prompt. `blocked`: only system settings can grant it.
 * Android reveals `blocked` only in the result of a request; a status check gives `requestable`.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';
