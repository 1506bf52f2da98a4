import type {
  Attachment,
  JobClient,
  Profile,
  ReviewFlag,
  VisitEvent,
  VisitNote,
} from '../services/api/generated/types.gen';
import { getCoordinates } from './coordinates';
import { evaluateGeofence, getConfirmedCoordinates, isPoorAccuracy } from './geofence';
import type { AttachmentItem, OutboxItemOf } from './outbox-item';

export type Author = Pick<Profile, 'id' | 'display_name'>;

/** Predicts the location checks. The server's verification, which has more flags, replaces it. */
export function buildLocalEvent(
  { payload }: OutboxItemOf<'events'>,
  client: JobClient,
  author: Author,
): VisitEvent {
  const coordinates = getCoordinates(payload);
  const fix = coordinates && { ...coordinates, accuracyM: payload.accuracy_m ?? 0 };
  const geofenceResult = fix && evaluateGeofence(fix, client);
  const clientCoordinates = getConfirmedCoordinates(client);
  const flagConditions: [ReviewFlag, boolean][] = [
    ['outside_fence', geofenceResult?.isWithinFence === false],
    ['no_fix', fix === null],
    ['poor_accuracy', fix !== null && isPoorAccuracy(fix.accuracyM)],
    ['client_not_geocoded', clientCoordinates === null],
    ['mock_location', payload.is_mock_location],
  ];
  const reviewFlags = flagConditions.filter(([, applies]) => applies).map(([flag]) => flag);

  return {
    ...payload,
    worker_id: author.id,
    worker_name: author.display_name,
    recorded_at: payload.occurred_at,
    distance_m: geofenceResult?.distanceM ?? null,
    within_fence: geofenceResult?.isWithinFence ?? false,
    review: reviewFlags.length > 0 || payload.exception_reason !== null ? 'pending' : 'none',
    review_comment: null,
    review_flags: reviewFlags,
    client_address: client.address,
    client_lat: clientCoordinates?.lat ?? null,
    client_lng: clientCoordinates?.lng ?? null,
    client_geofence_m: client.geofence_m,
  };
}

export function buildLocalNote({ payload }: OutboxItemOf<'notes'>, author: Author): VisitNote {
  return {
    ...payload,
    author_id: author.id,
    author_name: author.display_name,
    created_at: payload.occurred_at,
    resolves_note_id: null,
    correction: null,
  };
}

export function buildLocalAttachment(item: AttachmentItem, author: Author): Attachment {
  return item.table === 'photos'
    ? { ...item.payload, author_id: author.id, kind: 'photo', signer_name: '' }
    : { ...item.payload, author_id: author.id, kind: 'signature' };
}
