import { buildTask } from '../../../dev/testing/api-builders';
import {
  buildFix,
  buildOpenVisit,
  buildTimedJob,
  getTimestamp,
} from '../../../dev/testing/visit-builders';
import { startOfflineRuntime } from '../../../dev/testing/visit-runtime';
import type { AppStore } from '../store';
import { prepareTimedTransition, recordTimedTransition } from './transition-thunks';
import { selectCompletionDraft } from './visit-selectors';

const task = buildTask();
const job = buildOpenVisit('09:00', '10:00', { tasks: [task] });
const nextJob = buildTimedJob('10:00', '11:00');

async function runTransition(store: AppStore) {
  const fix = await store.dispatch(prepareTimedTransition());
  store.dispatch(recordTimedTransition(job.id, { fix }));
}

function buildExpectedEvents(lat: number | null) {
  const sharedFields = { auto: true, occurred_at: getTimestamp('10:00'), lat };
  return [
    { ...sharedFields, job_id: job.id, kind: 'check_out' },
    { ...sharedFields, job_id: nextJob.id, kind: 'check_in', chained_from: job.id },
  ];
}

it.each([
  ['nothing', '09:59:59', []],
  ['a pair with a fix', '10:00:10', buildExpectedEvents(buildFix().lat)],
  ['a pair with no fix', '10:00:45', buildExpectedEvents(null)],
  ['nothing without confirmation', '11:16', []],
])('records %s at %s', async (_description, time, expectedPayloads) => {
  const { store, getPayloads } = await startOfflineRuntime(time, [job, nextJob]);

  await runTransition(store);

  expect(getPayloads()).toMatchObject(expectedPayloads);
});

it('records a confirmed transition once', async () => {
  const { store, getPayloads } = await startOfflineRuntime('13:00', [
    job,
    nextJob,
    buildTimedJob('11:00', '12:00'),
  ]);

  store.dispatch(recordTimedTransition(job.id, { isConfirmed: true }));
  store.dispatch(recordTimedTransition(job.id, { isConfirmed: true }));

  expect(getPayloads()).toMatchObject(buildExpectedEvents(null));
});

it('discards a fix that arrives after the phone was locked', async () => {
  const { store, getPayloads } = await startOfflineRuntime('10:20', [job, nextJob]);

  store.dispatch(recordTimedTransition(job.id, { fix: buildFix() }));

  expect(getPayloads()).toMatchObject(buildExpectedEvents(null));
});

it('does not chain into a job that was cancelled while the phone was locked', async () => {
  const { store, server, getPayloads } = await startOfflineRuntime('10:20', [job, nextJob]);
  server.data.jobs = [job, { ...nextJob, status: 'cancelled' }];
  server.setReachable(true);

  await runTransition(store);

  expect(getPayloads()).toEqual([]);
});

it('does not chain for a worker who is leaving', async () => {
  const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('10:00', [
    job,
    nextJob,
  ]);
  saveCompletionDraft(job, { isChainEnabled: false });

  await runTransition(store);

  expect(getPayloads()).toEqual([]);
});

it('records the draft results before the events', async () => {
  const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('10:20', [
    job,
    nextJob,
  ]);
  saveCompletionDraft(job, {
    note: 'Ate',
    resultsByTaskId: { [task.id]: { result: 'done', not_done_reason: null } },
  });

  await runTransition(store);

  expect(getPayloads()).toMatchObject([{ task_id: task.id }, ...buildExpectedEvents(null)]);
});

it('keeps the draft note', async () => {
  const { store, saveCompletionDraft } = await startOfflineRuntime('10:20', [job, nextJob]);
  saveCompletionDraft(job, { note: 'Ate' });

  await runTransition(store);

  expect(selectCompletionDraft(store.getState(), job.id).note).toBe('Ate');
});
