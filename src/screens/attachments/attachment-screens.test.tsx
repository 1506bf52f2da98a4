import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import {
  buildJob,
  COORDINATOR_ID,
  getTimeFromNow,
  WORKER_ID,
} from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { renderApp } from '../../../dev/testing/render-app';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import type { Attachment } from '../../services/api/generated/types.gen';

const JOB = buildJob({ status: 'in_progress', attendance_status: 'checked_in' });

function buildAttachments(count: number, overrides: Partial<Attachment> = {}): Attachment[] {
  return Array.from({ length: count }, () => ({
    id: createUuid(),
    job_id: JOB.id,
    author_id: WORKER_ID,
    kind: 'photo',
    signer_name: '',
    occurred_at: getTimeFromNow(0),
    ...overrides,
  }));
}

async function openCompletion(attachments: Attachment[] = []) {
  const runtime = await renderApp({ jobs: [{ ...JOB, attachments }] });
  runtime.server.setHandler('GET /attachments/:id', () => 'timeout');
  await pressControl('Check out');
  return runtime;
}

it('sends a photo only after it is accepted', async () => {
  const { server } = await openCompletion();
  await pressControl('Add photo');
  await pressControl('Retake');
  expect(server.getRequests('POST /photos')).toHaveLength(0);

  await pressControl('Add to visit');

  expect(server.getRequests('POST /photos')).toHaveLength(1);
});

it('opens the camera again after a photo is discarded', async () => {
  const { device } = await openCompletion();
  await pressControl('Add photo');
  await pressControl('Discard');
  await pressControl('Discard photo');
  const takePhoto = jest.spyOn(device.photoPicker, 'takePhoto');

  await pressControl('Add photo');

  expect(takePhoto).toHaveBeenCalledTimes(1);
});

it('keeps the photo when a retake is cancelled', async () => {
  const { device, server } = await openCompletion();
  await pressControl('Add photo');
  device.controls.setState({ photoStatus: 'cancelled' });

  await pressControl('Retake');
  await pressControl('Add to visit');

  expect(server.getRequests('POST /photos')).toHaveLength(1);
});

it('offers the system settings when camera permission is denied', async () => {
  const { device } = await openCompletion();
  device.controls.setState({ photoStatus: 'permission_denied' });

  await pressControl('Add photo');
  await pressControl('Open phone settings');

  expect(device.controls.getState().openedUrls).toEqual(['app-settings:']);
});

it('counts an unsent photo towards the limit of four', async () => {
  const { server } = await openCompletion(buildAttachments(3));
  server.setHandler('POST /photos', () => 'network_error');

  await pressControl('Add photo');
  await pressControl('Add to visit');

  expect(screen.getByText('4 of 4 photos')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it("does not count another author's photos towards the limit", async () => {
  await openCompletion(buildAttachments(4, { author_id: COORDINATOR_ID }));

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
});

it('retries a rejected photo from its thumbnail', async () => {
  const { server } = await openCompletion();
  server.setHandler('POST /photos', () => buildErrorResponse(400, 'invalid_image'));
  await pressControl('Add photo');
  await pressControl('Add to visit');

  await pressControl('Not sent. Retry');

  expect(server.getRequests('POST /photos')).toHaveLength(2);
});

it('requires a drawing and a name for a signature', async () => {
  await openCompletion();
  await pressControl('Signature');
  await fillField('Signed by', '  ');

  await pressControl('Save signature');

  expect(screen.getByText('Please sign inside the box.')).toBeOnTheScreen();
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});
