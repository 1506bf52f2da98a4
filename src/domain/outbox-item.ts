import { z } from 'zod';

// These schemas define the storage format, so they are independent of the generated request
// schemas: a limit that the API later tightens must not make a stored item unreadable.

const eventPayloadSchema = z.object({
  id: z.string(),
  job_id: z.string(),
  kind: z.enum(['check_in', 'check_out']),
  occurred_at: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy_m: z.number().nullable(),
  is_mock_location: z.boolean(),
  auto: z.boolean(),
  chained_from: z.string().nullable(),
  exception_reason: z
    .enum(['wrong_address', 'client_elsewhere', 'gps_poor', 'no_permission', 'other'])
    .nullable(),
  exception_text: z.string().nullable(),
});

const taskResultPayloadSchema = z.object({
  id: z.string(),
  task_id: z.string(),
  result: z.enum(['pending', 'done', 'not_done']),
  not_done_reason: z.string().nullable(),
  occurred_at: z.string(),
});

const notePayloadSchema = z.object({
  id: z.string(),
  job_id: z.string(),
  body: z.string(),
  concern: z.enum(['general', 'no_answer']).nullable(),
  occurred_at: z.string(),
});

const messagePayloadSchema = z.object({
  client_msg_id: z.string(),
  thread_worker_id: z.string(),
  body: z.string(),
  sent_at: z.string(),
});

const photoPayloadSchema = z.object({
  id: z.string(),
  job_id: z.string(),
  occurred_at: z.string(),
});

const signaturePayloadSchema = photoPayloadSchema.extend({ signer_name: z.string() });

const baseItemSchema = z.object({
  /** Equal to the payload's `id` or `client_msg_id`, by which the server detects a replay. */
  id: z.string(),
  /** `rejected` is shown as "Not sent". */
  status: z.enum(['pending', 'rejected']),
  attempts: z.number(),
  /** The `AppError.code` of the last failed attempt. */
  last_error: z.string().nullable(),
  /** Number of consecutive responses with HTTP status 500. */
  server_error_count: z.number(),
});

const visitItemSchema = baseItemSchema.extend({ job_id: z.string() });

export const outboxItemSchema = z.discriminatedUnion('table', [
  visitItemSchema.extend({ table: z.literal('events'), payload: eventPayloadSchema }),
  visitItemSchema.extend({
    table: z.literal('task_results'),
    payload: taskResultPayloadSchema,
    /** True once the server has acknowledged a later result for the same task. */
    is_superseded: z.boolean().optional(),
  }),
  visitItemSchema.extend({ table: z.literal('notes'), payload: notePayloadSchema }),
  visitItemSchema.extend({ table: z.literal('photos'), payload: photoPayloadSchema }),
  visitItemSchema.extend({ table: z.literal('signatures'), payload: signaturePayloadSchema }),
  baseItemSchema.extend({ table: z.literal('messages'), payload: messagePayloadSchema }),
]);

/** The large part of a photo or signature request, stored apart from its item. */
export const attachmentContentSchema = z.union([
  z.object({ content_base64: z.string() }),
  z.object({ strokes: z.array(z.array(z.object({ x: z.number(), y: z.number() }))) }),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxTable = OutboxItem['table'];
export type OutboxItemOf<Table extends OutboxTable> = Extract<OutboxItem, { table: Table }>;
export type VisitItem = Exclude<OutboxItem, { table: 'messages' }>;
export type AttachmentItem = OutboxItemOf<'photos' | 'signatures'>;
export type AttachmentContent = z.infer<typeof attachmentContentSchema>;

/** `sent` means that the server holds the record. */
export type DeliveryStatus = OutboxItem['status'] | 'sent';

/** The delivery fields of an item that has had no attempt. Builders spread it into each item. */
export const INITIAL_DELIVERY_FIELDS = {
  status: 'pending',
  attempts: 0,
  last_error: null,
  server_error_count: 0,
} as const;

export function isVisitItem(item: OutboxItem): item is VisitItem {
  return item.table !== 'messages';
}

/** Returns `items` without `sentItem`, with the task results that it supersedes marked. */
export function removeSentItem(items: OutboxItem[], sentItem: OutboxItem): OutboxItem[] {
  return items
    .filter(item => item.id !== sentItem.id)
    .map(item =>
      item.table === 'task_results' &&
      sentItem.table === 'task_results' &&
      item.payload.task_id === sentItem.payload.task_id &&
      Date.parse(item.payload.occurred_at) < Date.parse(sentItem.payload.occurred_at)
        ? { ...item, is_superseded: true }
        : item,
    );
}

export function isAttachmentItem(item: OutboxItem): item is AttachmentItem {
  return item.table === 'photos' || item.table === 'signatures';
}
