import type {
  Client,
  ClientCreateRequest,
  PatchedClientWriteRequest,
} from '../../services/api/generated/types.gen';
import { zClient, zClientList } from '../../services/api/generated/zod.gen';
import { buildPageRequest, type Page } from '../../services/api/pagination';
import { baseApi, PAGED_QUERY_OPTIONS } from './base-api';

type ClientFilter = { search?: string; archived?: boolean };

const clientsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listClients: build.infiniteQuery<Page<Client>, ClientFilter, string | null>({
      infiniteQueryOptions: PAGED_QUERY_OPTIONS,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest({ path: '/clients', params: queryArg, schema: zClientList }, pageParam),
      providesTags: ['client'],
    }),
    getClient: build.query<Client, string>({
      query: clientId => ({ path: `/clients/${clientId}`, schema: zClient }),
      providesTags: ['client'],
    }),
    createClient: build.mutation<Client, ClientCreateRequest>({
      query: body => ({ method: 'POST', path: '/clients', body, schema: zClient }),
      invalidatesTags: ['client'],
    }),
    updateClient: build.mutation<Client, { clientId: string; changes: PatchedClientWriteRequest }>({
      query: ({ clientId, changes }) => ({
        method: 'PATCH',
        path: `/clients/${clientId}`,
        body: changes,
        schema: zClient,
      }),
      // The editor stays open after an address change, and must not show the old pin meanwhile.
      onQueryStarted({ clientId }, { dispatch, queryFulfilled }): void {
        queryFulfilled.then(
          ({ data }) =>
            dispatch(clientsApi.util.updateQueryData('getClient', clientId, () => data)),
          // The caller of the mutation handles its failure.
          () => undefined,
        );
      },
      invalidatesTags: ['client'],
    }),
  }),
});

export const {
  useListClientsInfiniteQuery,
  useGetClientQuery,
  useCreateClientMutation,
  useUpdateClientMutation,
} = clientsApi;
