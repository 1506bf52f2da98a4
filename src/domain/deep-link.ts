export type DeepLink =
  | { kind: 'magic_link'; code: string }
  | { kind: 'job'; jobId: string }
  | { kind: 'conversation'; workerId: string }
  | { kind: 'messages' | 'home' };

// React Native's URL class parses only http and https. In the app's scheme the path has no host.
const URL_PATTERN = /^(?:doorstep:\/\/|https?:\/\/[^/]+\/)([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/;
const CODE_PATTERN = /(?:^|&)code=([\w-]+)/;
const JOB_PATTERN = /^jobs\/([0-9a-f-]{36})$/;
const CONVERSATION_PATTERN = /^conversation\/([0-9a-f-]{36})$/;

/** Returns null for a URL that the app does not handle. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, path = '', query = ''] = URL_PATTERN.exec(url) ?? [];
  if (path === 'messages' || path === 'home') {
    return { kind: path };
  }
  const code = CODE_PATTERN.exec(query)?.[1];
  if (path === 'magic-link' && code) {
    return { kind: 'magic_link', code };
  }
  const jobId = JOB_PATTERN.exec(path)?.[1];
  if (jobId) {
    return { kind: 'job', jobId };
  }
  const workerId = CONVERSATION_PATTERN.exec(path)?.[1];
  return workerId ? { kind: 'conversation', workerId } : null;
}
