import { expect } from '@playwright/test';

import { test } from './fixtures';

/** Runs in the page. */
function requestHealth() {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(request.status);
    request.onerror = () => resolve('network error');
    request.open('GET', `${window.fakeDevice.buildConfig.apiUrl}/health`);
    request.send();
  });
}

test('airplane mode still fails requests after a restart', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.setAirplaneMode(true);

  await phone.restartApp();

  expect(await phone.page.evaluate(requestHealth)).toBe('network error');
});

test('requests succeed once airplane mode is off', async ({ openPhone }) => {
  const phone = await openPhone(null, { state: { isAirplaneMode: true } });

  await phone.setAirplaneMode(false);

  expect(await phone.page.evaluate(requestHealth)).toBe(204);
});

test("airplane mode closes the app's WebSocket", async ({ worker, openPhone }) => {
  const phone = await openPhone(null);
  const [socket] = await Promise.all([phone.page.waitForEvent('websocket'), phone.signIn(worker)]);

  await phone.setAirplaneMode(true);

  await expect.poll(() => socket.isClosed()).toBe(true);
});
