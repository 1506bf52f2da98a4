import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import {
  buildCoordinatorProfile,
  buildJobSummary,
  WORKER_ID,
} from '../../../dev/testing/api-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse, buildPageResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import { toCalendarDate } from '../../services/format/calendar';
import { ReassignmentScreen } from './ReassignmentScreen';

const firstJob = buildJobSummary({ client_name: 'Tuan Pham' });
const secondJob = buildJobSummary({ client_name: 'Ida Berg' });
const startedJob = buildJobSummary({ status: 'in_progress', attendance_status: 'checked_in' });
const candidate = {
  worker_id: createUuid(),
  worker_name: 'Dan Lowe',
  is_available: true,
  conflict_count: 0,
  visit_count: 3,
};

async function renderWithChosenCandidate() {
  const server = createTestServer();
  server.setHandler('GET /job-summaries', () =>
    buildPageResponse([firstJob, secondJob, startedJob]),
  );
  server.setHandler('GET /reassignment-candidates', () => buildPageResponse([candidate]));
  server.setHandler('POST /reassignments', () => buildErrorResponse(409, 'job_overlap'));
  const params = { workerId: WORKER_ID, date: toCalendarDate(Date.now()) };
  await renderScreen('Reassignment', ReassignmentScreen, params, {
    server,
    profile: buildCoordinatorProfile(),
  });
  await pressControl(/Dan Lowe/, 'radio');
  return server;
}

it('sends only the ticked jobs that have not started', async () => {
  const server = await renderWithChosenCandidate();

  await pressControl(/Ida Berg/, 'checkbox');
  await pressControl(/Move 1 job to Dan/);

  expect(server.getRequests('POST /reassignments')).toMatchObject([
    { body: { job_ids: [firstJob.id], worker_id: candidate.worker_id } },
  ]);
});

it('says that no job moved when the server refuses', async () => {
  await renderWithChosenCandidate();

  await pressControl(/Move 2 jobs to Dan/);

  expect(await screen.findByText('No jobs were moved')).toBeOnTheScreen();
});

it('drops the choice when that worker is no longer free', async () => {
  const server = await renderWithChosenCandidate();
  const busyCandidate = { ...candidate, is_available: false, conflict_count: 1 };

  server.setHandler('GET /reassignment-candidates', () => buildPageResponse([busyCandidate]));
  await flushUpdates(() => server.publishChange('job', [createUuid()]));

  expect(await screen.findByRole('button', { name: 'Choose who will cover' })).toBeDisabled();
});
