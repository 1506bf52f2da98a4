import type { ReactElement } from 'react';

import { DateField, type DateFieldProps } from '../inputs/DateField';
import { type FormFieldProps, useFormField } from './useFormField';

export function FormDateField({
  name,
  error,
  onChange,
  ...fieldProps
}: FormFieldProps<DateFieldProps>): ReactElement {
  const field = useFormField<string | null>(name);

  return (
    <DateField
      {...fieldProps}
      value={field.value}
      error={field.error ?? error}
      onChange={date => {
        field.setValue(date);
        onChange?.(date);
      }}
    />
  );
}
