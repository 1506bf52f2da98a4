import Check from 'lucide-react-native/icons/check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { Column } from '../../components/layout/Column';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { listQueriedEvents } from '../../domain/job-detail';
import { useProfile } from '../../hooks/useProfile';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import type { Job } from '../../services/api/generated/types.gen';

interface QueryNoticeProps {
  job: Job;
  onAnswer?(): void;
}

/** The coordinators' open queries about the worker's events. */
export function QueryNotice({ job, onAnswer }: QueryNoticeProps): ReactNode {
  const { t } = useTranslation('schedule');
  const events = listQueriedEvents(job, useProfile().id);
  const status = useQueryStatus(job);
  const isAnswered = status === 'answered';

  return status === 'none' ? null : (
    <Card tone={isAnswered ? 'neutral' : 'warning'}>
      <Column gap="md">
        {events.map(event => (
          <Column key={event.id} gap="xs">
            <IconText
              icon={MessageCircleQuestionMark}
              text={t(`query.${event.kind}`)}
              color={isAnswered ? 'textSecondary' : 'warning'}
              weight="bold"
            />
            <Typography>{event.review_comment}</Typography>
          </Column>
        ))}
        {isAnswered && <IconText icon={Check} text={t('query.answered')} color="success" />}
        {!isAnswered && onAnswer && (
          <PillButton
            isCompact
            variant="inverse"
            icon={Reply}
            label={t('query.answer')}
            onPress={onAnswer}
          />
        )}
      </Column>
    </Card>
  );
}
