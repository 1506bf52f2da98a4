import fc from 'fast-check';

/** The relative frequency of each action. */
const ACTION_WEIGHTS = {
  checkIn: 14,
  checkOut: 8,
  runTimedTransition: 6,
  toggleTask: 8,
  editCompletionDraft: 6,
  saveRemainingTasks: 2,
  addNote: 4,
  addPhoto: 4,
  addSignature: 1,
  sendWorkerMessage: 3,
  retryRejectedItems: 2,

  suspendApp: 12,
  killApp: 5,
  toggleAirplaneMode: 4,
  setStorageState: 4,
  expireAccessTokens: 2,
  revokeTokens: 1,
  signOutWorker: 1,
  signInWorker: 2,

  cancelJob: 1,
  deleteJob: 1,
  reassignJob: 2,
  rescheduleJob: 1,
  removeTask: 1,
  correctVisit: 1,
  sendCoordinatorMessage: 1,
};

const FAULT_WEIGHTS = {
  none: 20,
  lost_request: 2,
  lost_reply: 3,
  /** Reaches the server after the phone has timed out. */
  late_request: 1,
  slow_request: 2,
  slow_reply: 2,
  server_error: 2,
  captive_portal: 1,
  rejection: 1,
};

export type ActionName = keyof typeof ACTION_WEIGHTS;
export type Fault = keyof typeof FAULT_WEIGHTS;

export interface Step {
  action: ActionName;
  /** Selects among the action's candidates, such as jobs or durations. */
  index: number;
  /** Selects between the action's two variants, such as staying and leaving. */
  isAlternative: boolean;
  /** The time for which timers run after the action. */
  delayMs: number;
}

export interface Booking {
  gapMinutes: number;
  durationMinutes: number;
}

export interface Day {
  /** One list for each worker. */
  bookings: Booking[][];
  /** Requests take these in turn, in a cycle. */
  faults: Fault[];
  steps: Step[];
}

function buildWeightedArbitrary<Name extends string>(
  weights: Record<Name, number>,
): fc.Arbitrary<Name> {
  const names = Object.keys(weights) as Name[];
  return fc.oneof(...names.map(name => ({ arbitrary: fc.constant(name), weight: weights[name] })));
}

const bookingsArbitrary = fc.array(
  fc.record({ gapMinutes: fc.constantFrom(0, 5, 30), durationMinutes: fc.constantFrom(30, 60) }),
  { minLength: 2, maxLength: 6 },
);

export const dayArbitrary: fc.Arbitrary<Day> = fc.record({
  bookings: fc.tuple(bookingsArbitrary, bookingsArbitrary),
  faults: fc.array(buildWeightedArbitrary(FAULT_WEIGHTS), { maxLength: 30, size: 'max' }),
  steps: fc.array(
    fc.record({
      action: buildWeightedArbitrary(ACTION_WEIGHTS),
      index: fc.nat(59),
      isAlternative: fc.boolean(),
      delayMs: fc.constantFrom(1, 50, 1000, 6000),
    }),
    { maxLength: 100, size: 'max' },
  ),
});

export function pickCandidate<Value>(candidates: Value[], index: number): Value | undefined {
  return candidates[index % candidates.length];
}
