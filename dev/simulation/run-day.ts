import assert from 'node:assert/strict';

import { MINUTE_MS } from '../../src/domain/time';
import { selectOutboxItems } from '../../src/redux/outbox/outbox-selectors';
import { selectUserId } from '../../src/redux/session/session-selectors';
import { toAppError } from '../../src/services/api/app-error';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/http-client';
import { flushPromises } from '../testing/test-runtime';
import { getTimeMs } from '../testing/visit-builders';
import * as contentActions from './content-actions';
import * as coordinatorActions from './coordinator-actions';
import type { ActionName, Day, Step } from './day-arbitrary';
import * as deviceActions from './device-actions';
import { createFaultyNetwork } from './faulty-network';
import {
  assertEqualToFreshPhone,
  assertExactlyOnceDelivery,
  assertStepInvariants,
} from './invariants';
import { createDatabase, WORKERS } from './reference-database';
import { createReferenceServer } from './reference-server';
import { type Action, isStorageFull, type Simulation, startPhone } from './simulation';
import * as visitActions from './visit-actions';

/** Exceeds a request timeout plus the longest backoff. */
const RECOVERY_TIMEOUT_MS = 6 * MINUTE_MS;

const ACTIONS: Record<ActionName, Action> = {
  ...visitActions,
  ...contentActions,
  ...deviceActions,
  ...coordinatorActions,
};

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const isWorkerAction = step.action in visitActions || step.action in contentActions;
  const isSignedOut = selectUserId(simulation.phone.store.getState()) === undefined;
  try {
    await ACTIONS[isWorkerAction && isSignedOut ? 'signInWorker' : step.action](simulation, step);
  } catch (error) {
    // An action that throws is unconfirmed, so it adds no expected record.
    if (!isStorageFull(simulation) || toAppError(error).code !== 'storage_error') {
      throw error;
    }
  }
  await jest.advanceTimersByTimeAsync(step.delayMs);
  assertStepInvariants(simulation);
}

/** Pending items must go without the worker's help. Only rejected ones are retried. */
async function assertRecovery(simulation: Simulation): Promise<void> {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  const { store } = simulation.phone;
  while (selectOutboxItems(store.getState()).some(item => item.status === 'pending')) {
    assert.ok(Date.now() < deadlineMs, `An item is pending after ${RECOVERY_TIMEOUT_MS} ms.`);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
  // The reply to a manual retry can still be in flight.
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  contentActions.retryRejectedItems(simulation);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  assertStepInvariants(simulation);
  await assertEqualToFreshPhone(simulation);
}

/** Ends all faults. The current worker recovers first, with the cache that the day left. */
async function finishDay(simulation: Simulation): Promise<void> {
  const { workerId } = simulation;
  simulation.network.faults = [];
  simulation.phone.device.controls.setState({ isStorageFull: false });
  deviceActions.setConnected(simulation, true);
  if (simulation.isSignOutAllowed) {
    await deviceActions.startSession(simulation, workerId);
  }
  await assertRecovery(simulation);

  const otherRecord = simulation.expectedRecords.find(record => record.workerId !== workerId);
  if (otherRecord) {
    await deviceActions.startSession(simulation, otherRecord.workerId);
    await assertRecovery(simulation);
  }
  assertExactlyOnceDelivery(simulation);
}

/** Rejects when an invariant fails. Precondition: Jest's fake timers are installed. */
export async function runDay(day: Day): Promise<Simulation> {
  jest.setSystemTime(getTimeMs('08:00'));
  const server = createReferenceServer(createDatabase(day.bookings));
  const network = createFaultyNetwork(server);
  const simulation: Simulation = {
    server,
    network,
    phone: await startPhone(network),
    workerId: WORKERS[0].id,
    isSignOutAllowed: false,
    expectedRecords: [],
    expectedDrafts: new Map(),
  };
  try {
    await deviceActions.startSession(simulation, simulation.workerId);
    await flushPromises();
    network.faults = day.faults;
    for (const step of day.steps) {
      await runStep(simulation, step);
    }
    await finishDay(simulation);
    return simulation;
  } finally {
    simulation.phone.stop();
    await flushPromises();
    jest.clearAllTimers();
  }
}
