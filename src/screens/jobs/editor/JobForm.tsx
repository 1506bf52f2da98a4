import { FormikProvider } from 'formik';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '../../../components/badges/JobStatusChip';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ScreenHeader } from '../../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { getDisplayStatus } from '../../../domain/display-status';
import { isEditableJob } from '../../../domain/job-booking';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useNow } from '../../../hooks/useNow';
import { Timeline } from '../../record/Timeline';
import { SyncBanner } from '../../common/SyncBanner';
import { DateFields } from './DateFields';
import { JobRemovalActions } from './JobRemovalActions';
import { LockedJobFooter } from './LockedJobFooter';
import { ParticipantFields } from './ParticipantFields';
import { PatternFields } from './PatternFields';
import { SaveJobFooter } from './SaveJobFooter';
import { SavePrompts } from './SavePrompts';
import { TaskListField } from './tasks/TaskListField';
import { TimeFields } from './TimeFields';
import { useConflictingJob } from './useConflictingJob';
import { useJobForm } from './useJobForm';
import { useRemoteChanges } from './useRemoteChanges';
import type { JobFormSource } from './useSaveJob';

interface JobFormProps extends JobFormSource {
  isDeleted?: boolean;
  onDirtyChange?(isDirty: boolean): void;
  onSaved?(): void;
}

export function JobForm({
  isDeleted = false,
  onDirtyChange,
  onSaved,
  ...source
}: JobFormProps): ReactElement {
  const { job, series, savedValues } = source;
  const { t } = useTranslation('jobs');
  const closeWithToast = useCloseWithToast();
  const nowMs = useNow();
  const [isClosing, setIsClosing] = useState(false);
  const form = useJobForm(source, scope => {
    onSaved?.();
    closeForm(t(`saved.${scope}`));
  });
  const { formik } = form;
  const { discardSheetProps, allowRemoval } = useDiscardGuard(formik.dirty);
  const hasRemoteChange = useRemoteChanges(formik, savedValues);
  const overlappingJob = useConflictingJob(formik.values, job?.id);
  // The form's own write comes back as live data, which must not read as someone else's change.
  const isIdle = !formik.isSubmitting && !isClosing;
  const conflictingJob = isIdle ? overlappingJob : undefined;
  const isLocked = isIdle && job !== undefined && (isDeleted || !isEditableJob(job));

  useEffect(() => onDirtyChange?.(formik.dirty), [formik.dirty, onDirtyChange]);

  function closeForm(message: string): void {
    setIsClosing(true);
    allowRemoval();
    closeWithToast(message);
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={
          <ScreenHeader
            title={t(job ? 'title.edit' : 'title.new')}
            trailing={job && !isDeleted && <JobStatusChip status={getDisplayStatus(job, nowMs)} />}
          />
        }
        banner={
          isIdle && hasRemoteChange && !isLocked ? (
            <Banner tone="info" icon={RefreshCw} message={t('changed')} />
          ) : (
            <SyncBanner />
          )
        }
        footer={
          isLocked ? (
            <LockedJobFooter status={isDeleted ? 'deleted' : job.status} />
          ) : (
            <SaveJobFooter hasOverlap={conflictingJob !== undefined} />
          )
        }
      >
        <ParticipantFields job={job} />
        <DateFields isNewJob={!job} />
        <TimeFields conflictingJob={conflictingJob} />
        {formik.values.repeat !== 'never' && <PatternFields timeZone={series?.time_zone} />}
        <TaskListField />
        <FormTextField
          name="service_type"
          label={t('serviceType.label')}
          placeholder={t('serviceType.placeholder')}
          icon={Tag}
          returnKeyType="done"
        />
        {job && !isLocked && <JobRemovalActions job={job} onRemoved={closeForm} />}
        {job && !isDeleted && <Timeline job={job} />}
      </ScrollScreen>
      <SavePrompts form={form} />
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
