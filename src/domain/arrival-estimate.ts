import type { Job } from '../services/api/generated/types.gen';
import { getJobPhase } from './day-schedule';
import { MINUTE_MS } from './time';

const SECONDS_PER_MINUTE = 60;

interface ArrivalEstimate {
  durationMinutes: number;
  arrivalTimeMs: number;
  /** Whole minutes after the scheduled start. Zero if on time, or if the job is not upcoming. */
  delayMinutes: number;
}

/** Assumes that the worker leaves at `nowMs`. */
export function estimateArrival(job: Job, routeDurationS: number, nowMs: number): ArrivalEstimate {
  const durationMinutes = Math.max(1, Math.ceil(routeDurationS / SECONDS_PER_MINUTE));
  const arrivalTimeMs = nowMs + durationMinutes * MINUTE_MS;
  const delayMs =
    getJobPhase(job) === 'upcoming' ? arrivalTimeMs - Date.parse(job.scheduled_start) : 0;
  return {
    durationMinutes,
    arrivalTimeMs,
    delayMinutes: Math.max(0, Math.floor(delayMs / MINUTE_MS)),
  };
}
