import { useNavigation } from '@react-navigation/native';
import { Formik, type FormikHelpers } from 'formik';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { createFormValidator } from '../../components/forms/form-validator';
import { Column } from '../../components/layout/Column';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signInWithPassword } from '../../redux/session/session-thunks';
import { showSubmitError } from '../../services/api/form-errors';
import type { LoginRequest } from '../../services/api/generated/types.gen';
import { zLoginRequest } from '../../services/api/generated/zod.gen';
import { FormErrorNotice } from '../common/FormErrorNotice';
import { EmailField, emailSchema } from './EmailField';
import { PasswordField } from './PasswordField';

const INITIAL_VALUES: LoginRequest = { email: '', password: '' };

const validateForm = createFormValidator(zLoginRequest.extend({ email: emailSchema }));

export function SignInForm(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const accessLossReason = useAppSelector(state => state.session.accessLossReason);
  const passwordRef = useRef<TextInput>(null);

  async function submitForm(
    { email, password }: LoginRequest,
    form: FormikHelpers<LoginRequest>,
  ): Promise<void> {
    form.setStatus(undefined);
    try {
      await dispatch(signInWithPassword({ email: email.trim(), password }));
    } catch (error) {
      showSubmitError(error, form);
    }
  }

  return (
    <Formik
      initialValues={INITIAL_VALUES}
      initialStatus={accessLossReason && t(`accessLoss.${accessLossReason}`)}
      validate={validateForm}
      onSubmit={submitForm}
    >
      {({ values: { email }, isSubmitting, handleSubmit }) => (
        <Column gap="lg">
          <FormErrorNotice />
          <EmailField
            labelVariant="hidden"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField
            ref={passwordRef}
            name="password"
            label={t('signIn.password')}
            labelVariant="hidden"
          />
          <PillButton label={t('signIn.submit')} isBusy={isSubmitting} onPress={handleSubmit} />
          <PillButton
            variant="secondary"
            icon={WandSparkles}
            label={t('signIn.requestLink')}
            onPress={() => navigation.navigate('MagicLinkRequest', { email, purpose: 'sign_in' })}
          />
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('MagicLinkRequest', { email, purpose: 'reset_password' })
            }
          />
        </Column>
      )}
    </Formik>
  );
}
