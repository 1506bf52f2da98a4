import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/layout/Row';
import { TimelineRow } from '../../../components/list-items/TimelineRow';
import { Typography } from '../../../components/texts/Typography';
import { isUnderReview } from '../../../domain/event-review';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useProfile } from '../../../hooks/useProfile';
import { EventChip } from '../../common/EventChip';
import { EventExplanation } from '../../common/EventExplanation';
import { RecordDeliveryStatus } from '../../common/RecordDeliveryStatus';

interface TimelineEventProps {
  event: ProjectedJob['events'][number];
  time: string;
  isLast: boolean;
}

export function TimelineEvent({ event, time, isLast }: TimelineEventProps): ReactElement {
  const { t } = useTranslation('schedule');
  const isOwnEvent = event.worker_id === useProfile().id;

  return (
    <TimelineRow
      icon={event.kind === 'check_in' ? LogIn : LogOut}
      tone={isUnderReview(event) ? 'warning' : 'success'}
      title={t(`timeline.${event.auto ? 'automaticEvents' : 'events'}.${event.kind}`)}
      subtitle={isOwnEvent ? undefined : event.worker_name}
      time={time}
      isLast={isLast}
    >
      <Row>
        <EventChip event={event} />
      </Row>
      <EventExplanation event={event} />
      {event.review !== 'none' && (
        <Typography variant="label" color="textSecondary">
          {event.review === 'accepted' && event.review_comment !== null
            ? t('timeline.acceptedWithComment', { comment: event.review_comment })
            : t(`timeline.reviews.${event.review}`)}
        </Typography>
      )}
      <RecordDeliveryStatus record={event} />
    </TimelineRow>
  );
}
