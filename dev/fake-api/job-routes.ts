import { intersectsRange, isOpenOrInRange } from '../../src/domain/date-range';
import { calculateDistanceM } from '../../src/domain/geofence';
import { isFinalStatus } from '../../src/domain/job-status';
import type { Job, PatchedJobUpdateRequest } from '../../src/services/api/generated/types.gen';
import {
  zCancellationRequest,
  zCoordinates,
  zJobWriteRequest,
  zPatchedJobUpdateRequest,
} from '../../src/services/api/generated/zod.gen';
import { buildJob, buildTask } from '../testing/api-builders';
import { listVisibleJobs, saveJob, summarizeJob } from './jobs';
import {
  buildPage,
  getRow,
  HttpError,
  matchesFilter,
  type RouteContext,
  type Routes,
} from './route';

const TRAVEL_SPEED_M_PER_S = 6.5;

function filterJobs(context: RouteContext): Job[] {
  const { ids, from, to, worker_id, client_id } = context.query;
  return listVisibleJobs(context).filter(
    job =>
      matchesFilter(job.id, ids) &&
      matchesFilter(job.worker_id, worker_id) &&
      matchesFilter(job.client_id, client_id) &&
      (!from || !to || isOpenOrInRange(job, { from, to })),
  );
}

function getJobWithStatus({ organisation, id }: RouteContext, statuses: Job['status'][]): Job {
  const job = getRow(organisation.jobs, id);
  if (!statuses.includes(job.status)) {
    throw new HttpError(409, 'invalid_transition', `Job ${id} has status "${job.status}".`);
  }
  return job;
}

function checkOverlap(job: Job, jobs: Job[]): void {
  const conflictingJob = jobs
    .filter(
      ({ id, worker_id, status }) =>
        id !== job.id && worker_id === job.worker_id && !isFinalStatus(status),
    )
    .find(other => intersectsRange(other, { from: job.scheduled_start, to: job.scheduled_end }));
  if (conflictingJob) {
    const { id, client, scheduled_start, scheduled_end } = conflictingJob;
    throw new HttpError(409, 'job_overlap', `The job overlaps job ${id}.`, {
      conflicting_job: { id, client_name: client.name, scheduled_start, scheduled_end },
    });
  }
}

function updateJob(
  context: RouteContext,
  job: Job,
  { tasks, ...changes }: PatchedJobUpdateRequest,
): Job {
  const { clients, jobs, profiles } = context.organisation;
  const updatedJob = { ...job, ...changes };
  checkOverlap(updatedJob, jobs);
  return saveJob(context, {
    ...updatedJob,
    client: getRow(clients, updatedJob.client_id),
    worker_name: getRow(profiles, updatedJob.worker_id).display_name,
    tasks:
      tasks?.map((task, position) => buildTask({ ...task, position, job_id: job.id })) ?? job.tasks,
  });
}

export const jobRoutes: Routes = {
  'get /jobs': context => buildPage(filterJobs(context)),
  'get /jobs/:id': context => getRow(listVisibleJobs(context), context.id),
  'post /jobs/:id/route': context => {
    const origin = zCoordinates.parse(context.body);
    const destination = zCoordinates.parse(getRow(listVisibleJobs(context), context.id).client);
    const distanceM = calculateDistanceM(origin, destination);
    return {
      distance_m: distanceM,
      duration_s: distanceM / TRAVEL_SPEED_M_PER_S,
      polyline: [origin, destination],
    };
  },
};

export const coordinatorJobRoutes: Routes = {
  'get /job-summaries': context =>
    buildPage(filterJobs(context).map(job => summarizeJob(context.organisation, job))),
  'get /unfinished-jobs': context => {
    const futureJobs = filterJobs(context)
      .filter(job => job.status === 'scheduled' && Date.parse(job.scheduled_start) > Date.now())
      .map(job => summarizeJob(context.organisation, job));
    return {
      future_count: futureJobs.length,
      future_jobs: futureJobs,
      unrecorded_count: 0,
      unrecorded_jobs: [],
      series_count: 0,
    };
  },
  'post /jobs': context => {
    const job = buildJob({ org_id: context.profile.org_id, created_by: context.profile.id });
    context.setStatus(201);
    return updateJob(context, job, zJobWriteRequest.parse(context.body));
  },
  'patch /jobs/:id': context => {
    const job = getJobWithStatus(context, ['scheduled']);
    return updateJob(context, job, zPatchedJobUpdateRequest.parse(context.body));
  },
  'post /jobs/:id/cancel': context =>
    saveJob(context, {
      ...getJobWithStatus(context, ['scheduled', 'in_progress']),
      ...zCancellationRequest.parse(context.body),
      status: 'cancelled',
    }),
  'delete /jobs/:id': context => {
    const job = getJobWithStatus(context, ['scheduled']);
    context.organisation.jobs = context.organisation.jobs.filter(({ id }) => id !== job.id);
    context.publishChange('job', job.id, [job.worker_id]);
  },
  // The Dashboard requests these two lists, and would report a 501 as a failure.
  'get /concerns': () => buildPage([]),
  'get /series-conflicts': () => buildPage([]),
};
