import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { isConnectionError } from '../../services/api/app-error';
import { getErrorMessage } from '../../services/api/error-message';
import type { ReassignmentCandidate } from '../../services/api/generated/types.gen';
import { getFirstName } from '../../services/format/names';
import type { Reassignment } from './useReassignment';

export function ReassignmentFooter({ reassignment }: { reassignment: Reassignment }): ReactElement {
  const { t } = useTranslation('roster');
  const closeWithToast = useCloseWithToast();
  const { selectedCandidate: candidate, saveError: error, isSaving } = reassignment;
  const count = reassignment.selectedJobIds.length;

  async function moveJobs({ worker_id, worker_name }: ReassignmentCandidate): Promise<void> {
    if (await reassignment.moveJobs(worker_id)) {
      closeWithToast(t('reassignment.done', { count, worker: worker_name }));
    }
  }

  return (
    <>
      {error !== undefined && (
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
        isBusy={isSaving}
        onPress={() => candidate && moveJobs(candidate)}
      />
    </>
  );
}
