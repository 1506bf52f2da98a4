import type { ReactElement } from 'react';

import { TimeField, type TimeFieldProps } from '../inputs/TimeField';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormTimeField({
  name,
  error,
  onChange,
  ...fieldProps
}: FormFieldProps<TimeFieldProps>): ReactElement {
  const field = useFormField<string | null>(name);

  return (
    <TimeField
      {...fieldProps}
      value={field.value}
      error={field.error ?? error}
      onChange={time => {
        field.setValue(time);
        onChange?.(time);
      }}
    />
  );
}
