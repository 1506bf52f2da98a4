import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { createFormValidator } from '../../components/forms/form-validator';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../redux/hooks';
import { signInWithPassword } from '../../redux/session/session-thunks';
import { toAppError } from '../../services/api/app-error';
import { showSubmitError } from '../../services/api/form-errors';
import { zLoginRequest } from '../../services/api/generated/zod.gen';
import { FormIntroduction } from '../auth/FormIntroduction';
import { PasswordField } from '../auth/PasswordField';
import { FormErrorNotice } from '../common/FormErrorNotice';

const validateForm = createFormValidator(zLoginRequest.pick({ password: true }));

interface PasswordUnlockFormProps {
  onAccepted(): void;
  onBack(): void;
  onSignOutRequest(): void;
}

/** Signing in as the current user replaces only the tokens: the cache and the outbox are kept. */
export function PasswordUnlockForm({
  onAccepted,
  onBack,
  onSignOutRequest,
}: PasswordUnlockFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const dispatch = useAppDispatch();
  const { email } = useProfile();
  const formik = useFormik({
    initialValues: { password: '' },
    validate: validateForm,
    async onSubmit({ password }, form) {
      form.setStatus(undefined);
      try {
        await dispatch(signInWithPassword({ email, password }));
        onAccepted();
      } catch (error) {
        if (toAppError(error).code === 'invalid_credentials') {
          form.setFieldError('password', t('errors:fields.incorrect'));
        } else {
          showSubmitError(error, form);
        }
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={<ScreenHeader title={t('lock.passwordHeader')} onBack={onBack} />}
        footer={
          <PillButton
            label={t('lock.unlock')}
            isBusy={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        }
      >
        <FormIntroduction title={t('lock.passwordTitle')} message={t('lock.passwordMessage')} />
        <FormErrorNotice />
        <PasswordField name="password" label={t('signIn.password')} autoFocus />
        <TextButton label={t('lock.useLink')} onPress={onSignOutRequest} />
      </ScrollScreen>
    </FormikProvider>
  );
}
