import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/layout/Column';
import { IconText } from '../../../components/texts/IconText';
import { Typography } from '../../../components/texts/Typography';
import { findNextChainedJob } from '../../../domain/back-to-back';
import { getJobPhase } from '../../../domain/day-schedule';
import type { Job } from '../../../services/api/generated/types.gen';
import { JobTitle } from '../../common/JobTitle';

interface JobHeadingProps {
  job: Job;
  /** The worker's whole schedule. */
  jobs: Job[];
}

export function JobHeading({ job, jobs }: JobHeadingProps): ReactElement {
  const { t } = useTranslation('schedule');
  const nextJob = getJobPhase(job) === 'finished' ? undefined : findNextChainedJob(job, jobs);

  return (
    <Column gap="xs">
      <Column>
        <JobTitle job={job} />
        {job.service_type !== '' && (
          <Typography color="textSecondary">{job.service_type}</Typography>
        )}
      </Column>
      {nextJob && (
        <IconText
          icon={Link2}
          color="info"
          text={t('detail.backToBack', { name: nextJob.client.name })}
        />
      )}
    </Column>
  );
}
