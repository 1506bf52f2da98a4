import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkerName } from '../../../hooks/useWorkerName';
import { isGroupEdited } from '../../../services/jobs/job-form-values';
import { buildFollowingValues } from '../../../services/jobs/job-requests';
import { toJobInterval } from '../../../services/jobs/job-times';
import { ScopeSheet } from '../ScopeSheet';
import { formatPatternSummary } from './pattern-summary';
import type { JobFormState } from './useJobForm';

/** The questions that saving a repeating job can raise. */
export function SavePrompts({ form }: { form: JobFormState }): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate, formatDayAndTimeRange, formatTimeRange } = useFormatters();
  const { values, initialValues, isSubmitting } = form.formik;
  const workerName = useWorkerName(values.worker_id) ?? t('worker.unnamed');
  const isPatternEdited = isGroupEdited('pattern', values, initialValues);
  const { scheduled_start, scheduled_end } = toJobInterval(values);
  const summary = formatPatternSummary(buildFollowingValues(values, initialValues));
  const count = form.conflicts.length;

  return (
    <>
      <ScopeSheet
        isVisible={form.prompt === 'scope'}
        title={t('scope.saveTitle')}
        message={isPatternEdited ? t('scope.patternEdited') : undefined}
        descriptions={{
          job: isPatternEdited ? undefined : formatDayAndTimeRange(scheduled_start, scheduled_end),
          series: t('scope.saveSeries', { summary }),
        }}
        onSelect={form.selectScope}
        onClose={form.closePrompt}
      />
      <ConfirmSheet
        isVisible={form.prompt === 'conflicts'}
        title={t('conflicts.title', { count })}
        message={t('conflicts.message', { worker: workerName })}
        confirmLabel={t('conflicts.confirm', { count })}
        cancelLabel={t('conflicts.cancel')}
        isBusy={isSubmitting}
        onConfirm={form.skipConflicts}
        onClose={form.closePrompt}
      >
        <ListGroup>
          {form.conflicts.map(({ date, conflicting_job: job }) => (
            <ListRow
              key={date}
              icon={CalendarX}
              iconColor="danger"
              title={formatDate(date)}
              subtitle={t('overlap.job', {
                client: job.client_name,
                times: formatTimeRange(job.scheduled_start, job.scheduled_end),
              })}
            />
          ))}
        </ListGroup>
      </ConfirmSheet>
    </>
  );
}
