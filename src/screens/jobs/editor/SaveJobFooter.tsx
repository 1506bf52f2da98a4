import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import { IconText } from '../../../components/texts/IconText';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { FormErrorNotice } from '../../shared/FormErrorNotice';

interface SaveJobFooterProps {
  hasOverlap: boolean;
  isBusy: boolean;
  onSave(): void;
}

export function SaveJobFooter({ hasOverlap, isBusy, onSave }: SaveJobFooterProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { values, isValid, submitCount, setStatus } = useFormikContext<JobFormValues>();
  // A series can skip the date that overlaps.
  const isBlocked = hasOverlap && values.repeat === 'never';
  const hasFieldErrors = submitCount > 0 && !isValid;

  // An edit makes the error of the last save obsolete.
  useEffect(() => setStatus(undefined), [setStatus, values]);

  return (
    <>
      {hasFieldErrors && (
        <IconText isCentered icon={CircleAlert} color="danger" text={t('invalid')} />
      )}
      {!hasFieldErrors && !isBlocked && <FormErrorNotice />}
      <PillButton
        label={t('save')}
        isBusy={isBusy}
        isDisabled={isBlocked}
        disabledReason={t('overlap.advice')}
        onPress={onSave}
      />
    </>
  );
}
