import type { Message, Profile } from '../services/api/generated/types.gen';
import type { DeliveryStatus, OutboxItemOf } from './outbox-item';

/** `client_msg_id` is the same before and after delivery, so it is the key for lists and retries. */
export interface ProjectedMessage extends Message {
  delivery_status: DeliveryStatus;
}

/** The stored `messages` of one thread, followed by its `items` that the server does not have. */
export function projectMessages(
  messages: Message[],
  items: OutboxItemOf<'messages'>[],
  sender: Profile,
): ProjectedMessage[] {
  const storedIds = new Set(messages.map(message => message.client_msg_id));
  const unsentMessages = items
    .filter(item => !storedIds.has(item.id))
    .map(item => ({
      ...item.payload,
      id: item.id,
      org_id: sender.org_id,
      sender_id: sender.id,
      sender_name: sender.display_name,
      recorded_at: item.payload.sent_at,
      job_id: null,
      delivery_status: item.status,
    }));
  return [
    ...messages.map(message => ({ ...message, delivery_status: 'sent' as const })),
    ...unsentMessages,
  ];
}
