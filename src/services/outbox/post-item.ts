import { isAttachmentItem, type OutboxItem, type OutboxTable } from '../../domain/outbox-item';
import { createAppError } from '../api/app-error';
import type { Job, Message } from '../api/generated/types.gen';
import { zJob, zMessage } from '../api/generated/zod.gen';
import { type ApiClient, REQUEST_TIMEOUT_MS } from '../api/http-client';
import type { OutboxStorage } from './outbox-storage';

const UPLOAD_TIMEOUT_MS = 120_000;

const PATHS: Record<OutboxTable, string> = {
  events: '/events',
  task_results: '/task-results',
  notes: '/notes',
  messages: '/messages',
  photos: '/photos',
  signatures: '/signatures',
};

/** The server's reply to an item. A 2xx response with any other body acknowledges nothing. */
export type Acknowledgement = { itemId: string } & ({ job: Job } | { message: Message });

function buildRequestBody(item: OutboxItem, storage: OutboxStorage): object {
  if (item.table === 'events') {
    return { ...item.payload, device_sent_at: new Date().toISOString() };
  }
  if (!isAttachmentItem(item)) {
    return item.payload;
  }
  const content = storage.readContent(item.id);
  if (content === undefined) {
    throw createAppError('storage_error', `The content of attachment ${item.id} is unreadable.`);
  }
  return { ...item.payload, ...content };
}

export async function postItem(
  item: OutboxItem,
  api: ApiClient,
  storage: OutboxStorage,
): Promise<Acknowledgement> {
  const request = {
    method: 'POST',
    path: PATHS[item.table],
    body: buildRequestBody(item, storage),
    timeoutMs: isAttachmentItem(item) ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  } as const;

  return item.table === 'messages'
    ? { itemId: item.id, message: await api.sendRequest({ ...request, schema: zMessage }) }
    : { itemId: item.id, job: await api.sendRequest({ ...request, schema: zJob }) };
}
