import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import type { TransitionTiming } from '../../domain/back-to-back';
import type { LocationFix } from '../../domain/coordinates';
import { useAppDispatch } from '../../redux/hooks';
import { prepareTimedTransition } from '../../redux/visits/transition-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import { useRecordTransition } from './useRecordTransition';

const RETRY_DELAY_MS = 60_000;

/** Records the transition out of `jobId` once it is due, and retries after a failure. */
export function useTimedTransition(
  jobId: string,
  timing: TransitionTiming | undefined,
  isCheckOutOnScreen: boolean,
): void {
  const { t } = useTranslation('visit');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const recordTransition = useRecordTransition(jobId);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isDue = (timing === 'on_time' || timing === 'late') && !isCheckOutOnScreen;

  const completeAttempt = useEffectEvent((fix: LocationFix | null) => {
    // The check-out can open while the attempt waits for a fix or a refetch.
    if (!isCheckOutOnScreen) {
      recordTransition({ fix });
    }
  });
  const showFailure = useEffectEvent((error: unknown) =>
    showToast(t('transition.failed', { reason: getErrorMessage(error) }), 'danger'),
  );

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    if (isDue) {
      dispatch(prepareTimedTransition())
        .then(fix => completeAttempt(fix))
        .catch(error => {
          showFailure(error);
          retryTimer = setTimeout(() => setAttemptIndex(attemptIndex + 1), RETRY_DELAY_MS);
        });
    }
    return () => clearTimeout(retryTimer);
  }, [attemptIndex, dispatch, isDue]);
}
