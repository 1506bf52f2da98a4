import { screen } from '@testing-library/react-native';

import {
  buildCoordinatorProfile,
  buildEvent,
  buildJob,
  WORKER_ID,
} from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { mockViewMeasurement } from '../../../dev/testing/mock-view-measurement';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-with-store';
import { CorrectionScreen } from './CorrectionScreen';

const event = buildEvent({ kind: 'check_out', review_flags: ['outside_time_window'] });
const job = buildJob({ events: [event] });

async function renderFilledForm() {
  const params = { jobId: job.id, workerId: WORKER_ID, acceptedEventId: event.id };
  const { server } = await renderScreen('Correction', CorrectionScreen, params, {
    profile: buildCoordinatorProfile(),
    jobs: [job],
  });
  mockViewMeasurement();
  await pressControl('Reason, Choose');
  await pressControl("The visit didn't happen", 'option');
  await fillField('What happened', 'Wrong client.');
  return server;
}

it('keeps the correction id for a retry', async () => {
  const server = await renderFilledForm();
  server.setHandler('POST /corrections', () => 'timeout');

  await pressControl('Save and accept');
  await pressControl('Save and accept');

  const ids = server.getRequests('POST /corrections').map(({ body }) => body.id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});

it('uses a new id for values edited after a lost reply', async () => {
  const server = await renderFilledForm();
  server.setHandler('POST /corrections', () => 'timeout');
  await pressControl('Save and accept');

  await fillField('What happened', 'Wrong day.');
  await pressControl('Save and accept');

  expect(new Set(server.getRequests('POST /corrections').map(({ body }) => body.id)).size).toBe(2);
});

it('reports an acceptance that fails after the correction is saved', async () => {
  const server = await renderFilledForm();
  server.setHandler('POST /corrections', () => ({ status: 201, body: job }));
  server.setHandler('POST /events/:id/review', () => 'network_error');

  await pressControl('Save and accept');

  expect(screen.getByText(/correction is saved, but the visit isn't accepted/)).toBeOnTheScreen();
});
