import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker } from '../../components/inputs/DatePicker';
import { Column } from '../../components/layout/Column';
import { Grid } from '../../components/layout/Grid';
import { PeriodSwitcher } from '../../components/selectors/PeriodSwitcher';
import { SegmentedControl } from '../../components/selectors/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { addDays } from '../../services/format/calendar';
import {
  canShowWeek,
  getFirstDate,
  PERIOD_DAY_COUNTS,
  type RosterFilter,
  sumBookedJobs,
} from '../../services/jobs/roster-sections';
import { ClientPicker } from '../common/ClientPicker';
import { WorkerPicker } from '../common/WorkerPicker';

// A chosen name and its clear button need more room than the placeholder.
const MIN_PICKER_WIDTHS = { empty: 152, chosen: 260 };

interface RosterControlsProps {
  filter: RosterFilter;
  jobs: JobSummary[] | undefined;
  onChange(changes: Partial<RosterFilter>): void;
}

export function RosterControls({ filter, jobs, onChange }: RosterControlsProps): ReactElement {
  const { t } = useTranslation(['roster', 'jobs']);
  const { formatDayRange, formatDuration, formatRelativeDay } = useFormatters();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { date, period } = filter;
  const dayCount = PERIOD_DAY_COUNTS[period];
  const firstDate = getFirstDate(filter);
  const isFiltered = canShowWeek(filter);
  const total = jobs && sumBookedJobs(jobs);

  return (
    <Column gap="sm">
      <Grid minCellWidth={isFiltered ? MIN_PICKER_WIDTHS.chosen : MIN_PICKER_WIDTHS.empty}>
        <WorkerPicker
          labelVariant="hidden"
          placeholder={t('allWorkers')}
          value={filter.workerId}
          onChange={workerId => onChange({ workerId })}
          onClear={() => onChange({ workerId: '' })}
        />
        <ClientPicker
          labelVariant="hidden"
          placeholder={t('allClients')}
          value={filter.clientId}
          onChange={clientId => onChange({ clientId })}
          onClear={() => onChange({ clientId: '' })}
        />
      </Grid>
      {isFiltered && (
        <SegmentedControl
          label={t('period.label')}
          options={[
            { value: 'day', label: t('period.day') },
            { value: 'week', label: t('period.week') },
          ]}
          value={period}
          onChange={newPeriod => onChange({ period: newPeriod })}
        />
      )}
      <PeriodSwitcher
        unit={period}
        title={
          period === 'day'
            ? formatRelativeDay(date)
            : formatDayRange(firstDate, addDays(firstDate, dayCount - 1))
        }
        subtitle={
          total && t('total', { count: total.jobCount, duration: formatDuration(total.minutes) })
        }
        onPrevious={() => onChange({ date: addDays(date, -dayCount) })}
        onNext={() => onChange({ date: addDays(date, dayCount) })}
        onTitlePress={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DatePicker
          title={t('jobs:times.date')}
          value={date}
          onChange={newDate => onChange({ date: newDate })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Column>
  );
}
