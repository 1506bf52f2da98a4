import { getIn, useFormikContext } from 'formik';
import Ban from 'lucide-react-native/icons/ban';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormDropdownField } from '../../components/forms/FormDropdownField';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormTimeField } from '../../components/forms/FormTimeField';
import { Grid } from '../../components/layout/Grid';
import { IconText } from '../../components/texts/IconText';
import { getScheduledMinutes } from '../../domain/job-booking';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';
import { zCorrectionReason } from '../../services/api/generated/zod.gen';
import {
  type CorrectionFormValues,
  fillBookedTimes,
  isVoidingCorrection,
} from '../../services/corrections/correction-form';
import { toCalendarDate } from '../../services/format/calendar';
import { isOvernight, toJobInterval } from '../../services/jobs/job-times';

export function CorrectionFields({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'correction' });
  const { values } = useFormikContext<CorrectionFormValues>();
  const reasonOptions = useMemo(
    () => zCorrectionReason.options.map(value => ({ value, label: t(`reasons.${value}`) })),
    [t],
  );

  return (
    <>
      <FormDropdownField name="reason" label={t('reason')} icon={Tag} options={reasonOptions} />
      {isVoidingCorrection(values) ? (
        <NoticeCard icon={Ban} tone="warning" title={t('voidTitle')} message={t('voidMessage')} />
      ) : (
        <CorrectedTimeFields job={job} />
      )}
      <FormTextField name="body" label={t('body')} hint={t('bodyHint')} multiline />
    </>
  );
}

function CorrectedTimeFields({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'correction' });
  const { formatDuration } = useFormatters();
  const { values, errors, setValues } = useFormikContext<CorrectionFormValues>();
  const hasTimes = values.start_time !== '' && values.end_time !== '';
  const filledValues = hasTimes ? null : fillBookedTimes(values, job);

  return (
    <>
      <FormDateField name="date" label={t('date')} maximumDate={toCalendarDate(Date.now())} />
      <Grid>
        <FormTimeField
          name="start_time"
          label={t('start')}
          error={getIn(errors, 'corrected_start')}
        />
        <FormTimeField name="end_time" label={t('end')} error={getIn(errors, 'corrected_end')} />
      </Grid>
      {hasTimes && (
        <IconText
          icon={Timer}
          color={isOvernight(values) ? 'warning' : 'textSecondary'}
          text={t(isOvernight(values) ? 'overnightDuration' : 'duration', {
            duration: formatDuration(getScheduledMinutes(toJobInterval(values))),
          })}
        />
      )}
      {filledValues && (
        <PillButton
          isCompact
          variant="secondary"
          label={t('useScheduled')}
          onPress={() => setValues(filledValues)}
        />
      )}
    </>
  );
}
