import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { canAddAttachments } from '../../domain/attachments';
import { isJobOfWorker } from '../../domain/day-schedule';
import { getDisplayStatus } from '../../domain/display-status';
import { getVisitAction, type VisitAction } from '../../domain/visit-actions';
import { useJob } from '../../hooks/useJob';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSchedule } from '../../hooks/useSchedule';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentSection } from '../attachments/AttachmentSection';
import { JobUnavailable } from '../common/JobUnavailable';
import { QueryNotice } from '../common/QueryNotice';
import { SyncBanner } from '../common/SyncBanner';
import { AccessNotes } from './detail/AccessNotes';
import { AddressCard } from './detail/AddressCard';
import { CareNotes } from './detail/CareNotes';
import { HandoverNotes } from './detail/HandoverNotes';
import { JobActions } from './detail/JobActions';
import { JobFooter } from './detail/JobFooter';
import { JobHeading } from './detail/JobHeading';
import { JobStatusNotice } from './detail/JobStatusNotice';
import { TaskChecklist } from './detail/TaskChecklist';
import { VisitTimeline } from './detail/VisitTimeline';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation('schedule');
  const nowMs = useNow();
  const workerId = useProfile().id;
  const schedule = useSchedule();
  const refreshProps = usePullToRefresh(schedule.refetch);
  const { job, ...loadStatus } = useJob(jobId);

  if (job === undefined) {
    return <JobUnavailable title={t('detail.title')} loadStatus={loadStatus} />;
  }
  const action: VisitAction = isJobOfWorker(job, workerId)
    ? getVisitAction(job, schedule.jobs, nowMs)
    : { type: 'none' };

  return (
    <ScrollScreen
      {...refreshProps}
      header={
        <ScreenHeader
          title={t('detail.title')}
          trailing={<JobStatusChip status={getDisplayStatus(job, nowMs)} />}
        />
      }
      banner={<SyncBanner />}
      footer={
        action.type !== 'none' && <JobFooter job={job} action={action} today={schedule.today} />
      }
    >
      <JobHeading job={job} jobs={schedule.jobs} />
      <JobStatusNotice job={job} />
      <QueryNotice job={job} onAnswer={() => navigation.navigate('NoteEditor', { jobId })} />
      <AddressCard
        client={job.client}
        onRoutePress={() => navigation.navigate('Route', { jobId })}
      />
      <AccessNotes job={job} nowMs={nowMs} />
      <TaskChecklist job={job} />
      <CareNotes text={job.client.care_notes} />
      <HandoverNotes notes={job.handover_notes} />
      <VisitTimeline job={job} today={schedule.today} />
      <JobActions job={job} action={action} />
      <AttachmentSection job={job} canAdd={canAddAttachments(job, schedule.jobs)} />
    </ScrollScreen>
  );
}
