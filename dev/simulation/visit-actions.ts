import assert from 'node:assert/strict';

import { findCheckOutChainJob } from '../../src/domain/back-to-back';
import {
  type CompletionDraft,
  EMPTY_COMPLETION_DRAFT,
  getCompletionDraftKey,
} from '../../src/domain/completion-draft';
import {
  findOpenVisit,
  getVisitAction,
  isInOpenChain,
  listChainPredecessors,
} from '../../src/domain/visit-actions';
import { saveDraft } from '../../src/redux/drafts/draft-thunks';
import { recordTimedTransition } from '../../src/redux/visits/transition-thunks';
import {
  recordCheckIn,
  recordCheckOut,
  recordRemainingTasks,
  recordTaskResult,
} from '../../src/redux/visits/visit-thunks';
import type { Job } from '../../src/services/api/generated/types.gen';
import { buildFix } from '../testing/visit-builders';
import { pickCandidate, type Step } from './day-arbitrary';
import {
  addExpectedRecord,
  createUniqueText,
  getExpectedDraft,
  isStorageFull,
  listScheduleJobs,
  type Simulation,
  updateExpectedDraft,
} from './simulation';

// Check-ins, check-outs and task results are dispatched twice, as by a double tap.

function saveCompletionDraft(
  simulation: Simulation,
  jobId: string,
  changes: Partial<CompletionDraft>,
): void {
  // With full storage a draft is held in memory only, and is not expected to survive a restart.
  if (!isStorageFull(simulation)) {
    const draft = updateExpectedDraft(simulation, jobId, changes);
    simulation.phone.store.dispatch(saveDraft(getCompletionDraftKey(jobId), draft));
  }
}

function confirmDraftResults(simulation: Simulation, job: Job): void {
  const { resultsByTaskId } = getExpectedDraft(simulation, job.id);
  for (const [taskId, draftResult] of Object.entries(resultsByTaskId)) {
    if (draftResult && draftResult.result !== job.tasks.find(({ id }) => id === taskId)?.result) {
      addExpectedRecord(simulation, 'task_results', taskId, draftResult.result);
    }
  }
  updateExpectedDraft(simulation, job.id, { resultsByTaskId: {} });
}

function confirmDraft(simulation: Simulation, job: Job): void {
  confirmDraftResults(simulation, job);
  const { note } = getExpectedDraft(simulation, job.id);
  if (note !== '') {
    addExpectedRecord(simulation, 'notes', job.id, note);
  }
  updateExpectedDraft(simulation, job.id, EMPTY_COMPLETION_DRAFT);
}

export function checkIn(simulation: Simulation, { index }: Step): void {
  const jobs = listScheduleJobs(simulation);
  const dueJobs = jobs.filter(job => getVisitAction(job, jobs, Date.now()).type === 'check_in');
  const job = pickCandidate(dueJobs, index);
  if (job) {
    const thunk = recordCheckIn(job.id, { fix: buildFix() });
    simulation.phone.store.dispatch(thunk);
    simulation.phone.store.dispatch(thunk);
    addExpectedRecord(simulation, 'events', job.id, 'check_in');
  }
}

export function checkOut(simulation: Simulation, { isAlternative }: Step): void {
  const jobs = listScheduleJobs(simulation);
  const job = findOpenVisit(jobs);
  if (job === undefined) {
    return;
  }
  saveCompletionDraft(simulation, job.id, { isChainEnabled: !isAlternative });
  const offeredJob = findCheckOutChainJob(job, jobs, Date.now());
  const thunk = recordCheckOut(job.id, { fix: buildFix() }, offeredJob?.id);
  simulation.phone.store.dispatch(thunk);
  simulation.phone.store.dispatch(thunk);

  addExpectedRecord(simulation, 'events', job.id, 'check_out');
  if (offeredJob && !isAlternative) {
    addExpectedRecord(simulation, 'events', offeredJob.id, 'check_in');
  } else {
    listChainPredecessors(job, jobs).forEach(earlierJob => confirmDraft(simulation, earlierJob));
  }
  confirmDraft(simulation, job);
}

export function runTimedTransition(simulation: Simulation, { isAlternative }: Step): void {
  const job = findOpenVisit(listScheduleJobs(simulation));
  const event =
    job &&
    simulation.phone.store.dispatch(recordTimedTransition(job.id, { isConfirmed: isAlternative }));
  if (!event) {
    return;
  }
  assert.ok(Date.now() >= Date.parse(job.scheduled_end), 'The transition precedes scheduled_end.');
  assert.notEqual(event.nextJob.status, 'cancelled');
  addExpectedRecord(simulation, 'events', job.id, 'check_out', job.scheduled_end);
  addExpectedRecord(simulation, 'events', event.nextJob.id, 'check_in', job.scheduled_end);
  confirmDraftResults(simulation, job);
}

export function toggleTask(simulation: Simulation, { index }: Step): void {
  const job = findOpenVisit(listScheduleJobs(simulation));
  const task = job && pickCandidate(job.tasks, index);
  if (!task) {
    return;
  }
  const result = task.result === 'done' ? 'pending' : 'done';
  const thunk = recordTaskResult(job.id, task.id, result);
  simulation.phone.store.dispatch(thunk);
  simulation.phone.store.dispatch(thunk);

  addExpectedRecord(simulation, 'task_results', task.id, result);
  const { resultsByTaskId } = getExpectedDraft(simulation, job.id);
  updateExpectedDraft(simulation, job.id, {
    resultsByTaskId: { ...resultsByTaskId, [task.id]: undefined },
  });
}

export function editCompletionDraft(simulation: Simulation, { index, isAlternative }: Step): void {
  const jobs = listScheduleJobs(simulation);
  const editableJobs = jobs.filter(
    job => job.attendance_status === 'checked_in' || isInOpenChain(job, jobs),
  );
  const job = pickCandidate(editableJobs, index);
  const task = job && pickCandidate(job.tasks, index);
  if (task) {
    saveCompletionDraft(simulation, job.id, {
      note: createUniqueText(),
      resultsByTaskId: {
        ...getExpectedDraft(simulation, job.id).resultsByTaskId,
        [task.id]: { result: isAlternative ? 'not_done' : 'done', not_done_reason: null },
      },
    });
  }
}

export function saveRemainingTasks(simulation: Simulation): void {
  const job = listScheduleJobs(simulation).find(
    ({ id, attendance_status }) =>
      attendance_status === 'checked_out' && getExpectedDraft(simulation, id).note !== '',
  );
  if (job) {
    simulation.phone.store.dispatch(recordRemainingTasks(job.id));
    confirmDraft(simulation, job);
  }
}
