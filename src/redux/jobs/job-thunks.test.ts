import { buildJob, COORDINATOR_ID, getTimeFromNow } from '../../../dev/testing/api-builders';
import { buildEventItem } from '../../../dev/testing/outbox-builders';
import { buildPageResponse, createDeferredHandler } from '../../../dev/testing/test-http';
import {
  flushPromises,
  setAirplaneMode,
  startTestRuntime,
  type TestRuntime,
} from '../../../dev/testing/test-runtime';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { enqueueOutboxItems } from '../outbox/outbox-thunks';
import { synchronizeData } from '../sync/sync-thunks';
import { selectJob, selectScheduleJobs } from './job-selectors';

const MINUTES_PER_DAY = 24 * 60;

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 9, 0)));

function buildJobInDays(dayCount: number) {
  return buildJob({
    scheduled_start: getTimeFromNow(dayCount * MINUTES_PER_DAY),
    scheduled_end: getTimeFromNow(dayCount * MINUTES_PER_DAY + 60),
  });
}

function getScheduleIds({ store }: TestRuntime) {
  return selectScheduleJobs(store.getState()).map(job => job.id);
}

async function enqueueCheckIn({ store }: TestRuntime, jobId: string) {
  store.dispatch(enqueueOutboxItems([buildEventItem({ job_id: jobId })]));
  await flushPromises();
}

async function publishJobChange({ server }: TestRuntime, jobIds: string[]) {
  server.publishChange('job', jobIds);
  await flushPromises();
}

it('caches today, the next seven days and an open visit of any date, by start time', async () => {
  const openJob = { ...buildJobInDays(-3), attendance_status: 'checked_in' as const };
  const lastJob = buildJobInDays(7);

  const runtime = await startTestRuntime({
    jobs: [buildJobInDays(8), lastJob, openJob, buildJobInDays(-2)],
  });

  expect(getScheduleIds(runtime)).toEqual([openJob.id, lastJob.id]);
});

it('moves the range at midnight', async () => {
  const job = buildJobInDays(8);
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 30));
  const runtime = await startTestRuntime({ jobs: [job] });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getScheduleIds(runtime)).toEqual([job.id]);
});

it('fetches a 12-week series in one request, and caches the jobs in range', async () => {
  const runtime = await startTestRuntime();
  const { server, store } = runtime;
  const initialRequestCount = server.getRequests().length;
  server.data.jobs = Array.from({ length: 84 }, (_, dayIndex) => buildJobInDays(dayIndex));

  await publishJobChange(
    runtime,
    server.data.jobs.map(job => job.id),
  );

  expect(server.getRequests()).toHaveLength(initialRequestCount + 1);
  expect(Object.keys(store.getState().jobs.byId)).toHaveLength(8);
});

it('evicts a job that the server no longer returns', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  runtime.server.data.jobs = [];

  await publishJobChange(runtime, [job.id]);

  expect(getScheduleIds(runtime)).toEqual([]);
});

it('keeps a job that the server no longer returns while the outbox references it', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  runtime.server.setHandler('POST /events', () => 'timeout');
  await enqueueCheckIn(runtime, job.id);
  runtime.server.data.jobs = [];

  await runtime.store.dispatch(synchronizeData());

  expect(selectJob(runtime.store.getState(), job.id)?.status).toBe('in_progress');
});

it('leaves a reassigned job out of the schedule unless the worker attended it', async () => {
  const attendedJob = buildJob({ worker_id: COORDINATOR_ID, attendance_status: 'checked_in' });

  const runtime = await startTestRuntime({
    jobs: [attendedJob, buildJob({ worker_id: COORDINATOR_ID })],
  });

  expect(getScheduleIds(runtime)).toEqual([attendedJob.id]);
});

it.each([
  ['an older version of the job', true],
  ['no job', false],
])('keeps a write reply when a slower fetch returns %s', async (_name, hasJob) => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  const slowRoute = createDeferredHandler();
  runtime.server.setHandler('GET /jobs', slowRoute.handler);
  await publishJobChange(runtime, [job.id]);
  await enqueueCheckIn(runtime, job.id);

  slowRoute.sendResponse(buildPageResponse(hasJob ? [job] : []));
  await flushPromises();

  expect(selectJob(runtime.store.getState(), job.id)?.status).toBe('in_progress');
});

it('shows exactly one check-in in every state from the tap to the acknowledgement', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  const eventCounts = new Set();
  runtime.store.subscribe(() =>
    eventCounts.add(selectJob(runtime.store.getState(), job.id)?.events.length),
  );

  await enqueueCheckIn(runtime, job.id);

  expect(runtime.store.getState().outbox.items).toEqual([]);
  expect([...eventCounts]).toEqual([1]);
});

it('still shows a sent check-in when the process is killed and restarts offline', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime({ jobs: [job] });
  await enqueueCheckIn(runtime, job.id);
  await setAirplaneMode(runtime, true);

  const device = createFakeDevice({ disk: runtime.device.disk });
  const { store } = await startTestRuntime({ profile: null, device, server: runtime.server });

  expect(selectJob(store.getState(), job.id)?.attendance_status).toBe('checked_in');
});

it('keeps the identity of a job that neither the outbox nor a refetch changed', async () => {
  const [changedJob, otherJob] = [buildJob(), buildJobInDays(1)];
  const runtime = await startTestRuntime({ jobs: [changedJob, otherJob] });
  const projectedJob = selectJob(runtime.store.getState(), otherJob.id);

  await enqueueCheckIn(runtime, changedJob.id);
  await runtime.store.dispatch(synchronizeData());

  expect(selectJob(runtime.store.getState(), otherJob.id)).toBe(projectedJob);
});

it('recovers a change whose fetch failed', async () => {
  const job = buildJob();
  const runtime = await startTestRuntime();
  runtime.server.data.jobs = [job];
  runtime.server.setHandler('GET /jobs', () => ({ status: 503 }));
  await publishJobChange(runtime, [job.id]);
  runtime.server.setHandler('GET /jobs', null);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getScheduleIds(runtime)).toEqual([job.id]);
});

it('merges the changes that arrive during a slow fetch into one request', async () => {
  const runtime = await startTestRuntime();
  const slowRoute = createDeferredHandler();
  runtime.server.setHandler('GET /jobs', slowRoute.handler);
  for (const jobId of ['a', 'b', 'c']) {
    await publishJobChange(runtime, [jobId]);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  slowRoute.sendResponse(buildPageResponse([]));
  await flushPromises();

  expect(runtime.server.getRequests('GET /jobs').at(-1)?.query).toEqual({ ids: 'b,c' });
});

it('refetches the range when a frame names more than 100 jobs', async () => {
  const runtime = await startTestRuntime();
  const jobs = Array.from({ length: 101 }, (_, dayIndex) => buildJobInDays(dayIndex));
  runtime.server.data.jobs = jobs;

  await publishJobChange(
    runtime,
    jobs.map(job => job.id),
  );

  expect(runtime.server.getRequests('GET /jobs').at(-1)?.query.ids).toBeUndefined();
  expect(getScheduleIds(runtime)).toHaveLength(8);
});
