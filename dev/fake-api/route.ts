import type {
  ApiError,
  Client,
  Job,
  Message,
  Profile,
} from '../../src/services/api/generated/types.gen';
import type { Page } from '../../src/services/api/pagination';
import type { LiveTopic } from '../../src/services/live/live-frame';

export interface Organisation {
  profiles: Profile[];
  clients: Client[];
  jobs: Job[];
  messages: Message[];
  readMessageIds: Set<string>;
  /** Ids of the stored events, task results and notes, by which a replay is detected. */
  visitRecordIds: Set<string>;
  /** By event id, the number of notes that its job had when the event was last queried. */
  noteCountsAtQuery: Map<string, number>;
}

export interface Account {
  profile: Profile;
  organisation: Organisation;
  password?: string;
}

export interface RouteContext extends Account {
  /** The `:id` parameter of the path. */
  id: string;
  query: Record<string, string | undefined>;
  body: unknown;
  setStatus(status: number): void;
  addAccount(profile: Profile): void;
  /** Sends a live frame to the organisation's coordinators and to `workerIds`. */
  publishChange(topic: LiveTopic, id: string, workerIds?: string[]): void;
}

export type Method = 'get' | 'post' | 'patch' | 'delete';

/** Each handler returns the response body, or undefined for status 204. */
export type Routes = Record<`${Method} /${string}`, (context: RouteContext) => unknown>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiError['code'],
    message: string,
    readonly details: ApiError['details'] = {},
  ) {
    super(message);
  }
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (row === undefined) {
    throw new HttpError(404, 'not_found', `No accessible row has id ${id}.`);
  }
  return row;
}

export function buildPage<Row>(results: Row[]): Page<Row> {
  return { results, next: null };
}

export function canAccessWorker(profile: Profile, workerId: string): boolean {
  return profile.role === 'coordinator' || profile.id === workerId;
}

/** True if `filter` is absent, or lists `value` among its comma-separated values. */
export function matchesFilter(value: string | boolean, filter: string | undefined): boolean {
  return filter?.split(',').includes(String(value)) ?? true;
}
