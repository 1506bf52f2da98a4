import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/layout/Column';
import { ListGroup } from '../../components/list-items/ListGroup';
import { SettingsRow } from '../../components/list-items/SettingsRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { IconText } from '../../components/texts/IconText';
import { isLateCheckOut } from '../../domain/event-review';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { EventExplanation } from '../common/EventExplanation';
import { EventLocationCard } from '../common/EventLocationCard';
import { ClientPinButton } from './ClientPinButton';
import { getEventSubtitle } from './event-subtitle';
import { ReviewButtons } from './ReviewButtons';
import { ReviewComments } from './ReviewComments';
import type { ExceptionActionProps, ExceptionSheetProps } from './sheet-props';

export function ExceptionDetailSheet({
  event,
  onOpenSheet,
  onClose,
}: ExceptionSheetProps & ExceptionActionProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const scheduledTimes = formatters.formatDayAndTimeRange(
    event.scheduled_start,
    event.scheduled_end,
  );
  // A late check-out is accepted through a correction, which has a note of its own.
  const canAcceptWithComment = event.review !== 'accepted' && !isLateCheckOut(event);

  function openVisitRecord(): void {
    onClose();
    navigation.navigate('JobEditor', { jobId: event.job_id });
  }

  function openConversation(): void {
    onClose();
    navigation.navigate('Conversation', { workerId: event.worker_id });
  }

  return (
    <BottomSheet
      isVisible
      title={event.client_name}
      message={getEventSubtitle(event, today, formatters)}
      onClose={onClose}
      footer={<ReviewButtons event={event} onOpenSheet={onOpenSheet} onSettled={onClose} />}
    >
      <EventExplanation event={event} />
      <ReviewComments event={event} />
      <EventLocationCard event={event} />
      <ClientPinButton event={event} onOpenSheet={onOpenSheet} />
      <Column gap="xs">
        <IconText icon={Calendar} text={t('details.scheduled', { times: scheduledTimes })} />
        <IconText
          icon={CloudUpload}
          text={t('details.received', { time: formatters.formatDayAndTime(event.recorded_at) })}
        />
      </Column>
      <ListGroup>
        {canAcceptWithComment && (
          <SettingsRow
            icon={SquarePen}
            title={t('accept.title')}
            onPress={() => onOpenSheet('accept')}
          />
        )}
        <SettingsRow
          icon={ClipboardList}
          title={t('details.openRecord')}
          onPress={openVisitRecord}
        />
        <SettingsRow
          icon={MessageCircle}
          title={t('details.message', { worker: event.worker_name })}
          onPress={openConversation}
        />
      </ListGroup>
    </BottomSheet>
  );
}
