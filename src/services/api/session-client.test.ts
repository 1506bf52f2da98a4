import { WORKER_ID } from '../../../dev/testing/api-builders';
import {
  buildErrorResponse,
  createDeferredHandler,
  type TestResponse,
} from '../../../dev/testing/test-http';
import { flushPromises } from '../../../dev/testing/test-runtime';
import { createTestServer } from '../../../dev/testing/test-server';
import { zProfile } from './generated/zod.gen';
import { createHttpClient } from './http-client';
import { createSessionClient } from './session-client';

function createTestClient() {
  const server = createTestServer();
  const onAccessLoss = jest.fn();
  const client = createSessionClient({
    httpClient: createHttpClient({
      apiUrl: 'https://api.example.com',
      transport: server.transport,
      onReachabilityChange: jest.fn(),
    }),
    tokens: server.issueTokens(WORKER_ID),
    persistTokens: jest.fn(),
    onAccessLoss,
  });
  const fetchProfile = () => client.sendRequest({ path: '/me', schema: zProfile });
  return { server, client, onAccessLoss, fetchProfile };
}

it('sets a timeout of 15 seconds', async () => {
  const { server, fetchProfile } = createTestClient();

  await fetchProfile();

  expect(server.getRequests()).toMatchObject([{ timeoutMs: 15_000 }]);
});

it.each<[string, TestResponse, string]>([
  ['a timeout', 'timeout', 'timeout'],
  ['a lost connection', 'network_error', 'network_error'],
  ['a body that does not match the schema', { status: 200, body: { id: 1 } }, 'invalid_response'],
  ['a gateway error', { status: 502, body: '<html>' }, 'service_unavailable'],
  ['a 401 from a proxy', { status: 401, body: '<html>' }, 'invalid_response'],
  ['a 403 from a proxy', { status: 403, body: '<html>' }, 'invalid_response'],
  ['an API error', buildErrorResponse(404, 'not_found'), 'not_found'],
])('reports %s and keeps the session', async (_name, response, expectedCode) => {
  const { server, onAccessLoss, fetchProfile } = createTestClient();
  server.setHandler('GET /me', () => response);

  await expect(fetchProfile()).rejects.toMatchObject({ code: expectedCode });
  expect(onAccessLoss).not.toHaveBeenCalled();
});

it('shares one refresh among three requests that get 401 together', async () => {
  const { server, onAccessLoss, fetchProfile } = createTestClient();
  server.expireAccessTokens();

  await Promise.all([fetchProfile(), fetchProfile(), fetchProfile()]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.getRequests('GET /me')).toHaveLength(6);
  expect(onAccessLoss).not.toHaveBeenCalled();
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { server, fetchProfile } = createTestClient();
  const slowRoute = createDeferredHandler();
  server.expireAccessTokens();
  server.setHandler('GET /me', slowRoute.handler);
  const slowRequest = fetchProfile();
  await flushPromises();
  server.setHandler('GET /me', null);
  await fetchProfile();

  slowRoute.sendResponse(buildErrorResponse(401, 'not_authenticated'));
  await slowRequest;

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each<TestResponse>(['timeout', 'network_error', buildErrorResponse(500, 'server_error')])(
  'keeps the session when the refresh ends with %j',
  async response => {
    const { server, onAccessLoss, fetchProfile } = createTestClient();
    server.expireAccessTokens();
    server.setHandler('POST /auth/refresh', () => response);

    await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });
    expect(onAccessLoss).not.toHaveBeenCalled();
  },
);

it('ends the session when the refresh token is refused', async () => {
  const { server, onAccessLoss, fetchProfile } = createTestClient();
  server.revokeAllTokens();

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'not_authenticated' });
  expect(onAccessLoss).toHaveBeenCalledWith('session_expired');
});

it('ends the session when a request gets 401 again after one refresh', async () => {
  const { server, onAccessLoss, fetchProfile } = createTestClient();
  server.setHandler('GET /me', () => buildErrorResponse(401, 'not_authenticated'));

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'not_authenticated' });
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(onAccessLoss).toHaveBeenCalledWith('session_expired');
});

it.each(['account_disabled', 'permission_denied'] as const)(
  'ends the session on %s',
  async code => {
    const { server, onAccessLoss, fetchProfile } = createTestClient();
    server.setHandler('GET /me', () => buildErrorResponse(403, code));

    await expect(fetchProfile()).rejects.toMatchObject({ code });
    expect(onAccessLoss).toHaveBeenCalledWith('access_denied');
  },
);

it('keeps the session when the new token expires while the app is suspended', async () => {
  const { server, onAccessLoss, fetchProfile } = createTestClient();
  const getNow = jest.spyOn(Date, 'now');
  server.expireAccessTokens();
  server.setHandler('POST /auth/refresh', request => {
    const response = server.runDefaultHandler(request);
    getNow.mockReturnValue(Date.now() + 20 * 60_000);
    server.expireAccessTokens();
    return response;
  });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'not_authenticated' });

  getNow.mockRestore();
  expect(onAccessLoss).not.toHaveBeenCalled();
});

it('ignores a refused refresh token that a password change has replaced', async () => {
  const { server, client, onAccessLoss, fetchProfile } = createTestClient();
  const refreshRoute = createDeferredHandler();
  server.revokeAllTokens();
  server.setHandler('POST /auth/refresh', refreshRoute.handler);
  const request = fetchProfile();
  await flushPromises();

  client.setTokens(server.issueTokens(WORKER_ID));
  refreshRoute.sendResponse(buildErrorResponse(401, 'not_authenticated'));

  await expect(request).resolves.toMatchObject({ id: WORKER_ID });
  expect(onAccessLoss).not.toHaveBeenCalled();
});

it('discards a response that arrives after close', async () => {
  const { server, client, fetchProfile } = createTestClient();
  const slowRoute = createDeferredHandler();
  server.setHandler('GET /me', slowRoute.handler);
  const request = fetchProfile();
  await flushPromises();

  client.close();
  slowRoute.sendResponse({ status: 200, body: server.data.profiles[0] });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
