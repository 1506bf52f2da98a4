import { screen } from '@testing-library/react-native';

import { fillField } from '../../../dev/testing/fill-field';
import { pressControl } from '../../../dev/testing/press-control';
import { renderApp } from '../../../dev/testing/render-app';
import { buildErrorResponse, type TestResponse } from '../../../dev/testing/test-http';

async function submitCredentials(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

it.each([
  ['worker@example.com ', 'Schedule'],
  ['coordinator@example.com', 'Today'],
])('takes "%s" to the %s tab', async (email, expectedTab) => {
  const { server } = await renderApp({ profile: null });

  await submitCredentials(email, server.password);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

it.each<[string, TestResponse]>([
  ["That e-mail or password isn't right.", buildErrorResponse(401, 'invalid_credentials')],
  ['Your account no longer has access.', buildErrorResponse(403, 'account_disabled')],
  ["Can't reach Doorstep. Check your connection and try again.", 'network_error'],
])('shows "%s" and keeps the input', async (expectedMessage, response) => {
  const { server } = await renderApp({ profile: null });
  server.setHandler('POST /auth/login', () => response);

  await submitCredentials('worker@example.com', server.password);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('worker@example.com');
});

it('names an invalid e-mail address without sending a request', async () => {
  const { server } = await renderApp({ profile: null });

  await submitCredentials('worker', server.password);

  expect(screen.getByText('Enter an e-mail address, like name@example.com.')).toBeVisible();
  expect(server.getRequests()).toEqual([]);
});

it('turns large controls on before signing in', async () => {
  await renderApp({ profile: null });

  await pressControl('Use large controls and text');

  expect(screen.getByRole('button', { name: 'Use regular controls and text' })).toBeVisible();
});
