import { FormikProvider, useFormik } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createFormValidator } from '../../components/forms/form-validator';
import { FormTextField } from '../../components/forms/FormTextField';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { findSignatureProblem, type Stroke } from '../../domain/signature';
import { findWorkerEvent } from '../../domain/visit-actions';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { i18n } from '../../i18n/i18n';
import { recordSignature } from '../../redux/attachments/attachment-thunks';
import { useAppDispatch } from '../../redux/hooks';
import { showSubmitError } from '../../services/api/form-errors';
import type { Job } from '../../services/api/generated/types.gen';
import { zSignatureWriteRequest } from '../../services/api/generated/zod.gen';
import { FormFooter } from '../common/FormFooter';
import { SignatureField } from './SignatureField';

const validateForm = createFormValidator(
  z.object({
    signer_name: z.string().trim().pipe(zSignatureWriteRequest.shape.signer_name),
    strokes: z.custom<Stroke[]>().superRefine((strokes, context) => {
      const problem = findSignatureProblem(strokes);
      if (problem !== null) {
        context.addIssue(i18n.t(`attachments:signature.problems.${problem}`));
      }
    }),
  }),
);

export function SignatureForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('attachments');
  const dispatch = useAppDispatch();
  const closeWithToast = useCloseWithToast();
  const { formatDay, formatTime } = useFormatters();
  const profile = useProfile();
  const startedAt =
    findWorkerEvent(job, profile.id, 'check_in')?.occurred_at ?? job.scheduled_start;
  const formik = useFormik<{ signer_name: string; strokes: Stroke[] }>({
    initialValues: { signer_name: job.client.name, strokes: [] },
    validate: validateForm,
    async onSubmit(values, form) {
      try {
        dispatch(recordSignature(job.id, values.signer_name, values.strokes));
        allowRemoval();
        closeWithToast(t('signature.saved'));
      } catch (error) {
        showSubmitError(error, form);
      }
    },
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(formik.dirty);

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        header={<ScreenHeader title={t('signature.title')} />}
        footer={<FormFooter label={t('signature.save')} />}
      >
        <Column gap="xxs">
          <Typography role="heading" variant="title">
            {t('signature.heading')}
          </Typography>
          <Typography color="textSecondary">
            {t('signature.statement', {
              name: profile.display_name,
              day: formatDay(startedAt, 'long'),
              time: formatTime(startedAt),
            })}
          </Typography>
        </Column>
        <FormTextField
          name="signer_name"
          icon={User}
          label={t('signature.nameLabel')}
          hint={t('signature.nameHint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SignatureField name="strokes" />
        <IconText icon={Lock} text={t('signature.immutable')} />
      </ScrollScreen>
      <ConfirmSheet
        {...discardSheetProps}
        isDestructive
        title={t('discardSignature.title')}
        message={t('discardSignature.message')}
        confirmLabel={t('discardSignature.confirm')}
        cancelLabel={t('discardSignature.cancel')}
      />
    </FormikProvider>
  );
}
