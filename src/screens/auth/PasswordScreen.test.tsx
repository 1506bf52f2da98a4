import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../dev/testing/api-builders';
import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import { PasswordScreen } from './PasswordScreen';

function renderFirstPasswordForm() {
  const profile = buildProfile({ has_password: false });
  return renderScreen('Password', PasswordScreen, undefined, { profile });
}

async function submitNewPassword(password: string) {
  await fillField('New password', password);
  await pressControl('Save password');
}

it('does not send a password that is too short', async () => {
  const { server } = await renderFirstPasswordForm();

  await submitNewPassword(server.password.slice(0, 7));

  expect(server.getRequests('POST /me/password')).toEqual([]);
});

it('adds the current password field when the server requires it', async () => {
  const { server } = await renderFirstPasswordForm();
  const details = { current_password: [{ code: 'required', message: 'This field is required.' }] };
  server.setHandler('POST /me/password', () =>
    buildErrorResponse(400, 'validation_error', details),
  );

  await submitNewPassword(server.password);

  expect(screen.getByLabelText('Current password')).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(server.password);
});
