import { type FormikContextType, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { JobInterval } from '../../../domain/date-range';
import { getErrorMessage } from '../../../services/api/error-message';
import { getFieldErrors } from '../../../services/api/form-errors';
import { type JobFormValues, removeBlankTasks } from '../../../services/jobs/job-form-values';
import { type DateConflict, parseDateConflicts } from '../../../services/jobs/date-conflicts';
import type { Scope } from '../ScopeSheet';
import { validateJobForm } from './job-form-validator';
import { type JobFormSource, useSaveJob } from './useSaveJob';

export interface JobFormState {
  formik: FormikContextType<JobFormValues>;
  /** The question that the user must answer before the save continues. */
  prompt: 'scope' | 'conflicts' | null;
  conflicts: DateConflict[];
  selectScope(scope: Scope): Promise<void>;
  skipConflicts(): Promise<void>;
  closePrompt(): void;
}

export function useJobForm(source: JobFormSource, onSaved: (scope: Scope) => void): JobFormState {
  const saveJob = useSaveJob(source);
  const [prompt, setPrompt] = useState<JobFormState['prompt']>(null);
  const [conflicts, setConflicts] = useState<DateConflict[]>([]);
  const formik = useFormik({
    initialValues: source.savedValues,
    validate: validateJobForm,
    async onSubmit(values): Promise<void> {
      Keyboard.dismiss();
      if (!source.series) {
        await saveValues(values, values.repeat === 'never' ? 'job' : 'series');
      } else if (formik.dirty) {
        setPrompt('scope');
      } else {
        onSaved('job');
      }
    },
  });

  function showError(error: unknown): void {
    const { scheduled_start, scheduled_end, ...errors } = getFieldErrors<
      JobFormValues & JobInterval
    >(error);
    formik.setErrors({
      ...errors,
      ...(scheduled_start && { date: scheduled_start }),
      ...(scheduled_end && { end_time: scheduled_end }),
    });
    formik.setStatus(getErrorMessage(error));
  }

  async function saveValues(
    values: JobFormValues,
    scope: Scope,
    skippedConflicts: DateConflict[] = [],
  ): Promise<void> {
    const skippedDates = skippedConflicts.map(conflict => conflict.date);
    const tasks = removeBlankTasks(values.tasks);
    if (tasks.length < values.tasks.length) {
      // The server's errors name tasks by their index in the request.
      formik.setFieldValue('tasks', tasks, false);
    }
    formik.setStatus(undefined);
    formik.setSubmitting(true);
    try {
      await saveJob({ ...values, tasks }, scope, skippedDates);
      setPrompt(null);
      onSaved(scope);
    } catch (error) {
      const newConflicts = parseDateConflicts(error);
      if (newConflicts) {
        setConflicts([...skippedConflicts, ...newConflicts]);
        setPrompt('conflicts');
      } else {
        setPrompt(null);
        showError(error);
      }
    } finally {
      formik.setSubmitting(false);
    }
  }

  return {
    formik,
    prompt,
    conflicts,
    selectScope: scope => saveValues(formik.values, scope),
    skipConflicts: () => saveValues(formik.values, 'series', conflicts),
    closePrompt: () => setPrompt(null),
  };
}
