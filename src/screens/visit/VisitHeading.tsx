import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/layout/Column';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { findWorkerEvent } from '../../domain/visit-actions';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import type { Job } from '../../services/api/generated/types.gen';
import { toCalendarDate } from '../../services/format/calendar';

/** The client of an open visit, and its check-in. */
export function VisitHeading({ job, nowMs }: { job: Job; nowMs: number }): ReactElement {
  const { t } = useTranslation('visit');
  const { formatTimeForDay } = useFormatters();
  const checkIn = findWorkerEvent(job, useProfile().id, 'check_in');
  const isAtHome = checkIn?.within_fence && !checkIn.review_flags.includes('poor_accuracy');

  return (
    <Column>
      <Typography role="heading" variant="title">
        {job.client.name}
      </Typography>
      {checkIn && (
        <IconText
          icon={isAtHome ? ShieldCheck : Clock}
          color={isAtHome ? 'success' : 'textSecondary'}
          weight="medium"
          text={t(isAtHome ? 'completion.sinceAtHome' : 'completion.since', {
            time: formatTimeForDay(checkIn.occurred_at, toCalendarDate(nowMs)),
          })}
        />
      )}
    </Column>
  );
}
