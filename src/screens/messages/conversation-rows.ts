import type { ProjectedMessage } from '../../domain/outbox-messages';
import { toCalendarDate } from '../../services/format/calendar';

export interface ConversationRow {
  message: ProjectedMessage;
  /** The local date, `YYYY-MM-DD`, that the message is listed under. */
  date: string;
  isFirstOfDay: boolean;
}

/**
 * Groups `messages`, oldest first, by the day of arrival. The dates never decrease: a message
 * written offline on an earlier day is listed under the day of the message before it.
 */
export function buildConversationRows(messages: ProjectedMessage[]): ConversationRow[] {
  let date = '';
  return messages.map(message => {
    const arrivalDate = toCalendarDate(message.recorded_at);
    const isFirstOfDay = arrivalDate > date;
    if (isFirstOfDay) {
      date = arrivalDate;
    }
    return { message, date, isFirstOfDay };
  });
}
