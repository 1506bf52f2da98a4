import { screen } from '@testing-library/react-native';
import moment from 'moment';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { advanceClock } from '../../../dev/testing/advance-clock';
import { buildEvent, buildTask, buildWorker } from '../../../dev/testing/api-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { renderApp } from '../../../dev/testing/render-app';
import { renderScreen } from '../../../dev/testing/render-with-store';
import {
  buildOpenVisit,
  buildTimedJob,
  getTimeMs,
  getTimestamp,
} from '../../../dev/testing/visit-builders';
import { MINUTE_MS } from '../../domain/time';
import type { Job } from '../../services/api/generated/types.gen';
import { JobDetailScreen } from './JobDetailScreen';

function renderSchedule(clockTime: string, jobs: Job[]) {
  jest.useFakeTimers({ now: getTimeMs(clockTime) });
  return renderApp({ jobs, device: createFakeDevice({ state: { hasMap: false } }) });
}

function renderJobDetail(clockTime: string, job: Job) {
  jest.useFakeTimers({ now: getTimeMs(clockTime) });
  return renderScreen('JobDetail', JobDetailScreen, { jobId: job.id }, { jobs: [job] });
}

function getOffsetTimestamp(clockTime: string, dayOffset: number) {
  return moment(getTimestamp(clockTime)).add(dayOffset, 'days').toISOString();
}

describe('Schedule', () => {
  it.each([
    ['09:37', '23 min left'],
    ['10:00', 'Ends now'],
    ['10:05', '5 min over'],
  ])('at %s shows "%s" on an open visit that ends at 10:00', async (clockTime, expected) => {
    await renderSchedule(clockTime, [buildOpenVisit('09:00', '10:00')]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('lists an open visit of an earlier date under today, with its date', async () => {
    const scheduled_start = getOffsetTimestamp('09:00', -3);
    const overrides = {
      scheduled_start,
      scheduled_end: getOffsetTimestamp('10:00', -3),
      events: [buildEvent({ occurred_at: scheduled_start })],
    };
    await renderSchedule('08:00', [buildOpenVisit('09:00', '10:00', overrides)]);

    await pressControl("I'm still here");

    expect(screen.getByRole('button', { name: /Fri 8 Jan, 9:00 – 10:00 am/ })).toHaveTextContent(
      /Overdue/,
    );
  });

  it('selects the new day at midnight', async () => {
    await renderSchedule('23:59', []);

    await advanceClock(2 * MINUTE_MS);

    expect(screen.getByRole('tab', { name: /Today, Tuesday 12 January/ })).toBeSelected();
  });

  it('keeps only an overnight job after midnight', async () => {
    const eveningJob = buildTimedJob('20:00', '21:00', { status: 'cancelled' });
    const overnightVisit = buildOpenVisit('22:00', '23:00', {
      scheduled_end: getOffsetTimestamp('06:00', 1),
    });
    await renderSchedule('23:59', [eveningJob, overnightVisit]);

    await advanceClock(2 * MINUTE_MS);

    expect(screen.getByText(/^Yesterday, 10:00 pm/)).toBeOnTheScreen();
    expect(screen.queryByText('Cancelled')).toBeNull();
  });
});

describe('Job detail', () => {
  it('disables Check in, with the reason, until 30 minutes before the start', async () => {
    await renderJobDetail('08:29', buildTimedJob('09:00', '10:00'));
    expect(screen.getByText('Check-in opens at 8:30 am')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();

    await advanceClock(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  it('shows the task results of a finished visit without checkboxes', async () => {
    const tasks = [buildTask({ result: 'not_done', not_done_reason: 'Client declined' })];
    await renderJobDetail(
      '11:00',
      buildTimedJob('09:00', '10:00', {
        status: 'completed',
        attendance_status: 'checked_out',
        tasks,
      }),
    );

    expect(screen.getByText('Not done: Client declined')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('offers no check-in for a job that was reassigned before the worker attended', async () => {
    const overrides = { worker_id: buildWorker().id, worker_name: 'Dan Lowe' };
    await renderJobDetail('09:00', buildTimedJob('09:00', '10:00', overrides));

    expect(screen.getByText('This job is now with Dan Lowe')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  it('offers Check out for a job that was cancelled during the visit', async () => {
    await renderJobDetail('09:30', buildOpenVisit('09:00', '10:00', { status: 'cancelled' }));

    expect(screen.getByRole('button', { name: 'Check out' })).toBeEnabled();
  });
});
