import { buildJob, buildTask, getTimeFromNow } from '../../../dev/testing/api-builders';
import {
  buildEventItem,
  buildNoteItem,
  buildPhotoItem,
  buildTaskResultItem,
} from '../../../dev/testing/outbox-builders';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import {
  flushPromises,
  restartTestRuntime,
  setAirplaneMode,
  startTestRuntime,
} from '../../../dev/testing/test-runtime';
import { selectJob } from '../../redux/jobs/job-selectors';
import { enqueueOutboxItems } from '../../redux/outbox/outbox-thunks';

const task = buildTask();
const job = buildJob({ tasks: [task] });

describe('a rejected task result with a later sent one', () => {
  async function sendResults() {
    const runtime = await startTestRuntime({ jobs: [job] });
    const { server, store } = runtime;
    const ids = { job_id: job.id, task_id: task.id };
    server.setHandler('POST /task-results', request =>
      request.body.result === 'done'
        ? buildErrorResponse(400, 'validation_error')
        : server.runDefaultHandler(request),
    );
    store.dispatch(
      enqueueOutboxItems([
        buildTaskResultItem({ ...ids, result: 'done', occurred_at: getTimeFromNow(-1) }),
        buildTaskResultItem({ ...ids, result: 'not_done', not_done_reason: 'Client declined' }),
      ]),
    );
    await flushPromises();
    return selectJob((await restartTestRuntime(runtime)).store.getState(), job.id);
  }

  it('does not replace the later result', async () => {
    expect((await sendResults())?.tasks).toMatchObject([{ result: 'not_done' }]);
  });

  it('still marks the job as not sent', async () => {
    expect((await sendResults())?.delivery_status).toBe('rejected');
  });
});

it('evicts a job that was deleted before the replay of its note', async () => {
  const { server, store } = await startTestRuntime({ jobs: [job] });
  server.data.jobs = [];
  server.setHandler('POST /notes', () => ({ status: 200, body: job }));

  store.dispatch(enqueueOutboxItems([buildNoteItem({ job_id: job.id })]));
  await flushPromises();

  expect(selectJob(store.getState(), job.id)).toBeUndefined();
});

it('fetches the next job when a late check-in opens a visit before the schedule range', async () => {
  const [oldJob, nextJob] = [-5000, -4940].map(startMinutes =>
    buildJob({
      scheduled_start: getTimeFromNow(startMinutes),
      scheduled_end: getTimeFromNow(startMinutes + 60),
    }),
  );
  const { store } = await startTestRuntime({ jobs: [oldJob, nextJob] });

  store.dispatch(enqueueOutboxItems([buildEventItem({ job_id: oldJob.id })]));
  await flushPromises();

  expect(selectJob(store.getState(), nextJob.id)).toBeDefined();
});

describe('with full storage', () => {
  const checkIn = buildEventItem({ job_id: job.id });
  const note = buildNoteItem({ job_id: job.id });

  // redux-persist logs each failed write.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function reconnectWithItems(...parameters: Parameters<typeof enqueueOutboxItems>) {
    const runtime = await startTestRuntime({ jobs: [job] });
    await setAirplaneMode(runtime, true);
    runtime.store.dispatch(enqueueOutboxItems(...parameters));
    runtime.device.controls.setState({ isStorageFull: true });
    await setAirplaneMode(runtime, false);
    return runtime;
  }

  it.each([
    ['acknowledged', note],
    ['rejected', buildNoteItem()],
  ])('sends the item behind one that is %s', async (_outcome, firstItem) => {
    const { server } = await reconnectWithItems([firstItem, checkIn]);

    expect(server.getRequests('POST /events')).toHaveLength(1);
  });

  it('replays an acknowledged photo with its content after a restart', async () => {
    const photo = buildPhotoItem({ job_id: job.id });
    const content = { content_base64: 'cGhvdG8=' };

    const { server } = await restartTestRuntime(
      await reconnectWithItems([photo], { [photo.id]: content }),
    );

    expect(server.getRequests('POST /photos')).toMatchObject([
      { body: content },
      { body: content },
    ]);
  });

  it('repeats a failed cache write when a replay changes nothing', async () => {
    const runtime = await startTestRuntime({ jobs: [job] });
    const { device, server } = runtime;
    server.setHandler('POST /events', request => {
      const response = server.runDefaultHandler(request);
      server.setHandler('POST /events', () => response);
      server.publishChange('job', [job.id]);
      return 'timeout';
    });
    runtime.store.dispatch(enqueueOutboxItems([checkIn]));
    device.controls.setState({ isStorageFull: true });
    await jest.advanceTimersByTimeAsync(4000);
    device.controls.setState({ isStorageFull: false });
    await jest.advanceTimersByTimeAsync(1000);
    await setAirplaneMode(runtime, true);

    const { store } = await restartTestRuntime(runtime);

    expect(selectJob(store.getState(), job.id)?.attendance_status).toBe('checked_in');
  });

  it('shows an acknowledged check-in after a later write and an offline restart', async () => {
    const runtime = await reconnectWithItems([checkIn]);
    await setAirplaneMode(runtime, true);
    await jest.advanceTimersByTimeAsync(2000);
    runtime.device.controls.setState({ isStorageFull: false });
    runtime.store.dispatch(enqueueOutboxItems([note]));

    const { store } = await restartTestRuntime(runtime);

    expect(selectJob(store.getState(), job.id)?.attendance_status).toBe('checked_in');
  });
});
