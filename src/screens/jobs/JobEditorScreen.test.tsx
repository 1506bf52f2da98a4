import { fireEvent, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import {
  buildClient,
  buildCoordinatorProfile,
  buildJob,
  buildJobSummary,
} from '../../../dev/testing/api-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { renderApp } from '../../../dev/testing/render-app';
import { flushUpdates } from '../../../dev/testing/render-with-store';
import { buildErrorResponse, buildPageResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import type { Series } from '../../services/api/generated/types.gen';

const job = buildJob();
const series: Series = {
  id: createUuid(),
  client_id: job.client_id,
  worker_id: job.worker_id,
  time_zone: 'Pacific/Chatham',
  start_date: '2027-01-08',
  end_date: null,
  start_time: '09:00:00',
  end_time: '10:00:00',
  interval_weeks: 2,
  weekdays: [4],
  skipped_dates: [],
  service_type: 'Personal care',
  task_labels: ['Lunch'],
};

function createServer(seriesId: string | null = null) {
  const server = createTestServer({ jobs: [{ ...job, series_id: seriesId }] });
  server.setHandler('GET /series/:id', () => ({ status: 200, body: series }));
  return server;
}

async function renderEditedJob(seriesId: string | null = null) {
  const server = createServer(seriesId);
  await renderApp({
    server,
    profile: buildCoordinatorProfile(),
    device: createFakeDevice({ initialUrl: `doorstep://jobs/${job.id}` }),
  });
  const field = await screen.findByLabelText('Service type (optional)');
  await flushUpdates(() => fireEvent.changeText(field, 'Respite'));
  return server;
}

it('keeps the form and says so when a save has no connection', async () => {
  const server = await renderEditedJob();
  server.setHandler('PATCH /jobs/:id', () => 'network_error');

  await pressControl('Save job');

  expect(screen.getByText(/Can't reach Doorstep/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Respite')).toBeOnTheScreen();
});

it('names a clash that was booked just before the save', async () => {
  const server = await renderEditedJob();
  server.setHandler('PATCH /jobs/:id', () => buildErrorResponse(409, 'job_overlap'));
  server.setHandler('GET /job-summaries', () => buildPageResponse([buildJobSummary()]));

  await pressControl('Save job');

  expect(await screen.findByText('Maya already has a job then')).toBeOnTheScreen();
});

it('keeps the edits on screen when the job is deleted elsewhere', async () => {
  const server = await renderEditedJob();

  server.data.jobs = [];
  await flushUpdates(() => server.publishChange('job', [job.id]));

  expect(await screen.findByText('This job has been deleted')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Respite')).toBeOnTheScreen();
});

it('asks before leaving an edited form', async () => {
  await renderEditedJob();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers only "This and following" for an edited pattern', async () => {
  await renderEditedJob(series.id);
  await pressControl('Monday', 'checkbox');

  await pressControl('Save job');

  expect(await screen.findByText('This and following')).toBeOnTheScreen();
  expect(screen.queryByText('This job')).toBeNull();
});

it('keeps the pattern and time zone of a series when it edits the following jobs', async () => {
  const server = await renderEditedJob(series.id);

  await pressControl('Save job');
  await pressControl(/This and following/);

  expect(server.getRequests('POST /jobs/:id/following')).toMatchObject([
    { body: { time_zone: series.time_zone, interval_weeks: 2, weekdays: [4] } },
  ]);
});

async function bookConflictDate() {
  const conflict = { ...buildJobSummary(), series_id: series.id };
  const server = createServer();
  server.setHandler('GET /series-conflicts', () => buildPageResponse([conflict]));
  server.setHandler('POST /jobs', () => ({ status: 201, body: job }));
  await renderApp({ server, profile: buildCoordinatorProfile() });

  await pressControl(/repeating job not booked/);
  await pressControl(/^Book/);
  await pressControl('Save job');

  return { conflict, server };
}

it('books an unbooked date with the tasks of its series', async () => {
  const { conflict, server } = await bookConflictDate();

  expect(server.getRequests('POST /jobs')).toMatchObject([
    { body: { client_id: conflict.client_id, tasks: [{ label: 'Lunch' }] } },
  ]);
});

it('dismisses a conflict once its date is booked', async () => {
  const { conflict, server } = await bookConflictDate();

  expect(server.getRequests('POST /series-conflicts/:id/dismiss')).toMatchObject([
    { pathId: conflict.id },
  ]);
});

it('selects the first client once the user has added it from the editor', async () => {
  const server = createServer();
  const client = buildClient();
  server.setHandler('GET /clients', () => buildPageResponse([]));
  await renderApp({ server, profile: buildCoordinatorProfile() });
  await pressControl('New job');
  await pressControl('Add your first client');
  server.setHandler('GET /clients', () => buildPageResponse([client]));
  server.setHandler('GET /clients/:id', () => ({ status: 200, body: client }));

  await flushUpdates(() => server.publishChange('client', [client.id]));
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Client, Margaret Hale' })).toBeOnTheScreen();
});
