import { expect } from '@playwright/test';

import {
  addPhoto,
  addSignature,
  drawSignature,
  expectDecodedImage,
} from './support/attachment-steps';
import { fetchJob } from './support/builders';
import { test } from './support/fixtures';
import { expectText } from './support/screen-steps';
import { createOpenVisit } from './support/visit-builders';
import { disconnectAfterLoad, waitForJobStatus } from './support/visit-steps';

test('photos and a signature taken offline survive a restart and reach the coordinator', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await disconnectAfterLoad(phone);
  await phone.pressButton('Check out');
  await addPhoto(phone);
  await addSignature(phone, 'Ron Hale');
  await phone.pressButton('Add photo');
  await expectText(phone, 'Check your photo');

  await phone.restartApp();
  await phone.pressButton('Add to visit');
  await phone.pressButton('Check out');
  await expectDecodedImage(phone.page.getByRole('button', { name: 'Photo 1' }));
  await expect(
    phone.page.getByText('Pending', { exact: true }).filter({ visible: true }),
  ).toHaveCount(3);
  await phone.setAirplaneMode(false);

  const coordinatorPhone = await openPhone(coordinator);
  const { page } = coordinatorPhone;
  await coordinatorPhone.openLink(`doorstep://jobs/${job.id}`);
  await expectDecodedImage(page.getByRole('button', { name: 'Signed by Ron Hale' }));
  await coordinatorPhone.pressButton('Photo 2');
  await expectDecodedImage(page.getByRole('img', { name: 'Photo 2' }));
  await coordinatorPhone.pressButton('Next image');
  await expectDecodedImage(page.getByRole('img', { name: 'Signed by Ron Hale' }));
});

test('a stalled photo upload does not delay the check-out', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  const releaseUpload = await phone.stallRequests('POST /photos');
  await phone.pressButton('Check out');
  await addPhoto(phone);

  await phone.pressButton('Confirm check-out');

  expect((await waitForJobStatus(coordinator, job, 'completed')).attachments).toEqual([]);
  await releaseUpload();
  await expect
    .poll(() => fetchJob(coordinator, job))
    .toMatchObject({ attachments: [{ kind: 'photo' }] });
});

test('a download refreshes an expired access token', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.pressButton('Check out');
  await addPhoto(phone);
  await expect.poll(async () => (await fetchJob(worker, job)).attachments).toHaveLength(1);
  await expect(phone.page.getByText('Pending', { exact: true })).toHaveCount(0);
  const json = { code: 'not_authenticated', message: 'The token has expired.', details: {} };
  await phone.page.route('**/attachments/*', route => route.fulfill({ status: 401, json }), {
    times: 1,
  });

  await phone.pressButton('Photo 1');

  await expectDecodedImage(phone.page.getByRole('img', { name: 'Photo 1' }));
});

test('leaving an unsaved signature asks first', async ({ coordinator, worker, openPhone }) => {
  await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.pressButton('Check out');
  await phone.pressButton('Signature');
  await drawSignature(phone);

  await phone.pressButton('Back');
  await phone.pressButton('Keep signing');

  await expect(phone.page.getByRole('img', { name: 'Signature pad, signed' })).toBeVisible();
});

test('a double tap magnifies a photo', async ({ coordinator, worker, openPhone }) => {
  await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.pressButton('Check out');
  await phone.pressButton('Add photo');
  const viewport = phone.page.getByRole('img', { name: 'Your new photo' });
  const getImageWidth = async () => (await viewport.locator('img').boundingBox())!.width;
  const initialWidth = await getImageWidth();

  await viewport.dblclick();

  await expect.poll(getImageWidth).toBeGreaterThan(2 * initialWidth);
});
