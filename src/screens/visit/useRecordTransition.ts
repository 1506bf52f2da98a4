import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../redux/hooks';
import {
  recordTimedTransition,
  type TransitionOptions,
} from '../../redux/visits/transition-thunks';

/** Returns a function that records and confirms the timed transition. It throws on failure. */
export function useRecordTransition(jobId: string): (options: TransitionOptions) => void {
  const { t } = useTranslation('visit');
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatters();
  const { showToast } = useToast();

  return options => {
    const event = dispatch(recordTimedTransition(jobId, options));
    if (event !== null) {
      showToast(
        t('transition.recorded', {
          name: event.nextJob.client.name,
          time: formatTime(event.occurredAt),
        }),
      );
    }
  };
}
