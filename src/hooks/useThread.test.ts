import {
  buildCoordinatorProfile,
  buildMessage,
  getTimeFromNow,
  WORKER_ID,
} from '../../dev/testing/api-builders';
import { flushUpdates, renderHookWithStore } from '../../dev/testing/render-with-store';
import { buildPageResponse } from '../../dev/testing/test-http';
import { setAirplaneMode, startTestRuntime } from '../../dev/testing/test-runtime';
import { createTestServer } from '../../dev/testing/test-server';
import { sendMessage } from '../redux/messages/message-thunks';
import { refetchAll } from '../redux/sync/sync-thunks';
import { useThread } from './useThread';

const useWorkerThread = () => useThread(WORKER_ID);

/** Serves the first `messageCount` of the messages "0" to "9", two to a page. */
async function renderPagedThread(initialMessageCount: number) {
  const messages = Array.from({ length: 10 }, (_, index) =>
    buildMessage({ body: String(index), recorded_at: getTimeFromNow(index) }),
  );
  const server = createTestServer();
  function setMessageCount(messageCount: number) {
    server.setHandler('GET /messages', ({ query }) => {
      const endIndex = Number(query.before ?? messageCount);
      const startIndex = Math.max(endIndex - 2, 0);
      const next = startIndex > 0 ? `https://api.example.com/messages?before=${startIndex}` : null;
      return buildPageResponse(messages.slice(startIndex, endIndex), next);
    });
  }
  setMessageCount(initialMessageCount);
  const { result, store } = await renderHookWithStore(useWorkerThread, {
    server,
    profile: buildCoordinatorProfile(),
  });
  const getBodies = () => result.current.messages.map(message => message.body).join('');
  return { result, store, setMessageCount, getBodies };
}

it('shows a message as pending offline, then as sent', async () => {
  const runtime = await renderHookWithStore(useWorkerThread);
  await flushUpdates(() => setAirplaneMode(runtime, true));

  await flushUpdates(() => runtime.store.dispatch(sendMessage(WORKER_ID, 'On my way')));
  expect(runtime.result.current.messages).toMatchObject([
    { body: 'On my way', delivery_status: 'pending' },
  ]);

  await flushUpdates(() => setAirplaneMode(runtime, false));
  expect(runtime.result.current.messages).toMatchObject([
    { body: 'On my way', delivery_status: 'sent' },
  ]);
});

it('shows a message once when its reply was lost and a fetch returns it', async () => {
  const { result, server, store } = await renderHookWithStore(useWorkerThread);
  server.setHandler('POST /messages', request => {
    server.runDefaultHandler(request);
    return 'timeout';
  });
  await flushUpdates(() => store.dispatch(sendMessage(WORKER_ID, 'On my way')));

  await flushUpdates(() => store.dispatch(refetchAll()));

  expect(result.current.messages).toMatchObject([{ delivery_status: 'sent' }]);
});

it('adds a message that a live frame announces', async () => {
  const { result, server } = await renderHookWithStore(useWorkerThread);
  const message = buildMessage();
  server.data.messages = [message];

  await flushUpdates(() => server.publishChange('message', [message.id]));

  expect(result.current.messages).toMatchObject([message]);
});

it('shows the cached thread after an offline restart', async () => {
  const runtime = await startTestRuntime({ messages: [buildMessage()] });
  await setAirplaneMode(runtime, true);
  runtime.stop();

  const { device, server } = runtime;
  const { result } = await renderHookWithStore(useWorkerThread, { profile: null, device, server });

  expect(result.current).toMatchObject({ messages: server.data.messages, error: undefined });
});

it('loads older pages up to the first message', async () => {
  const { result, getBodies } = await renderPagedThread(4);

  await flushUpdates(result.current.loadOlderPage);

  expect([getBodies(), result.current.hasOlderPage]).toEqual(['0123', false]);
});

it('keeps older pages when the latest page overlaps them', async () => {
  const { result, store, setMessageCount, getBodies } = await renderPagedThread(4);
  await flushUpdates(result.current.loadOlderPage);

  setMessageCount(5);
  await flushUpdates(() => store.dispatch(refetchAll()));

  expect(getBodies()).toBe('01234');
});

it('leaves no gap when more than a page arrived while disconnected', async () => {
  const { result, store, setMessageCount, getBodies } = await renderPagedThread(2);

  setMessageCount(7);
  await flushUpdates(() => store.dispatch(refetchAll()));
  await flushUpdates(result.current.loadOlderPage);

  expect(getBodies()).toBe('3456');
});
