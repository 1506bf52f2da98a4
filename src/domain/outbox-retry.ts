import type { OutboxItem } from './outbox-item';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_SERVER_ERROR_COUNT = 5;

/** The 4xx statuses that say nothing about the item itself. */
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

const TRANSIENT_ERROR_CODES = [
  'network_error',
  'timeout',
  'invalid_response',
  'not_authenticated',
  'throttled',
  'server_error',
  'service_unavailable',
];

interface AttemptFailure {
  code: string;
  /** Null when there was no response. */
  status: number | null;
}

export function getRetryDelayMs(attempts: number): number {
  return INITIAL_RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
}

function isPermanentFailure({ code, status }: AttemptFailure): boolean {
  if (status === null) {
    return code === 'storage_error';
  }
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function countServerErrors(item: OutboxItem, { status }: AttemptFailure): number {
  if (status === null) {
    return item.server_error_count;
  }
  return status === 500 ? item.server_error_count + 1 : 0;
}

export function applyFailedAttempt(item: OutboxItem, failure: AttemptFailure): OutboxItem {
  const serverErrorCount = countServerErrors(item, failure);
  const isRejected = isPermanentFailure(failure) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  return {
    ...item,
    status: isRejected ? 'rejected' : item.status,
    attempts: item.attempts + 1,
    last_error: failure.code,
    server_error_count: serverErrorCount,
  };
}

/**
 * The next item to send. A pending item in backoff blocks all later items. A rejected item blocks
 * none, and is retried automatically only after a transient error.
 */
export function findNextItem(
  items: readonly OutboxItem[],
  isInBackoff: (item: OutboxItem) => boolean,
): OutboxItem | undefined {
  const nextItem = items.find(
    item =>
      item.status === 'pending' ||
      (TRANSIENT_ERROR_CODES.includes(item.last_error ?? '') && !isInBackoff(item)),
  );
  return nextItem && !isInBackoff(nextItem) ? nextItem : undefined;
}
