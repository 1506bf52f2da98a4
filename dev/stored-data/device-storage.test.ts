import { getMessageDraftKey } from '../../src/domain/messages';
import { getNoteDraftKey, noteDraftSchema } from '../../src/domain/note-draft';
import { readPhotoDraft } from '../../src/redux/attachments/attachment-thunks';
import { readDraft } from '../../src/redux/drafts/draft-thunks';
import { selectScheduleJobs } from '../../src/redux/jobs/job-selectors';
import { selectThreadMessages } from '../../src/redux/messages/message-selectors';
import { signInWithTokens } from '../../src/redux/session/session-thunks';
import { runManualSync } from '../../src/redux/sync/manual-sync-thunks';
import { selectCompletionDraft } from '../../src/redux/visits/visit-selectors';
import { zJob, zMessage, zProfile } from '../../src/services/api/generated/zod.gen';
import { createFakeDevice } from '../fakes/fake-device';
import { GREY_JPEG_BASE64 } from '../fakes/fake-photo-picker';
import { createMemoryStore } from '../fakes/key-value-stores';
import { setAirplaneMode, startTestRuntime } from '../testing/test-runtime';
import { createTestServer } from '../testing/test-server';
// Installed apps hold data in this format, so never edit the file: migrate the data when it is
// opened, and add another file for the new format.
import fixture from './device-storage-v1.json';

const WORKER_ID = '00000000-0000-4000-8000-000000000002';
const OPEN_JOB_ID = '00000000-0000-4000-8000-000000000012';

jest.useFakeTimers({ now: Date.parse('2027-01-11T10:10:00Z') });

/** Starts the app offline, so that everything it shows comes from the fixture. */
async function openFixture() {
  const disk = createMemoryStore();
  Object.entries(fixture).forEach(([key, value]) => disk.setItem(key, JSON.stringify(value)));
  const server = createTestServer();
  server.setReachable(false);
  const device = createFakeDevice({ disk, state: { isAirplaneMode: true } });
  const runtime = await startTestRuntime({ profile: null, device, server });
  return { ...runtime, state: runtime.store.getState() };
}

it('keeps the worker signed in', async () => {
  const { state } = await openFixture();

  expect(zProfile.parse(state.session.profile).id).toBe(WORKER_ID);
});

it('opens every outbox item', async () => {
  const { state } = await openFixture();
  const expectedItems = fixture[`stores/outbox-${WORKER_ID}/items`].items.map(
    ({ id, table, status, payload }) => ({ id, table, status, payload }),
  );

  expect(state.outbox).toMatchObject({ items: expectedItems, hasUnreadableData: false });
});

it('sends the items of every table, with their attachment content', async () => {
  const runtime = await openFixture();
  const { server, state, store } = runtime;
  server.data.jobs = Object.values(state.jobs.byId);
  await setAirplaneMode(runtime, false);
  await store.dispatch(signInWithTokens(server.issueTokens(WORKER_ID)));

  await store.dispatch(runManualSync());

  const getLastBody = (path: string) => server.getRequests(`POST ${path}`).at(-1)?.body;
  expect(store.getState().outbox.items).toEqual([]);
  expect(
    ['/events', '/task-results', '/notes', '/messages', '/photos', '/signatures'].map(getLastBody),
  ).toMatchObject([
    { kind: 'check_in', occurred_at: '2027-01-11T09:58:00.000Z', exception_text: 'At the café.' },
    { task_id: expect.any(String) },
    { body: 'Dizzy at the café 🙁', concern: 'general' },
    { body: 'No signal here.' },
    { content_base64: GREY_JPEG_BASE64 },
    { signer_name: 'Margaret Hale', strokes: [[{ x: 0.1 }, { x: 0.9 }]] },
  ]);
});

it('opens the cached jobs in the shape of the API, with the outbox applied', async () => {
  const { state } = await openFixture();

  expect(zJob.array().parse(selectScheduleJobs(state))).toMatchObject([
    {
      attendance_status: 'checked_out',
      client: { access_notes: 'Side gate.' },
      tasks: [{ result: 'pending' }, { result: 'not_done' }],
      events: [{ kind: 'check_in' }, { kind: 'check_out' }],
      notes: [{ concern: null }, { concern: 'general' }],
      attachments: [{ kind: 'photo' }, { kind: 'signature' }],
    },
    { id: OPEN_JOB_ID, attendance_status: 'checked_in' },
  ]);
});

it('opens the cached messages in the shape of the API', async () => {
  const { state } = await openFixture();

  expect(zMessage.array().parse(selectThreadMessages(state, WORKER_ID))).toMatchObject([
    { body: 'Running ten minutes late.' },
    { body: 'No signal here.' },
  ]);
});

it('opens the completion draft', async () => {
  const { state } = await openFixture();

  expect(selectCompletionDraft(state, OPEN_JOB_ID)).toMatchObject(
    fixture[`stores/drafts-${WORKER_ID}/completion:${OPEN_JOB_ID}`],
  );
});

it.each([
  [false, { body: 'Needs more soap.', concern: null }],
  [true, { body: 'Knocked twice.', concern: 'no_answer' }],
])('opens the note draft with isNoAnswerReport %s', async (isNoAnswerReport, expected) => {
  const { store } = await openFixture();
  const key = getNoteDraftKey(OPEN_JOB_ID, { isNoAnswerReport });

  expect(store.dispatch(readDraft(key, noteDraftSchema))).toMatchObject(expected);
});

it('opens the message draft', async () => {
  const { store } = await openFixture();

  const draft = store.dispatch(readDraft(getMessageDraftKey(WORKER_ID), zMessage.shape.body));

  expect(draft).toBe('Could you call');
});

it('opens the photo draft', async () => {
  const { store } = await openFixture();

  expect(store.dispatch(readPhotoDraft())).toMatchObject(
    fixture[`stores/drafts-${WORKER_ID}/photo`],
  );
});

it('opens the preferences', async () => {
  const { state } = await openFixture();
  const settings = { large_ui: true, app_lock: true };

  expect(state.preferences).toMatchObject({
    ...settings,
    theme: 'dark',
    hasAnsweredNotificationRationale: true,
    unsavedSettings: settings,
  });
});
