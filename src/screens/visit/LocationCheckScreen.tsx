import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisitAction } from '../../domain/visit-actions';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import type { ScreenProps } from '../../types/navigation';
import { VisitUnavailable } from '../common/VisitUnavailable';
import { LocationCheck } from './LocationCheck';

export function LocationCheckScreen({ route }: ScreenProps<'LocationCheck'>): ReactElement {
  const { jobId, kind, initialReading, offeredJobId } = route.params;
  const { t } = useTranslation('visit');
  const nowMs = useNow();
  const { jobs } = useSchedule();
  const job = jobs.find(({ id }) => id === jobId);
  const action = job && getVisitAction(job, jobs, nowMs);

  return job && action?.type === kind ? (
    <LocationCheck
      job={job}
      kind={kind}
      initialReading={initialReading}
      offeredJobId={offeredJobId}
    />
  ) : (
    <VisitUnavailable title={t(`${kind}.title`)} job={job} action={action} />
  );
}
