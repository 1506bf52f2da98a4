import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { FormFooter } from '../../common/FormFooter';

export function SaveJobFooter({ hasOverlap }: { hasOverlap: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const { values, setStatus, submitForm } = useFormikContext<JobFormValues>();

  // An edit makes the error of the last save obsolete.
  useEffect(() => setStatus(undefined), [setStatus, values]);

  // A series is not blocked, because it can skip the date that overlaps.
  return hasOverlap && values.repeat === 'never' ? (
    <PillButton
      isDisabled
      label={t('save')}
      disabledReason={t('overlap.advice')}
      onPress={submitForm}
    />
  ) : (
    <FormFooter label={t('save')} />
  );
}
