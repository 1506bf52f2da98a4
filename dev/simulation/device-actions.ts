import { MINUTE_MS } from '../../src/domain/time';
import { signInWithTokens, signOut } from '../../src/redux/session/session-thunks';
import { createMemoryStore } from '../fakes/key-value-stores';
import { flushPromises } from '../testing/test-runtime';
import { pickCandidate, type Step } from './day-arbitrary';
import { WORKERS } from './reference-database';
import { type Simulation, startPhone } from './simulation';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const SUSPENSION_MINUTES = [1, 5, 5, 10, 10, 15, 20, 20, 30, 30, 30, 45, 60, 90, 48 * 60];
const CLOSE_CODE_UNAUTHENTICATED = 4401;

export function expireAccessTokens({ server }: Simulation): void {
  jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MINUTES * MINUTE_MS);
  server.expireAccessTokens();
  server.closeSockets(CLOSE_CODE_UNAUTHENTICATED);
}

/** The clock advances while timers do not. The alternative drops the socket without closing it. */
export function suspendApp({ phone, server }: Simulation, { index, isAlternative }: Step): void {
  const minutes = pickCandidate(SUSPENSION_MINUTES, index) ?? 0;
  phone.device.controls.setState({ lifecycleState: 'background' });
  if (isAlternative) {
    server.dropSockets();
  } else {
    server.closeSockets();
  }
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  server.markMissedJobs();
  if (minutes >= ACCESS_TOKEN_LIFETIME_MINUTES) {
    server.expireAccessTokens();
  }
  phone.device.controls.setState({ lifecycleState: 'active' });
}

/** Restarts from a copy of the disk, so that nothing that stopping would write is kept. */
export async function killApp(simulation: Simulation): Promise<void> {
  const { disk } = simulation.phone.device;
  const diskCopy = createMemoryStore();
  disk.getKeys().forEach(key => diskCopy.setItem(key, disk.getItem(key) ?? ''));
  simulation.phone.stop();
  simulation.phone = await startPhone(simulation.network, diskCopy);
}

export function setConnected({ network, phone, server }: Simulation, isConnected: boolean): void {
  network.isConnected = isConnected;
  server.setReachable(isConnected);
  phone.device.controls.setState({ isAirplaneMode: !isConnected });
}

export function toggleAirplaneMode(simulation: Simulation): void {
  setConnected(simulation, !simulation.network.isConnected);
}

export function setStorageState({ phone }: Simulation, { index }: Step): void {
  phone.device.controls.setState({ isStorageFull: index % 4 === 1 });
}

export function revokeTokens(simulation: Simulation): void {
  simulation.isSignOutAllowed = true;
  simulation.server.revokeAllTokens();
}

export function signOutWorker(simulation: Simulation): void {
  simulation.isSignOutAllowed = true;
  simulation.phone.store.dispatch(signOut());
}

/** Signing in requires free storage and a working network. */
export async function startSession(simulation: Simulation, workerId: string): Promise<void> {
  const { network, phone, server } = simulation;
  const { faults } = network;
  network.faults = [];
  phone.device.controls.setState({ isStorageFull: false });
  setConnected(simulation, true);
  // The fake keychain resolves in a microtask, unlike a real one, so earlier replies finish first.
  await flushPromises();
  await phone.store.dispatch(signInWithTokens(server.issueTokens(workerId)));
  network.faults = faults;
  simulation.workerId = workerId;
  simulation.isSignOutAllowed = false;
}

export function signInWorker(simulation: Simulation, { isAlternative }: Step): Promise<void> {
  return startSession(simulation, WORKERS[isAlternative ? 1 : 0].id);
}
