import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { getTransitionTiming } from '../../domain/back-to-back';
import { MINUTE_MS } from '../../domain/time';
import { getCheckOutReminderTimeMs } from '../../domain/visit-actions';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../redux/hooks';
import { selectTimedTransition } from '../../redux/visits/visit-selectors';
import type { Job } from '../../services/api/generated/types.gen';
import { PromptJobCard } from './PromptJobCard';
import { StayConfirmationSheet } from './StayConfirmationSheet';
import { useTimedTransition } from './useTimedTransition';

const SNOOZE_DURATION_MS = 30 * MINUTE_MS;

interface OpenVisitMonitorProps {
  job: Job;
  isCheckOutOnScreen: boolean;
}

/** Records the timed transition of the open visit `job`, and prompts when it has overrun. */
export function OpenVisitMonitor({ job, isCheckOutOnScreen }: OpenVisitMonitorProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const nowMs = useNow();
  const profile = useProfile();
  const transition = useAppSelector(selectTimedTransition);
  const [snoozedUntilMs, setSnoozedUntilMs] = useState(0);

  const timing = transition && getTransitionTiming(transition, nowMs);
  useTimedTransition(job.id, timing, isCheckOutOnScreen);

  const isSnoozed = nowMs < snoozedUntilMs;
  function snoozePrompt(): void {
    setSnoozedUntilMs(Date.now() + SNOOZE_DURATION_MS);
  }

  if (transition && timing === 'needs_confirmation') {
    // A dismissed question returns at check-out, which would otherwise lose the next visit.
    const isVisible = isCheckOutOnScreen ? isSnoozed : !isSnoozed;
    return (
      <StayConfirmationSheet
        transition={transition}
        isVisible={isVisible}
        onDismiss={isCheckOutOnScreen ? () => setSnoozedUntilMs(0) : snoozePrompt}
      />
    );
  }

  const isOverrun = transition === undefined && nowMs >= getCheckOutReminderTimeMs(job, profile.id);
  return (
    <ConfirmSheet
      isVisible={isOverrun && !isSnoozed && !isCheckOutOnScreen}
      title={t('forgotten.title')}
      message={t('forgotten.message')}
      confirmLabel={t('forgotten.confirm')}
      cancelLabel={t('forgotten.dismiss')}
      onConfirm={() => {
        snoozePrompt();
        navigation.navigate('VisitCompletion', { jobId: job.id });
      }}
      onClose={snoozePrompt}
    >
      <PromptJobCard job={job} />
    </ConfirmSheet>
  );
}
