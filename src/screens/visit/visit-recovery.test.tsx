import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '../../../dev/testing/advance-clock';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates } from '../../../dev/testing/render-with-store';
import { createDeferredHandler } from '../../../dev/testing/test-http';
import { launchApp, openCompletion } from '../../../dev/testing/visit-app';
import {
  buildOpenVisit,
  buildTimedJob,
  getTimeMs,
  getTimestamp,
} from '../../../dev/testing/visit-builders';
import { MINUTE_MS } from '../../domain/time';

const THREE_DAYS_LATER_MS = getTimeMs('09:00') + 3 * 24 * 60 * MINUTE_MS;

const openVisit = buildOpenVisit('09:00', '10:00');
const correctedVisit = { ...openVisit, attendance_status: 'checked_out' } as const;
const nextJob = buildTimedJob('10:00', '11:00');

type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

async function suspendUntil({ controls }: LaunchedApp, timeMs: number) {
  await flushUpdates(() => controls.setState({ lifecycleState: 'background' }));
  jest.setSystemTime(timeMs);
  await flushUpdates(() => controls.setState({ lifecycleState: 'active' }));
}

describe('back to back', () => {
  it.each([true, false])(
    'asks about a next job that is older than the schedule (isReachable: %s)',
    async isReachable => {
      const app = await launchApp('09:30', [openVisit, nextJob]);
      await flushUpdates(() => app.server.setReachable(isReachable));

      await suspendUntil(app, THREE_DAYS_LATER_MS);
      await advanceClock(1000);

      expect(screen.getByRole('button', { name: 'Yes, I stayed' })).toBeOnTheScreen();
    },
  );

  it('cancels a late transition when the check-out opens during its refetch', async () => {
    const app = await launchApp('09:30', [openVisit, nextJob]);
    app.server.setHandler('GET /jobs', createDeferredHandler().handler);
    await suspendUntil(app, getTimeMs('10:05'));

    await openCompletion();
    await advanceClock(5000);

    expect(app.getEvents()).toEqual([]);
  });

  it('does not start a job that was booked after the check-out was confirmed', async () => {
    const app = await launchApp('09:50', [openVisit], { fixDelayMs: 5000 });
    await openCompletion();
    await pressControl('Confirm check-out');

    await app.publishJobs([openVisit, nextJob]);
    await advanceClock(5000);

    expect(app.getEvents()).toMatchObject([{ kind: 'check_out', auto: false }]);
  });

  it('starts the offered job after the location step', async () => {
    const app = await launchApp('09:50', [openVisit, nextJob], { locationPermission: 'blocked' });
    await openCompletion();
    await pressControl('Confirm check-out');

    fireEvent.changeText(screen.getByDisplayValue(''), 'Location is off.');
    await pressControl(/check.out/i);

    expect(app.getEvents()).toMatchObject([{ job_id: openVisit.id }, { job_id: nextJob.id }]);
  });
});

describe('unsent drafts', () => {
  it.each([
    ['the same day', getTimeMs('12:00')],
    ['a day outside the schedule', THREE_DAYS_LATER_MS],
  ])('offers the completion draft of a corrected visit on %s', async (_day, timeMs) => {
    const app = await launchApp('09:50', [openVisit]);
    await openCompletion();
    fireEvent.changeText(screen.getByLabelText('Visit note'), 'Ate well.');
    await pressControl('Back');
    await app.publishJobs([correctedVisit]);
    await suspendUntil(app, timeMs);

    await pressControl(/Draft, not sent yet/);
    await pressControl('Save');

    expect(app.server.getRequests('POST /notes')).toMatchObject([{ body: { body: 'Ate well.' } }]);
    expect(screen.queryByText('Draft, not sent yet')).toBeNull();
  });

  it('offers the note draft of a job that has left the schedule', async () => {
    const app = await launchApp('12:00', [correctedVisit]);
    await pressControl(/Margaret Hale/);
    await pressControl('Add a note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Left a key.');
    await pressControl('Back');
    await pressControl('Back');
    await suspendUntil(app, THREE_DAYS_LATER_MS);

    await pressControl(/Draft, not sent yet/);

    expect(screen.getByDisplayValue('Left a key.')).toBeOnTheScreen();
  });
});

describe('a missed job of today', () => {
  const missedJob = buildTimedJob('09:00', '10:00', { status: 'missed' });

  it('says on Job detail that a check-in will be reviewed', async () => {
    await launchApp('11:10', [missedJob]);

    await pressControl(/Missed/);

    expect(screen.getByText(/the office will review it/)).toBeOnTheScreen();
  });

  it('records a check-in, and no timed transition', async () => {
    const { getEvents } = await launchApp('11:10', [missedJob, nextJob]);
    await pressControl(/Missed/);

    await pressControl('Check in');
    await pressControl('Confirm check-in');
    await advanceClock(MINUTE_MS);

    expect(getEvents()).toMatchObject([
      { job_id: missedJob.id, kind: 'check_in', occurred_at: getTimestamp('11:10') },
    ]);
  });
});
