import { fireEvent, screen } from '@testing-library/react-native';

import { GREY_JPEG_BASE64 } from '../../dev/fakes/fake-photo-picker';
import { buildJob, buildProfile } from '../../dev/testing/api-builders';
import { pressControl } from '../../dev/testing/press-control';
import { renderApp } from '../../dev/testing/render-app';
import { flushUpdates } from '../../dev/testing/render-with-store';
import { startTestRuntime } from '../../dev/testing/test-runtime';
import { savePhotoDraft } from '../redux/attachments/attachment-thunks';
import { signOut } from '../redux/session/session-thunks';

it('reopens the photo review when its owner signs in again', async () => {
  const { store, device, server, stop } = await startTestRuntime();
  store.dispatch(savePhotoDraft(buildJob().id, GREY_JPEG_BASE64));
  await store.dispatch(signOut());
  stop();
  await renderApp({ device, server, profile: null });

  await flushUpdates(() => {
    fireEvent.changeText(screen.getByLabelText('E-mail'), buildProfile().email);
    fireEvent.changeText(screen.getByLabelText('Password'), server.password);
  });
  await pressControl('Sign in');

  expect(await screen.findByText('Check your photo')).toBeOnTheScreen();
});
