import type { OutboxTable } from '../../src/domain/outbox-item';
import { addMinutes } from '../../src/domain/time';
import type { Job, Message, Profile } from '../../src/services/api/generated/types.gen';
import { buildMessage } from '../testing/api-builders';
import { buildPageResponse, type TestRequest, type TestResponse } from '../testing/test-http';
import { createTestServer, type TestServer } from '../testing/test-server';
import {
  buildJobReply,
  type Database,
  deriveStatus,
  type StoredJob,
  WORKERS,
} from './reference-database';
import { parseVisitRecord } from './visit-record';

const MISSED_AFTER_END_MINUTES = 60;

export const TABLES_BY_ROUTE: Record<string, OutboxTable> = {
  'POST /events': 'events',
  'POST /task-results': 'task_results',
  'POST /notes': 'notes',
  'POST /photos': 'photos',
  'POST /signatures': 'signatures',
  'POST /messages': 'messages',
};

/** The test server's tokens and sockets, with jobs and messages that are scoped by worker. */
export interface ReferenceServer extends TestServer {
  database: Database;
  handleRequest(request: TestRequest): TestResponse;
  updateJob(job: StoredJob, changes: Partial<StoredJob>): void;
  addMessage(fields: Partial<Message>): Message;
  markMissedJobs(): void;
}

function listJobs(database: Database, { query }: TestRequest, workerId: string): Job[] {
  const { ids, from = '', to = '' } = query;
  return database.jobs
    .filter(job => !job.isDeleted && job.assigneeIds.includes(workerId))
    .map(job => buildJobReply(database, job, workerId))
    .filter(job => job.worker_id === workerId || job.attendance_status !== 'none')
    .filter(
      job =>
        ids?.includes(job.id) ??
        (job.attendance_status === 'checked_in' ||
          (job.scheduled_start < to && job.scheduled_end > from)),
    );
}

function listMessages(database: Database, { query }: TestRequest, workerId: string): Message[] {
  return database.messages.filter(
    ({ id, thread_worker_id }) =>
      thread_worker_id === workerId && (query.ids?.includes(id) ?? true),
  );
}

export function createReferenceServer(database: Database): ReferenceServer {
  const testServer = createTestServer({ profiles: WORKERS });

  function updateJob(job: StoredJob, changes: Partial<StoredJob>): void {
    const updatedAtMs = Math.max(Date.now(), Date.parse(job.updated_at) + 1);
    Object.assign(job, changes, { updated_at: new Date(updatedAtMs).toISOString() });
    testServer.publishChange('job', [job.id]);
  }

  function addMessage(fields: Partial<Message>): Message {
    const previousMs = Date.parse(database.messages.at(-1)?.recorded_at ?? '') || 0;
    const recorded_at = new Date(Math.max(Date.now(), previousMs + 1)).toISOString();
    const message = buildMessage({ ...fields, recorded_at });
    database.messages.push(message);
    testServer.publishChange('message', [message.id]);
    return message;
  }

  function storeRecord(table: OutboxTable, { body }: TestRequest, workerId: string): Job | Message {
    const id = String(body.id ?? body.client_msg_id);
    const record = { ...parseVisitRecord(table, workerId, body), id, body };
    const isReplay = database.records.some(row => row.id === id && row.workerId === workerId);
    if (!isReplay) {
      database.records.push(record);
    }
    const job = database.jobs.find(row =>
      [row, ...row.tasks].some(subject => subject.id === record.subjectId),
    );
    if (job === undefined) {
      const storedMessage = database.messages.find(message => message.client_msg_id === id);
      return storedMessage ?? addMessage({ ...body, sender_id: workerId });
    }
    if (!isReplay) {
      const isChained = typeof body.chained_from === 'string' && workerId === job.worker_id;
      updateJob(job, {
        status: deriveStatus(database, job),
        chained_from: isChained ? String(body.chained_from) : job.chained_from,
        removedTaskIds: job.removedTaskIds.filter(taskId => taskId !== record.subjectId),
        isDeleted: false,
      });
    }
    return buildJobReply(database, job, workerId);
  }

  function handleRequest(request: TestRequest): TestResponse {
    const table = TABLES_BY_ROUTE[request.route];
    if (table === undefined && !['GET /jobs', 'GET /messages'].includes(request.route)) {
      return testServer.runDefaultHandler(request);
    }
    const profileResponse = testServer.runDefaultHandler({
      ...request,
      route: 'GET /me',
      body: {},
    });
    if (typeof profileResponse === 'string' || profileResponse.status !== 200) {
      return profileResponse;
    }
    const workerId = (profileResponse.body as Profile).id;
    if (table !== undefined) {
      return { status: 200, body: storeRecord(table, request, workerId) };
    }
    const listRows = request.route === 'GET /jobs' ? listJobs : listMessages;
    return buildPageResponse(listRows(database, request, workerId));
  }

  function markMissedJobs(): void {
    database.jobs
      .filter(job => job.status === 'scheduled' && !job.isDeleted)
      .filter(job => Date.now() > addMinutes(job.scheduled_end, MISSED_AFTER_END_MINUTES))
      .forEach(job => updateJob(job, { status: 'missed' }));
  }

  return { ...testServer, database, handleRequest, updateJob, addMessage, markMissedJobs };
}
