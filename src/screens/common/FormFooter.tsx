import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { IconText } from '../../components/texts/IconText';
import { FormErrorNotice } from './FormErrorNotice';

/** A form's submit button, with the reason for a failure, whose field may be scrolled away. */
export function FormFooter({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting, isValid, submitCount, submitForm } = useFormikContext();

  return (
    <>
      {submitCount > 0 && !isValid ? (
        <IconText icon={CircleAlert} color="danger" isCentered text={t('validation.summary')} />
      ) : (
        <FormErrorNotice />
      )}
      <PillButton label={label} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
