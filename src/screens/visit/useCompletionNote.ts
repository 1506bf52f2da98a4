import { type RefObject, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import { getNoteError } from './visit-validation';

export interface CompletionNote {
  inputRef: RefObject<TextInput | null>;
  /** Undefined until `validateNote` has been called. */
  error: string | undefined;
  /** Returns false, and focuses the field, if the draft's note cannot be recorded. */
  validateNote(): boolean;
}

export function useCompletionNote(jobId: string): CompletionNote {
  const { draft } = useCompletionDraft(jobId);
  const inputRef = useRef<TextInput>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  function validateNote(): boolean {
    const isValid = getNoteError(draft) === undefined;
    setIsErrorVisible(!isValid);
    if (!isValid) {
      inputRef.current?.focus();
    }
    return isValid;
  }

  return { inputRef, error: isErrorVisible ? getNoteError(draft) : undefined, validateNote };
}
