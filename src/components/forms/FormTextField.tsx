import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../inputs/TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: string;
}

export function FormTextField({
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const field = useFormField<string>(name);

  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={field.error ?? error}
      onChangeText={text => {
        field.setValue(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.markTouched();
        onBlur?.(event);
      }}
    />
  );
}
