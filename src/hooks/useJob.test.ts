import {
  buildCoordinatorProfile,
  buildJob,
  buildProfile,
  getTimeFromNow,
} from '../../dev/testing/api-builders';
import { flushUpdates, renderHookWithStore } from '../../dev/testing/render-with-store';
import { createTestServer } from '../../dev/testing/test-server';
import { refetchAll } from '../redux/sync/sync-thunks';
import { useJob } from './useJob';

const pastJob = buildJob({
  scheduled_start: getTimeFromNow(-10_060),
  scheduled_end: getTimeFromNow(-10_000),
});

describe.each([buildProfile(), buildCoordinatorProfile()])('for a $role', profile => {
  const renderJob = () =>
    renderHookWithStore(() => useJob(pastJob.id), { profile, jobs: [pastJob] });

  it('caches a job outside the schedule only while it is on screen', async () => {
    const { result, store, unmount } = await renderJob();

    await flushUpdates(() => store.dispatch(refetchAll()));
    expect(result.current.job?.id).toBe(pastJob.id);

    unmount();
    await store.dispatch(refetchAll());
    expect(store.getState().jobs.byId).toEqual({});
  });

  it('follows a live change', async () => {
    const { result, server } = await renderJob();
    server.data.jobs = [{ ...pastJob, status: 'missed' }];

    await flushUpdates(() => server.publishChange('job', [pastJob.id]));

    expect(result.current.job?.status).toBe('missed');
  });

  it('reports a job that is deleted while on screen', async () => {
    const { result, server } = await renderJob();
    server.data.jobs = [];

    await flushUpdates(() => server.publishChange('job', [pastJob.id]));

    expect(result.current.isNotFound).toBe(true);
  });
});

it('reports a 404 as not found, not as an error', async () => {
  const { result } = await renderHookWithStore(() => useJob(pastJob.id));

  expect(result.current).toMatchObject({ isNotFound: true, error: undefined });
});

it('reports a failed load as an error, not as not found', async () => {
  const server = createTestServer();
  server.setHandler('GET /jobs/:id', () => 'timeout');

  const { result } = await renderHookWithStore(() => useJob(pastJob.id), { server });

  expect(result.current).toMatchObject({ isNotFound: false, error: { code: 'timeout' } });
});
