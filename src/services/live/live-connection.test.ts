import { buildJob } from '../../../dev/testing/api-builders';
import { flushPromises, startTestRuntime } from '../../../dev/testing/test-runtime';
import { selectScheduleJobs } from '../../redux/jobs/job-selectors';
import { signOut } from '../../redux/session/session-thunks';

// The start of a minute, so that no periodic refetch falls inside a short test.
beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 9, 0)));

it('fetches the first change at once, and merges those that follow it', async () => {
  const { server } = await startTestRuntime();
  const getFetchedIds = () =>
    server.getRequests('GET /jobs').flatMap(({ query }) => query.ids ?? []);

  ['a', 'b', 'c', 'b'].forEach(jobId => server.publishChange('job', [jobId]));
  await flushPromises();
  expect(getFetchedIds()).toEqual(['a']);

  await jest.advanceTimersByTimeAsync(250);
  expect(getFetchedIds()).toEqual(['a', 'b,c']);
});

it('refetches the changes that it missed while disconnected', async () => {
  const { server, store } = await startTestRuntime();
  server.closeSockets();
  server.data.jobs = [buildJob()];

  await jest.advanceTimersByTimeAsync(1_000);

  expect(selectScheduleJobs(store.getState())).toHaveLength(1);
});

it('backs off between failed connection attempts', async () => {
  const { server } = await startTestRuntime();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(15_000);

  // One initial connection, then delays of 1, 2, 4 and 8 s, each shortened by at most half.
  expect(server.getConnectionAttemptCount()).toBe(5);
});

it('keeps a socket that answers the heartbeat', async () => {
  const { server } = await startTestRuntime();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.getConnectionAttemptCount()).toBe(1);
});

it('replaces a socket that stops answering the heartbeat', async () => {
  const { server } = await startTestRuntime();

  server.dropSockets();
  await jest.advanceTimersByTimeAsync(36_000);

  expect(server.getConnectionAttemptCount()).toBe(2);
});

it('refreshes the access token and reconnects after close code 4401', async () => {
  const { server, store } = await startTestRuntime();
  server.expireAccessTokens();

  server.closeSockets(4401);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(store.getState().sync.isLive).toBe(true);
});

it('signs out after close code 4403', async () => {
  const { server, store } = await startTestRuntime();

  server.closeSockets(4403);

  expect(store.getState().session).toMatchObject({
    profile: null,
    accessLossReason: 'access_denied',
  });
});

it('does not reconnect after sign-out', async () => {
  const { server, store } = await startTestRuntime();
  server.closeSockets();

  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.getConnectionAttemptCount()).toBe(1);
});
