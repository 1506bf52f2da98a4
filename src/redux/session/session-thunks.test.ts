import { createFakeDevice } from '../../../dev/fakes/fake-device';
import {
  buildCoordinatorProfile,
  buildJob,
  buildMessage,
  buildProfile,
  COORDINATOR_ID,
  ORGANISATION_ID,
  WORKER_ID,
} from '../../../dev/testing/api-builders';
import {
  buildErrorResponse,
  buildPageResponse,
  createDeferredHandler,
} from '../../../dev/testing/test-http';
import {
  flushPromises,
  restartTestRuntime,
  setAirplaneMode,
  startTestRuntime,
  type TestRuntime,
} from '../../../dev/testing/test-runtime';
import { saveDraft } from '../drafts/draft-thunks';
import { selectScheduleJobs } from '../jobs/job-selectors';
import { sendMessage } from '../messages/message-thunks';
import { refetchAll } from '../sync/sync-thunks';
import { selectUserId } from './session-selectors';
import { changePassword, signInWithMagicLink, signInWithTokens, signOut } from './session-thunks';

async function signInAs({ server, store }: TestRuntime, userId: string) {
  await store.dispatch(signInWithTokens(server.issueTokens(userId)));
  await flushPromises();
}

function readDisk({ device: { disk } }: TestRuntime, keyPrefix = '') {
  return disk
    .getKeys()
    .filter(key => key.startsWith(keyPrefix))
    .map(key => disk.getItem(key))
    .join();
}

it('opens signed in on cached data after a restart with no network', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  await setAirplaneMode(runtime, true);

  const { store } = await restartTestRuntime(runtime);

  expect(selectScheduleJobs(store.getState())).toMatchObject([{ id: job.id }]);
  expect(store.getState().sync.isOffline).toBe(true);
});

it('drops a cache of another version and stays signed in', async () => {
  const runtime = await startTestRuntime({ jobs: [buildJob()] });
  await setAirplaneMode(runtime, true);
  runtime.stop();
  const cacheStore = await runtime.device.encryptedStorage.openStore(`cache-${WORKER_ID}`);
  const cache = JSON.parse(cacheStore.getItem('persist:cache') ?? '');
  cacheStore.setItem('persist:cache', JSON.stringify({ ...cache, _persist: '{"version":0}' }));

  const { store } = await restartTestRuntime(runtime);

  expect(store.getState().jobs.byId).toEqual({});
  expect(selectUserId(store.getState())).toBe(WORKER_ID);
});

it('stores tokens in the keychain only', async () => {
  const runtime = await startTestRuntime({ profile: null });
  const tokens = runtime.server.issueTokens(WORKER_ID);

  await runtime.store.dispatch(signInWithTokens(tokens));

  expect(readDisk(runtime, 'keychain')).toContain(tokens.refresh);
  expect(readDisk(runtime, 'stores')).not.toMatch(new RegExp(`${tokens.access}|${tokens.refresh}`));
});

it('identifies the user to the crash reporter by ids only', async () => {
  const { device } = await startTestRuntime();

  expect(device.crashReporter.getIdentity()).toEqual({
    userId: WORKER_ID,
    organisationId: ORGANISATION_ID,
  });
});

it("clears the crash reporter's identity at sign-out", async () => {
  const { device, store } = await startTestRuntime();

  store.dispatch(signOut());

  expect(device.crashReporter.getIdentity()).toBeNull();
});

it('revokes the refresh token at sign-out', async () => {
  const { server, store } = await startTestRuntime();

  store.dispatch(signOut());
  await flushPromises();

  expect(server.getRequests('POST /auth/logout')).toHaveLength(1);
});

it('clears tokens, cached data and reminders at sign-out', async () => {
  const job = buildJob();
  const runtime = await restartTestRuntime(await startTestRuntime({ jobs: [job] }));
  const reminder = { id: job.id, channel: 'reminders', title: '', body: '', url: '' } as const;
  await runtime.device.notifier.scheduleNotification(reminder, Date.now() + 60_000);

  runtime.store.dispatch(signOut());
  await flushPromises();

  expect(readDisk(runtime)).not.toMatch(new RegExp(`${job.id}|${WORKER_ID}`));
});

it("keeps a user's outbox and drafts from the next user, and resumes them later", async () => {
  const secondWorker = buildProfile({ id: '00000000-0000-4000-8000-00000000000a' });
  const runtime = await startTestRuntime({ profiles: [secondWorker] });
  const { server, store } = runtime;
  await setAirplaneMode(runtime, true);
  store.dispatch(sendMessage(WORKER_ID, 'Running late'));
  store.dispatch(saveDraft('note', 'Half written'));
  await flushPromises();
  store.dispatch(signOut());
  await setAirplaneMode(runtime, false);

  await signInAs(runtime, secondWorker.id);
  expect([store.getState().outbox.items, store.getState().drafts]).toEqual([[], {}]);
  expect(server.data.messages).toEqual([]);

  await signInAs(runtime, WORKER_ID);
  expect(server.data.messages).toMatchObject([{ sender_id: WORKER_ID, body: 'Running late' }]);
  expect(store.getState().drafts).toEqual({ note: '"Half written"' });
});

it('keeps an item pending through a forced sign-out', async () => {
  const runtime = await startTestRuntime();
  const { server, store } = runtime;
  server.setHandler('POST /messages', () => buildErrorResponse(403, 'account_disabled'));
  store.dispatch(sendMessage(WORKER_ID, 'Running late'));
  await flushPromises();
  expect(store.getState().session.accessLossReason).toBe('access_denied');

  server.setHandler('POST /messages', null);
  await signInAs(runtime, WORKER_ID);

  expect(server.data.messages).toHaveLength(1);
});

it("does not show one user's late response to the next user", async () => {
  const secondWorker = buildProfile({ id: '00000000-0000-4000-8000-00000000000a' });
  const runtime = await startTestRuntime({ profiles: [secondWorker] });
  const job = buildJob();
  const slowRoute = createDeferredHandler();
  runtime.server.setHandler('GET /jobs', slowRoute.handler);
  runtime.server.publishChange('job', [job.id]);
  await flushPromises();
  runtime.server.setHandler('GET /jobs', null);
  await signInAs(runtime, secondWorker.id);

  slowRoute.sendResponse(buildPageResponse([job]));
  await flushPromises();

  expect(runtime.store.getState().jobs.byId).toEqual({});
  expect(runtime.store.getState().sync.fetchErrors).toEqual({});
});

it('keeps no data from responses that arrive together with a 403', async () => {
  const { server, store } = await startTestRuntime({ messages: [buildMessage()] });
  server.setHandler('GET /me', () => buildErrorResponse(403, 'account_disabled'));

  await store.dispatch(refetchAll());

  expect(store.getState().messages).toEqual({});
});

it("switches user when another user's magic link is opened", async () => {
  const { server, store } = await startTestRuntime({ jobs: [buildJob()] });
  server.setHandler('POST /auth/magic-link/verify', () => ({
    status: 200,
    body: server.issueTokens(COORDINATOR_ID),
  }));

  await store.dispatch(signInWithMagicLink('one-time-code'));

  expect(store.getState().session.profile).toEqual(buildCoordinatorProfile());
  expect(store.getState().jobs.byId).toEqual({});
});

it('uses the tokens from a password change after a restart', async () => {
  const runtime = await startTestRuntime();
  const { server } = runtime;
  server.setHandler('POST /me/password', () => {
    server.revokeAllTokens();
    return { status: 200, body: server.issueTokens(WORKER_ID) };
  });

  await runtime.store.dispatch(changePassword({ new_password: server.password }));
  await flushPromises();
  const { store } = await restartTestRuntime(runtime);

  expect(selectUserId(store.getState())).toBe(WORKER_ID);
});

it('discards tokens that outlived an uninstall', async () => {
  const { device: oldDevice, server, stop } = await startTestRuntime();
  stop();
  const device = { ...createFakeDevice(), keychain: oldDevice.keychain };

  const { store } = await startTestRuntime({ profile: null, device, server });

  expect(selectUserId(store.getState())).toBeUndefined();
  expect(await device.keychain.getSecret('doorstep.credentials')).toBeNull();
});
