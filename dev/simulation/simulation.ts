import { type CompletionDraft, EMPTY_COMPLETION_DRAFT } from '../../src/domain/completion-draft';
import type { OutboxTable } from '../../src/domain/outbox-item';
import type { ProjectedJob } from '../../src/domain/outbox-projection';
import { selectScheduleJobs } from '../../src/redux/jobs/job-selectors';
import { type Runtime, startRuntime } from '../../src/redux/runtime';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { createMemoryStore } from '../fakes/key-value-stores';
import type { Step } from './day-arbitrary';
import type { Network } from './faulty-network';
import type { ReferenceServer } from './reference-server';
import type { VisitRecord } from './visit-record';

export interface Phone extends Runtime {
  device: FakeDevice;
}

export interface Simulation {
  server: ReferenceServer;
  network: Network;
  phone: Phone;
  /** The worker who signed in last. */
  workerId: string;
  /** False while nothing has happened that may end that worker's session. */
  isSignOutAllowed: boolean;
  /** The writes that the app confirmed. They derive from the worker's input, not the outbox. */
  expectedRecords: VisitRecord[];
  /** Completion drafts by worker and job. */
  expectedDrafts: Map<string, CompletionDraft>;
}

export type Action = (simulation: Simulation, step: Step) => void | Promise<void>;

export async function startPhone(network: Network, disk = createMemoryStore()): Promise<Phone> {
  const device = createFakeDevice({ disk, state: { hasMap: false } });
  return { ...(await startRuntime(device, network.transport)), device };
}

export function listScheduleJobs({ phone }: Simulation): ProjectedJob[] {
  return selectScheduleJobs(phone.store.getState());
}

export function addExpectedRecord(
  { expectedRecords, workerId }: Simulation,
  table: OutboxTable,
  subjectId: string,
  value: string,
  occurredAt = new Date().toISOString(),
): void {
  expectedRecords.push({ table, workerId, subjectId, value, occurredAt });
}

export function getExpectedDraft(simulation: Simulation, jobId: string): CompletionDraft {
  return simulation.expectedDrafts.get(simulation.workerId + jobId) ?? EMPTY_COMPLETION_DRAFT;
}

export function updateExpectedDraft(
  simulation: Simulation,
  jobId: string,
  changes: Partial<CompletionDraft>,
): CompletionDraft {
  const draft = { ...getExpectedDraft(simulation, jobId), ...changes };
  simulation.expectedDrafts.set(simulation.workerId + jobId, draft);
  return draft;
}

export function isStorageFull({ phone }: Simulation): boolean {
  return phone.device.controls.getState().isStorageFull;
}

/** Every step has its own time, so the text is unique within a day. */
export function createUniqueText(): string {
  return `text-${Date.now()}`;
}
