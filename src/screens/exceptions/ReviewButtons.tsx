import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { useToast } from '../../components/feedback/toast-context';
import { Grid } from '../../components/layout/Grid';
import { useReviewEventMutation } from '../../redux/api/exceptions-api';
import { toAppError } from '../../services/api/app-error';
import { getErrorMessage } from '../../services/api/error-message';
import type { ExceptionActionProps } from './sheet-props';

const MIN_BUTTON_WIDTH = 94;

interface ReviewButtonsProps extends ExceptionActionProps {
  /** Called when an acceptance has any outcome, which a sheet would otherwise cover. */
  onSettled?(): void;
}

export function ReviewButtons({ event, onOpenSheet, onSettled }: ReviewButtonsProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [reviewEvent, { isLoading }] = useReviewEventMutation();

  async function acceptEvent(): Promise<void> {
    const { error } = await reviewEvent({ eventId: event.id, review: 'accepted' });
    onSettled?.();
    if (error === undefined) {
      showToast(t('accept.success', { client: event.client_name }));
    } else if (toAppError(error).code === 'correction_required') {
      navigation.navigate('Correction', {
        jobId: event.job_id,
        workerId: event.worker_id,
        acceptedEventId: event.id,
      });
    } else {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <Grid minCellWidth={MIN_BUTTON_WIDTH}>
      <PillButton
        isCompact
        variant="secondary"
        label={t('query.action')}
        onPress={() => onOpenSheet('query')}
      />
      {event.review !== 'accepted' && (
        <PillButton isCompact label={t('accept.action')} isBusy={isLoading} onPress={acceptEvent} />
      )}
    </Grid>
  );
}
