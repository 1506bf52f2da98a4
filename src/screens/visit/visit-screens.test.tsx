import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '../../../dev/testing/advance-clock';
import { buildClient, buildTask } from '../../../dev/testing/api-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { launchApp, openCompletion } from '../../../dev/testing/visit-app';
import {
  buildFix,
  buildOpenVisit,
  buildTimedJob,
  getTimestamp,
} from '../../../dev/testing/visit-builders';

const scheduledJob = buildTimedJob('10:00', '11:00');
const openVisit = buildOpenVisit('09:00', '10:00');

describe('check-in', () => {
  it('shows the rationale before it requests permission', async () => {
    const { controls } = await launchApp('10:00', [scheduledJob], {
      locationPermission: 'requestable',
    });

    await pressControl('Check in');
    expect(controls.getState().locationPermission).toBe('requestable');
    await pressControl('Continue');

    expect(screen.getByText("You're at the home")).toBeOnTheScreen();
  });

  it('does not confirm with a fix that became stale on screen', async () => {
    const { controls, getEvents } = await launchApp('10:00', [scheduledJob]);
    await pressControl('Check in');
    controls.setState({ fixDistanceM: 900 });
    await advanceClock(61_000);

    await pressControl('Confirm check-in');

    expect(screen.getByText("You're not at the home")).toBeOnTheScreen();
    expect(getEvents()).toEqual([]);
  });

  it('asks for no reason when the client has no confirmed location', async () => {
    const client = buildClient({ has_confirmed_location: false });
    const { getEvents } = await launchApp('10:00', [{ ...scheduledJob, client }], {
      fixDistanceM: 900,
    });

    await pressControl('Check in');
    await pressControl('Confirm check-in');

    expect(getEvents()).toMatchObject([{ kind: 'check_in', exception_reason: null }]);
  });

  it('reports full storage and records on the next attempt', async () => {
    const { controls, getEvents } = await launchApp('10:00', [scheduledJob]);
    await pressControl('Check in');
    controls.setState({ isStorageFull: true });

    await pressControl('Confirm check-in');
    expect(screen.getByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    controls.setState({ isStorageFull: false });
    await pressControl('Confirm check-in');

    expect(getEvents()).toHaveLength(1);
  });
});

describe('check-out', () => {
  it('ignores the second press of a double tap on Check out', async () => {
    const { getEvents } = await launchApp('09:50', [openVisit]);

    await pressControl('Check out');
    await pressControl('Confirm check-out');

    expect(getEvents()).toEqual([]);
  });

  it('ignores a press just after the worker returns from the signature', async () => {
    const { getEvents } = await launchApp('09:50', [openVisit]);
    await openCompletion();
    await pressControl('Signature');

    await pressControl('Back');
    await pressControl('Confirm check-out');

    expect(getEvents()).toEqual([]);
  });

  it.each([
    ['ignores a press just after', 0, false],
    ['accepts a press one second after', 1000, true],
  ])('%s a sheet closes', async (_name, delayMs, isAccepted) => {
    await launchApp('09:50', [{ ...openVisit, tasks: [buildTask()] }]);
    await openCompletion();
    await pressControl('Confirm check-out');

    await pressControl('Back to tasks');
    await advanceClock(delayMs);
    await pressControl('Confirm check-out');
    await advanceClock(1000);

    expect(screen.queryByText("1 task isn't marked") !== null).toBe(isAccepted);
  });

  it('refreshes a stale fix before it records', async () => {
    const { controls, getEvents } = await launchApp('09:50', [openVisit]);
    await openCompletion();
    controls.setState({ fixDistanceM: 90 });
    await advanceClock(61_000);

    await pressControl('Confirm check-out');

    expect(getEvents()).toMatchObject([
      { lat: buildFix(90).lat, occurred_at: getTimestamp('09:51:02') },
    ]);
  });

  it('records nothing if the worker goes back while it is locating', async () => {
    const { getEvents } = await launchApp('09:50', [openVisit], { fixDelayMs: 5000 });
    await openCompletion();

    await pressControl('Confirm check-out');
    await pressControl('Back');
    await advanceClock(5000);

    expect(getEvents()).toEqual([]);
  });

  it('asks before it locks unmarked tasks', async () => {
    const { getEvents } = await launchApp('09:50', [{ ...openVisit, tasks: [buildTask()] }]);
    await openCompletion();

    await pressControl('Confirm check-out');

    expect(screen.getByText("1 task isn't marked")).toBeOnTheScreen();
    expect(getEvents()).toEqual([]);
  });

  it('does not start the back-to-back job when nobody answered the door', async () => {
    const { getEvents } = await launchApp('09:05', [openVisit, scheduledJob]);
    await openCompletion();

    fireEvent.press(screen.getByRole('switch', { name: 'Mark as a concern' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Nobody answered the door' }));
    fireEvent.changeText(screen.getByLabelText('Visit note'), 'Knocked three times.');
    await pressControl('Confirm check-out');

    expect(getEvents()).toMatchObject([{ kind: 'check_out', auto: false }]);
  });

  it('can save the note after a correction has closed the visit', async () => {
    const { server, publishJobs } = await launchApp('09:50', [openVisit]);
    await openCompletion();
    fireEvent.changeText(screen.getByLabelText('Visit note'), 'Ate well.');
    await publishJobs([{ ...openVisit, attendance_status: 'checked_out' }]);

    await pressControl('Save');

    expect(server.getRequests('POST /notes')).toMatchObject([{ body: { body: 'Ate well.' } }]);
  });

  it.each([
    [2000, 1],
    [2001, 0],
  ])('with a note of %i code points records %i events', async (codePointCount, eventCount) => {
    const { getEvents } = await launchApp('09:50', [openVisit]);
    await openCompletion();

    fireEvent.changeText(screen.getByLabelText('Visit note'), '🙂'.repeat(codePointCount));
    await pressControl('Confirm check-out');

    expect(getEvents()).toHaveLength(eventCount);
  });
});

describe('timed transition', () => {
  it('waits until the check-out has left the screen', async () => {
    const { getEvents } = await launchApp('09:59', [openVisit, scheduledJob]);
    await openCompletion();

    await advanceClock(120_000);
    expect(getEvents()).toEqual([]);
    await pressControl('Back');

    expect(getEvents()).toMatchObject([
      { kind: 'check_out', lat: null },
      { kind: 'check_in', lat: null },
    ]);
  });

  it('catches up with a chain of three on launch', async () => {
    const { getEvents } = await launchApp('11:10', [
      openVisit,
      scheduledJob,
      buildTimedJob('11:00', '12:00'),
    ]);

    await advanceClock(1000);

    expect(getEvents().map(event => event.occurred_at)).toEqual(
      ['10:00', '10:00', '11:00', '11:00'].map(getTimestamp),
    );
  });

  it('retries after a storage failure', async () => {
    const { controls, getEvents } = await launchApp('09:59:50', [openVisit, scheduledJob]);
    controls.setState({ isStorageFull: true });

    await advanceClock(10_000);
    expect(screen.getByText(/Your next visit hasn't started/)).toBeOnTheScreen();
    controls.setState({ isStorageFull: false });
    await advanceClock(60_000);

    expect(getEvents()).toHaveLength(2);
  });

  it('starts no visit for a worker who did not stay', async () => {
    const { getEvents } = await launchApp('11:20', [openVisit, scheduledJob]);

    await pressControl('No, I left');
    await advanceClock(1000);
    await pressControl('Confirm check-out');

    expect(getEvents()).toMatchObject([{ job_id: openVisit.id, kind: 'check_out', auto: false }]);
  });

  it('repeats a dismissed question at check-out', async () => {
    await launchApp('11:30', [openVisit, scheduledJob]);

    await pressControl('Close');
    await openCompletion();

    expect(screen.getByRole('button', { name: 'Yes, I stayed' })).toBeOnTheScreen();
  });
});
