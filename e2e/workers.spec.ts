import { expect } from '@playwright/test';

import { createEmailAddress } from './support/accounts';
import { createJob, fetchJob, getLocalTime } from './support/builders';
import { test } from './support/fixtures';
import { openPeople, openWorker } from './support/people-steps';
import { chooseOption, fillField } from './support/screen-steps';
import { waitForMail } from './support/server';

test('an invited coordinator signs in with a resent link', async ({ coordinator, openPhone }) => {
  const email = createEmailAddress('Noor Haddad');
  const phone = await openPhone(coordinator);
  await openPeople(phone, 'Workers');
  await phone.pressButton('Invite worker');
  await fillField(phone, 'Name', 'Noor Haddad');
  await fillField(phone, 'E-mail', email);
  await chooseOption(phone, 'Role', 'Coordinator');
  await phone.pressButton('Send invitation');
  await waitForMail(email);

  await phone.pressButton(/Noor Haddad.*Invited/);
  await phone.pressButton('Resend invitation');
  const { link } = await waitForMail(email, 1);
  await openPhone(null, { link });

  await expect(phone.page.getByText('Invitation not accepted yet')).toBeHidden();
  await expect(phone.page.getByRole('heading', { name: 'Edit coordinator' })).toBeVisible();
});

test('disabling a worker signs their phone out at once', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const workerPhone = await openPhone(worker);
  await expect(workerPhone.page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  const phone = await openPhone(coordinator);
  await openWorker(phone, worker.displayName);

  await phone.pressButton('Disable');
  await phone.pressButton('Disable account');

  await expect(workerPhone.page.getByText('Your account no longer has access.')).toBeVisible();
  await expect(
    workerPhone.page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('disabling warns of unsent records, and keeps future jobs by default', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const { client } = await createJob(coordinator, { worker, start: getLocalTime('09:00', -1) });
  const futureJob = await createJob(coordinator, {
    worker,
    client,
    start: getLocalTime('09:00', 1),
  });
  const phone = await openPhone(coordinator);
  await openWorker(phone, worker.displayName);

  await phone.pressButton('Disable');
  await expect(phone.page.getByText('1 visit may still be on their phone')).toBeVisible();
  await expect(
    phone.page.getByRole('checkbox', { name: 'Also cancel the future job' }),
  ).not.toBeChecked();
  await phone.pressButton('Disable account');

  await expect(phone.page.getByText('Account disabled', { exact: true })).toBeVisible();
  expect(await fetchJob(coordinator, futureJob)).toMatchObject({ status: 'scheduled' });
});

test('a re-enabled worker can sign in again', async ({ coordinator, worker, openPhone }) => {
  await coordinator.api.patch(`/workers/${worker.id}`, { active: false });
  const phone = await openPhone(coordinator);
  await openPeople(phone, 'Workers');
  await phone.page.getByRole('checkbox', { name: 'Disabled' }).click();
  await phone.pressButton(/Maya Okafor/);

  await phone.pressButton('Re-enable');
  await expect(phone.page.getByText('Account re-enabled')).toBeVisible();
  const workerPhone = await openPhone(null);
  await workerPhone.signIn(worker);

  await expect(workerPhone.page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
});

test('the last coordinator cannot be disabled', async ({ coordinator, openPhone }) => {
  const phone = await openPhone(coordinator);
  await openWorker(phone, coordinator.displayName);

  await phone.pressButton('Disable');
  await phone.pressButton('Disable account');

  await expect(phone.page.getByRole('alert')).toHaveText(
    'Your organisation needs at least one active coordinator.',
  );
});
