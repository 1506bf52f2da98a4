import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/cards/NoticeCard';
import { Typography } from '../../../components/texts/Typography';
import { getJobNotice } from '../../../domain/job-detail';
import { useProfile } from '../../../hooks/useProfile';
import type { Job } from '../../../services/api/generated/types.gen';

const APPEARANCES = {
  voided: { icon: CircleX, tone: 'danger' },
  reassigned: { icon: ArrowLeftRight, tone: 'warning' },
  cancelled: { icon: Ban, tone: 'warning' },
  cancelled_attended: { icon: Ban, tone: 'warning' },
  missed: { icon: CircleX, tone: 'danger' },
  missed_attended: { icon: CloudUpload, tone: 'info' },
} as const;

export function JobStatusNotice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('schedule');
  const notice = getJobNotice(job, useProfile().id);

  return notice === null ? null : (
    <NoticeCard
      {...APPEARANCES[notice]}
      title={t(`notices.${notice}.title`, { name: job.worker_name })}
      message={job.cancellation_reason || undefined}
    >
      <Typography variant="label">{t(`notices.${notice}.message`)}</Typography>
    </NoticeCard>
  );
}
