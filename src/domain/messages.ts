import type { Message } from '../services/api/generated/types.gen';

const PREVIEW_LENGTH = 60;

/** True if `message` is from the other side of its thread. All coordinators are on one side. */
export function isIncomingMessage(message: Message, readerId: string): boolean {
  const isFromWorker = message.sender_id === message.thread_worker_id;
  return readerId === message.thread_worker_id ? !isFromWorker : isFromWorker;
}

export function findLastIncomingMessage(
  messages: Message[],
  readerId: string,
): Message | undefined {
  return messages.filter(message => isIncomingMessage(message, readerId)).at(-1);
}

/** Returns the last incoming message of `messages`, unless `previousMessages` has it too. */
export function findNewIncomingMessage(
  previousMessages: Message[],
  messages: Message[],
  readerId: string,
): Message | undefined {
  const message = findLastIncomingMessage(messages, readerId);
  return previousMessages.some(({ id }) => id === message?.id) ? undefined : message;
}

export function getMessageDraftKey(workerId: string): string {
  return `message:${workerId}`;
}

/** Returns `body` on one line, shortened to `maxLength` code points. */
export function getMessagePreview(body: string, maxLength = PREVIEW_LENGTH): string {
  const text = body.replace(/\s+/g, ' ').trim();
  const preview = Array.from(text).slice(0, maxLength).join('');
  return preview === text ? text : `${preview.trimEnd()}…`;
}

/** A thread has one notification, which each new message replaces. */
export function getMessageNotificationId(workerId: string): string {
  return `new_message:${workerId}`;
}
