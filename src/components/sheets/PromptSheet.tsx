import { type ReactElement, useEffect, useState } from 'react';
import { z } from 'zod';

import { createFormValidator } from '../forms/form-validator';
import { TextField } from '../inputs/TextField';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { DiscardChangesSheet } from './DiscardChangesSheet';

interface PromptSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  label: string;
  placeholder?: string;
  initialValue?: string;
  characterLimit: number;
  /** Receives valid, trimmed text. The sheet stays open until the caller clears `isVisible`. */
  onConfirm(text: string): void;
}

export function PromptSheet({
  isVisible,
  label,
  placeholder,
  initialValue = '',
  characterLimit,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const text = editedText ?? initialValue;
  const schema = z.object({ text: z.string().trim().min(1).max(characterLimit) });
  const error = createFormValidator(schema)({ text }).text;

  useEffect(() => {
    setEditedText(null);
    setHasSubmitted(false);
    setIsDiscarding(false);
  }, [isVisible]);

  function submitText(): void {
    setHasSubmitted(true);
    if (error === undefined && !sheetProps.isBusy) {
      onConfirm(text.trim());
    }
  }

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        isVisible={isVisible && !isDiscarding}
        onConfirm={submitText}
        onClose={text.trim() === initialValue.trim() ? onClose : () => setIsDiscarding(true)}
      >
        {children}
        <TextField
          autoFocus
          label={label}
          placeholder={placeholder}
          value={text}
          onChangeText={setEditedText}
          multiline
          characterLimit={characterLimit}
          error={hasSubmitted ? error : undefined}
        />
      </ConfirmSheet>
      <DiscardChangesSheet
        isVisible={isVisible && isDiscarding}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
