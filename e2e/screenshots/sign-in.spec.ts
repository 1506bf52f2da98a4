import { expect } from '@playwright/test';

import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();

  await captureState(phone, 'sign-in');
});
