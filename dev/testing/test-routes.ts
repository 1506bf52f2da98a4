import { isOpenOrInRange } from '../../src/domain/date-range';
import type { VisitItem } from '../../src/domain/outbox-item';
import type { Job, JobSummary, Message, Profile } from '../../src/services/api/generated/types.gen';
import { buildMessage } from './api-builders';
import { advanceJobVersion, applyVisitRecord } from './job-updates';
import {
  buildErrorResponse,
  buildPageResponse,
  type TestRequest,
  type TestResponse,
} from './test-http';

/** What the default routes serve. Tests may change it at any time. */
export interface TestData {
  profiles: Profile[];
  jobs: Job[];
  jobSummaries: JobSummary[];
  messages: Message[];
}

function listJobs(rows: (Job | JobSummary)[], { query }: TestRequest): TestResponse {
  const { ids, from = '', to = '' } = query;
  return buildPageResponse(
    rows.filter(row => ids?.includes(row.id) ?? isOpenOrInRange(row, { from, to })),
  );
}

function storeVisitRecord(
  data: TestData,
  table: VisitItem['table'],
  { body }: TestRequest,
  sender: Profile,
): TestResponse {
  const job = data.jobs.find(
    ({ id, tasks }) => id === body.job_id || tasks.some(task => task.id === body.task_id),
  );
  if (job === undefined) {
    return buildErrorResponse(400, 'validation_error');
  }
  const updatedJob = advanceJobVersion(applyVisitRecord(job, table, body, sender));
  data.jobs = data.jobs.map(storedJob => (storedJob === job ? updatedJob : storedJob));
  return { status: 201, body: updatedJob };
}

function storeMessage(data: TestData, { body }: TestRequest, sender: Profile): TestResponse {
  const storedMessage = data.messages.find(message => message.client_msg_id === body.client_msg_id);
  if (storedMessage) {
    return { status: 200, body: storedMessage };
  }
  const message = buildMessage({ ...body, sender_id: sender.id, sender_name: sender.display_name });
  data.messages = [...data.messages, message];
  return { status: 201, body: message };
}

/** The routes that the data layer uses. Any other route is 404 until a test sets a handler. */
export function handleDataRequest(
  data: TestData,
  request: TestRequest,
  sender: Profile,
): TestResponse {
  const { route, query, pathId, body } = request;
  const job = data.jobs.find(({ id }) => id === pathId);
  switch (route) {
    case 'GET /me':
    case 'PATCH /me':
      return { status: 200, body: Object.assign(sender, body) };
    case 'GET /jobs':
      return listJobs(data.jobs, request);
    case 'GET /jobs/:id':
      return job ? { status: 200, body: job } : buildErrorResponse(404, 'not_found');
    case 'GET /job-summaries':
      return listJobs(data.jobSummaries, request);
    case 'GET /messages':
      return buildPageResponse(
        data.messages.filter(
          message =>
            query.ids?.includes(message.id) ?? message.thread_worker_id === query.thread_worker_id,
        ),
      );
    case 'POST /messages':
      return storeMessage(data, request, sender);
    case 'POST /events':
      return storeVisitRecord(data, 'events', request, sender);
    case 'POST /task-results':
      return storeVisitRecord(data, 'task_results', request, sender);
    case 'POST /notes':
      return storeVisitRecord(data, 'notes', request, sender);
    case 'POST /photos':
      return storeVisitRecord(data, 'photos', request, sender);
    case 'POST /signatures':
      return storeVisitRecord(data, 'signatures', request, sender);
    default:
      return buildErrorResponse(404, 'not_found');
  }
}
