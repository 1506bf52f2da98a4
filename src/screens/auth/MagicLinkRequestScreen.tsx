import { FormikProvider, useFormik } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useToast } from '../../components/feedback/toast-context';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { createFormValidator } from '../../components/forms/form-validator';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Typography } from '../../components/texts/Typography';
import { useAppDispatch } from '../../redux/hooks';
import { requestMagicLink } from '../../redux/session/session-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import { showSubmitError } from '../../services/api/form-errors';
import { zMagicLinkRequest } from '../../services/api/generated/zod.gen';
import { formatEmail } from '../../services/format/email-format';
import type { ScreenProps } from '../../types/navigation';
import { FormErrorNotice } from '../common/FormErrorNotice';
import { EmailField, emailSchema } from './EmailField';
import { FormIntroduction } from './FormIntroduction';

const validateForm = createFormValidator(zMagicLinkRequest.extend({ email: emailSchema }));

export function MagicLinkRequestScreen({ route }: ScreenProps<'MagicLinkRequest'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation('auth', { keyPrefix: 'linkRequest' });
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? t('sentTitle') : undefined);

  const formik = useFormik({
    initialValues: { email: route.params.email },
    validate: validateForm,
    async onSubmit({ email }, form) {
      form.setStatus(undefined);
      try {
        await dispatch(requestMagicLink(email.trim(), purpose === 'reset_password'));
        if (isSent) {
          showToast(t('resent'));
        }
        setIsSent(true);
      } catch (error) {
        if (isSent) {
          showToast(getErrorMessage(error), 'danger');
        } else {
          showSubmitError(error, form);
        }
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={<ScreenHeader title={t(`${purpose}.header`)} />}
        footer={
          <PillButton
            variant={isSent ? 'secondary' : 'primary'}
            label={t(isSent ? 'resend' : 'submit')}
            isBusy={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        }
      >
        {isSent ? (
          <EmptyState icon={MailCheck} title={t('sentTitle')} message={t(`${purpose}.nextStep`)}>
            <Column gap="md">
              <NoticeCard
                icon={Mail}
                title={formatEmail(formik.values.email)}
                message={t('sentMessage')}
              />
              <Typography variant="label" color="textSecondary" align="center">
                {t('junkHint')}
              </Typography>
              <TextButton label={t('changeEmail')} onPress={() => setIsSent(false)} />
            </Column>
          </EmptyState>
        ) : (
          <>
            <FormIntroduction title={t(`${purpose}.title`)} message={t(`${purpose}.message`)} />
            <FormErrorNotice />
            <EmailField
              autoFocus={route.params.email === ''}
              enterKeyHint="send"
              onSubmitEditing={() => !formik.isSubmitting && formik.submitForm()}
            />
          </>
        )}
      </ScrollScreen>
    </FormikProvider>
  );
}
