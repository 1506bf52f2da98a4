import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { FormTextField } from '../../../components/forms/FormTextField';

interface NameFieldProps {
  name: string;
  label: string;
  onSubmitEditing(): void;
}

export function NameField(props: NameFieldProps): ReactElement {
  return (
    <FormTextField
      {...props}
      icon={User}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
    />
  );
}
