import type { FormikContextType } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

import { type JobFormValues, rebaseEdits } from '../../../services/jobs/job-form-values';

/**
 * Keeps the form in step with `savedValues`, except for the fields that the user has edited.
 * Returns whether the job changed underneath such edits.
 */
export function useRemoteChanges(
  formik: FormikContextType<JobFormValues>,
  savedValues: JobFormValues,
): boolean {
  const [hasRemoteChange, setHasRemoteChange] = useState(false);

  const applySavedValues = useEffectEvent((newSavedValues: JobFormValues) => {
    const { values, initialValues, dirty, isSubmitting, submitCount } = formik;
    if (JSON.stringify(newSavedValues) !== JSON.stringify(initialValues)) {
      formik.resetForm({ values: newSavedValues, isSubmitting, submitCount });
      formik.setValues(rebaseEdits(values, initialValues, newSavedValues));
      setHasRemoteChange(dirty && !isSubmitting);
    }
  });

  useEffect(() => applySavedValues(savedValues), [savedValues]);

  return hasRemoteChange && formik.dirty;
}
