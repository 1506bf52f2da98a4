import { v4 as createUuid } from 'uuid';

import { createPhotoItem } from '../../src/domain/attachments';
import {
  INITIAL_DELIVERY_FIELDS,
  type OutboxItemOf,
  type OutboxTable,
} from '../../src/domain/outbox-item';
import { buildClient, getTimeFromNow, WORKER_ID } from './api-builders';

type PayloadOverrides<Table extends OutboxTable> = Partial<OutboxItemOf<Table>['payload']>;

/** By default a check-in at the coordinates of the default `buildClient`. */
export function buildEventItem(overrides: PayloadOverrides<'events'> = {}): OutboxItemOf<'events'> {
  const { lat, lng } = buildClient();
  const payload = {
    id: createUuid(),
    job_id: createUuid(),
    kind: 'check_in' as const,
    occurred_at: getTimeFromNow(0),
    lat,
    lng,
    accuracy_m: 8,
    is_mock_location: false,
    auto: false,
    chained_from: null,
    exception_reason: null,
    exception_text: null,
    ...overrides,
  };
  return {
    ...INITIAL_DELIVERY_FIELDS,
    id: payload.id,
    table: 'events',
    job_id: payload.job_id,
    payload,
  };
}

export function buildTaskResultItem({
  job_id = createUuid(),
  ...overrides
}: PayloadOverrides<'task_results'> & { job_id?: string } = {}): OutboxItemOf<'task_results'> {
  const payload = {
    id: createUuid(),
    task_id: createUuid(),
    result: 'done' as const,
    not_done_reason: null,
    occurred_at: getTimeFromNow(0),
    ...overrides,
  };
  return { ...INITIAL_DELIVERY_FIELDS, id: payload.id, table: 'task_results', job_id, payload };
}

export function buildNoteItem(overrides: PayloadOverrides<'notes'> = {}): OutboxItemOf<'notes'> {
  const payload = {
    id: createUuid(),
    job_id: createUuid(),
    body: 'In good spirits today.',
    concern: null,
    occurred_at: getTimeFromNow(0),
    ...overrides,
  };
  return {
    ...INITIAL_DELIVERY_FIELDS,
    id: payload.id,
    table: 'notes',
    job_id: payload.job_id,
    payload,
  };
}

export function buildPhotoItem(overrides: PayloadOverrides<'photos'> = {}): OutboxItemOf<'photos'> {
  return createPhotoItem({
    id: createUuid(),
    job_id: createUuid(),
    occurred_at: getTimeFromNow(0),
    ...overrides,
  });
}

export function buildMessageItem(
  overrides: PayloadOverrides<'messages'> = {},
): OutboxItemOf<'messages'> {
  const payload = {
    client_msg_id: createUuid(),
    thread_worker_id: WORKER_ID,
    body: 'Running ten minutes late.',
    sent_at: getTimeFromNow(0),
    ...overrides,
  };
  return { ...INITIAL_DELIVERY_FIELDS, id: payload.client_msg_id, table: 'messages', payload };
}
