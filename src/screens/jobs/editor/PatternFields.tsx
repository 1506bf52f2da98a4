import { useFormikContext } from 'formik';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '../../../components/forms/FormDateField';
import { WeekdayPicker } from '../../../components/selectors/WeekdayPicker';
import { IconText } from '../../../components/texts/IconText';
import { useDevice } from '../../../device/device-context';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { formatPatternSummary } from './pattern-summary';

/** `timeZone` is that of a saved series. A new series takes the device's. */
export function PatternFields({ timeZone }: { timeZone?: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const { localeSettings } = useDevice();
  const { values, errors, setFieldValue } = useFormikContext<JobFormValues>();

  return (
    <>
      <WeekdayPicker
        label={t('repeat.weekdays')}
        value={values.weekdays}
        hint={formatPatternSummary(values)}
        error={errors.weekdays?.toString()}
        onChange={weekdays => setFieldValue('weekdays', weekdays)}
      />
      {timeZone !== undefined && timeZone !== localeSettings.getTimeZone() && (
        <IconText icon={Globe} text={t('repeat.timeZone', { timeZone })} />
      )}
      <FormDateField
        name="end_date"
        label={t('repeat.endDate')}
        placeholder={t('repeat.noEndDate')}
        hint={t('repeat.horizon')}
        minimumDate={values.date}
        onClear={() => setFieldValue('end_date', null)}
      />
    </>
  );
}
