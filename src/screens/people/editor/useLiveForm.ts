import { type FormikConfig, type FormikContextType, type FormikHelpers, useFormik } from 'formik';
import { useLayoutEffect, useRef } from 'react';

import { getChangedValues } from '../../../domain/changed-values';
import { showSubmitError } from '../../../services/api/form-errors';

interface LiveFormOptions<Values> extends Pick<FormikConfig<Values>, 'validate'> {
  /** The server's values. They must keep their identity until they change. */
  savedValues: Values;
  /** A rejection is shown beside the fields that it names. */
  onSubmit(values: Values, form: FormikHelpers<Values>): Promise<void>;
}

/** A form whose unedited fields follow `savedValues`, while edited ones keep the user's input. */
export function useLiveForm<Values extends object>({
  savedValues,
  validate,
  onSubmit,
}: LiveFormOptions<Values>): { formik: FormikContextType<Values>; isDirty: boolean } {
  const formik = useFormik({
    initialValues: savedValues,
    validate,
    onSubmit: (values, form) => {
      form.setStatus(undefined);
      return onSubmit(values, form).catch(error => showSubmitError(error, form));
    },
  });
  const { setValues, values } = formik;
  const previousSavedValues = useRef(savedValues);

  // Formik's `enableReinitialize` would discard the user's input.
  useLayoutEffect(() => {
    if (previousSavedValues.current !== savedValues) {
      const editedValues = getChangedValues(previousSavedValues.current, values);
      previousSavedValues.current = savedValues;
      setValues({ ...savedValues, ...editedValues }, false);
    }
  }, [savedValues, setValues, values]);

  return { formik, isDirty: Object.keys(getChangedValues(savedValues, values)).length > 0 };
}
