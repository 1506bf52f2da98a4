import { type FormikErrors, type FormikHelpers, setIn } from 'formik';
import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import { toAppError } from './app-error';
import { getErrorMessage } from './error-message';

const validationDetailsSchema = z.record(z.string(), z.array(z.object({ code: z.string() })));

/** The user's wording for each field that a `validation_error` names. Empty for other errors. */
export function getFieldErrors<Values>(error: unknown): FormikErrors<Values> {
  const { code, details } = toAppError(error);
  const issuesByField =
    code === 'validation_error' ? validationDetailsSchema.safeParse(details).data : undefined;
  const messagesByCode: Record<string, string> = i18n.t('fields', {
    ns: 'errors',
    returnObjects: true,
  });

  return Object.entries(issuesByField ?? {}).reduce(
    (errors, [fieldName, [issue]]) =>
      setIn(errors, fieldName, messagesByCode[issue?.code ?? ''] ?? i18n.t('validation.invalid')),
    {},
  );
}

/** Puts `error` beside the fields it names, and its summary in the form's status. */
export function showSubmitError<Values>(
  error: unknown,
  form: Pick<FormikHelpers<Values>, 'setErrors' | 'setStatus'>,
): void {
  form.setErrors(getFieldErrors<Values>(error));
  form.setStatus(getErrorMessage(error));
}
