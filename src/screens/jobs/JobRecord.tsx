import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/feedback/toast-context';
import { isFinalStatus } from '../../domain/job-status';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { VisitRecord } from '../record/VisitRecord';
import { CancelJobSheets, type CancellationStep } from './CancelJobSheets';

/** A job that can no longer be edited. It can be cancelled until its status is final. */
export function JobRecord({ job }: { job: ProjectedJob }): ReactElement {
  const { showToast } = useToast();
  const [step, setStep] = useState<CancellationStep>(null);

  return (
    <>
      <VisitRecord
        job={job}
        onCancelJob={isFinalStatus(job.status) ? undefined : () => setStep('job')}
      />
      <CancelJobSheets
        job={job}
        step={step}
        onStepChange={setStep}
        onCancelled={message => showToast(message)}
      />
    </>
  );
}
