import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '../../../dev/testing/advance-clock';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates } from '../../../dev/testing/render-with-store';
import { launchApp } from '../../../dev/testing/visit-app';
import { buildTimedJob } from '../../../dev/testing/visit-builders';

const NOTE_BODY = 'The gate is locked.';

const job = buildTimedJob('09:00', '10:00');

async function launchWithDraft(actionName = 'Add a note') {
  const app = await launchApp('09:00', [job]);
  await pressControl(/Margaret Hale/);
  await pressControl(actionName);
  fireEvent.changeText(screen.getByLabelText('Note'), NOTE_BODY);
  await pressControl('Back');
  await pressControl('Back');
  return app;
}

async function openSync() {
  await pressControl('Settings');
  await pressControl(/1 draft not sent yet/);
}

describe.each([
  ['has left the cache', []],
  ['is cancelled', [{ ...job, status: 'cancelled' as const }]],
])('a draft whose job %s', (_state, jobs) => {
  it.each([
    ['Add a note', 'Save note', null],
    ['Nobody answered the door', 'Tell the office', 'no_answer'],
  ])('is sent from the Sync screen (%s)', async (actionName, saveLabel, concern) => {
    const { server, publishJobs } = await launchWithDraft(actionName);
    await publishJobs(jobs);
    await openSync();

    await pressControl('Open draft');
    await pressControl(saveLabel);

    expect(server.getRequests('POST /notes')).toMatchObject([
      { body: { job_id: job.id, body: NOTE_BODY, concern } },
    ]);
    expect(screen.queryByText('Open draft')).toBeNull();
  });
});

it('does not send a draft on a manual sync', async () => {
  const { server } = await launchWithDraft();
  await openSync();

  await pressControl('Sync now');

  expect(server.getRequests('POST /notes')).toEqual([]);
  expect(screen.getByText(NOTE_BODY)).toBeOnTheScreen();
});

it.each([
  ['Keep draft', NOTE_BODY],
  ['Discard draft', 'Everything is sent'],
])('after Discard and "%s", shows "%s"', async (buttonName, expectedText) => {
  await launchWithDraft();
  await openSync();

  await pressControl('Discard');
  await advanceClock(1000);
  await pressControl(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts drafts in Settings while the outbox has items', async () => {
  const { server } = await launchWithDraft();
  await flushUpdates(() => server.setReachable(false));
  await pressControl(/Margaret Hale/);
  await pressControl('Nobody answered the door');
  await pressControl('Tell the office');
  await pressControl('Back');

  await pressControl('Settings');

  expect(screen.getByText('1 update waiting')).toBeOnTheScreen();
  expect(screen.getByText('1 draft not sent yet')).toBeOnTheScreen();
});
