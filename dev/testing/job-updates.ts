import {
  INITIAL_DELIVERY_FIELDS,
  isVisitItem,
  outboxItemSchema,
  type VisitItem,
} from '../../src/domain/outbox-item';
import { projectJob } from '../../src/domain/outbox-projection';
import type { Job, Profile } from '../../src/services/api/generated/types.gen';
import { zJob } from '../../src/services/api/generated/zod.gen';

/** Returns `job` with a later `updated_at`, and without the fields that the API does not have. */
export function advanceJobVersion(job: Job): Job {
  const updatedAtMs = Math.max(Date.now(), Date.parse(job.updated_at) + 1);
  return zJob.parse({ ...job, updated_at: new Date(updatedAtMs).toISOString() });
}

/** Returns `job` with the record in `payload` added, by the rules of the app's own projection. */
export function applyVisitRecord(
  job: Job,
  table: VisitItem['table'],
  payload: Record<string, unknown>,
  sender: Profile,
): Job {
  const item = outboxItemSchema.parse({
    ...INITIAL_DELIVERY_FIELDS,
    id: payload.id,
    table,
    job_id: job.id,
    payload,
  });
  return projectJob(job, [item].filter(isVisitItem), sender);
}
