import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { buildCoordinatorProfile, buildJob, buildTask } from '../../../dev/testing/api-builders';
import {
  buildEventItem,
  buildMessageItem,
  buildNoteItem,
  buildPhotoItem,
  buildTaskResultItem,
} from '../../../dev/testing/outbox-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import { setAirplaneMode } from '../../../dev/testing/test-runtime';
import { enqueueOutboxItems } from '../../redux/outbox/outbox-thunks';
import { SettingsScreen } from './SettingsScreen';
import { SyncScreen } from './SyncScreen';

describe('SettingsScreen', () => {
  it.each([
    ['unlocked', true],
    ['cancelled', false],
    ['failed', false],
    ['unavailable', false],
  ] as const)('after a trial unlock that is %s, app_lock is %s', async (unlockResult, expected) => {
    const device = createFakeDevice({ state: { unlockResult } });
    const { store } = await renderScreen('Settings', SettingsScreen, undefined, { device });

    await pressControl(/App lock/, 'switch');

    expect(store.getState().preferences.app_lock).toBe(expected);
  });

  it('has no hours row for a coordinator', async () => {
    await renderScreen('Settings', SettingsScreen, undefined, {
      profile: buildCoordinatorProfile(),
    });

    expect(screen.queryByText('My hours')).toBeNull();
  });
});

describe('SyncScreen', () => {
  const task = buildTask({ label: 'Prepare breakfast' });
  const job = buildJob({ tasks: [task] });

  it.each([
    [['Check-out', job.client.name], buildEventItem({ job_id: job.id, kind: 'check_out' })],
    [['Task done', task.label], buildTaskResultItem({ job_id: job.id, task_id: task.id })],
    [['Concern'], buildNoteItem({ job_id: job.id, concern: 'no_answer' })],
    // This item's job is not cached.
    [['Photo'], buildPhotoItem()],
    [['Message'], buildMessageItem()],
  ])('describes a waiting item as %j', async (expectedTexts, item) => {
    const runtime = await renderScreen('Sync', SyncScreen, undefined, { jobs: [job] });
    await flushUpdates(() => setAirplaneMode(runtime, true));

    await flushUpdates(() => runtime.store.dispatch(enqueueOutboxItems([item])));

    expect(expectedTexts.filter(text => screen.queryByText(text))).toEqual(expectedTexts);
  });

  it('retries only the item whose Retry is pressed', async () => {
    const { server, store } = await renderScreen('Sync', SyncScreen, undefined);
    const items = [buildMessageItem({ body: 'First' }), buildMessageItem({ body: 'Second' })];
    server.setHandler('POST /messages', () => buildErrorResponse(400, 'validation_error'));
    await flushUpdates(() => store.dispatch(enqueueOutboxItems(items)));
    server.setHandler('POST /messages', null);

    await flushUpdates(() => fireEvent.press(screen.getAllByLabelText('Not sent. Retry')[1]!));

    expect(server.data.messages).toMatchObject([{ body: 'Second' }]);
  });

  it.each([
    ['Still no connection. Doorstep will keep trying.', false],
    ["Some things couldn't be synced.", true],
  ])('reports "%s" when a manual sync fails', async (expectedText, isReachable) => {
    const { server } = await renderScreen('Sync', SyncScreen, undefined);
    server.setHandler('GET /jobs', () => buildErrorResponse(500, 'server_error'));
    await flushUpdates(() => server.setReachable(isReachable));

    await pressControl('Sync now');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
