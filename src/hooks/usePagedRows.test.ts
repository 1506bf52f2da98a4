import { buildClient, buildCoordinatorProfile } from '../../dev/testing/api-builders';
import { flushUpdates, renderHookWithStore } from '../../dev/testing/render-with-store';
import { buildPageResponse, type RouteHandler } from '../../dev/testing/test-http';
import { setAirplaneMode } from '../../dev/testing/test-runtime';
import { createTestServer } from '../../dev/testing/test-server';
import { useListClientsInfiniteQuery } from '../redux/api/clients-api';
import { usePagedRows } from './usePagedRows';

const [firstClient, secondClient] = [buildClient(), buildClient()];

function renderClients(handler: RouteHandler) {
  const server = createTestServer();
  server.setHandler('GET /clients', handler);
  return renderHookWithStore(() => usePagedRows(useListClientsInfiniteQuery({ search: 'Hale' })), {
    server,
    profile: buildCoordinatorProfile(),
  });
}

it('appends the next page without repeating a row', async () => {
  const { result } = await renderClients(({ query }) =>
    query.offset
      ? buildPageResponse([firstClient, secondClient])
      : buildPageResponse([firstClient], 'https://api.example.com/clients?search=Hale&offset=1'),
  );

  await flushUpdates(result.current.loadNextPage);

  expect(result.current.rows).toEqual([firstClient, secondClient]);
});

it('refetches when a live frame names its topic', async () => {
  const { result, server } = await renderClients(() => buildPageResponse([]));
  server.setHandler('GET /clients', () => buildPageResponse([firstClient]));

  await flushUpdates(() => server.publishChange('client', [firstClient.id]));

  expect(result.current.rows).toEqual([firstClient]);
});

it('repeats a failed query after reconnecting', async () => {
  const runtime = await renderClients(() => 'network_error');
  await flushUpdates(() => setAirplaneMode(runtime, true));
  runtime.server.setHandler('GET /clients', () => buildPageResponse([firstClient]));

  await flushUpdates(() => setAirplaneMode(runtime, false));

  expect(runtime.result.current.rows).toEqual([firstClient]);
});
