import assert from 'node:assert/strict';

import type { ProjectedJob } from '../../src/domain/outbox-projection';
import { selectScheduleJobs } from '../../src/redux/jobs/job-selectors';
import { selectThreadMessages } from '../../src/redux/messages/message-selectors';
import { selectUserId } from '../../src/redux/session/session-selectors';
import { signInWithTokens } from '../../src/redux/session/session-thunks';
import { selectCompletionDraft } from '../../src/redux/visits/visit-selectors';
import { flushPromises } from '../testing/test-runtime';
import {
  getExpectedDraft,
  listScheduleJobs,
  type Phone,
  type Simulation,
  startPhone,
} from './simulation';
import {
  filterRecords,
  findLatestResult,
  formatRecords,
  parseVisitRecord,
  type VisitRecord,
} from './visit-record';

function listShownRecords(job: ProjectedJob): VisitRecord[] {
  return [
    ...job.events.map(event => parseVisitRecord('events', event.worker_id, { ...event })),
    ...job.notes.map(note => parseVisitRecord('notes', note.author_id, { ...note })),
  ];
}

/** Each listed job shows the worker's confirmed events and notes, once each, and no others. */
function assertRecordsShown(simulation: Simulation): void {
  const { expectedRecords, workerId } = simulation;
  const jobs = listScheduleJobs(simulation);
  const shownRecords = filterRecords(jobs.flatMap(listShownRecords), { workerId });
  const expected = jobs
    .flatMap(job => filterRecords(expectedRecords, { workerId, subjectId: job.id }))
    .filter(({ table }) => table === 'events' || table === 'notes');
  assert.deepEqual(formatRecords(shownRecords), formatRecords(expected));
}

/** A task shows its latest result. One that the other worker has also marked is not compared. */
function assertLatestResultsShown(simulation: Simulation): void {
  const { expectedRecords, workerId } = simulation;
  const tasks = listScheduleJobs(simulation)
    .flatMap(job => job.tasks)
    .filter(
      ({ id }) => !expectedRecords.some(row => row.subjectId === id && row.workerId !== workerId),
    );
  assert.deepEqual(
    tasks.map(task => task.result),
    tasks.map(task => findLatestResult(expectedRecords, task.id)?.value ?? 'pending'),
  );
}

/** The store holds the worker's own drafts, and none of the other worker's data. */
function assertOwnDataOnly(simulation: Simulation): void {
  const { phone, server, workerId } = simulation;
  const state = phone.store.getState();
  const { jobs } = server.database;
  const foreignJobs = jobs.filter(
    job => job.id in state.jobs.byId && !job.assigneeIds.includes(workerId),
  );
  const foreignThreadIds = Object.keys(state.messages).filter(id => id !== workerId);
  assert.deepEqual([...foreignJobs, ...foreignThreadIds], []);
  assert.deepEqual(
    jobs.map(job => selectCompletionDraft(state, job.id).note),
    jobs.map(job => getExpectedDraft(simulation, job.id).note),
  );
}

export function assertStepInvariants(simulation: Simulation): void {
  const userId = selectUserId(simulation.phone.store.getState());
  if (userId === undefined && simulation.isSignOutAllowed) {
    return;
  }
  assert.equal(userId, simulation.workerId);
  assertRecordsShown(simulation);
  assertLatestResultsShown(simulation);
  assertOwnDataOnly(simulation);
}

function getVisibleData({ store }: Phone, workerId: string): object {
  const state = store.getState();
  return {
    jobs: Object.fromEntries(selectScheduleJobs(state).map(job => [job.id, job])),
    messages: selectThreadMessages(state, workerId),
    outbox: state.outbox,
  };
}

export async function assertEqualToFreshPhone(simulation: Simulation): Promise<void> {
  const { network, phone, server, workerId } = simulation;
  const freshPhone = await startPhone(network);
  await freshPhone.store.dispatch(signInWithTokens(server.issueTokens(workerId)));
  await flushPromises();
  freshPhone.stop();
  assert.deepEqual(getVisibleData(phone, workerId), getVisibleData(freshPhone, workerId));
}

/** The server holds each confirmed write once, with its sender and time, and nothing else. */
export function assertExactlyOnceDelivery({ expectedRecords, server }: Simulation): void {
  assert.deepEqual(formatRecords(server.database.records), formatRecords(expectedRecords));
  const eventKeys = filterRecords(server.database.records, { table: 'events' }).map(
    event => `${event.value} ${event.subjectId} by ${event.workerId}`,
  );
  assert.deepEqual(eventKeys, [...new Set(eventKeys)]);
}
