import { v4 as createUuid } from 'uuid';

import type {
  Client,
  Job,
  JobSummary,
  Message,
  Profile,
  Task,
  VisitEvent,
  VisitNote,
  Worker,
} from '../../src/services/api/generated/types.gen';

export const ORGANISATION_ID = '00000000-0000-4000-8000-000000000001';
/** The id of the default `buildProfile`, and the worker of every default record. */
export const WORKER_ID = '00000000-0000-4000-8000-000000000002';
export const COORDINATOR_ID = '00000000-0000-4000-8000-000000000003';

const WORKER_NAME = 'Maya Okafor';

export function getTimeFromNow(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: WORKER_ID,
    org_id: ORGANISATION_ID,
    organisation_name: 'Northside Home Care',
    email: 'worker@example.com',
    role: 'worker',
    display_name: WORKER_NAME,
    phone: null,
    active: true,
    large_ui: false,
    app_lock: false,
    has_password: true,
    ...overrides,
  };
}

export function buildCoordinatorProfile(overrides: Partial<Profile> = {}): Profile {
  return buildProfile({
    id: COORDINATOR_ID,
    email: 'coordinator@example.com',
    role: 'coordinator',
    display_name: 'Priya Nair',
    ...overrides,
  });
}

export function buildWorker(overrides: Partial<Worker> = {}): Worker {
  return {
    id: createUuid(),
    email: 'worker@example.com',
    display_name: WORKER_NAME,
    phone: null,
    role: 'worker',
    active: true,
    invitation_pending: false,
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: createUuid(),
    org_id: ORGANISATION_ID,
    name: 'Margaret Hale',
    address: '14 Wattle Grove, Northcote',
    suburb: 'Northcote',
    lat: -37.7701,
    lng: 144.9986,
    geofence_m: 150,
    access_notes: '',
    care_notes: '',
    archived: false,
    external_id: '',
    geocode_status: 'matched',
    has_confirmed_location: true,
    ...overrides,
  };
}

/** By default a scheduled job that starts now and lasts an hour. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  const client = overrides.client ?? buildClient();
  return {
    id: createUuid(),
    org_id: ORGANISATION_ID,
    client_id: client.id,
    worker_id: WORKER_ID,
    worker_name: WORKER_NAME,
    scheduled_start: getTimeFromNow(0),
    scheduled_end: getTimeFromNow(60),
    status: 'scheduled',
    attendance_status: 'none',
    is_voided: false,
    chained_from: null,
    created_by: COORDINATOR_ID,
    updated_at: getTimeFromNow(-60),
    cancellation_reason: '',
    service_type: '',
    series_id: null,
    client,
    tasks: [],
    events: [],
    notes: [],
    attachments: [],
    handover_notes: [],
    are_notes_withheld: false,
    ...overrides,
  };
}

export function buildJobSummary(overrides: Partial<JobSummary> = {}): JobSummary {
  return {
    id: createUuid(),
    client_id: createUuid(),
    client_name: 'Margaret Hale',
    suburb: 'Northcote',
    worker_id: WORKER_ID,
    worker_name: WORKER_NAME,
    worker_phone: null,
    scheduled_start: getTimeFromNow(0),
    scheduled_end: getTimeFromNow(60),
    status: 'scheduled',
    attendance_status: 'none',
    is_voided: false,
    checked_in_at: null,
    checked_out_at: null,
    is_flagged: false,
    series_id: null,
    updated_at: getTimeFromNow(-60),
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: createUuid(),
    job_id: createUuid(),
    label: 'Prepare breakfast',
    position: 0,
    result: 'pending',
    not_done_reason: null,
    ...overrides,
  };
}

/** By default a check-in inside the geofence. */
export function buildEvent(overrides: Partial<VisitEvent> = {}): VisitEvent {
  const { address, lat, lng, geofence_m } = buildClient();
  return {
    id: createUuid(),
    job_id: createUuid(),
    worker_id: WORKER_ID,
    worker_name: WORKER_NAME,
    kind: 'check_in',
    occurred_at: getTimeFromNow(0),
    recorded_at: getTimeFromNow(0),
    lat,
    lng,
    accuracy_m: 8,
    distance_m: 0,
    within_fence: true,
    auto: false,
    is_mock_location: false,
    exception_reason: null,
    exception_text: null,
    review: 'none',
    review_comment: null,
    review_flags: [],
    client_address: address,
    client_lat: lat,
    client_lng: lng,
    client_geofence_m: geofence_m,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<VisitNote> = {}): VisitNote {
  return {
    id: createUuid(),
    job_id: createUuid(),
    author_id: WORKER_ID,
    author_name: WORKER_NAME,
    body: 'In good spirits today.',
    occurred_at: getTimeFromNow(0),
    created_at: getTimeFromNow(0),
    concern: null,
    resolves_note_id: null,
    correction: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    org_id: ORGANISATION_ID,
    thread_worker_id: WORKER_ID,
    sender_id: WORKER_ID,
    sender_name: WORKER_NAME,
    body: 'Running ten minutes late.',
    sent_at: getTimeFromNow(0),
    recorded_at: getTimeFromNow(0),
    client_msg_id: createUuid(),
    job_id: null,
    ...overrides,
  };
}
