import {
  buildCoordinatorProfile,
  buildJobSummary,
  getTimeFromNow,
} from '../../../dev/testing/api-builders';
import { flushPromises, startTestRuntime } from '../../../dev/testing/test-runtime';
import { selectTodayJobSummaries } from './job-summary-selectors';

it('fetches and replaces one row of 3,000 for one changed id', async () => {
  const changedSummary = buildJobSummary();
  const jobSummaries = [changedSummary, ...Array.from({ length: 2_999 }, () => buildJobSummary())];
  const { server, store } = await startTestRuntime({
    profile: buildCoordinatorProfile(),
    jobSummaries,
  });
  const initialRows = new Set(selectTodayJobSummaries(store.getState()));
  const initialRequestCount = server.getRequests().length;
  changedSummary.status = 'in_progress';

  server.publishChange('job', [changedSummary.id]);
  await flushPromises();

  expect(server.getRequests().slice(initialRequestCount)).toMatchObject([
    { query: { ids: changedSummary.id } },
  ]);
  expect(selectTodayJobSummaries(store.getState()).filter(row => !initialRows.has(row))).toEqual([
    changedSummary,
  ]);
});

it('evicts a job that moved to another day', async () => {
  const summary = buildJobSummary();
  const { server, store } = await startTestRuntime({
    profile: buildCoordinatorProfile(),
    jobSummaries: [summary],
  });
  server.data.jobSummaries = [
    { ...summary, scheduled_start: getTimeFromNow(3_000), scheduled_end: getTimeFromNow(3_060) },
  ];

  server.publishChange('job', [summary.id]);
  await flushPromises();

  expect(store.getState().jobSummaries.byId).toEqual({});
});
