import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiError } from '../../src/services/api/generated/types.gen';

export interface TestRequest {
  /** The method and path, with each UUID replaced by `:id`: `GET /jobs/:id`. */
  route: string;
  /** The first UUID in the path. */
  pathId: string | undefined;
  query: Record<string, string>;
  body: Record<string, unknown>;
  accessToken: string | undefined;
  timeoutMs: number | undefined;
}

export type TestResponse = { status: number; body?: unknown } | 'network_error' | 'timeout';
export type RouteHandler = (request: TestRequest) => TestResponse | Promise<TestResponse>;

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function buildErrorResponse(
  status: number,
  code: ApiError['code'],
  details: object = {},
): TestResponse {
  return { status, body: { code, message: `Test error ${code}.`, details } };
}

export function buildPageResponse(results: unknown[], next: string | null = null): TestResponse {
  return { status: 200, body: { results, next } };
}

/** A handler whose requests stay in flight until the test calls `sendResponse`. */
export function createDeferredHandler(): {
  handler: RouteHandler;
  sendResponse(response: TestResponse): void;
} {
  const resolvers: ((response: TestResponse) => void)[] = [];
  return {
    handler: () => new Promise(resolve => resolvers.push(resolve)),
    sendResponse: response => resolvers.splice(0).forEach(resolve => resolve(response)),
  };
}

function parseRequest(config: InternalAxiosRequestConfig): TestRequest {
  const { pathname, searchParams } = new URL(config.url ?? '', config.baseURL);
  const params = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  return {
    route: `${config.method?.toUpperCase()} ${pathname.replace(UUID_PATTERN, ':id')}`,
    pathId: pathname.match(UUID_PATTERN)?.[0],
    query: Object.fromEntries(
      [...searchParams, ...params].map(([name, value]) => [name, String(value)]),
    ),
    body: JSON.parse(config.data ?? '{}'),
    accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    timeoutMs: config.timeout,
  };
}

/** An axios adapter that calls `handleRequest` in memory, so it works with Jest's fake timers. */
export function createTestAdapter(handleRequest: RouteHandler): AxiosAdapter {
  return async config => {
    const response = await handleRequest(parseRequest(config));
    if (typeof response === 'string') {
      throw new AxiosError(response, response === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK', config);
    }
    const data = response.body === undefined ? '' : JSON.stringify(response.body);
    return { status: response.status, statusText: '', headers: {}, config, data };
  };
}
