import type { ReactElement } from 'react';

import { DropdownField, type DropdownFieldProps } from '../inputs/DropdownField';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormDropdownField<Value extends string>({
  name,
  error,
  onChange,
  ...fieldProps
}: FormFieldProps<DropdownFieldProps<Value>>): ReactElement {
  const field = useFormField<Value | '' | null>(name);

  return (
    <DropdownField
      {...fieldProps}
      value={field.value}
      error={field.error ?? error}
      onChange={(value, option) => {
        field.setValue(value);
        onChange?.(value, option);
      }}
    />
  );
}
