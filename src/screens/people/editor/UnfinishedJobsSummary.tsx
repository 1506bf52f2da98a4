import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { CheckboxRow } from '../../../components/list-items/CheckboxRow';
import { IconText } from '../../../components/texts/IconText';
import { Typography } from '../../../components/texts/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobSummary, UnfinishedJobs } from '../../../services/api/generated/types.gen';

type NameField = 'client_name' | 'worker_name';

interface UnfinishedJobsSummaryProps {
  jobs: UnfinishedJobs;
  nameField: NameField;
  cancelOption?: { value: boolean; onChange(value: boolean): void };
}

export function UnfinishedJobsSummary({
  jobs,
  nameField,
  cancelOption,
}: UnfinishedJobsSummaryProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'deactivation' });
  const count = jobs.future_count;

  return (
    <Column gap="sm">
      {jobs.unrecorded_count > 0 && (
        <NoticeCard
          icon={Smartphone}
          tone="warning"
          title={t('unrecordedTitle', { count: jobs.unrecorded_count })}
        >
          <Typography variant="label">{t('unrecordedMessage')}</Typography>
        </NoticeCard>
      )}
      {jobs.series_count > 0 && (
        <NoticeCard
          icon={Repeat}
          tone="warning"
          title={t('seriesTitle', { count: jobs.series_count })}
        >
          <Typography variant="label">{t('seriesMessage')}</Typography>
        </NoticeCard>
      )}
      {count === 0 && <IconText icon={CalendarCheck} text={t('noFutureJobs')} />}
      {count > 0 && cancelOption && (
        <Card isFlush tone={cancelOption.value ? 'danger' : 'info'}>
          <CheckboxRow
            {...cancelOption}
            titleWeight="bold"
            title={t('cancelJobs', { count })}
            subtitle={cancelOption.value ? t('cancelJobsOn') : t('cancelJobsOff', { count })}
          />
        </Card>
      )}
      <JobSection
        title={t('unrecordedJobs')}
        jobs={jobs.unrecorded_jobs}
        totalCount={jobs.unrecorded_count}
        nameField={nameField}
      />
      <JobSection
        title={t('futureJobs')}
        jobs={jobs.future_jobs}
        totalCount={count}
        nameField={nameField}
      />
    </Column>
  );
}

interface JobSectionProps {
  title: string;
  /** The first of `totalCount` jobs. */
  jobs: JobSummary[];
  totalCount: number;
  nameField: NameField;
}

function JobSection({ title, jobs, totalCount, nameField }: JobSectionProps): ReactElement | null {
  const { t } = useTranslation('people');
  const { formatDayAndTimeRange } = useFormatters();

  if (totalCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} detail={String(totalCount)} />
      {jobs.map(job => (
        <Row key={job.id} accessible isWrapping justify="space-between" style={styles.job}>
          <Typography variant="label" weight="medium">
            {job[nameField]}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {formatDayAndTimeRange(job.scheduled_start, job.scheduled_end)}
          </Typography>
        </Row>
      ))}
      {totalCount > jobs.length && (
        <Typography variant="label" color="textSecondary">
          {t('deactivation.moreJobs', { count: totalCount - jobs.length })}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  job: { rowGap: 0 },
});
