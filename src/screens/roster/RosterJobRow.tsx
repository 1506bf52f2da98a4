import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/list-items/ListRow';
import type { DisplayStatus } from '../../domain/display-status';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary } from '../../services/api/generated/types.gen';

interface RosterJobRowProps {
  job: JobSummary;
  status: DisplayStatus;
  /** The day that the row is listed under. */
  date: string;
  /** Names the worker instead of the client, for a list of one client's jobs. */
  showsWorker: boolean;
}

function JobRow({ job, status, date, showsWorker }: RosterJobRowProps): ReactElement {
  const { t } = useTranslation('roster');
  const { formatTimeRangeForDay } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      title={showsWorker ? job.worker_name : job.client_name}
      subtitle={formatTimeRangeForDay(job.scheduled_start, job.scheduled_end, date)}
      trailing={
        <Row isWrapping>
          {job.series_id !== null && (
            <Icon icon={Repeat} size="xs" color="textSecondary" label={t('repeats')} />
          )}
          <JobStatusChip status={status} />
        </Row>
      }
      onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
    />
  );
}

export const RosterJobRow = memo(JobRow);
