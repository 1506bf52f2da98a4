import { randomUUID } from 'node:crypto';
import moment from 'moment';

import { DEFAULT_DEVICE_STATE } from '../../dev/fakes/fake-device-state';
import { offsetCoordinates } from '../../dev/fakes/offset-coordinates';
import type {
  Client,
  Job,
  JobSummary,
  JobSummaryList,
  Message,
} from '../../src/services/api/generated/types.gen';
import type { Account } from './accounts';

/** Further snake_case fields, copied into the request body. */
type Fields = Record<string, unknown>;

interface JobOptions extends Fields {
  worker: { id: string };
  /** Defaults to a new client. */
  client?: { id: string };
  start?: Date | string;
  durationMinutes?: number;
  tasks?: string[];
}

interface EventOptions extends Fields {
  /** Distance of the fix from the client. Null sends no fix. */
  distanceM?: number | null;
  time?: Date | string;
}

/** Returns the start of the current minute plus `minutes`. */
export function getTimeFromNow(minutes: number): Date {
  return moment().startOf('minute').add(minutes, 'minutes').toDate();
}

/** Returns `time` (`HH:mm`) in the phones' time zone, `dayOffset` days from today. */
export function getLocalTime(time: string, dayOffset = 0): Date {
  return moment(time, 'HH:mm').add(dayOffset, 'days').toDate();
}

/** Returns the API's `from` and `to` parameters. */
export function buildRangeQuery(from: Date, to: Date): URLSearchParams {
  return new URLSearchParams({ from: from.toISOString(), to: to.toISOString() });
}

/** The default pin is 40 m from a phone's default position. */
export function createClient(coordinator: Account, fields: Fields = {}): Promise<Client> {
  return coordinator.api.post('/clients', {
    name: 'Margaret Hale',
    address: '14 Wattle Grove, Northcote',
    suburb: 'Northcote',
    ...DEFAULT_DEVICE_STATE.mapClientCoordinates,
    ...fields,
  });
}

export async function createJob(coordinator: Account, options: JobOptions): Promise<Job> {
  const {
    worker,
    client,
    start = getTimeFromNow(0),
    durationMinutes = 60,
    tasks = [],
    ...fields
  } = options;
  return coordinator.api.post('/jobs', {
    client_id: (client ?? (await createClient(coordinator))).id,
    worker_id: worker.id,
    scheduled_start: start,
    scheduled_end: moment(start).add(durationMinutes, 'minutes'),
    tasks: tasks.map(label => ({ label })),
    ...fields,
  });
}

export function fetchJob(account: Account, job: { id: string }): Promise<Job> {
  return account.api.get(`/jobs/${job.id}`);
}

export function createEvent(
  worker: Account,
  job: Job,
  kind: 'check_in' | 'check_out',
  { distanceM = 40, time = new Date(), ...fields }: EventOptions = {},
): Promise<Job> {
  const { lat, lng } = job.client;
  const origin =
    lat === null || lng === null ? DEFAULT_DEVICE_STATE.mapClientCoordinates : { lat, lng };
  return worker.api.post('/events', {
    id: randomUUID(),
    job_id: job.id,
    kind,
    occurred_at: time,
    ...(distanceM !== null && { ...offsetCoordinates(origin, distanceM), accuracy_m: 8 }),
    ...fields,
  });
}

/** Asks the worker about `event`, as a coordinator does from Review. */
export function queryEvent(
  coordinator: Account,
  event: { id: string },
  comment: string,
): Promise<unknown> {
  return coordinator.api.post(`/events/${event.id}/review`, {
    review: 'queried',
    review_comment: comment,
  });
}

export function createNote(
  author: Account,
  job: { id: string },
  body: string,
  fields: Fields = {},
): Promise<Job> {
  return author.api.post('/notes', {
    id: randomUUID(),
    job_id: job.id,
    body,
    occurred_at: new Date(),
    ...fields,
  });
}

export function createMessage(
  sender: Account,
  threadWorker: { id: string },
  body: string,
): Promise<Message> {
  return sender.api.post('/messages', {
    client_msg_id: randomUUID(),
    thread_worker_id: threadWorker.id,
    body,
    sent_at: new Date(),
  });
}

/** Returns the organisation's jobs from two days before `time` to 90 days after it, by start. */
export async function listJobs(coordinator: Account, time = new Date()): Promise<JobSummary[]> {
  const query = buildRangeQuery(
    moment(time).subtract(2, 'days').toDate(),
    moment(time).add(90, 'days').toDate(),
  );
  return (await coordinator.api.get<JobSummaryList>(`/job-summaries?${query}`)).results;
}

/** Creates a series of one-hour jobs, by default weekly on the weekday of `start`. */
export function createSeries(
  coordinator: Account,
  options: { client: { id: string }; worker: { id: string }; start: Date; weekdays?: number[] },
) {
  const { client, worker, start, weekdays = [moment(start).isoWeekday() - 1] } = options;
  return coordinator.api.post('/series', {
    client_id: client.id,
    worker_id: worker.id,
    scheduled_start: start,
    scheduled_end: moment(start).add(1, 'hour'),
    time_zone: process.env.E2E_TIME_ZONE,
    interval_weeks: 1,
    weekdays,
  });
}
