import Link2 from 'lucide-react-native/icons/link-2';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { BasePressable } from '../../components/buttons/BasePressable';
import { Card } from '../../components/cards/Card';
import { DeliveryStatus } from '../../components/feedback/DeliveryStatus';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import type { DisplayStatus } from '../../domain/display-status';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useFormatters } from '../../hooks/useFormatters';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useAppDispatch } from '../../redux/hooks';
import { retryOutboxItems } from '../../redux/outbox/outbox-thunks';
import { createThemedStyles } from '../../themes/theme-context';
import { describePendingRecords } from './schedule-wording';
import { VisitProgress } from './VisitProgress';

interface JobCardProps {
  job: ProjectedJob;
  /** The listed day. A job that starts on another day names that day. */
  day: string;
  status: DisplayStatus;
  isBackToBack: boolean;
  onPress(jobId: string): void;
}

function JobCardContent({ job, day, status, isBackToBack, onPress }: JobCardProps): ReactElement {
  const { t } = useTranslation('schedule');
  const dispatch = useAppDispatch();
  const { formatTimeRangeForDay } = useFormatters();
  const styles = useStyles();
  const queryStatus = useQueryStatus(job);
  const isOpen = job.attendance_status === 'checked_in';

  return (
    <Card isFlush isHighlighted={isOpen}>
      <BasePressable onPress={() => onPress(job.id)} style={styles.summary}>
        <Row isWrapping justify="space-between">
          <Row gap="xs">
            <Typography variant="label" color="textSecondary">
              {formatTimeRangeForDay(job.scheduled_start, job.scheduled_end, day)}
            </Typography>
            {isBackToBack && (
              <Icon icon={Link2} size="sm" color="info" label={t('card.backToBack')} />
            )}
          </Row>
          <JobStatusChip status={status} />
        </Row>
        <Row isWrapping justify="space-between">
          <Typography variant="heading" color={status === 'cancelled' ? 'textSecondary' : 'text'}>
            {job.client.name}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {job.client.suburb}
          </Typography>
        </Row>
        {isOpen && <VisitProgress job={job} />}
        {queryStatus === 'unanswered' && (
          <IconText
            icon={MessageCircleQuestionMark}
            text={t('card.queried')}
            color="warning"
            weight="medium"
          />
        )}
        {job.delivery_status === 'pending' && (
          <DeliveryStatus status="pending" label={describePendingRecords(job)} />
        )}
      </BasePressable>
      {job.delivery_status === 'rejected' && (
        <View style={styles.retry}>
          <DeliveryStatus
            status="rejected"
            onRetry={() => dispatch(retryOutboxItems(job.outbox_item_ids))}
          />
        </View>
      )}
    </Card>
  );
}

export const JobCard = memo(JobCardContent);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  retry: { paddingHorizontal: spacing.lg, backgroundColor: colors.dangerTint },
}));
