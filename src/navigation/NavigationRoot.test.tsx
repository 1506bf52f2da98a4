import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import {
  buildCoordinatorProfile,
  buildJob,
  buildProfile,
  WORKER_ID,
} from '../../dev/testing/api-builders';
import { pressControl } from '../../dev/testing/press-control';
import { renderApp } from '../../dev/testing/render-app';
import { flushUpdates } from '../../dev/testing/render-with-store';
import { MagicLinkVerifyScreen } from '../screens/auth/MagicLinkVerifyScreen';
import { JobEditorScreen } from '../screens/jobs/JobEditorScreen';
import { ConversationScreen } from '../screens/messages/ConversationScreen';
import { JobDetailScreen } from '../screens/schedule/JobDetailScreen';

const job = buildJob();
const jobUrl = `doorstep://jobs/${job.id}`;

it('hides the splash screen once started', async () => {
  const { device } = await renderApp();

  expect(device.controls.getState().isSplashVisible).toBe(false);
});

it.each([
  [buildProfile(), jobUrl, JobDetailScreen, { jobId: job.id }],
  [buildCoordinatorProfile(), jobUrl, JobEditorScreen, { jobId: job.id }],
  [
    buildCoordinatorProfile(),
    `doorstep://conversation/${WORKER_ID}`,
    ConversationScreen,
    { workerId: WORKER_ID },
  ],
  [null, 'doorstep://magic-link?code=abc', MagicLinkVerifyScreen, { code: 'abc' }],
])(
  'opens the screen of a launch link for its role (%#)',
  async (profile, initialUrl, Screen, expectedParams) => {
    await renderApp({ profile, jobs: [job], device: createFakeDevice({ initialUrl }) });

    expect(screen.UNSAFE_getByType(Screen).props.route.params).toEqual(expectedParams);
  },
);

it('opens one screen when a launch notification is reported twice', async () => {
  const { device } = await renderApp({
    jobs: [job],
    device: createFakeDevice({ initialNotificationUrl: jobUrl }),
  });

  await flushUpdates(() => device.linkHandler.receiveUrl(jobUrl));

  expect(screen.UNSAFE_getAllByType(JobDetailScreen)).toHaveLength(1);
});

it('selects the Messages tab for a link that arrives while the app is open', async () => {
  const { device } = await renderApp();

  await flushUpdates(() => device.linkHandler.receiveUrl('doorstep://messages'));

  expect(screen.getByRole('tab', { name: /Messages/ })).toBeSelected();
});

it('returns to sign-in with the reason when the account is disabled', async () => {
  const { server } = await renderApp({
    jobs: [job],
    device: createFakeDevice({ initialUrl: jobUrl }),
  });

  await flushUpdates(() => server.closeSockets(4403));

  expect(screen.getByText('Your account no longer has access.')).toBeVisible();
});

function launchWithKeychainFailure() {
  const device = createFakeDevice();
  // renderApp reads the keychain once to prepare the session, and again at launch.
  jest
    .spyOn(device.keychain, 'getSecret')
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error('The keychain is locked.'));
  return renderApp({ device });
}

it('hides the splash screen when the keychain cannot be read', async () => {
  const { device } = await launchWithKeychainFailure();

  expect(device.controls.getState().isSplashVisible).toBe(false);
});

it('opens signed in on a retry after a keychain failure', async () => {
  await launchWithKeychainFailure();

  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});
