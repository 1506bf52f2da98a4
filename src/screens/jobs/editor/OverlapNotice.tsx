import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../../components/cards/NoticeCard';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobSummary } from '../../../services/api/generated/types.gen';
import { getFirstName } from '../../../services/format/names';

export function OverlapNotice({ job }: { job: JobSummary }): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatTimeRange } = useFormatters();
  const times = formatTimeRange(job.scheduled_start, job.scheduled_end);

  return (
    <NoticeCard
      isAlert
      tone="danger"
      icon={TriangleAlert}
      title={t('overlap.title', { worker: getFirstName(job.worker_name) })}
      message={t('overlap.job', { client: job.client_name, times })}
    />
  );
}
