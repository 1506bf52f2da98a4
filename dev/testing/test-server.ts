import { v4 as createUuid } from 'uuid';

import type { Profile, TokenPair } from '../../src/services/api/generated/types.gen';
import type { Transport } from '../../src/services/api/transport';
import { buildCoordinatorProfile, buildProfile } from './api-builders';
import {
  buildErrorResponse,
  createTestAdapter,
  type RouteHandler,
  type TestRequest,
  type TestResponse,
} from './test-http';
import { handleDataRequest, type TestData } from './test-routes';
import { createTestSockets, type TestSockets } from './test-sockets';

export interface TestServer extends Omit<TestSockets, 'openSocket'> {
  transport: Transport;
  data: TestData;
  /** The password of every profile. */
  password: string;
  /** Replaces the handling of `route`, authentication included. Null restores the default. */
  setHandler(route: string, handler: RouteHandler | null): void;
  /** For a handler that wraps the default, for example to lose the reply to a stored write. */
  runDefaultHandler(request: TestRequest): TestResponse;
  /** The requests that reached the server, in order. */
  getRequests(route?: string): TestRequest[];
  setReachable(isReachable: boolean): void;
  issueTokens(userId: string): TokenPair;
  expireAccessTokens(): void;
  revokeAllTokens(): void;
}

/** A scriptable in-memory server behind the app's `Transport`. */
export function createTestServer(initialData: Partial<TestData> = {}): TestServer {
  const data = {
    profiles: [buildProfile(), buildCoordinatorProfile()],
    jobs: [],
    jobSummaries: [],
    messages: [],
    ...initialData,
  };
  const password = createUuid();
  const handlers = new Map<string, RouteHandler | null>();
  const requests: TestRequest[] = [];
  const userIdsByAccessToken = new Map<unknown, string>();
  const userIdsByRefreshToken = new Map<unknown, string>();
  let isReachable = true;

  const { openSocket, ...sockets } = createTestSockets({
    isReachable: () => isReachable,
    isValidToken: accessToken => userIdsByAccessToken.has(accessToken),
  });

  function issueTokens(userId: string): TokenPair {
    const tokens = { access: createUuid(), refresh: createUuid() };
    userIdsByAccessToken.set(tokens.access, userId);
    userIdsByRefreshToken.set(tokens.refresh, userId);
    return tokens;
  }

  function findSender({ route, body, accessToken }: TestRequest): Profile | undefined {
    const userId = route.startsWith('POST /auth/')
      ? userIdsByRefreshToken.get(body.refresh)
      : userIdsByAccessToken.get(accessToken);
    return data.profiles.find(profile => profile.id === userId);
  }

  function runDefaultHandler(request: TestRequest): TestResponse {
    const { route, body } = request;
    if (route === 'POST /auth/login') {
      const profile = data.profiles.find(({ email }) => email === body.email);
      return profile && body.password === password
        ? { status: 200, body: issueTokens(profile.id) }
        : buildErrorResponse(401, 'invalid_credentials');
    }
    const sender = findSender(request);
    if (sender === undefined) {
      return buildErrorResponse(401, 'not_authenticated');
    }
    if (route === 'POST /auth/refresh') {
      return { status: 200, body: { access: issueTokens(sender.id).access } };
    }
    return route === 'POST /auth/logout'
      ? { status: 204 }
      : handleDataRequest(data, request, sender);
  }

  const httpAdapter = createTestAdapter(request => {
    if (!isReachable) {
      return 'network_error';
    }
    requests.push(request);
    return (handlers.get(request.route) ?? runDefaultHandler)(request);
  });

  return {
    ...sockets,
    transport: { httpAdapter, openSocket },
    data,
    password,
    setHandler: (route, handler) => handlers.set(route, handler),
    runDefaultHandler,
    getRequests: route =>
      requests.filter(request => route === undefined || request.route === route),
    setReachable(newValue) {
      isReachable = newValue;
      if (!isReachable) {
        sockets.closeSockets();
      }
    },
    issueTokens,
    expireAccessTokens: () => userIdsByAccessToken.clear(),
    revokeAllTokens() {
      userIdsByAccessToken.clear();
      userIdsByRefreshToken.clear();
    },
  };
}
