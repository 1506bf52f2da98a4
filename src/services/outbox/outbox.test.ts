import { buildJob } from '../../../dev/testing/api-builders';
import {
  buildEventItem,
  buildNoteItem,
  buildPhotoItem,
} from '../../../dev/testing/outbox-builders';
import {
  buildErrorResponse,
  createDeferredHandler,
  type TestResponse,
} from '../../../dev/testing/test-http';
import {
  flushPromises,
  restartTestRuntime,
  setAirplaneMode,
  startTestRuntime,
} from '../../../dev/testing/test-runtime';
import { enqueueOutboxItems, retryOutboxItems } from '../../redux/outbox/outbox-thunks';

async function startOutbox() {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  return {
    ...runtime,
    checkIn: buildEventItem({ job_id: job.id }),
    note: buildNoteItem({ job_id: job.id }),
    getItems: () => runtime.store.getState().outbox.items,
    getServerJob: () => runtime.server.data.jobs[0],
    async enqueueItems(...parameters: Parameters<typeof enqueueOutboxItems>) {
      runtime.store.dispatch(enqueueOutboxItems(...parameters));
      await flushPromises();
    },
  };
}

it('sends 200 items in order after reconnecting', async () => {
  const outbox = await startOutbox();
  const notes = Array.from({ length: 200 }, () => buildNoteItem({ job_id: outbox.note.job_id }));
  await setAirplaneMode(outbox, true);
  await outbox.enqueueItems(notes);

  await setAirplaneMode(outbox, false);

  expect(outbox.getServerJob()?.notes.map(({ id }) => id)).toEqual(notes.map(({ id }) => id));
  expect(outbox.getItems()).toEqual([]);
});

it('retries after 5 s, 30 s and 2 min, then every 5 min, stamping each attempt', async () => {
  const { server, checkIn, enqueueItems } = await startOutbox();
  server.setHandler('POST /events', () => 'timeout');
  const startMs = Date.now();

  await enqueueItems([checkIn]);
  await jest.advanceTimersByTimeAsync(800_000);

  const attemptSeconds = server
    .getRequests('POST /events')
    .map(({ body }) => (Date.parse(String(body.device_sent_at)) - startMs) / 1000);
  expect(attemptSeconds).toEqual([0, 5, 35, 155, 455, 755]);
});

it.each<[string, TestResponse]>([
  ['no response', 'network_error'],
  ['408', { status: 408 }],
  ['429', buildErrorResponse(429, 'throttled')],
  ['503', { status: 503 }],
  ["a captive portal's 200", { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ["a captive portal's 403", { status: 403, body: '<html>Forbidden</html>' }],
])('keeps an item pending, and holds later ones, after %s', async (_name, response) => {
  const { server, checkIn, note, enqueueItems, getItems } = await startOutbox();
  server.setHandler('POST /events', () => response);

  await enqueueItems([checkIn, note]);
  await jest.advanceTimersByTimeAsync(800_000);

  expect(getItems()).toMatchObject([
    { status: 'pending', attempts: 6 },
    { status: 'pending', attempts: 0 },
  ]);
});

it('marks a refused note as rejected, and sends the check-in behind it', async () => {
  const { server, checkIn, note, enqueueItems, getItems, getServerJob } = await startOutbox();
  server.setHandler('POST /notes', () => buildErrorResponse(400, 'validation_error'));

  await enqueueItems([note, checkIn]);
  await jest.advanceTimersByTimeAsync(800_000);

  expect(getItems()).toMatchObject([
    { id: note.id, status: 'rejected', attempts: 1, last_error: 'validation_error' },
  ]);
  expect(getServerJob()?.status).toBe('in_progress');
});

it('sends a rejected item when the user retries it', async () => {
  const { server, store, note, enqueueItems, getServerJob } = await startOutbox();
  server.setHandler('POST /notes', () => buildErrorResponse(400, 'validation_error'));
  await enqueueItems([note]);
  server.setHandler('POST /notes', null);

  await store.dispatch(retryOutboxItems([note.id]));

  expect(getServerJob()?.notes).toHaveLength(1);
});

it('lets later items pass after the fifth 500, and keeps retrying the failed one', async () => {
  const { server, checkIn, note, enqueueItems, getItems } = await startOutbox();
  server.setHandler('POST /notes', () => buildErrorResponse(500, 'server_error'));
  await enqueueItems([note, checkIn]);

  await jest.advanceTimersByTimeAsync(454_000);
  expect(getItems()).toMatchObject([{ status: 'pending', attempts: 4 }, { id: checkIn.id }]);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getItems()).toMatchObject([{ status: 'rejected', attempts: 5 }]);

  server.setHandler('POST /notes', null);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(getItems()).toEqual([]);
});

it('stays signed in after a refresh timeout, and sends both events later', async () => {
  const { server, checkIn, enqueueItems, getItems, getServerJob } = await startOutbox();
  server.expireAccessTokens();
  server.setHandler('POST /auth/refresh', () => 'timeout');
  await enqueueItems([checkIn, buildEventItem({ job_id: checkIn.job_id, kind: 'check_out' })]);
  expect(getItems()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);

  server.setHandler('POST /auth/refresh', null);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getServerJob()?.status).toBe('completed');
});

it('attempts an item although the system reports no connection', async () => {
  const { device, checkIn, enqueueItems, getServerJob } = await startOutbox();
  device.controls.setState({ isAirplaneMode: true });

  await enqueueItems([checkIn]);

  expect(getServerJob()?.events).toHaveLength(1);
});

it('skips the backoff when the app resumes', async () => {
  const { device, server, checkIn, enqueueItems, getServerJob } = await startOutbox();
  server.setHandler('POST /events', () => 'timeout');
  await enqueueItems([checkIn]);
  server.setHandler('POST /events', null);

  device.controls.setState({ lifecycleState: 'background' });
  device.controls.setState({ lifecycleState: 'active' });
  await flushPromises();

  expect(getServerJob()?.events).toHaveLength(1);
});

it('skips the backoff for a request that was in flight during a reconnect', async () => {
  const outbox = await startOutbox();
  const stalledRoute = createDeferredHandler();
  outbox.server.setHandler('POST /events', stalledRoute.handler);
  await outbox.enqueueItems([outbox.checkIn]);
  await setAirplaneMode(outbox, true);
  await setAirplaneMode(outbox, false);
  outbox.server.setHandler('POST /events', null);

  stalledRoute.sendResponse('timeout');
  await flushPromises();

  expect(outbox.getServerJob()?.events).toHaveLength(1);
});

it('sends an event while an earlier photo is still uploading', async () => {
  const { server, checkIn, enqueueItems, getServerJob } = await startOutbox();
  const photo = buildPhotoItem({ job_id: checkIn.job_id });
  server.setHandler('POST /photos', createDeferredHandler().handler);

  await enqueueItems([photo, checkIn], { [photo.id]: { content_base64: 'cGhvdG8=' } });

  expect(server.getRequests('POST /photos')).toMatchObject([
    { body: { content_base64: 'cGhvdG8=' }, timeoutMs: 120_000 },
  ]);
  expect(getServerJob()?.events).toHaveLength(1);
});

it('replays an item with its id and time after a lost reply and a restart', async () => {
  const outbox = await startOutbox();
  const { server, checkIn } = outbox;
  server.setHandler('POST /events', request => {
    server.runDefaultHandler(request);
    return 'timeout';
  });
  await outbox.enqueueItems([checkIn]);
  server.setHandler('POST /events', null);

  const { store } = await restartTestRuntime(outbox);

  expect(server.getRequests('POST /events')).toMatchObject([
    { body: checkIn.payload },
    { body: checkIn.payload },
  ]);
  expect(store.getState().outbox.items).toEqual([]);
});
