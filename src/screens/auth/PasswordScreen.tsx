import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { useToast } from '../../components/feedback/toast-context';
import { createFormValidator } from '../../components/forms/form-validator';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { isCurrentPasswordRequired } from '../../domain/password-rules';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changePassword } from '../../redux/session/session-thunks';
import { getFieldErrors, showSubmitError } from '../../services/api/form-errors';
import type { PasswordChangeRequest } from '../../services/api/generated/types.gen';
import { zPasswordChangeRequest } from '../../services/api/generated/zod.gen';
import { getFirstName } from '../../services/format/names';
import type { ScreenProps } from '../../types/navigation';
import { FormFooter } from '../common/FormFooter';
import { FormIntroduction } from './FormIntroduction';
import { PasswordField } from './PasswordField';

const INITIAL_VALUES: PasswordChangeRequest = { current_password: '', new_password: '' };

const validateNewPassword = createFormValidator(zPasswordChangeRequest);
const validateBothPasswords = createFormValidator(
  zPasswordChangeRequest.extend({
    current_password: zPasswordChangeRequest.shape.current_password.unwrap().min(1),
  }),
);

export function PasswordScreen({ navigation, route }: ScreenProps<'Password'>): ReactElement {
  const isOffer = route.params?.isOffer ?? false;
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { display_name, email, has_password, organisation_name } = useProfile();
  const magicLinkSignIn = useAppSelector(state => state.session.magicLinkSignIn);
  const newPasswordRef = useRef<TextInput>(null);
  const mode = has_password ? 'change' : 'set';
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(() =>
    isCurrentPasswordRequired(has_password, magicLinkSignIn?.signedInAt, Date.now()),
  );

  const formik = useFormik({
    initialValues: INITIAL_VALUES,
    validate: needsCurrentPassword ? validateBothPasswords : validateNewPassword,
    async onSubmit(values, form) {
      form.setStatus(undefined);
      try {
        await dispatch(changePassword(values));
        showToast(t(`password.${mode}.saved`));
        closeScreen();
      } catch (error) {
        // The reset window can close while the form is open.
        if (getFieldErrors<PasswordChangeRequest>(error).current_password) {
          setNeedsCurrentPassword(true);
        }
        showSubmitError(error, form);
      }
    },
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(formik.values.new_password !== '');

  function closeScreen(): void {
    allowRemoval();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={<ScreenHeader title={t(`password.${mode}.header`)} />}
        footer={<FormFooter label={t('password.submit')} />}
      >
        {isOffer && !has_password ? (
          <FormIntroduction
            title={t('password.welcome', { name: getFirstName(display_name) })}
            message={t('password.welcomeMessage', { organisation: organisation_name })}
          />
        ) : (
          <FormIntroduction
            title={t(`password.${mode}.title`)}
            message={t(`password.${mode}.message`)}
          />
        )}
        {needsCurrentPassword && (
          <PasswordField
            name="current_password"
            label={t('password.current')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordRef.current?.focus()}
          />
        )}
        <PasswordField
          ref={newPasswordRef}
          name="new_password"
          label={t('password.new')}
          hint={t('password.hint')}
          autoComplete="new-password"
        />
        {needsCurrentPassword && (
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => {
              allowRemoval();
              navigation.replace('MagicLinkRequest', { email, purpose: 'reset_password' });
            }}
          />
        )}
        {isOffer && <TextButton label={t('common:actions.notNow')} onPress={closeScreen} />}
      </ScrollScreen>
      <DiscardChangesSheet {...discardSheetProps} />
    </FormikProvider>
  );
}
