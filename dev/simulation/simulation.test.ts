import fc from 'fast-check';

import { dayArbitrary } from './day-arbitrary';
import { runDay } from './run-day';

const DAY_COUNT = Number(process.env.SIMULATION_DAYS ?? 50);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_DAY_MS = 10_000;

beforeEach(() => {
  jest.useFakeTimers();
  // The reconnect jitter must not vary between runs of one seed.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it(
  `delivers each confirmed action exactly once on ${DAY_COUNT} random days (seed ${SEED})`,
  async () => {
    const counts: Record<string, number> = {};
    function addCount(name: string, count = 1) {
      counts[name] = (counts[name] ?? 0) + count;
    }

    const property = fc.asyncProperty(dayArbitrary, async day => {
      // A spy retains the arguments of every call.
      jest.clearAllMocks();
      const { network, server } = await runDay(day);
      addCount('steps', day.steps.length);
      addCount('requests', network.requestCount);
      for (const { table, body } of server.database.records) {
        addCount(body.auto ? 'automatic_events' : table);
      }
    });

    await fc.assert(property, { numRuns: DAY_COUNT, seed: SEED, includeErrorInReport: true });
    if (process.env.SIMULATION_DAYS) {
      console.info(counts);
    }
    expect(counts.events).toBeGreaterThan(0);
  },
  DAY_COUNT * TIMEOUT_PER_DAY_MS,
);
