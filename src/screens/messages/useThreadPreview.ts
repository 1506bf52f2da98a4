import { useTranslation } from 'react-i18next';

import { getMessageDraftKey, getMessagePreview } from '../../domain/messages';
import type { ProjectedMessage } from '../../domain/outbox-messages';
import { useTextDraft } from '../../hooks/useDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../redux/hooks';
import { selectThreadMessages } from '../../redux/messages/message-selectors';
import type { Thread } from '../../services/api/generated/types.gen';
import { toCalendarDate } from '../../services/format/calendar';

interface ThreadPreview {
  text: string;
  /** Undefined for a thread without messages. */
  time: string | undefined;
  unsentStatus: ProjectedMessage['delivery_status'] | undefined;
}

/** Summarizes `thread` for the Inbox, including the draft and the unsent messages on this phone. */
export function useThreadPreview(thread: Thread): ThreadPreview {
  const { t } = useTranslation('messages');
  const profile = useProfile();
  const { formatRelativeDay, formatTime } = useFormatters();
  const today = useToday();
  const [draft] = useTextDraft(getMessageDraftKey(thread.worker_id));
  const messages = useAppSelector(state => selectThreadMessages(state, thread.worker_id));
  const unsentMessages = messages.filter(message => message.delivery_status !== 'sent');
  const unsentMessage =
    unsentMessages.find(message => message.delivery_status === 'rejected') ?? unsentMessages.at(-1);
  const lastMessage = unsentMessage ?? thread.last_message;

  function getText(): string {
    if (draft.trim() !== '') {
      return t('inbox.draft', { text: getMessagePreview(draft) });
    }
    if (lastMessage === null) {
      return t('empty.title');
    }
    const text = getMessagePreview(lastMessage.body);
    if (lastMessage.sender_id === profile.id) {
      return t('inbox.ownMessage', { text });
    }
    return lastMessage.sender_id === thread.worker_id
      ? text
      : t('inbox.colleagueMessage', { name: lastMessage.sender_name, text });
  }

  function formatArrival(timestamp: string): string {
    return toCalendarDate(timestamp) === today
      ? formatTime(timestamp)
      : formatRelativeDay(timestamp, today);
  }

  return {
    text: getText(),
    time: lastMessage ? formatArrival(lastMessage.recorded_at) : undefined,
    unsentStatus: unsentMessage?.delivery_status,
  };
}
