import { useToast } from '../components/feedback/toast-context';
import { getErrorMessage } from '../services/api/error-message';

type ShowOutcome = (request: Promise<unknown>, successMessage: string) => Promise<void>;

/** Reports the outcome of a request that has no form or sheet to show its error in. */
export function useOutcomeToast(): ShowOutcome {
  const { showToast } = useToast();

  return (request, successMessage) =>
    request.then(
      () => showToast(successMessage),
      error => showToast(getErrorMessage(error), 'danger'),
    );
}
