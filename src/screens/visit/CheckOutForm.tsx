import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { findCheckOutChainJob } from '../../domain/back-to-back';
import { applyDraftResults } from '../../domain/completion-draft';
import { getDisplayStatus } from '../../domain/display-status';
import { getLocationOutcome, requiresReason } from '../../domain/location-outcome';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { countPendingTasks, listChainPredecessors } from '../../domain/visit-actions';
import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import { useLocationReading } from '../../hooks/useLocationReading';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { SyncBanner } from '../common/SyncBanner';
import { ChainToggle } from './ChainToggle';
import { CheckOutFooter } from './CheckOutFooter';
import { CompletionFields } from './CompletionFields';
import { RemainingTasksCard } from './RemainingTasksCard';
import { useCompletionNote } from './useCompletionNote';
import { useRecordEvent } from './useRecordEvent';
import { useScrollToError } from './useScrollToError';
import { VisitHeading } from './VisitHeading';

export function CheckOutForm({ job }: { job: ProjectedJob }): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const nowMs = useNow();
  const { jobs } = useSchedule();
  const { draft, updateDraft } = useCompletionDraft(job.id);
  const note = useCompletionNote(job.id);
  const location = useLocationReading();
  const nextJob = findCheckOutChainJob(job, jobs, nowMs);
  const { recordEvent, errorMessage } = useRecordEvent(job.id, 'check_out', nextJob?.id);
  const [step, setStep] = useState<'editing' | 'pending_tasks' | 'submitting'>('editing');
  const [submitCount, setSubmitCount] = useState(0);
  const scrollRef = useScrollToError(submitCount, errorMessage !== undefined);

  const earlierJobs = listChainPredecessors(job, jobs);
  const pendingTaskCount = countPendingTasks([
    ...earlierJobs.flatMap(({ tasks }) => tasks),
    ...applyDraftResults(job.tasks, draft),
  ]);

  async function submitCheckOut(): Promise<void> {
    setStep('submitting');
    setSubmitCount(submitCount + 1);
    const reading = await location.getFreshReading();
    setStep('editing');
    if (!navigation.isFocused()) {
      return;
    }
    if (requiresReason(getLocationOutcome(reading, job.client))) {
      navigation.navigate('LocationCheck', {
        jobId: job.id,
        kind: 'check_out',
        initialReading: reading,
        offeredJobId: nextJob?.id,
      });
    } else {
      recordEvent({ fix: reading.fix });
    }
  }

  function confirmCheckOut(): void {
    if (!note.validateNote()) {
      return;
    }
    Keyboard.dismiss();
    const isLastCheckOut = nextJob === undefined || !draft.isChainEnabled;
    if (isLastCheckOut && pendingTaskCount > 0) {
      setStep('pending_tasks');
    } else {
      submitCheckOut();
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('completion.title')} />}
      banner={<SyncBanner />}
      scrollRef={scrollRef}
      footer={
        <CheckOutFooter
          client={job.client}
          reading={location.isLocating ? null : location.reading}
          isBusy={step === 'submitting'}
          onConfirm={confirmCheckOut}
        />
      }
    >
      <VisitHeading job={job} nowMs={nowMs} />
      {getDisplayStatus(job, nowMs) === 'overdue' && (
        <NoticeCard
          icon={ClockAlert}
          tone="warning"
          title={t('forgotten.noticeTitle')}
          message={t('forgotten.noticeMessage')}
        />
      )}
      {/* Above the fields, so that no visit is started by a toggle that was scrolled out of view. */}
      {nextJob && (
        <ChainToggle
          nextJob={nextJob}
          value={draft.isChainEnabled}
          onChange={isChainEnabled => updateDraft({ isChainEnabled })}
        />
      )}
      {earlierJobs.map(earlierJob => (
        <RemainingTasksCard key={earlierJob.id} job={earlierJob} />
      ))}
      <CompletionFields job={job} note={note} />
      <ErrorNotice message={errorMessage} />
      <ConfirmSheet
        isVisible={step === 'pending_tasks'}
        isDestructive
        title={t('tasks.pendingTitle', { count: pendingTaskCount })}
        message={t('tasks.pendingMessage')}
        confirmLabel={t('tasks.pendingConfirm')}
        cancelLabel={t('tasks.pendingCancel')}
        onConfirm={submitCheckOut}
        onClose={() => setStep('editing')}
      />
    </ScrollScreen>
  );
}
