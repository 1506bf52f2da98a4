import type {
  Client,
  FlaggedEvent,
  Job,
  ReviewFlag,
  VisitEvent,
} from '../services/api/generated/types.gen';
import { getCoordinates, type Coordinates } from './coordinates';

const FLAG_PRIORITIES: Record<ReviewFlag, number> = {
  mock_location: 0,
  outside_fence: 1,
  no_fix: 2,
  poor_accuracy: 3,
  outside_time_window: 4,
  job_reassigned: 5,
  job_status_final: 6,
  out_of_sequence: 7,
  clock_skew: 8,
  client_not_geocoded: 9,
};

/** Returns the flag that matters most to a reviewer. */
export function getPrimaryFlag(event: VisitEvent): ReviewFlag | undefined {
  return [...event.review_flags].sort(
    (first, second) => FLAG_PRIORITIES[first] - FLAG_PRIORITIES[second],
  )[0];
}

/** Returns the pending and queried events of `job`. A `Job` does not identify their replies. */
export function listUnresolvedEvents(job: Job): FlaggedEvent[] {
  return job.events.filter(isUnderReview).map(event => ({
    ...event,
    client_id: job.client_id,
    client_name: job.client.name,
    scheduled_start: job.scheduled_start,
    scheduled_end: job.scheduled_end,
    latest_reply: null,
  }));
}

export function isUnderReview({ review }: VisitEvent): boolean {
  return review === 'pending' || review === 'queried';
}

/** The server accepts such an event only after its visit has a correction. */
export function isLateCheckOut(event: VisitEvent): boolean {
  return event.kind === 'check_out' && event.review_flags.includes('outside_time_window');
}

/** Returns the position of `event` if it is reliable and the client's pin was wrong or missing. */
export function getSuggestedPin(event: VisitEvent): Coordinates | null {
  const flags = event.review_flags;
  const needsPin =
    event.exception_reason === 'wrong_address' || flags.includes('client_not_geocoded');
  const isReliable = !flags.includes('mock_location') && !flags.includes('poor_accuracy');
  return needsPin && isReliable ? getCoordinates(event) : null;
}

/** The position of `event` must not replace an address or a pin that was set after it. */
export function getPinOffer(event: VisitEvent, client: Client): 'available' | 'applied' | 'none' {
  const pin = getSuggestedPin(event);
  if (pin === null) {
    return 'none';
  }
  if (client.has_confirmed_location && client.lat === pin.lat && client.lng === pin.lng) {
    return 'applied';
  }
  const hasNewPin =
    client.has_confirmed_location &&
    (client.lat !== event.client_lat || client.lng !== event.client_lng);
  return client.address === event.client_address && !hasNewPin ? 'available' : 'none';
}
