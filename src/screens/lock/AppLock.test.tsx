import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/fake-device';
import { buildProfile, WORKER_ID } from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { mockViewMeasurement } from '../../../dev/testing/mock-view-measurement';
import { pressControl } from '../../../dev/testing/press-control';
import { flushUpdates, renderWithStore } from '../../../dev/testing/render-with-store';
import { DropdownField } from '../../components/inputs/DropdownField';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import type { LifecycleState } from '../../device/app-lifecycle';
import type { Device } from '../../device/device';
import { useDevice } from '../../device/device-context';
import { MINUTE_MS } from '../../domain/time';
import { signInWithTokens } from '../../redux/session/session-thunks';

function Content({ openPrompt }: { openPrompt?(device: Device): unknown }) {
  const device = useDevice();
  return <Button title="Content" onPress={() => openPrompt?.(device)} />;
}

function renderWithAppLock(device: FakeDevice, element = <Content />, hasPassword = true) {
  const profile = buildProfile({ app_lock: true, has_password: hasPassword });
  return renderWithStore(element, { device, profile });
}

function isContentAccessible() {
  return screen.queryByRole('button', { name: 'Content' }) !== null;
}

async function emitLifecycleStates(device: FakeDevice, ...states: LifecycleState[]) {
  for (const lifecycleState of states) {
    await flushUpdates(() => device.controls.setState({ lifecycleState }));
  }
}

/** As on Android, the app goes to the background, and has the result before it is active again. */
function createAndroidPrompt<const Result>(device: FakeDevice, result: Result) {
  return jest.fn(async () => {
    await Promise.resolve();
    device.controls.setState({ lifecycleState: 'background' });
    return result;
  });
}

afterEach(() => jest.restoreAllMocks());

it.each(['cancelled', 'failed', 'unavailable'] as const)(
  'stays locked at launch when the result is %s',
  async unlockResult => {
    await renderWithAppLock(createFakeDevice({ state: { unlockResult } }));

    expect(isContentAccessible()).toBe(false);
  },
);

it('neither covers nor locks while the setting is off', async () => {
  const { device } = await renderWithStore(<Content />);

  await emitLifecycleStates(device, 'inactive', 'background');

  expect(isContentAccessible()).toBe(true);
});

it('covers the content while inactive, without locking', async () => {
  const { device } = await renderWithAppLock(createFakeDevice());
  device.controls.setState({ unlockResult: 'cancelled' });

  await emitLifecycleStates(device, 'inactive');
  expect(isContentAccessible()).toBe(false);
  await emitLifecycleStates(device, 'active');
  expect(isContentAccessible()).toBe(true);
});

it.each([
  ['unlocked', true],
  ['cancelled', false],
] as const)('does not prompt again after a PIN prompt ends as %s', async (result, isUnlocked) => {
  const device = createFakeDevice();
  device.deviceUnlock.requestUnlock = createAndroidPrompt(device, result);
  await renderWithAppLock(device);

  await emitLifecycleStates(device, 'active');

  expect(device.deviceUnlock.requestUnlock).toHaveBeenCalledTimes(1);
  expect(isContentAccessible()).toBe(isUnlocked);
});

it.each<[string, number, boolean, (device: Device) => unknown]>([
  ['the location prompt', 0, false, device => device.locationProvider.requestPermission()],
  ['the notification prompt', 0, false, device => device.notifier.requestPermission()],
  ['the camera', 1, false, device => device.photoPicker.takePhoto()],
  ['the camera', 3, true, device => device.photoPicker.takePhoto()],
])(
  'after %s for %d min, isLocked is %s',
  async (_name, backgroundMinutes, isLocked, openPrompt) => {
    const device = createFakeDevice();
    device.photoPicker.takePhoto = createAndroidPrompt(device, { status: 'cancelled' });
    device.locationProvider.requestPermission = createAndroidPrompt(device, 'granted');
    device.notifier.requestPermission = createAndroidPrompt(device, 'granted');
    await renderWithAppLock(device, <Content openPrompt={openPrompt} />);
    device.controls.setState({ unlockResult: 'cancelled' });

    await pressControl('Content');
    expect(device.appLifecycle.getState()).toBe('background');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + backgroundMinutes * MINUTE_MS);
    await emitLifecycleStates(device, 'active');

    expect(isContentAccessible()).toBe(!isLocked);
  },
);

it('keeps the text typed in a sheet across a lock', async () => {
  const { device } = await renderWithAppLock(
    createFakeDevice(),
    <PromptSheet
      isVisible
      title="Cancel job"
      label="Reason"
      confirmLabel="Save"
      characterLimit={100}
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'In hospital');

  await emitLifecycleStates(device, 'background', 'active');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('In hospital');
});

it('closes an open dropdown list', async () => {
  mockViewMeasurement();
  const options = [{ value: 'client', label: 'Margaret Hale' }];
  const { device } = await renderWithAppLock(
    createFakeDevice(),
    <DropdownField label="Client" options={options} value={null} onChange={jest.fn()} />,
  );
  await pressControl('Client, Choose');
  const option = await screen.findByText('Margaret Hale');

  await emitLifecycleStates(device, 'background');

  expect(option).not.toBeOnTheScreen();
});

it('stays locked and signed in when the password cannot be verified offline', async () => {
  const device = createFakeDevice({ state: { unlockResult: 'unavailable' } });
  const { server, store } = await renderWithAppLock(device);
  await flushUpdates(() => server.setReachable(false));

  await pressControl('Use my password');
  await fillField('Password', server.password);
  await pressControl('Unlock');

  expect(screen.getByText(/Can't reach Doorstep/)).toBeVisible();
  expect(isContentAccessible()).toBe(false);
  expect(store.getState().session.profile).not.toBeNull();
});

it('lets a user with no password sign out, and does not lock the next sign-in', async () => {
  const device = createFakeDevice({ state: { unlockResult: 'unavailable' } });
  const { server, store } = await renderWithAppLock(device, <Content />, false);

  await pressControl('Sign in again by e-mail');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await flushUpdates(() => store.dispatch(signInWithTokens(server.issueTokens(WORKER_ID))));

  expect(store.getState().preferences.app_lock).toBe(true);
  expect(isContentAccessible()).toBe(true);
});
