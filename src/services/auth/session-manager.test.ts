import { WORKER_ID } from '../../../dev/testing/api-builders';
import { buildErrorResponse, createDeferredHandler } from '../../../dev/testing/test-http';
import { flushPromises, startTestRuntime } from '../../../dev/testing/test-runtime';
import { sendMessage } from '../../redux/messages/message-thunks';
import { selectUserId } from '../../redux/session/session-selectors';
import { signInWithTokens } from '../../redux/session/session-thunks';

async function startSignedInRuntime() {
  const runtime = await startTestRuntime({ profile: null });

  async function signIn() {
    const tokens = runtime.server.issueTokens(WORKER_ID);
    await runtime.store.dispatch(signInWithTokens(tokens));
    await flushPromises();
    return tokens;
  }
  return { ...runtime, signIn, previousTokens: await signIn() };
}

describe('a second sign-in by the same user', () => {
  it('revokes only the previous refresh token', async () => {
    const { server, signIn, previousTokens } = await startSignedInRuntime();

    await signIn();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refresh: previousTokens.refresh } },
    ]);
  });

  it.each([
    ['has no connection', () => 'network_error' as const],
    ['is refused', () => buildErrorResponse(401, 'not_authenticated')],
  ])('succeeds when the revocation %s', async (_description, handler) => {
    const { server, store, signIn } = await startSignedInRuntime();
    server.setHandler('POST /auth/logout', handler);

    await signIn();

    expect(selectUserId(store.getState())).toBe(WORKER_ID);
  });

  it('does not revoke the token that a failed write leaves in the keychain', async () => {
    const { device, server, signIn } = await startSignedInRuntime();
    jest.spyOn(device.keychain, 'setSecret').mockRejectedValue(new Error('setSecret failed.'));

    await signIn();

    expect(server.getRequests('POST /auth/logout')).toEqual([]);
  });

  it('resends an outbox item that was in flight with the revoked token', async () => {
    const { server, store, signIn } = await startSignedInRuntime();
    const slowRoute = createDeferredHandler();
    server.setHandler('POST /messages', slowRoute.handler);
    store.dispatch(sendMessage(WORKER_ID, 'Running late'));
    await flushPromises();
    server.setHandler('POST /messages', null);
    const tokens = await signIn();

    slowRoute.sendResponse(buildErrorResponse(401, 'not_authenticated'));
    await flushPromises();

    expect(server.getRequests('POST /messages').pop()?.accessToken).toBe(tokens.access);
    expect(server.data.messages).toMatchObject([{ body: 'Running late' }]);
  });
});
