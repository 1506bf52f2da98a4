import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/badges/Chip';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { TimelineRow } from '../../components/list-items/TimelineRow';
import { Typography } from '../../components/texts/Typography';
import { isUnderReview } from '../../domain/event-review';
import { isLateUpload } from '../../domain/record-timeline';
import { useFormatters } from '../../hooks/useFormatters';
import type { VisitEvent } from '../../services/api/generated/types.gen';
import { EventChip } from '../common/EventChip';
import { EventExplanation } from '../common/EventExplanation';
import { EventDetailsSheet } from './EventDetailsSheet';

const REVIEW_APPEARANCES = {
  pending: { icon: Flag, tone: 'warning' },
  queried: { icon: MessageCircle, tone: 'info' },
  accepted: { icon: Check, tone: 'success' },
} as const;

interface EventEntryProps {
  event: VisitEvent;
  time: string;
  isLast: boolean;
}

export function EventEntry({ event, ...rowProps }: EventEntryProps): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'event' });
  const { formatDayAndTime } = useFormatters();
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  const { kind, review, worker_name: name } = event;

  return (
    <TimelineRow
      {...rowProps}
      icon={kind === 'check_in' ? LogIn : LogOut}
      tone={isUnderReview(event) ? 'warning' : 'success'}
      title={t(`titles.${kind}`)}
      subtitle={event.auto ? t('automatic', { name }) : name}
    >
      <Card accessibilityHint={t(`details.${kind}`)} onPress={() => setIsShowingDetails(true)}>
        <Row>
          <Row isWrapping gap="xs" style={styles.chips}>
            <EventChip event={event} />
            {review !== 'none' && (
              <Chip {...REVIEW_APPEARANCES[review]} label={t(`reviews.${review}`)} />
            )}
          </Row>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
        <EventExplanation event={event} />
        {isLateUpload(event) && (
          <Typography variant="label" color="textSecondary">
            {t('received', { time: formatDayAndTime(event.recorded_at) })}
          </Typography>
        )}
      </Card>
      <EventDetailsSheet
        event={event}
        isVisible={isShowingDetails}
        onClose={() => setIsShowingDetails(false)}
      />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1 },
});
