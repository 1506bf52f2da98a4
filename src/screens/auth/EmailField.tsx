import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/forms/FormTextField';
import { zLoginRequest } from '../../services/api/generated/zod.gen';

// Keyboards append a space to a suggested address.
export const emailSchema = z.string().trim().pipe(zLoginRequest.shape.email);

export function EmailField(
  fieldProps: Omit<ComponentProps<typeof FormTextField>, 'name' | 'label'>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="email"
      label={t('signIn.email')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
