import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { TimedTransition } from '../../domain/back-to-back';
import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../services/api/error-message';
import { PromptJobCard } from './PromptJobCard';
import { useRecordTransition } from './useRecordTransition';

interface StayConfirmationSheetProps {
  transition: TimedTransition;
  isVisible: boolean;
  /** Dismissing the sheet is not an answer. */
  onDismiss(): void;
}

export function StayConfirmationSheet({
  transition: { job, nextJob },
  isVisible,
  onDismiss,
}: StayConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { updateDraft } = useCompletionDraft(job.id);
  const recordTransition = useRecordTransition(job.id);
  const [errorMessage, setErrorMessage] = useState<string>();

  function confirmStay(): void {
    try {
      recordTransition({ isConfirmed: true });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function denyStay(): void {
    updateDraft({ isChainEnabled: false });
    navigation.navigate('VisitCompletion', { jobId: job.id });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('transition.stayTitle')}
      message={t('transition.stayMessage', { time: formatTime(job.scheduled_end) })}
      onClose={onDismiss}
      footer={
        <>
          <PillButton label={t('transition.stayed')} onPress={confirmStay} />
          <PillButton variant="secondary" label={t('transition.left')} onPress={denyStay} />
        </>
      }
    >
      <PromptJobCard job={nextJob} />
      <ErrorNotice message={errorMessage} />
    </BottomSheet>
  );
}
