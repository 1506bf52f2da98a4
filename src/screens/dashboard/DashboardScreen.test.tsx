import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { advanceClock } from '../../../dev/testing/advance-clock';
import {
  buildClient,
  buildCoordinatorProfile,
  buildJobSummary,
  buildWorker,
  getTimeFromNow,
} from '../../../dev/testing/api-builders';
import { renderApp } from '../../../dev/testing/render-app';
import { flushUpdates } from '../../../dev/testing/render-with-store';
import { buildOpenConcern, buildSeriesConflict } from '../../../dev/testing/review-builders';
import { buildErrorResponse, buildPageResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import { pressControl } from '../../../dev/testing/press-control';
import { MINUTE_MS } from '../../domain/time';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { DashboardJobRow } from './DashboardJobRow';

const OPEN_VISIT = { status: 'in_progress', attendance_status: 'checked_in' } as const;

function renderDashboard(jobSummaries: JobSummary[], rowsByPath: Record<string, unknown[]> = {}) {
  const server = createTestServer({ jobSummaries });
  for (const path of ['/concerns', '/series-conflicts', '/clients', '/workers']) {
    server.setHandler(`GET ${path}`, () => buildPageResponse(rowsByPath[path] ?? []));
  }
  return renderApp({ profile: buildCoordinatorProfile(), server });
}

function buildLateJob(overrides: Partial<JobSummary> = {}) {
  return buildJobSummary({ scheduled_start: getTimeFromNow(-20), ...overrides });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('fetches and renders one row when one of 3,000 jobs changes', async () => {
  const renderRow = jest.spyOn(DashboardJobRow, 'type');
  const jobs = Array.from({ length: 3000 }, () => buildJobSummary());
  const { server } = await renderDashboard(jobs);
  await flushUpdates(() => jest.advanceTimersByTime(1000));
  const changedJob = { ...jobs[2]!, ...OPEN_VISIT, updated_at: getTimeFromNow(0) };
  server.data.jobSummaries = jobs.map(job => (job.id === changedJob.id ? changedJob : job));
  const initialRequestCount = server.getRequests().length;
  renderRow.mockClear();

  await flushUpdates(() => server.publishChange('job', [changedJob.id]));

  expect(server.getRequests().slice(initialRequestCount)).toMatchObject([
    { route: 'GET /job-summaries', query: { ids: changedJob.id } },
  ]);
  expect(renderRow.mock.calls.map(([props]) => props.job)).toEqual([changedJob]);
});

it('renders only the late row when the clock advances', async () => {
  const renderRow = jest.spyOn(DashboardJobRow, 'type');
  await renderDashboard([buildLateJob(), buildJobSummary()]);
  renderRow.mockClear();

  await advanceClock(MINUTE_MS);

  expect(renderRow.mock.calls.map(([props]) => props.delayMinutes)).toEqual([21]);
});

it.each([
  ['Late', () => ({ scheduled_start: getTimeFromNow(-14) })],
  ['Overdue', () => ({ ...OPEN_VISIT, scheduled_end: getTimeFromNow(-60) })],
])('moves a job to %s as the clock advances', async (name, buildFields) => {
  await renderDashboard([buildJobSummary(buildFields())]);
  expect(screen.queryByRole('heading', { name })).toBeNull();

  await advanceClock(MINUTE_MS);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('filters the list by the pressed count', async () => {
  await renderDashboard([buildLateJob({ client_name: 'Walter Brandt' }), buildJobSummary()]);

  await pressControl('1 Late');

  expect(screen.getByText('Walter Brandt')).toBeOnTheScreen();
  expect(screen.queryByText('Margaret Hale')).toBeNull();
});

it('names the earlier visit of a late worker while a filter hides that visit', async () => {
  const openVisit = buildJobSummary({
    ...OPEN_VISIT,
    client_name: 'Ida Berg',
    scheduled_start: getTimeFromNow(-90),
  });
  await renderDashboard([openVisit, buildLateJob()]);

  await pressControl('1 Late');

  expect(screen.getByText('Still at an earlier visit: Ida Berg')).toBeOnTheScreen();
});

it("dials a late worker's number", async () => {
  const { device } = await renderDashboard([buildLateJob({ worker_phone: '+61 491 570 156' })]);

  await pressControl('Call Maya Okafor');

  expect(device.controls.getState().openedUrls).toEqual(['tel:+61491570156']);
});

it('omits the set-up steps for an organisation with a client and a worker', async () => {
  await renderDashboard([], { '/clients': [buildClient()], '/workers': [buildWorker()] });

  expect(await screen.findByText('Create a job')).toBeOnTheScreen();
  expect(screen.queryByText('Add a client')).toBeNull();
});

it('reports a failure to load the concerns', async () => {
  const { server } = await renderDashboard([]);
  server.setHandler('GET /concerns', () => buildErrorResponse(500, 'server_error'));

  await flushUpdates(() => server.publishChange('concern', []));

  expect(await screen.findByText("We couldn't check for open concerns")).toBeOnTheScreen();
});

it('shows the open concerns after a restart without a connection', async () => {
  const { device, server } = await renderDashboard([], { '/concerns': [buildOpenConcern()] });
  await screen.findByText('Concern raised');
  screen.unmount();
  server.setReachable(false);

  await renderApp({ profile: null, device: createFakeDevice({ disk: device.disk }), server });

  expect(screen.getByText('Concern raised')).toBeOnTheScreen();
});

it('shortens a long concern until it is expanded', async () => {
  const body = `${'Knocked twice. '.repeat(100)}Rang her son.`;
  await renderDashboard([], { '/concerns': [buildOpenConcern({ body })] });
  expect(screen.queryByText(body)).toBeNull();

  await pressControl('Read the whole note');

  expect(screen.getByText(body)).toBeOnTheScreen();
});

it('expands the collapsed concerns', async () => {
  await renderDashboard([], { '/concerns': Array.from({ length: 4 }, () => buildOpenConcern()) });

  await pressControl('2 more open concerns');

  expect(screen.getAllByText('Concern raised')).toHaveLength(4);
});

it('resends the same note after a resolution times out', async () => {
  const { server } = await renderDashboard([], { '/concerns': [buildOpenConcern()] });
  server.setHandler('POST /concerns/:id/resolve', () => 'timeout');
  await pressControl('Resolve');
  fireEvent.changeText(await screen.findByLabelText('What was done?'), 'Rang her GP.');

  await pressControl('Mark as resolved');
  await pressControl('Mark as resolved');

  const [firstRequest, secondRequest] = server.getRequests('POST /concerns/:id/resolve');
  expect(secondRequest?.body).toEqual({ id: firstRequest?.body.id, body: 'Rang her GP.' });
});

it('dismisses a series conflict after confirmation', async () => {
  const conflict = buildSeriesConflict();
  const { server } = await renderDashboard([], { '/series-conflicts': [conflict] });
  server.setHandler('POST /series-conflicts/:id/dismiss', () => ({ status: 204 }));
  await pressControl(/1 repeating job not booked/);

  await pressControl('Dismiss');
  await pressControl('Leave unbooked');

  expect(server.getRequests('POST /series-conflicts/:id/dismiss')).toMatchObject([
    { pathId: conflict.id },
  ]);
});
