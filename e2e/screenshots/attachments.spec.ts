import { expect } from '@playwright/test';

import type { Job } from '../../src/services/api/generated/types.gen';
import { addPhoto, drawSignature, expectDecodedImage } from '../support/attachment-steps';
import { buildRangeQuery, createClient, getLocalTime } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { expectText, scrollToHeading } from '../support/screen-steps';
import { createOpenVisit } from '../support/visit-builders';
import { disconnectAfterLoad } from '../support/visit-steps';

async function captureThumbnails(phone: Phone, stateName: string): Promise<void> {
  await expect(phone.page.getByText(/^(Photo added|Signature saved)$/)).toBeHidden();
  await scrollToHeading(phone, 'Photos and signature');
  await captureState(phone, stateName);
}

test('taking a photo', async ({ coordinator, worker, openPhone }) => {
  await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker, { state: { photoStatus: 'permission_denied' } });
  await phone.pressButton('Check out');
  await phone.pressButton('Add photo');
  await captureWithText(phone, 'Camera access is off', 'photo-denied');
  await phone.pressButton('Not now');

  await phone.setDeviceState({ photoStatus: 'failed' });
  await phone.pressButton('Add photo');
  await captureWithText(phone, "The photo wasn't taken", 'photo-failed');
  await phone.pressButton('OK');

  await phone.setDeviceState({ photoStatus: 'selected' });
  await phone.pressButton('Add photo');
  await captureWithText(phone, 'Check your photo', 'photo-review');

  await phone.setDeviceState({ isStorageFull: true });
  await phone.pressButton('Add to visit');
  await expectText(phone, 'Free up some space');
  await phone.setDeviceState({ isStorageFull: false });
  await captureState(phone, 'photo-storage-full');

  await phone.pressButton('Discard');
  await captureWithText(phone, 'Discard this photo?', 'photo-discard');
});

test('signing, and unsent attachments', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  await createOpenVisit(coordinator, { worker, client });
  const phone = await openPhone(worker);
  await phone.failRequests('POST /photos', 400, 'invalid_image');
  await phone.pressButton('Check out');
  await addPhoto(phone);
  await expectText(phone, /^Not sent$/);
  await phone.pressButton('Back');
  await disconnectAfterLoad(phone);
  await phone.pressButton('Check out');

  await phone.pressButton('Signature');
  await expect(phone.page.getByText('Photo added')).toBeHidden();
  await captureState(phone, 'signature-empty');
  await phone.pressButton('Save signature');
  await captureWithText(phone, 'Please sign inside the box.', 'signature-invalid');
  await drawSignature(phone);
  await captureState(phone, 'signature');
  await phone.pressButton('Back');
  await captureWithText(phone, 'Discard this signature?', 'signature-discard');
  await phone.pressButton('Keep signing');
  await phone.pressButton('Save signature');

  await addPhoto(phone);
  await addPhoto(phone);
  await addPhoto(phone);
  await captureThumbnails(phone, 'attachments-unsent');
  await phone.pressButton('Photo 1');
  await captureWithText(phone, "This photo couldn't be read.", 'viewer-not-sent');
  await phone.pressButton('Back');
  await phone.pressButton(/^Signed by/);
  await captureWithText(phone, '5 of 5', 'viewer-signature-pending');
});

test('viewing the attachments of a demo visit', async ({ demo, openPhone }) => {
  const range = buildRangeQuery(getLocalTime('00:00', -1), getLocalTime('00:00', 1));
  const { results: jobs } = await demo.worker.api.get<{ results: Job[] }>(`/jobs?${range}`);
  const jobLink = `doorstep://jobs/${jobs.find(job => job.attachments.length > 0)!.id}`;
  const phone = await openPhone(demo.coordinator);
  const { page } = phone;
  const restoreRequests = await phone.failRequests('/attachments');
  const releaseRequests = await phone.stallRequests('/attachments');
  await phone.openLink(jobLink);
  await phone.pressButton('Photo 1');
  await captureState(phone, 'viewer-loading');

  await releaseRequests();
  await captureWithText(phone, "We couldn't load this", 'viewer-error');
  await phone.pressButton('Back');
  await captureThumbnails(phone, 'attachments-error');

  await restoreRequests();
  await phone.restartApp(jobLink);
  await expectDecodedImage(page.getByRole('button', { name: /^Signed by/ }));
  await captureThumbnails(phone, 'attachments');
  await phone.pressButton('Photo 1');
  await expectDecodedImage(page.getByRole('img', { name: 'Photo 1' }));
  await captureState(phone, 'viewer');
});
