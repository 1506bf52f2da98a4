import { useField, useFormikContext } from 'formik';

/** The props of a controlled field, with its value, error and change handler taken from Formik. */
export type FormFieldProps<Props extends { onChange: unknown }> = Omit<
  Props,
  'value' | 'onChange'
> &
  Partial<Pick<Props, 'onChange'>> & { name: string };

interface FormField<Value> {
  value: Value;
  /** Undefined until the field is touched or the form is submitted. */
  error: string | undefined;
  setValue(value: Value): void;
  markTouched(): void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);

  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    setValue,
    // Validating here would erase the server's error although the value has not changed.
    markTouched: () => setTouched(true, false),
  };
}
