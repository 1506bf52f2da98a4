import type { DateRange } from '../../domain/date-range';
import type {
  Export,
  ExportWriteRequest,
  TimesheetList,
  TimesheetVisitList,
} from '../../services/api/generated/types.gen';
import { zExport, zTimesheetList, zTimesheetVisitList } from '../../services/api/generated/zod.gen';
import { baseApi } from './base-api';

// The server returns each list in one page.
const timesheetsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTimesheets: build.query<TimesheetList, DateRange>({
      query: range => ({ path: '/timesheets', params: range, schema: zTimesheetList }),
      providesTags: ['job', 'worker'],
    }),
    listTimesheetVisits: build.query<TimesheetVisitList, DateRange & { workerId: string }>({
      query: ({ workerId, ...range }) => ({
        path: `/timesheets/${workerId}`,
        params: range,
        schema: zTimesheetVisitList,
      }),
      providesTags: ['job'],
    }),
    createExport: build.mutation<Export, ExportWriteRequest>({
      query: body => ({ method: 'POST', path: '/exports', body, schema: zExport }),
    }),
  }),
});

export const { useListTimesheetsQuery, useListTimesheetVisitsQuery, useCreateExportMutation } =
  timesheetsApi;
