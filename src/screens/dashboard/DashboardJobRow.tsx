import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/badges/Avatar';
import { Chip } from '../../components/badges/Chip';
import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/texts/Typography';
import type { DisplayStatus } from '../../domain/display-status';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { formatJobTime, getJobSubtitle } from './job-subtitle';
import { RowAction } from './RowAction';
import { WorkerActions } from './WorkerActions';

interface DashboardJobRowProps {
  job: JobSummary;
  status: DisplayStatus;
  today: string;
  /** Set for a late or overdue job. */
  delayMinutes: number | undefined;
  /** The client of the visit that the late worker has not checked out of. */
  earlierClientName: string | undefined;
}

function JobRowContent({
  job,
  status,
  today,
  delayMinutes,
  earlierClientName,
}: DashboardJobRowProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isLate = status === 'late';

  function getWarningText(): string | undefined {
    if (earlierClientName !== undefined) {
      return t('job.earlierVisit', { client: earlierClientName });
    }
    if (status === 'overdue') {
      return t('job.notCheckedOut', { time: formatJobTime(job.scheduled_end, today, formatters) });
    }
    return job.is_voided ? t('job.voided') : undefined;
  }

  function renderBadges(): ReactNode {
    const flagChip = job.is_flagged && <Chip icon={Flag} tone="warning" label={t('job.flagged')} />;
    if (delayMinutes !== undefined) {
      return (
        <Row isWrapping gap="xs">
          <Chip
            icon={isLate ? AlarmClock : Hourglass}
            tone={isLate ? 'danger' : 'warning'}
            label={formatters.formatDuration(delayMinutes)}
          />
          {flagChip}
        </Row>
      );
    }
    if (flagChip) {
      return flagChip;
    }
    if (status === 'missed' || status === 'cancelled') {
      return <JobStatusChip status={status} />;
    }
    return (
      status !== 'scheduled' && (
        <Icon icon={ShieldCheck} color="success" label={t('job.verified')} />
      )
    );
  }

  const warningText = getWarningText();

  return (
    <>
      <ListRow
        title={job.client_name}
        subtitle={getJobSubtitle(job, status, today, formatters)}
        leading={<Avatar name={job.worker_name} />}
        trailing={renderBadges()}
        onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
      >
        {warningText !== undefined && (
          <Typography variant="label" weight="medium" color="warning">
            {warningText}
          </Typography>
        )}
      </ListRow>
      {delayMinutes !== undefined && (
        <WorkerActions
          workerId={job.worker_id}
          workerName={job.worker_name}
          phoneNumber={job.worker_phone}
        >
          {isLate && (
            <RowAction
              icon={ArrowLeftRight}
              label={t('contact.cover')}
              aria-label={t('contact.coverLabel', { worker: job.worker_name })}
              onPress={() =>
                navigation.navigate('Reassignment', { workerId: job.worker_id, date: today })
              }
            />
          )}
        </WorkerActions>
      )}
    </>
  );
}

/** No prop holds the current time or the row's index, so only a changed row renders again. */
export const DashboardJobRow = memo(JobRowContent);
