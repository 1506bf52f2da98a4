import { test as base, type Browser, expect } from '@playwright/test';

import { DEVICE_STATE_KEY } from '../../dev/fakes/fake-controls';
import type { FakeDeviceState } from '../../dev/fakes/fake-device-state';
import {
  type Account,
  createAccount,
  createOrganisation,
  type DemoAccounts,
  loadDemoAccounts,
  type Organisation,
} from './accounts';
import { exposeStore } from './expose-store';
import { Phone } from './phone';
import { getStack } from './stack';

// The app reports a failed cache write, and one can fall due while a test has the storage full.
const CACHE_WRITE_FAILURE = /"persist:cache".*isStorageFull is true/;

interface PhoneOptions {
  state?: Partial<FakeDeviceState>;
  /** The phone's clock at launch. It runs at normal speed from there. */
  time?: Date;
  /** Leaves the browser's clock and timers in place, so the test cannot move them. */
  hasRealClock?: boolean;
  /** A mailed or `doorstep://` URL that launches the app. */
  link?: string;
}

interface Fixtures {
  /** New in every test. The three accounts below belong to it, and exist only if requested. */
  organisation: Organisation;
  coordinator: Account;
  worker: Account;
  otherWorker: Account;
  demo: DemoAccounts;
  /** Opens a phone with storage of its own, and signs in unless `account` is null. */
  openPhone(
    account: Pick<Account, 'email' | 'password'> | null,
    options?: PhoneOptions,
  ): Promise<Phone>;
}

async function createPhone(
  browser: Browser,
  { state = {}, time, hasRealClock = false }: PhoneOptions,
): Promise<Phone> {
  const localStorage = [{ name: `phone-1/${DEVICE_STATE_KEY}`, value: JSON.stringify(state) }];
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: getStack().previewUrl, localStorage }] },
  });
  await context.addInitScript(exposeStore);
  if (!hasRealClock) {
    await context.clock.install({ time });
  }
  return new Phone(await context.newPage());
}

/* eslint no-empty-pattern: ["error", { allowObjectPatternsAsParameters: true }] */
export const test = base.extend<Fixtures>({
  organisation: async ({}, provide) => provide(await createOrganisation()),
  coordinator: async ({ organisation }, provide) =>
    provide(await createAccount(organisation, 'coordinator', 'Priya Nair')),
  worker: async ({ organisation }, provide) =>
    provide(await createAccount(organisation, 'worker', 'Maya Okafor')),
  otherWorker: async ({ organisation }, provide) =>
    provide(await createAccount(organisation, 'worker', 'Dan Lowe')),
  demo: async ({}, provide) => provide(await loadDemoAccounts()),

  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (account, options = {}) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await phone.restartApp(options.link);
      if (account !== null) {
        await phone.signIn(account);
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    const pageErrors = phones
      .flatMap(phone => phone.takePageErrors())
      .filter(error => !CACHE_WRITE_FAILURE.test(error.message));
    expect(
      pageErrors.map(error => error.stack || error.message),
      'page errors',
    ).toEqual([]);
  },
});
