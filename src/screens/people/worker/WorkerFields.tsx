import { useFormikContext } from 'formik';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormDropdownField } from '../../../components/forms/FormDropdownField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useProfile } from '../../../hooks/useProfile';
import type { Worker } from '../../../services/api/generated/types.gen';
import { zRole } from '../../../services/api/generated/zod.gen';
import type { WorkerFormValues } from '../../../services/people/worker-form';
import { NameField } from '../editor/NameField';

export function WorkerFields({ worker }: { worker?: Worker }): ReactElement {
  const { t } = useTranslation('people');
  const { values } = useFormikContext<WorkerFormValues>();
  const emailRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const isEmailLocked = worker !== undefined && !worker.invitation_pending;
  const isSelfDemotion = useProfile().id === worker?.id && values.role === 'worker';
  const roleOptions = useMemo(
    () =>
      zRole.options.map(value => ({
        value,
        label: t(`roles.${value}.label`),
        description: t(`roles.${value}.description`),
      })),
    [t],
  );

  // Autofill is off because it would offer the coordinator's own details.
  return (
    <>
      <NameField
        name="display_name"
        label={t('worker.name')}

        onSubmitEditing={() => (isEmailLocked ? phoneRef : emailRef).current?.focus()}
      />
      <FormTextField
        ref={emailRef}
        name="email"
        label={t('worker.email')}
        hint={t(isEmailLocked ? 'worker.emailLockedHint' : 'worker.emailHint')}
        icon={isEmailLocked ? Lock : Mail}
        readOnly={isEmailLocked}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormTextField
        ref={phoneRef}
        name="phone"
        label={t('worker.phone')}
        hint={t('worker.phoneHint')}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormDropdownField
        name="role"
        label={t('worker.role')}
        hint={isSelfDemotion ? t('worker.ownRoleHint') : undefined}
        icon={IdCard}
        options={roleOptions}
      />
    </>
  );
}
