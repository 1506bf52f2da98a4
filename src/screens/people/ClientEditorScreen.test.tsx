import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildClient,
  buildCoordinatorProfile,
  buildJobSummary,
} from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import type { Client } from '../../services/api/generated/types.gen';
import { ClientEditorScreen } from './ClientEditorScreen';

const NO_LOCATION = { lat: null, lng: null, suburb: '', has_confirmed_location: false };

async function renderEditor(overrides: Partial<Client> = {}) {
  const client = buildClient(overrides);
  const profile = buildCoordinatorProfile();
  const server = createTestServer();
  server.setHandler('GET /clients/:id', () => ({ status: 200, body: client }));
  server.setHandler('PATCH /clients/:id', ({ body }) => ({
    status: 200,
    body: Object.assign(client, body),
  }));
  await renderScreen(
    'ClientEditor',
    ClientEditorScreen,
    { clientId: client.id },
    { profile, server },
  );
  return { client, server };
}

it.each([
  ['pending', 'Looking up the address…'],
  ['unavailable', 'Set the pin by hand'],
] as const)('describes the geocode status %s', async (status, expectedText) => {
  await renderEditor({ ...NO_LOCATION, geocode_status: status });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps typed text when the lookup result arrives', async () => {
  const { client, server } = await renderEditor({ ...NO_LOCATION, geocode_status: 'pending' });
  await fillField('Care notes', 'Hard of hearing.');

  Object.assign(client, buildClient({ id: client.id, suburb: 'Preston' }));
  await flushUpdates(() => server.publishChange('client', [client.id]));

  expect(await screen.findByDisplayValue('Preston')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hard of hearing.')).toBeOnTheScreen();
});

it('keeps the old pin through an address edit on request', async () => {
  const { client, server } = await renderEditor();
  // A successful save would go back, and this screen is the only route.
  server.setHandler('PATCH /clients/:id', () => 'timeout');
  await fillField('Address', '14A Wattle Grove');

  await pressControl('Keep the old pin');
  await pressControl('Save client');

  expect(server.getRequests('PATCH /clients/:id')[0]?.body).toMatchObject({
    lat: client.lat,
    lng: client.lng,
  });
});

it('shows a server error beside its field and keeps the input', async () => {
  const { server } = await renderEditor();
  server.setHandler('PATCH /clients/:id', () =>
    buildErrorResponse(400, 'validation_error', { external_id: [{ code: 'unique' }] }),
  );
  await fillField('Client reference', 'C-100');

  await pressControl('Save client');

  expect(screen.getByText('This is already in use.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('C-100')).toBeOnTheScreen();
});

it('does not offer to archive before the future jobs have loaded', async () => {
  const { server } = await renderEditor();
  server.setHandler('GET /unfinished-jobs', () => 'network_error');

  await pressControl('Archive');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Archive client' })).toBeNull();
});

it('reports a cancellation that fails after the client is archived', async () => {
  const { server } = await renderEditor();
  const body = {
    future_count: 1,
    future_jobs: [buildJobSummary()],
    unrecorded_count: 0,
    unrecorded_jobs: [],
    series_count: 0,
  };
  server.setHandler('GET /unfinished-jobs', () => ({ status: 200, body }));
  server.setHandler('POST /unfinished-jobs/cancel', () => 'network_error');
  await pressControl('Archive');
  fireEvent.press(await screen.findByRole('checkbox'));

  await pressControl('Archive client');

  expect(screen.getByText(/Client archived, but the jobs weren't cancelled/)).toBeOnTheScreen();
});

it('resends the same id after the creation of a client times out', async () => {
  const profile = buildCoordinatorProfile();
  const { server } = await renderScreen('ClientEditor', ClientEditorScreen, {}, { profile });
  server.setHandler('POST /clients', () => 'timeout');
  await fillField('Name', 'Tuan Pham');
  await fillField('Address', '3/82 Station Street');

  await pressControl('Save client');
  await pressControl('Save client');

  const ids = server.getRequests('POST /clients').map(({ body }) => body.id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});
