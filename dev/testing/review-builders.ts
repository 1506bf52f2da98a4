import { v4 as createUuid } from 'uuid';

import type {
  ExceptionCounts,
  FlaggedEvent,
  OpenConcern,
  SeriesConflict,
} from '../../src/services/api/generated/types.gen';
import { buildEvent, getTimeFromNow, WORKER_ID } from './api-builders';

/** By default a pending check-in, 900 m from the client. */
export function buildFlaggedEvent(overrides: Partial<FlaggedEvent> = {}): FlaggedEvent {
  return {
    ...buildEvent({
      lat: -37.762,
      distance_m: 900,
      within_fence: false,
      exception_reason: 'client_elsewhere',
      review: 'pending',
      review_flags: ['outside_fence'],
    }),
    client_id: createUuid(),
    client_name: 'Margaret Hale',
    scheduled_start: getTimeFromNow(0),
    scheduled_end: getTimeFromNow(60),
    latest_reply: null,
    ...overrides,
  };
}

export function buildAnsweredEvent(): FlaggedEvent {
  return buildFlaggedEvent({
    review: 'queried',
    review_comment: 'Where were you?',
    latest_reply: { body: 'At the chemist.', occurred_at: getTimeFromNow(0) },
  });
}

export function buildExceptionCounts(events: FlaggedEvent[]): ExceptionCounts {
  const queriedEvents = events.filter(event => event.review === 'queried');
  return {
    pending: events.filter(event => event.review === 'pending').length,
    queried: queriedEvents.length,
    answered: queriedEvents.filter(event => event.latest_reply !== null).length,
  };
}

export function buildOpenConcern(overrides: Partial<OpenConcern> = {}): OpenConcern {
  return {
    id: createUuid(),
    job_id: createUuid(),
    client_name: 'Margaret Hale',
    author_id: WORKER_ID,
    author_name: 'Maya Okafor',
    author_phone: null,
    concern: 'general',
    body: 'New bruise on the left arm.',
    occurred_at: getTimeFromNow(0),
    ...overrides,
  };
}

export function buildSeriesConflict(): SeriesConflict {
  return {
    id: createUuid(),
    series_id: createUuid(),
    client_id: createUuid(),
    client_name: 'Margaret Hale',
    worker_id: WORKER_ID,
    worker_name: 'Maya Okafor',
    scheduled_start: getTimeFromNow(24 * 60),
    scheduled_end: getTimeFromNow(25 * 60),
  };
}
