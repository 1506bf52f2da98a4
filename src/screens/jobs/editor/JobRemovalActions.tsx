import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useDeleteJobMutation } from '../../../redux/api/jobs-api';
import { getErrorMessage } from '../../../services/api/error-message';
import type { Job } from '../../../services/api/generated/types.gen';
import { spacing } from '../../../themes/sizes';
import { CancelJobSheets, type CancellationStep } from '../CancelJobSheets';

interface JobRemovalActionsProps {
  job: Job;
  onRemoved(message: string): void;
}

export function JobRemovalActions({ job, onRemoved }: JobRemovalActionsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const [cancellationStep, setCancellationStep] = useState<CancellationStep>(null);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const [deleteJob, deletion] = useDeleteJobMutation();
  const hasRecords = job.notes.length > 0 || job.attachments.length > 0;

  function closeDeleteSheet(): void {
    setIsDeleteSheetVisible(false);
    deletion.reset();
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteJob(job.id);
    if (!error) {
      closeDeleteSheet();
      onRemoved(t('deletion.done'));
    }
  }

  return (
    <View style={styles.actions}>
      <ListGroup>
        <ListRow
          icon={Ban}
          title={t('cancellation.action')}
          titleColor="danger"
          onPress={() => setCancellationStep(job.series_id ? 'scope' : 'job')}
        />
        {!hasRecords && (
          <ListRow
            icon={Trash}
            title={t('deletion.action')}
            titleColor="danger"
            onPress={() => setIsDeleteSheetVisible(true)}
          />
        )}
      </ListGroup>
      <CancelJobSheets
        job={job}
        step={cancellationStep}
        onStepChange={setCancellationStep}
        onCancelled={onRemoved}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isDeleteSheetVisible}
        title={t('deletion.title')}
        message={t(job.series_id ? 'deletion.seriesMessage' : 'deletion.message', {
          worker: job.worker_name,
        })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        isBusy={deletion.isLoading}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={confirmDeletion}
        onClose={closeDeleteSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
});
