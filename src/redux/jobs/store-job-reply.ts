import type { Dispatch } from '@reduxjs/toolkit';

import type { Job } from '../../services/api/generated/types.gen';
import { jobsReceived } from './jobs-slice';

/** The `onQueryStarted` of a mutation that returns a job, so that `useJob` shows it at once. */
export function storeJobReply(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Job }> },
): void {
  queryFulfilled.then(
    ({ data }) => dispatch(jobsReceived({ jobs: [data] })),
    // The caller of the mutation handles its failure.
    () => undefined,
  );
}
