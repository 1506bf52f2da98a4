import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import type { LocationEvidence } from '../../domain/location-outcome';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../redux/hooks';
import { recordCheckIn, recordCheckOut, type RecordedEvent } from '../../redux/visits/visit-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import type { EventKind } from '../../services/api/generated/types.gen';

interface EventRecorder {
  /** Stores the event, then confirms it and leaves the screen. */
  recordEvent(evidence: LocationEvidence): void;
  /** Why the last attempt stored nothing. */
  errorMessage: string | undefined;
}

/** `offeredJobId` is the back-to-back job that a check-out may start. */
export function useRecordEvent(
  jobId: string,
  kind: EventKind,
  offeredJobId?: string,
): EventRecorder {
  const { t } = useTranslation('visit');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { showToast } = useToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  function confirmEvent({ occurredAt, nextJob }: RecordedEvent): void {
    const time = formatTime(occurredAt);
    showToast(
      nextJob
        ? t('transition.recorded', { name: nextJob.client.name, time })
        : t(`${kind}.recorded`, { time }),
    );
    navigation.dispatch(
      kind === 'check_in'
        ? StackActions.popTo('JobDetail', { jobId })
        : StackActions.popTo('WorkerTabs', { screen: 'Schedule' }),
    );
  }

  function recordEvent(evidence: LocationEvidence): void {
    const thunk =
      kind === 'check_in'
        ? recordCheckIn(jobId, evidence)
        : recordCheckOut(jobId, evidence, offeredJobId);
    try {
      const recordedEvent = dispatch(thunk);
      if (recordedEvent !== null) {
        confirmEvent(recordedEvent);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return { recordEvent, errorMessage };
}
