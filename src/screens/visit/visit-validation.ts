import type { FormikErrors } from 'formik';
import { z } from 'zod';

import { createFormValidator, getCharacterLimit } from '../../components/forms/form-validator';
import type { CompletionDraft } from '../../domain/completion-draft';
import {
  type ExceptionInput,
  type LocationOutcome,
  requiresExceptionText,
} from '../../domain/location-outcome';
import { i18n } from '../../i18n/i18n';
import {
  zEventWriteRequest,
  zNoteWriteRequest,
  zTaskResultWriteRequest,
} from '../../services/api/generated/zod.gen';

export const NOTE_LIMIT = getCharacterLimit(zNoteWriteRequest.shape.body);
export const EXCEPTION_TEXT_LIMIT = getCharacterLimit(
  zEventWriteRequest.shape.exception_text.unwrap().unwrap(),
);
export const NOT_DONE_REASON_LIMIT = getCharacterLimit(
  zTaskResultWriteRequest.shape.not_done_reason.unwrap().unwrap(),
);

export function validateExceptionInput(
  outcome: LocationOutcome,
  input: ExceptionInput,
): FormikErrors<ExceptionInput> {
  if (outcome === 'outside' && input.reason === null) {
    return { reason: i18n.t('reason.required', { ns: 'visit' }) };
  }
  const text = z
    .string()
    .trim()
    .min(1, i18n.t('reason.textRequired', { ns: 'visit' }))
    .max(EXCEPTION_TEXT_LIMIT);
  return requiresExceptionText(outcome, input)
    ? createFormValidator(z.object({ text }))(input)
    : {};
}

/** The note is optional unless it is marked as a concern. */
export function getNoteError(draft: CompletionDraft): string | undefined {
  const minLength = draft.concern === null ? 0 : 1;
  const note = z
    .string()
    .trim()
    .min(minLength, i18n.t('completion.concernNoteRequired', { ns: 'visit' }))
    .max(NOTE_LIMIT);
  return createFormValidator(z.object({ note }))(draft).note;
}
