import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { createEvent, createJob, createMessage, queryEvent } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { getMessageInput, sendMessage } from '../support/message-steps';
import { expectText, openTab } from '../support/screen-steps';

test("a worker's conversation", async ({ coordinator, worker, openPhone }) => {
  const phone = await openPhone(worker, { state: { notificationPermission: 'requestable' } });
  await openTab(phone, 'Messages');
  await captureWithText(phone, 'Turn on notifications?', 'notification-rationale');
  await phone.pressButton('Continue');
  await captureWithText(phone, 'No messages yet', 'conversation-empty');

  const job = await createJob(coordinator, { worker });
  const { events } = await createEvent(worker, job, 'check_in', { distanceM: 900 });
  await createMessage(
    coordinator,
    worker,
    "Tuan's visit has moved to 12:30. Does that still work?",
  );
  await createMessage(worker, worker, "Yes, that's fine.");
  await queryEvent(coordinator, events[0]!, 'Where did you meet Margaret this morning?');
  await captureWithText(phone, 'Open the job', 'conversation');

  await phone.failRequests('POST /messages', 400, 'validation_error');
  await sendMessage(phone, 'Margaret is nearly out of gloves.');
  await expectText(phone, /^Not sent$/);
  await phone.setAirplaneMode(true);
  await sendMessage(phone, 'The side gate is sticking again.');
  await captureState(phone, 'conversation-offline');

  await getMessageInput(phone).fill('A long account of the morning. '.repeat(33));
  await captureState(phone, 'conversation-too-long');
});

test('the Inbox', async ({ organisation, coordinator, openPhone }) => {
  const phone = await openPhone(coordinator);
  const restoreRequests = await phone.failRequests('GET /threads?');
  const releaseRequests = await phone.stallRequests('GET /threads?');
  await openTab(phone, 'Inbox');
  await captureState(phone, 'inbox-loading');
  await releaseRequests();
  await captureWithText(phone, "We couldn't load this", 'inbox-error');
  await restoreRequests();
  await phone.pressButton('Try again');
  await captureWithText(phone, 'No conversations yet', 'inbox-empty');

  const worker = await createAccount(organisation, 'worker', 'Anastasia Papadopoulos-Whitfield');
  await createMessage(worker, worker, 'My last day is Friday. Thank you all for everything.');
  await coordinator.api.patch(`/workers/${worker.id}`, { active: false });
  await phone.restartApp('doorstep://messages');
  await phone.pressButton(/^Anastasia/);
  await expectText(phone, 'Account disabled');
  await phone.setAirplaneMode(true);
  await sendMessage(
    phone,
    'All the best from everyone here. Please drop the keys in when you can.',
  );
  await captureState(phone, 'conversation-long-name');
  await phone.pressButton('Back');
  await captureState(phone, 'inbox-offline');
});

test('a conversation that is not cached', async ({ coordinator, worker, openPhone }) => {
  const phone = await openPhone(coordinator);
  await phone.failRequests('GET /messages');
  const releaseRequests = await phone.stallRequests('GET /messages');
  await phone.openLink(`doorstep://conversation/${worker.id}`);
  await expect(phone.page.getByRole('heading', { name: worker.displayName })).toBeVisible();
  await captureState(phone, 'conversation-loading');
  await releaseRequests();
  await captureWithText(phone, "We couldn't load this", 'conversation-error');
});

test("the demo organisation's Inbox", async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  // The demo data is shared, so its read markers must not move.
  await phone.stallRequests('POST /threads');
  await openTab(phone, 'Inbox');
  const row = phone.page.getByRole('button', { name: new RegExp(`^${demo.worker.displayName}`) });
  await row.waitFor();
  await captureState(phone, 'inbox');

  await row.click();
  await captureWithText(phone, /^Sent$/, 'conversation-coordinator');

  await phone.pressButton('Back');
  await phone.page.getByLabel('Search by name').fill('Zed');
  await captureWithText(phone, 'No one by that name', 'inbox-no-matches');
});
