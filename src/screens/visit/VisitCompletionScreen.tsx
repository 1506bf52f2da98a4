import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDraftInput } from '../../domain/completion-draft';
import { isInOpenChain } from '../../domain/visit-actions';
import { useCompletionDraft } from '../../hooks/useCompletionDraft';
import { useSchedule } from '../../hooks/useSchedule';
import { useAppSelector } from '../../redux/hooks';
import { selectJob } from '../../redux/jobs/job-selectors';
import type { ScreenProps } from '../../types/navigation';
import { VisitUnavailable } from '../common/VisitUnavailable';
import { CheckOutForm } from './CheckOutForm';
import { RemainingTasksForm } from './RemainingTasksForm';

export function VisitCompletionScreen({ route }: ScreenProps<'VisitCompletion'>): ReactElement {
  const { t } = useTranslation('visit');
  const { jobs } = useSchedule();
  const { draft } = useCompletionDraft(route.params.jobId);
  const job = useAppSelector(state => selectJob(state, route.params.jobId));

  if (job?.attendance_status === 'checked_in') {
    return <CheckOutForm job={job} />;
  }
  if (job && isInOpenChain(job, jobs)) {
    return <RemainingTasksForm job={job} notice={t('completion.remainingMessage')} />;
  }
  // A coordinator's correction can close the visit while the worker is filling in the form.
  if (job?.attendance_status === 'checked_out' && hasDraftInput(draft)) {
    return <RemainingTasksForm job={job} notice={t('completion.closedMessage')} />;
  }
  return <VisitUnavailable title={t('completion.title')} job={job} />;
}
