import { restartTestRuntime } from '../../../dev/testing/test-runtime';
import { buildOpenVisit, getTimeMs, getTimestamp } from '../../../dev/testing/visit-builders';
import { startOfflineRuntime } from '../../../dev/testing/visit-runtime';
import { readAttachmentContent } from '../outbox/outbox-thunks';
import {
  readPhotoDraft,
  recordPhotoDraft,
  recordSignature,
  savePhotoDraft,
} from './attachment-thunks';

const JOB = buildOpenVisit('09:00', '10:00');
const JPEG_BASE64 = 'cGhvdG8=';
const STROKES = [[{ x: 0.1, y: 0.2 }]];

async function startWithPhotoDraft() {
  const runtime = await startOfflineRuntime('09:30', [JOB]);
  return { ...runtime, draft: runtime.store.dispatch(savePhotoDraft(JOB.id, JPEG_BASE64)) };
}

it('keeps a photo draft out of the outbox', async () => {
  const { getPayloads } = await startWithPhotoDraft();

  expect(getPayloads()).toEqual([]);
});

it('keeps a photo draft across a restart', async () => {
  const runtime = await startWithPhotoDraft();

  const { store } = await restartTestRuntime(runtime);

  expect(store.dispatch(readPhotoDraft())).toEqual(runtime.draft);
});

it('moves the bytes of a recorded photo from the draft to the outbox', async () => {
  const { store, draft } = await startWithPhotoDraft();

  store.dispatch(recordPhotoDraft());

  expect(store.dispatch(readPhotoDraft())).toBeUndefined();
  expect(store.dispatch(readAttachmentContent(draft.id))).toEqual({ content_base64: JPEG_BASE64 });
});

it('records the time at which the photo was taken', async () => {
  const { store, getPayloads } = await startWithPhotoDraft();
  jest.setSystemTime(getTimeMs('09:45'));

  store.dispatch(recordPhotoDraft());

  expect(getPayloads()).toMatchObject([{ job_id: JOB.id, occurred_at: getTimestamp('09:30') }]);
});

it('keeps the draft when the outbox write fails', async () => {
  const { store, device, draft } = await startWithPhotoDraft();
  device.controls.setState({ isStorageFull: true });

  expect(() => store.dispatch(recordPhotoDraft())).toThrow('Cannot write outbox key');
  expect(store.dispatch(readPhotoDraft())).toEqual(draft);
});

it('records one signature for a double tap', async () => {
  const { store, getPayloads } = await startOfflineRuntime('09:30', [JOB]);

  store.dispatch(recordSignature(JOB.id, 'Ron Hale', STROKES));
  store.dispatch(recordSignature(JOB.id, 'Ron Hale', STROKES));

  expect(getPayloads()).toMatchObject([{ signer_name: 'Ron Hale' }]);
});
