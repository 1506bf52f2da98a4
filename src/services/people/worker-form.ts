import { z } from 'zod';

import type { Worker } from '../api/generated/types.gen';
import { zWorkerRequest } from '../api/generated/zod.gen';

export interface WorkerFormValues extends Pick<Worker, 'display_name' | 'email' | 'role'> {
  phone: string;
}

export const workerFormSchema = zWorkerRequest.extend({
  display_name: z.string().trim().pipe(zWorkerRequest.shape.display_name),
  email: z.string().trim().pipe(zWorkerRequest.shape.email),
});

export function getWorkerFormValues(worker?: Worker): WorkerFormValues {
  return {
    display_name: worker?.display_name ?? '',
    email: worker?.email ?? '',
    phone: worker?.phone ?? '',
    role: worker?.role ?? 'worker',
  };
}
