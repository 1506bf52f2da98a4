import { useFormikContext } from 'formik';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDropdownField } from '../../components/forms/FormDropdownField';
import { FormTextField } from '../../components/forms/FormTextField';
import {
  type ExceptionInput,
  type LocationOutcome,
  requiresExceptionText,
} from '../../domain/location-outcome';
import { EXCEPTION_TEXT_LIMIT } from './visit-validation';

const OUTSIDE_REASONS = ['wrong_address', 'client_elsewhere', 'gps_poor', 'other'] as const;

export function ExceptionFields({ outcome }: { outcome: LocationOutcome }): ReactElement {
  const { t } = useTranslation('visit');
  const { values } = useFormikContext<ExceptionInput>();
  const options = useMemo(
    () => OUTSIDE_REASONS.map(value => ({ value, label: t(`reason.options.${value}`) })),
    [t],
  );

  return (
    <>
      {outcome === 'outside' && (
        <FormDropdownField
          name="reason"
          label={t('reason.label')}
          placeholder={t('reason.placeholder')}
          icon={Flag}
          options={options}
        />
      )}
      {requiresExceptionText(outcome, values) && (
        <FormTextField
          name="text"
          label={t(outcome === 'denied' ? 'reason.label' : 'reason.textLabel')}
          placeholder={t('reason.textPlaceholder')}
          multiline
          minLineCount={1}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          characterLimit={EXCEPTION_TEXT_LIMIT}
        />
      )}
    </>
  );
}
