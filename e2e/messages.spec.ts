import { expect } from '@playwright/test';

import type { Message } from '../src/services/api/generated/types.gen';
import type { Account } from './support/accounts';
import { createEvent, createJob, createMessage, queryEvent } from './support/builders';
import { test } from './support/fixtures';
import { getMessageInput, sendMessage } from './support/message-steps';
import { expectText, openTab } from './support/screen-steps';

async function fetchMessageBodies(worker: Account) {
  const page = await worker.api.get<{ results: Message[] }>(
    `/messages?thread_worker_id=${worker.id}`,
  );
  return page.results.map(message => message.body);
}

test(
  "a worker's message reaches the Inbox live and moves from pending to sent",
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const coordinatorPhone = await openPhone(coordinator);
    await openTab(coordinatorPhone, 'Inbox');
    await expectText(coordinatorPhone, 'No messages yet');
    const phone = await openPhone(worker);
    await openTab(phone, 'Messages');
    const releaseRequests = await phone.stallRequests('POST /messages');

    await sendMessage(phone, 'Running ten minutes late.');
    await expectText(phone, /^Pending$/);
    await releaseRequests();

    await expectText(phone, /^Sent$/);
    await expect(phone.page.getByText('Pending')).toBeHidden();
    await expect(
      coordinatorPhone.page.getByRole('button', {
        name: 'Maya Okafor, 1 unread, Running ten minutes late.',
      }),
    ).toBeVisible();
  },
);

test('reading a thread clears its unread count on each side', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createMessage(worker, worker, 'Is the side gate fixed?');
  const phone = await openPhone(worker);
  const coordinatorPhone = await openPhone(coordinator);

  await openTab(coordinatorPhone, 'Inbox, 1');
  await coordinatorPhone.pressButton(/^Maya Okafor/);
  await sendMessage(coordinatorPhone, 'Yes, yesterday.');
  await coordinatorPhone.pressButton('Back');
  await openTab(phone, 'Messages, 1');

  await expectText(phone, 'Yes, yesterday.');
  await expect(phone.page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await expect(
    coordinatorPhone.page.getByRole('tab', { name: 'Inbox', exact: true }),
  ).toBeVisible();
});

test('a thread that was read offline is marked as read on reconnecting', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  await expectText(phone, 'No messages yet');
  await openTab(phone, 'Schedule');
  await createMessage(coordinator, worker, 'Please call us.');
  await expect(phone.page.getByText('Please call us.')).toBeAttached();
  await expect(phone.page.getByRole('tab', { name: 'Messages, 1' })).toBeVisible();
  await phone.setAirplaneMode(true);

  await openTab(phone, 'Messages');
  await openTab(phone, 'Schedule');
  await phone.setAirplaneMode(false);

  await expect.poll(() => worker.api.get('/threads/unread')).toEqual({ unread_count: 0 });
});

test('a queued message and a draft survive an offline restart', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  await phone.setAirplaneMode(true);
  await sendMessage(phone, 'No signal here.');
  await getMessageInput(phone).fill('Also, the');

  await phone.restartApp('doorstep://messages');

  await expectText(phone, /^Pending$/);
  await expect(getMessageInput(phone)).toHaveValue('Also, the');
  await phone.setAirplaneMode(false);
  await expectText(phone, /^Sent$/);
  expect(await fetchMessageBodies(worker)).toEqual(['No signal here.']);
});

test('a rejected message is sent on Retry', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  const restoreRequests = await phone.failRequests('POST /messages', 400, 'validation_error');
  await sendMessage(phone, 'Out of gloves.');
  await expectText(phone, /^Not sent$/);
  await restoreRequests();

  await phone.pressButton('Not sent. Retry');

  await expect.poll(() => fetchMessageBodies(worker)).toEqual(['Out of gloves.']);
});

test('a message has 1 to 1000 code points', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  const sendButton = phone.page.getByRole('button', { name: 'Send', exact: true });

  await getMessageInput(phone).fill(' \n ');
  await expect(sendButton).toBeDisabled();
  await getMessageInput(phone).fill('😀'.repeat(1001));
  await expectText(phone, 'Use 1000 characters or fewer.');
  await expect(sendButton).toBeDisabled();
  await sendMessage(phone, '😀'.repeat(1000));

  await expect.poll(() => fetchMessageBodies(worker)).toEqual(['😀'.repeat(1000)]);
});

test('the text stays in the input when storage is full', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  await getMessageInput(phone).fill('Out of gloves.');
  await phone.setDeviceState({ isStorageFull: true });

  await phone.pressButton('Send');

  await expect(phone.page.getByRole('alert')).toBeVisible();
  await expect(getMessageInput(phone)).toHaveValue('Out of gloves.');
  // A cache write that fails on full storage is reported as a crash.
  await phone.setDeviceState({ isStorageFull: false });
  phone.takePageErrors();
});

test('scrolling up loads earlier messages', async ({ worker, openPhone }) => {
  for (let index = 1; index <= 55; index += 1) {
    await createMessage(worker, worker, `Message ${index}`);
  }
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  await phone.page.getByText('Message 55').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    await expect(phone.page.getByText('Message 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ timeout: 30_000 });
});

test('a query links to its job', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker, tasks: ['Prepare lunch'] });
  const { events } = await createEvent(worker, job, 'check_in', { distanceM: 900 });
  await queryEvent(coordinator, events[0]!, 'Where did you meet?');
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');

  await phone.pressButton('Open the job');

  await expectText(phone, 'Prepare lunch');
});

test('a coordinator finds a worker by name and calls them', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const phone = await openPhone(coordinator);
  await openTab(phone, 'Inbox');
  await expectText(phone, worker.displayName);

  await phone.page.getByLabel('Search by name').fill('lowe');
  await expect(phone.page.getByText(worker.displayName)).toBeHidden();
  await phone.pressButton(/^Dan Lowe/);
  await phone.pressButton(`Call ${otherWorker.displayName}`);

  expect((await phone.getDeviceState()).openedUrls).toEqual(['tel:0491570156']);
});
