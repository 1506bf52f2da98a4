import { useFormikContext } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';

import { FormTextField } from '../../components/forms/FormTextField';

/** By default, the return key submits the form. */
export function PasswordField(fieldProps: ComponentProps<typeof FormTextField>): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();

  return (
    <FormTextField
      icon={Lock}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => !isSubmitting && submitForm()}
      {...fieldProps}
    />
  );
}
