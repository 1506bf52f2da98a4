import { screen } from '@testing-library/react-native';

import { buildCoordinatorProfile, buildWorker } from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { mockViewMeasurement } from '../../../dev/testing/mock-view-measurement';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import type { Worker } from '../../services/api/generated/types.gen';
import { WorkerEditorScreen } from './WorkerEditorScreen';

function renderEditor(overrides: Partial<Worker>) {
  const worker = buildWorker(overrides);
  const profile = buildCoordinatorProfile();
  const server = createTestServer();
  server.setHandler('GET /workers/:id', () => ({ status: 200, body: worker }));
  return renderScreen(
    'WorkerEditor',
    WorkerEditorScreen,
    { workerId: worker.id },
    { profile, server },
  );
}

it('shows a duplicate e-mail address beside its field and keeps the input', async () => {
  const { server } = await renderEditor({ invitation_pending: true });
  server.setHandler('PATCH /workers/:id', () =>
    buildErrorResponse(400, 'validation_error', { email: [{ code: 'unique' }] }),
  );
  await fillField('E-mail', 'dan@example.com');

  await pressControl('Save changes');

  expect(screen.getByText('This is already in use.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('dan@example.com')).toBeOnTheScreen();
});

it('locks the e-mail address after the invitation is accepted', async () => {
  await renderEditor({ invitation_pending: false });

  expect(screen.getByLabelText('E-mail')).toHaveProp('readOnly', true);
});

it('shows why the last coordinator keeps the role', async () => {
  const { server } = await renderEditor({ role: 'coordinator' });
  server.setHandler('PATCH /workers/:id', () => buildErrorResponse(409, 'last_coordinator'));
  mockViewMeasurement();
  await pressControl('Role, Coordinator');
  await pressControl(/Support worker/, 'option');

  await pressControl('Save changes');

  expect(screen.getByText(/needs at least one active coordinator/)).toBeOnTheScreen();
});

it('calls the saved phone number', async () => {
  const { device } = await renderEditor({ phone: '0491 570 006' });

  await pressControl('Call');

  expect(device.controls.getState().openedUrls).toEqual(['tel:0491570006']);
});
