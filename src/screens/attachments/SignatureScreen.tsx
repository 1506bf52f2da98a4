import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJob } from '../../hooks/useJob';
import type { ScreenProps } from '../../types/navigation';
import { JobUnavailable } from '../common/JobUnavailable';
import { SignatureForm } from './SignatureForm';

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation('attachments');
  const { job, ...loadStatus } = useJob(route.params.jobId);

  return job ? (
    <SignatureForm job={job} />
  ) : (
    <JobUnavailable title={t('signature.title')} loadStatus={loadStatus} />
  );
}
