import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { useReassignJobsMutation } from '../../redux/api/roster-api';
import { isConnectionError } from '../../services/api/app-error';
import { getErrorMessage } from '../../services/api/error-message';
import type { ReassignmentCandidate } from '../../services/api/generated/types.gen';
import { getFirstName } from '../../services/format/names';
import { useCloseWithToast } from '../jobs/useCloseWithToast';

interface ReassignmentFooterProps {
  jobIds: string[];
  candidate: ReassignmentCandidate | undefined;
}

export function ReassignmentFooter({ jobIds, candidate }: ReassignmentFooterProps): ReactElement {
  const { t } = useTranslation('roster');
  const closeWithToast = useCloseWithToast();
  const [reassignJobs, { error, isLoading }] = useReassignJobsMutation();
  const count = jobIds.length;

  async function moveJobs({ worker_id, worker_name }: ReassignmentCandidate): Promise<void> {
    const result = await reassignJobs({ job_ids: jobIds, worker_id });
    if (!result.error) {
      closeWithToast(t('reassignment.done', { count, worker: worker_name }));
    }
  }

  return (
    <>
      {error && (
        <NoticeCard
          isAlert
          tone="danger"
          icon={TriangleAlert}
          // Without a response, the outcome is unknown.
          title={isConnectionError(error) ? undefined : t('reassignment.failed')}
          message={getErrorMessage(error)}
        />
      )}
      <PillButton
        label={
          candidate
            ? t('reassignment.confirm', { count, worker: getFirstName(candidate.worker_name) })
            : t('reassignment.chooseWorker')
        }
        isDisabled={candidate === undefined}
        isBusy={isLoading}
        onPress={() => candidate && moveJobs(candidate)}
      />
    </>
  );
}
