import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import moment from 'moment';

import { savePassword } from './support/account-steps';
import { createEmailAddress } from './support/accounts';
import { test } from './support/fixtures';
import { fillNewJob } from './support/job-steps';
import {
  chooseOption,
  expectHeading,
  expectText,
  fillField,
  openTab,
} from './support/screen-steps';
import { runManageCommand, waitForMail } from './support/server';

test('a new agency goes from its invitation to an answered query', async ({ openPhone }) => {
  const coordinatorEmail = createEmailAddress('Priya Nair');
  const workerEmail = createEmailAddress('Maya Okafor');
  const coordinatorPhone = await openPhone(null);
  const workerPhone = await openPhone(null, {
    state: { locationPermission: 'requestable', fixDistanceM: 900 },
  });

  await test.step('the first coordinator follows the mailed link', async () => {
    await runManageCommand(
      'create_organisation',
      '--name=Banksia Care',
      `--email=${coordinatorEmail}`,
      '--display-name=Priya Nair',
    );
    await coordinatorPhone.restartApp((await waitForMail(coordinatorEmail)).link);
    await expectText(coordinatorPhone, "You're signed in to Banksia Care.");
    await savePassword(coordinatorPhone, randomUUID());
    await expectHeading(coordinatorPhone, 'No jobs today');
  });

  await test.step('an invited worker follows their link', async () => {
    await coordinatorPhone.pressButton('Invite a worker');
    await fillField(coordinatorPhone, 'Name', 'Maya Okafor');
    await fillField(coordinatorPhone, 'E-mail', workerEmail);
    await coordinatorPhone.pressButton('Send invitation');
    await workerPhone.openLink((await waitForMail(workerEmail)).link);
    await savePassword(workerPhone, randomUUID());
    await expectText(workerPhone, 'No jobs scheduled for this day.');
  });

  await test.step('the coordinator books a job for a new client', async () => {
    await coordinatorPhone.pressButton('Add a client');
    await fillField(coordinatorPhone, 'Name', 'Margaret Hale');
    await fillField(coordinatorPhone, 'Address', '14 Wattle Grove, Northcote');
    await coordinatorPhone.pressButton('Save client');
    await expectText(coordinatorPhone, 'Address found');
    await coordinatorPhone.pressButton('Done');
    await fillNewJob(coordinatorPhone, moment().format('HH:mm'));
    await coordinatorPhone.pressButton('Save job');
  });

  await test.step('the worker checks in outside the geofence and completes the visit', async () => {
    await workerPhone.pressButton('Check in');
    await workerPhone.pressButton('Continue');
    await chooseOption(workerPhone, 'Reason', 'Client is elsewhere');
    await workerPhone.pressButton('Confirm check-in');
    await expectText(workerPhone, /Checked in at/);
    await workerPhone.setDeviceState({ fixDistanceM: 40 });
    await workerPhone.pressButton('Check out');
    await workerPhone.pressButton('Confirm check-out');
    await expectText(workerPhone, 'Completed');
  });

  await test.step("the worker answers the coordinator's query", async () => {
    await openTab(coordinatorPhone, 'Review, 1');
    await expectText(coordinatorPhone, '900 m away');
    await coordinatorPhone.pressButton('Query');
    await fillField(coordinatorPhone, 'Your question', 'Where did you meet Margaret?');
    await coordinatorPhone.pressButton('Send query');

    await openTab(workerPhone, 'Messages, 1');
    await expectText(workerPhone, 'Where did you meet Margaret?');
    await workerPhone.pressButton('Open the job');
    await workerPhone.pressButton('Answer');
    await workerPhone.page.getByRole('textbox').fill('At the pharmacy.');
    await workerPhone.pressButton('Save note');
  });

  await test.step('the coordinator reads the answer and accepts the visit', async () => {
    const { page } = coordinatorPhone;
    await page.getByRole('tab', { name: 'Queried 1' }).click();
    await expectText(coordinatorPhone, 'At the pharmacy.');
    await coordinatorPhone.pressButton('Accept');
    await page.getByRole('tab', { name: 'Accepted' }).click();
    await expect(page.getByRole('button', { name: /Margaret Hale/ })).toBeVisible();
  });
});
