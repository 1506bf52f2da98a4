import { z } from 'zod';

import type { Attachment, Job } from '../services/api/generated/types.gen';
import { INITIAL_DELIVERY_FIELDS, type OutboxItemOf } from './outbox-item';
import { isInOpenChain } from './visit-actions';

/** The server's limit for one author on one job. */
export const MAX_PHOTO_COUNT = 4;

/** A photo that has been taken, but neither added to its visit nor discarded. */
export const photoDraftSchema = z.object({
  id: z.string(),
  job_id: z.string(),
  occurred_at: z.string(),
  content_base64: z.string(),
});

export type PhotoDraft = z.infer<typeof photoDraftSchema>;

/** An automatic check-out can precede the signature, so a job qualifies until its chain ends. */
export function canAddAttachments(job: Job, jobs: Job[]): boolean {
  return job.attendance_status === 'checked_in' || isInOpenChain(job, jobs);
}

export function countAttachments(job: Job, authorId: string, kind: Attachment['kind']): number {
  return job.attachments.filter(row => row.author_id === authorId && row.kind === kind).length;
}

/** Returns the photos and then the signatures, each oldest first. */
export function sortAttachments<Row extends Attachment>(attachments: Row[]): Row[] {
  return [...attachments].sort(
    (first, second) =>
      Number(first.kind === 'signature') - Number(second.kind === 'signature') ||
      Date.parse(first.occurred_at) - Date.parse(second.occurred_at),
  );
}

export function createPhotoItem(
  payload: OutboxItemOf<'photos'>['payload'],
): OutboxItemOf<'photos'> {
  const { id, job_id } = payload;
  return { ...INITIAL_DELIVERY_FIELDS, id, table: 'photos', job_id, payload };
}

export function createSignatureItem(
  payload: OutboxItemOf<'signatures'>['payload'],
): OutboxItemOf<'signatures'> {
  const { id, job_id } = payload;
  return { ...INITIAL_DELIVERY_FIELDS, id, table: 'signatures', job_id, payload };
}
