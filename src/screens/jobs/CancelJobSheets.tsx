import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCharacterLimit } from '../../components/forms/form-validator';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useCancelJobMutation } from '../../redux/api/jobs-api';
import { useCancelFollowingJobsMutation } from '../../redux/api/roster-api';
import { getErrorMessage } from '../../services/api/error-message';
import type { Job } from '../../services/api/generated/types.gen';
import { zCancellationRequest } from '../../services/api/generated/zod.gen';
import { type Scope, ScopeSheet } from './ScopeSheet';

const REASON_CHARACTER_LIMIT = getCharacterLimit(zCancellationRequest.shape.cancellation_reason);

/** Asks for the scope, asks for the reason for a scope, or (null) shows no sheet. */
export type CancellationStep = 'scope' | Scope | null;

interface CancelJobSheetsProps {
  job: Job;
  step: CancellationStep;
  onStepChange(step: CancellationStep): void;
  onCancelled(message: string): void;
}

export function CancelJobSheets({
  job,
  step,
  onStepChange,
  onCancelled,
}: CancelJobSheetsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDayAndTimeRange } = useFormatters();
  const [cancelJob, jobRequest] = useCancelJobMutation();
  const [cancelFollowingJobs, seriesRequest] = useCancelFollowingJobsMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const scope = step === 'series' ? 'series' : 'job';

  function closeSheets(): void {
    setErrorMessage(undefined);
    onStepChange(null);
  }

  async function requestCancellation(reason: string): Promise<number> {
    if (scope === 'series') {
      return (await cancelFollowingJobs({ jobId: job.id, reason }).unwrap()).cancelled_count;
    }
    await cancelJob({ jobId: job.id, reason }).unwrap();
    return 1;
  }

  async function submitReason(reason: string): Promise<void> {
    setErrorMessage(undefined);
    try {
      const count = await requestCancellation(reason);
      closeSheets();
      onCancelled(t('cancellation.done', { count }));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <ScopeSheet
        isVisible={step === 'scope'}
        title={t('scope.cancelTitle')}
        descriptions={{
          job: formatDayAndTimeRange(job.scheduled_start, job.scheduled_end),
          series: t('scope.cancelSeries'),
        }}
        onSelect={onStepChange}
        onClose={closeSheets}
      />
      <PromptSheet
        isDestructive
        isVisible={step === scope}
        title={t(`cancellation.${scope}.title`)}
        message={t(`cancellation.${scope}.message`, { worker: job.worker_name })}
        label={t('cancellation.reason')}
        placeholder={t('cancellation.placeholder')}
        characterLimit={REASON_CHARACTER_LIMIT}
        confirmLabel={t(`cancellation.${scope}.confirm`)}
        cancelLabel={t(`cancellation.${scope}.keep`)}
        isBusy={jobRequest.isLoading || seriesRequest.isLoading}
        errorMessage={errorMessage}
        onConfirm={submitReason}
        onClose={closeSheets}
      />
    </>
  );
}
