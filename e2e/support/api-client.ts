import { getStack } from './stack';

type Method = 'get' | 'post' | 'patch' | 'delete';
type SendRequest = <Reply = unknown>(path: string, body?: object) => Promise<Reply>;

/** Each method resolves with the reply's JSON body, and rejects on an error status. */
export type ApiClient = Record<Method, SendRequest>;

async function sendRequest<Reply>(
  method: Method,
  path: string,
  body?: object,
  accessToken?: string,
): Promise<Reply> {
  const response = await fetch(getStack().apiUrl + path, {
    method: method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method.toUpperCase()} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Signs in on the first request, in a session that is separate from any phone's. */
export function createApiClient(credentials: { email: string; password: string }): ApiClient {
  let tokens: Promise<{ access: string }> | undefined;

  function bindMethod(method: Method): SendRequest {
    return async (path, body) => {
      tokens ??= sendRequest('post', '/auth/login', credentials);
      return sendRequest(method, path, body, (await tokens).access);
    };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
