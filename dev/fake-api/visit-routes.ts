import { listQueriedEvents } from '../../src/domain/job-detail';
import type { VisitItem } from '../../src/domain/outbox-item';
import type {
  FlaggedEvent,
  Job,
  QueryReply,
  VisitEvent,
} from '../../src/services/api/generated/types.gen';
import {
  zEventReviewRequest,
  zEventWriteRequest,
  zNoteWriteRequest,
  zTaskResultWriteRequest,
} from '../../src/services/api/generated/zod.gen';
import { applyVisitRecord } from '../testing/job-updates';
import { buildExceptionCounts } from '../testing/review-builders';
import { listVisibleJobs, saveJob } from './jobs';
import { buildPage, getRow, matchesFilter, type RouteContext, type Routes } from './route';

const OPTIONAL_FIELD_DEFAULTS = {
  lat: null,
  lng: null,
  accuracy_m: null,
  is_mock_location: false,
  auto: false,
  chained_from: null,
  exception_reason: null,
  exception_text: null,
  not_done_reason: null,
  concern: null,
};

function storeVisitRecord(
  context: RouteContext,
  table: VisitItem['table'],
  fields: { id: string; job_id: string },
): Job {
  const { visitRecordIds } = context.organisation;
  const job = getRow(listVisibleJobs(context), fields.job_id);
  if (visitRecordIds.has(fields.id)) {
    return job;
  }
  visitRecordIds.add(fields.id);
  context.setStatus(201);
  const payload = { ...OPTIONAL_FIELD_DEFAULTS, ...fields };
  return saveJob(context, applyVisitRecord(job, table, payload, context.profile));
}

function findLatestReply(event: VisitEvent, notesSinceQuery: Job['notes']): QueryReply | null {
  const note = notesSinceQuery.filter(({ author_id }) => author_id === event.worker_id).at(-1);
  return note ? { body: note.body, occurred_at: note.occurred_at } : null;
}

function listFlaggedEvents({ organisation }: RouteContext, review?: string): FlaggedEvent[] {
  return organisation.jobs
    .flatMap(({ events, notes, client, scheduled_start, scheduled_end }) =>
      events.map(event => ({
        ...event,
        client_id: client.id,
        client_name: client.name,
        scheduled_start,
        scheduled_end,
        latest_reply: findLatestReply(
          event,
          notes.slice(organisation.noteCountsAtQuery.get(event.id) ?? notes.length),
        ),
      })),
    )
    .filter(event => event.review !== 'none' && matchesFilter(event.review, review))
    .sort((first, second) => Date.parse(second.occurred_at) - Date.parse(first.occurred_at));
}

export const visitRoutes: Routes = {
  'post /events': context => {
    const fields = zEventWriteRequest.parse(context.body);
    const job = storeVisitRecord(context, 'events', fields);
    context.publishChange('exception', fields.id);
    return job;
  },
  'post /task-results': context => {
    const fields = zTaskResultWriteRequest.parse(context.body);
    const tasks = listVisibleJobs(context).flatMap(job => job.tasks);
    const { job_id } = getRow(tasks, fields.task_id);
    return storeVisitRecord(context, 'task_results', { ...fields, job_id });
  },
  'post /notes': context => {
    const job = storeVisitRecord(context, 'notes', zNoteWriteRequest.parse(context.body));
    for (const event of listQueriedEvents(job, context.profile.id)) {
      context.publishChange('exception', event.id);
    }
    return job;
  },
};

export const coordinatorVisitRoutes: Routes = {
  'get /exceptions': context => buildPage(listFlaggedEvents(context, context.query.review)),
  'get /exceptions/counts': context => buildExceptionCounts(listFlaggedEvents(context)),
  'post /events/:id/review': context => {
    const changes = zEventReviewRequest.parse(context.body);
    const event = getRow(listFlaggedEvents(context), context.id);
    const job = getRow(context.organisation.jobs, event.job_id);
    Object.assign(getRow(job.events, event.id), changes);
    if (changes.review === 'queried') {
      context.organisation.noteCountsAtQuery.set(event.id, job.notes.length);
    }
    saveJob(context, job);
    context.publishChange('exception', event.id);
    return { ...event, ...changes };
  },
};
