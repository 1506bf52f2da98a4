import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { useToast } from '../../../components/feedback/toast-context';
import { BottomSheet, type SheetProps } from '../../../components/sheets/BottomSheet';
import type { JobParticipant } from '../../../redux/api/unfinished-jobs-api';
import {
  useCancelFutureJobsMutation,
  useGetUnfinishedJobsQuery,
} from '../../../redux/api/unfinished-jobs-api';
import { getErrorMessage } from '../../../services/api/error-message';
import { LoadErrorState } from '../../common/LoadErrorState';
import { UnfinishedJobsSummary } from './UnfinishedJobsSummary';

interface DeactivationSheetProps extends SheetProps {
  participant: JobParticipant;
  confirmLabel: string;
  successMessage: string;
  /** Stored on the cancelled jobs. Without it, the sheet does not offer to cancel them. */
  cancellationReason?: string;
  /** Must be idempotent: it runs again when the user retries a failed cancellation. */
  onDeactivate(): Promise<unknown>;
}

/** Confirms archiving a client or disabling a worker, after showing the jobs that it affects. */
export function DeactivationSheet({
  participant,
  confirmLabel,
  successMessage,
  cancellationReason,
  onDeactivate,
  ...sheetProps
}: DeactivationSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { showToast } = useToast();
  const { isVisible, onClose } = sheetProps;
  const query = useGetUnfinishedJobsQuery(participant, {
    skip: !isVisible,
    refetchOnMountOrArgChange: true,
  });
  const [cancelFutureJobs] = useCancelFutureJobsMutation();
  const [shouldCancelJobs, setShouldCancelJobs] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeSheet(): void {
    setShouldCancelJobs(false);
    setErrorMessage(undefined);
    onClose();
  }

  async function cancelChosenJobs(): Promise<number> {
    if (!shouldCancelJobs || cancellationReason === undefined) {
      return 0;
    }
    const request = { ...participant, cancellation_reason: cancellationReason };
    return (await cancelFutureJobs(request).unwrap()).cancelled_count;
  }

  async function confirmDeactivation(): Promise<void> {
    const outcome = successMessage;
    let isDeactivated = false;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await onDeactivate();
      isDeactivated = true;
      const count = await cancelChosenJobs();
      showToast(count > 0 ? t('deactivation.withCancelledJobs', { outcome, count }) : outcome);
      closeSheet();
    } catch (cause) {
      const error = getErrorMessage(cause);
      setErrorMessage(
        isDeactivated ? t('deactivation.cancellationFailed', { outcome, error }) : error,
      );
    } finally {
      setIsBusy(false);
    }
  }

  function renderJobs(): ReactElement {
    if (query.data) {
      return (
        <UnfinishedJobsSummary
          jobs={query.data}
          nameField={'client_id' in participant ? 'worker_name' : 'client_name'}
          cancelOption={
            cancellationReason === undefined
              ? undefined
              : { value: shouldCancelJobs, onChange: setShouldCancelJobs }
          }
        />
      );
    }
    return query.isError ? (
      <LoadErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonList variant="rows" count={2} />
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          {errorMessage !== undefined && (
            <NoticeCard isAlert tone="danger" icon={CircleAlert} message={errorMessage} />
          )}
          {query.data && (
            <PillButton
              label={confirmLabel}
              variant="danger"
              isBusy={isBusy}
              onPress={confirmDeactivation}
            />
          )}
          <TextButton label={t('common:actions.notNow')} color="text" onPress={closeSheet} />
        </>
      }
    >
      {renderJobs()}
    </BottomSheet>
  );
}
