import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/cards/NoticeCard';
import { Typography } from '../../../components/texts/Typography';
import { getWithheldReason } from '../../../domain/job-detail';
import { useProfile } from '../../../hooks/useProfile';
import type { Job } from '../../../services/api/generated/types.gen';

export function AccessNotes({ job, nowMs }: { job: Job; nowMs: number }): ReactNode {
  const { t } = useTranslation('schedule');
  const withheldReason = getWithheldReason(job, useProfile().id, nowMs);

  if (withheldReason !== null) {
    return (
      <NoticeCard icon={Lock} tone="neutral" title={t('access.withheldTitle')}>
        <Typography variant="label" color="textSecondary">
          {t(`access.withheld.${withheldReason}`)}
        </Typography>
      </NoticeCard>
    );
  }
  return job.client.access_notes === '' ? null : (
    <NoticeCard icon={KeyRound} title={t('access.title')} message={job.client.access_notes} />
  );
}
