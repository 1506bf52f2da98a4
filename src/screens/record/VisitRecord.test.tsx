import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import {
  buildCoordinatorProfile,
  buildEvent,
  buildJob,
  buildNote,
  getTimeFromNow,
} from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-with-store';
import { buildPageResponse } from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import type { AuditEntry, Job } from '../../services/api/generated/types.gen';
import { JobEditorScreen } from '../jobs/JobEditorScreen';

function buildAuditEntry(action: AuditEntry['action'], offsetMinutes: number, newValues = {}) {
  const changes = Object.entries(newValues).map(([field, new_value]) => ({
    field,
    old_value: null,
    new_value,
  }));
  return {
    id: createUuid(),
    author_name: 'Priya Nair',
    created_at: getTimeFromNow(offsetMinutes),
    action,
    changes,
  };
}

function renderRecord(overrides: Partial<Job>, auditEntries: unknown[] = []) {
  const job = buildJob({ status: 'completed', attendance_status: 'checked_out', ...overrides });
  const profile = buildCoordinatorProfile();
  const server = createTestServer({ jobs: [job] });
  server.setHandler('GET /jobs/:id/history', () => buildPageResponse(auditEntries));
  return renderScreen('JobEditor', JobEditorScreen, { jobId: job.id }, { profile, server });
}

it('orders events and audit entries by time, without the status changes of events', async () => {
  await renderRecord(
    { events: [buildEvent({ kind: 'check_in', occurred_at: getTimeFromNow(-20) })] },
    [
      buildAuditEntry('created', -30),
      buildAuditEntry('updated', -20, { status: 'in_progress' }),
      buildAuditEntry('reviewed', -10, { event_kind: 'check_in', review: 'accepted' }),
    ],
  );
  await screen.findByText('Job booked');

  const titles = screen.getAllByText(/^(Job \w+|Checked in|Check-in \w+)$/);

  expect(titles.map(title => title.props.children)).toEqual([
    'Job booked',
    'Checked in',
    'Check-in accepted',
  ]);
});

it('marks only the unresolved concerns', async () => {
  const resolvedConcern = buildNote({ concern: 'general' });

  await renderRecord({
    notes: [
      resolvedConcern,
      buildNote({ concern: 'no_answer' }),
      buildNote({ resolves_note_id: resolvedConcern.id }),
    ],
  });

  expect(screen.getAllByText('Not resolved yet')).toHaveLength(1);
});

it.each([
  ['in_progress', 'checked_in', 1],
  ['in_progress', 'checked_out', 0],
  ['completed', 'checked_out', 0],
  ['missed', 'none', 0],
  ['cancelled', 'checked_in', 0],
] as const)(
  'status %s with attendance %s shows %i Cancel buttons',
  async (status, attendanceStatus, expectedCount) => {
    await renderRecord({ status, attendance_status: attendanceStatus });

    expect(screen.queryAllByRole('button', { name: 'Cancel job' })).toHaveLength(expectedCount);
  },
);

it('resolves a concern', async () => {
  const concern = buildNote({ concern: 'general' });
  const { server } = await renderRecord({ notes: [concern] });
  await pressControl('Resolve');
  await fillField('What was done?', 'Rang her GP.');

  await pressControl('Mark as resolved');

  expect(server.getRequests('POST /concerns/:id/resolve')).toMatchObject([{ pathId: concern.id }]);
});

it.each(['pending', 'queried'] as const)('accepts a %s event', async review => {
  const event = buildEvent({ kind: 'check_out', review });
  const { server } = await renderRecord({ events: [buildEvent({ review: 'accepted' }), event] });

  await pressControl('Accept');

  expect(server.getRequests('POST /events/:id/review')).toMatchObject([
    { pathId: event.id, body: { review: 'accepted' } },
  ]);
});

it('queries a pending event', async () => {
  const { server } = await renderRecord({ events: [buildEvent({ review: 'pending' })] });
  await pressControl('Query');
  await screen.findByLabelText('Your question');
  await fillField('Your question', 'Where were you?');

  await pressControl('Send query');

  expect(server.getRequests('POST /events/:id/review')[0]?.body).toEqual({
    review: 'queried',
    review_comment: 'Where were you?',
  });
});

it('shows the cancellation reason without the audit history', async () => {
  await renderRecord({ status: 'cancelled', cancellation_reason: 'In hospital.' });

  expect(screen.getByText('In hospital.')).toBeOnTheScreen();
});
