import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetWorkerQuery } from '../redux/api/workers-api';

/** Returns undefined for an empty `workerId`, and until the worker has loaded. */
export function useWorkerName(workerId: string): string | undefined {
  return useGetWorkerQuery(workerId || skipToken).currentData?.display_name;
}
