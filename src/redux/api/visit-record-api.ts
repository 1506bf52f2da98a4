import type {
  AuditEntry,
  CorrectionWriteRequest,
  Job,
} from '../../services/api/generated/types.gen';
import { zAuditEntryList, zJob } from '../../services/api/generated/zod.gen';
import type { Page } from '../../services/api/pagination';
import { storeJobReply } from '../jobs/store-job-reply';
import { baseApi } from './base-api';

const visitRecordApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getJobHistory: build.query<Page<AuditEntry>, string>({
      query: jobId => ({ path: `/jobs/${jobId}/history`, schema: zAuditEntryList }),
      providesTags: ['job'],
    }),
    createCorrection: build.mutation<Job, CorrectionWriteRequest>({
      query: body => ({ method: 'POST', path: '/corrections', body, schema: zJob }),
      onQueryStarted: storeJobReply,
      invalidatesTags: ['job'],
    }),
  }),
});

export const { useGetJobHistoryQuery, useCreateCorrectionMutation } = visitRecordApi;
