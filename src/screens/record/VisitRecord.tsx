import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/list-items/ListRow';
import { IconText } from '../../components/texts/IconText';
import { getDisplayStatus } from '../../domain/display-status';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { listRecordedVisits } from '../../domain/recorded-visit';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSynchronize } from '../../hooks/useSynchronize';
import { AttachmentSection } from '../attachments/AttachmentSection';
import { JobTitle } from '../common/JobTitle';
import { SyncBanner } from '../common/SyncBanner';
import { LocationCard } from './LocationCard';
import { TaskResults } from './TaskResults';
import { Timeline } from './Timeline';
import { UnresolvedEvents } from './UnresolvedEvents';
import { VisitTimesCard } from './VisitTimesCard';

interface VisitRecordProps {
  job: ProjectedJob;
  /** Omitted once the job's status is final. */
  onCancelJob?(): void;
}

export function VisitRecord({ job, onCancelJob }: VisitRecordProps): ReactElement {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const nowMs = useNow();
  const refreshProps = usePullToRefresh(useSynchronize());
  const jobId = job.id;
  const displayStatus = getDisplayStatus(job, nowMs);
  // A correction closes a visit without making its job's status final.
  const canCancel = onCancelJob !== undefined && displayStatus !== 'completed';

  return (
    <ScrollScreen
      {...refreshProps}
      header={
        <ScreenHeader title={t('title')} trailing={<JobStatusChip status={displayStatus} />} />
      }
      banner={<SyncBanner />}
      footer={
        <PillButton
          variant="secondary"
          icon={NotebookPen}
          label={t('addNote')}
          onPress={() => navigation.navigate('NoteEditor', { jobId })}
        />
      }
    >
      <JobTitle job={job} />
      {job.cancellation_reason !== '' && (
        <NoticeCard
          icon={Ban}
          tone="neutral"
          title={t('cancellationReason')}
          message={job.cancellation_reason}
        />
      )}
      <UnresolvedEvents job={job} />
      {listRecordedVisits(job).map(visit => (
        <VisitTimesCard
          key={visit.workerId}
          job={job}
          visit={visit}
          onWorkerPress={() => navigation.navigate('WorkerEditor', { workerId: visit.workerId })}
        >
          <ListRow
            icon={Timer}
            title={t('correctTimes')}
            titleColor="success"
            aria-label={t('correctTimesFor', { name: visit.workerName })}
            onPress={() => navigation.navigate('Correction', { jobId, workerId: visit.workerId })}
          />
        </VisitTimesCard>
      ))}
      <LocationCard job={job} />
      <Timeline job={job} />
      {job.tasks.length > 0 && <TaskResults tasks={job.tasks} />}
      <AttachmentSection job={job} />
      <IconText icon={Lock} text={t('readOnly')} />
      {canCancel && <TextButton label={t('cancelJob')} color="danger" onPress={onCancelJob} />}
    </ScrollScreen>
  );
}
