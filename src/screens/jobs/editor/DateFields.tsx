import { useFormikContext } from 'formik';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/inputs/DateField';
import { DropdownField } from '../../../components/inputs/DropdownField';
import { Grid } from '../../../components/layout/Grid';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { alignWeekdays, getWeekdayIndex } from '../../../services/jobs/job-times';

const SERIES_REPEATS = ['weekly', 'fortnightly'] as const;
const ALL_REPEATS = ['never', ...SERIES_REPEATS] as const;

/** A saved job can neither join a series nor leave its own. */
export function DateFields({ isNewJob }: { isNewJob: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const { values, errors, setValues } = useFormikContext<JobFormValues>();
  const isRepeating = values.repeat !== 'never';
  const options = useMemo(
    () =>
      (isNewJob ? ALL_REPEATS : SERIES_REPEATS).map(value => ({
        value,
        label: t(`repeat.options.${value}`),
      })),
    [isNewJob, t],
  );

  function changeDate(date: string): void {
    // A saved job can move on its own, so its series keeps its weekdays until a scope is chosen.
    const weekdays =
      isNewJob && isRepeating ? alignWeekdays(values.weekdays, values.date, date) : values.weekdays;
    setValues({ ...values, date, weekdays });
  }

  function changeRepeat(repeat: JobFormValues['repeat']): void {
    const weekdays = isRepeating ? values.weekdays : [getWeekdayIndex(values.date)];
    setValues({ ...values, repeat, weekdays: repeat === 'never' ? [] : weekdays });
  }

  return (
    <Grid>
      <DateField
        label={t('times.date')}
        value={values.date}
        error={errors.date}
        onChange={changeDate}
      />
      {(isNewJob || isRepeating) && (
        <DropdownField
          label={t('repeat.label')}
          // Half a row has no room for the icon beside the longer values.
          icon={isRepeating ? undefined : Repeat}
          options={options}
          value={values.repeat}
          onChange={changeRepeat}
        />
      )}
    </Grid>
  );
}
