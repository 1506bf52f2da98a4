import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { TimeField } from '../../../components/inputs/TimeField';
import { Column } from '../../../components/layout/Column';
import { Grid } from '../../../components/layout/Grid';
import { IconText } from '../../../components/texts/IconText';
import { getScheduledMinutes } from '../../../domain/job-booking';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import type { JobSummary } from '../../../services/api/generated/types.gen';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { isOvernight, shiftEndTime, toJobInterval } from '../../../services/jobs/job-times';
import { OverlapNotice } from './OverlapNotice';

export function TimeFields({ conflictingJob }: { conflictingJob?: JobSummary }): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate, formatDuration } = useFormatters();
  const { values, errors, setValues } = useFormikContext<JobFormValues>();
  const interval = toJobInterval(values);
  const isPast = Date.parse(interval.scheduled_end) < useNow();
  const duration = formatDuration(getScheduledMinutes(interval));
  const error = errors.end_time;
  const isInvalid = error !== undefined || conflictingJob !== undefined;
  useAnnouncement(error);

  function changeStartTime(startTime: string): void {
    setValues({ ...values, start_time: startTime, end_time: shiftEndTime(values, startTime) });
  }

  return (
    <Column gap="sm">
      <Grid>
        <TimeField
          label={t('times.start')}
          value={values.start_time}
          isInvalid={isInvalid}
          onChange={changeStartTime}
        />
        <TimeField
          label={t('times.end')}
          value={values.end_time}
          isInvalid={isInvalid}
          onChange={endTime => setValues({ ...values, end_time: endTime })}
        />
      </Grid>
      {isOvernight(values) && (
        <IconText
          icon={Moon}
          color="info"
          text={t('times.overnight', { day: formatDate(interval.scheduled_end) })}
        />
      )}
      {!isInvalid && <IconText icon={Timer} text={t('times.duration', { duration })} />}
      {!isInvalid && isPast && (
        <IconText icon={TriangleAlert} color="warning" text={t('times.past')} />
      )}
      {error !== undefined && (
        <IconText role="alert" icon={CircleAlert} color="danger" text={error} />
      )}
      {conflictingJob && <OverlapNotice job={conflictingJob} />}
    </Column>
  );
}
