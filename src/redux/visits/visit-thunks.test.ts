import { buildTask } from '../../../dev/testing/api-builders';
import {
  buildFix,
  buildOpenVisit,
  buildTimedJob,
  getTimestamp,
} from '../../../dev/testing/visit-builders';
import { startOfflineRuntime } from '../../../dev/testing/visit-runtime';
import { selectCompletionDraft } from './visit-selectors';
import { recordCheckIn, recordCheckOut, recordTaskResult } from './visit-thunks';

const evidence = { fix: buildFix() };
const task = buildTask();
const resultsByTaskId = { [task.id]: { result: 'done', not_done_reason: null } } as const;
const job = buildOpenVisit('09:00', '10:00', { tasks: [task] });
const nextJob = buildTimedJob('10:00', '11:00');

describe('recordCheckIn', () => {
  it('records a double tap once', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:58', [nextJob]);

    store.dispatch(recordCheckIn(nextJob.id, evidence));
    store.dispatch(recordCheckIn(nextJob.id, evidence));

    expect(getPayloads()).toMatchObject([
      { kind: 'check_in', auto: false, occurred_at: getTimestamp('09:58') },
    ]);
  });

  it('records nothing while another visit is open', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:58', [job, nextJob]);

    store.dispatch(recordCheckIn(nextJob.id, evidence));

    expect(getPayloads()).toEqual([]);
  });

  it('reports a mocked fix', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:58', [nextJob]);

    store.dispatch(recordCheckIn(nextJob.id, { fix: buildFix(0, { isMocked: true }) }));

    expect(getPayloads()).toMatchObject([{ is_mock_location: true }]);
  });
});

describe('recordCheckOut', () => {
  const occurred_at = getTimestamp('09:58');

  it('stamps the task results, the note and the event with one time', async () => {
    const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('09:58', [job]);
    saveCompletionDraft(job, { resultsByTaskId, note: ' Ate well. ', concern: 'general' });

    store.dispatch(recordCheckOut(job.id, evidence));

    expect(getPayloads()).toMatchObject([
      { task_id: task.id, result: 'done', occurred_at },
      { body: 'Ate well.', concern: 'general', occurred_at },
      { kind: 'check_out', auto: false, occurred_at },
    ]);
  });

  it('stores nothing and keeps the draft when storage is full', async () => {
    const { store, device, getPayloads, saveCompletionDraft } = await startOfflineRuntime('09:58', [
      job,
      nextJob,
    ]);
    saveCompletionDraft(job, { note: 'Ate well.' });
    device.controls.setState({ isStorageFull: true });

    expect(() => store.dispatch(recordCheckOut(job.id, evidence, nextJob.id))).toThrow();

    expect(getPayloads()).toEqual([]);
    expect(selectCompletionDraft(store.getState(), job.id).note).toBe('Ate well.');
  });

  it('starts the back-to-back job once, with the same time and fix', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:58', [job, nextJob]);

    store.dispatch(recordCheckOut(job.id, evidence, nextJob.id));
    store.dispatch(recordCheckOut(job.id, evidence, nextJob.id));

    const sharedFields = { auto: true, occurred_at, lat: evidence.fix.lat };
    expect(getPayloads()).toMatchObject([
      { ...sharedFields, job_id: job.id, kind: 'check_out' },
      { ...sharedFields, job_id: nextJob.id, kind: 'check_in', chained_from: job.id },
    ]);
  });

  it('does not chain for a worker who is leaving', async () => {
    const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('09:58', [
      job,
      nextJob,
    ]);
    saveCompletionDraft(job, { isChainEnabled: false });

    store.dispatch(recordCheckOut(job.id, evidence, nextJob.id));

    expect(getPayloads()).toMatchObject([{ kind: 'check_out', auto: false }]);
  });

  it("records an earlier job's draft at the chain's last check-out, split by code points", async () => {
    const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('09:58', [
      job,
      nextJob,
    ]);
    store.dispatch(recordCheckOut(job.id, evidence, nextJob.id));
    saveCompletionDraft(job, { note: '🙂'.repeat(2001) });

    store.dispatch(recordCheckOut(nextJob.id, evidence));

    expect(getPayloads().slice(2)).toMatchObject([
      { job_id: job.id, body: '🙂'.repeat(2000) },
      { job_id: job.id, body: '🙂' },
      { job_id: nextJob.id, kind: 'check_out' },
    ]);
  });

  it('locks the tasks', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:58', [job]);
    store.dispatch(recordCheckOut(job.id, evidence));

    store.dispatch(recordTaskResult(job.id, task.id, 'done'));

    expect(getPayloads()).toMatchObject([{ kind: 'check_out' }]);
  });
});

describe('recordTaskResult', () => {
  it('records a repeated result once', async () => {
    const { store, getPayloads } = await startOfflineRuntime('09:30', [job]);

    store.dispatch(recordTaskResult(job.id, task.id, 'done'));
    store.dispatch(recordTaskResult(job.id, task.id, 'done'));

    expect(getPayloads()).toMatchObject([{ task_id: task.id, result: 'done' }]);
  });

  it("supersedes the task's draft result", async () => {
    const { store, getPayloads, saveCompletionDraft } = await startOfflineRuntime('09:30', [job]);
    saveCompletionDraft(job, {
      resultsByTaskId: { [task.id]: { result: 'not_done', not_done_reason: 'Client declined' } },
    });

    store.dispatch(recordTaskResult(job.id, task.id, 'done'));
    store.dispatch(recordCheckOut(job.id, evidence));

    expect(getPayloads()).toMatchObject([{ result: 'done' }, { kind: 'check_out' }]);
  });
});
