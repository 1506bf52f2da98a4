import type { Page, Route } from '@playwright/test';
import moment from 'moment';

import type { FakeDeviceState } from '../../dev/fakes/fake-device-state';
import { convertToDeepLink } from '../../dev/preview/preview-url';
import type { UnlockResult } from '../../src/device/device-unlock';
import { getStack } from './stack';

type RestoreRequests = () => Promise<void>;

/** One device: a browser context that runs the preview, and the controls of its fakes. */
export class Phone {
  private readonly pageErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  /** Returns and clears the uncaught and crash-reported errors. Any that remain fail the test. */
  takePageErrors(): Error[] {
    return this.pageErrors.splice(0);
  }

  /** Submits the sign-in form, without waiting for the result. */
  async submitSignIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.pressButton('Sign in');
  }

  async signIn(credentials: { email: string; password: string }): Promise<void> {
    await this.submitSignIn(credentials);
    await this.page.getByRole('tab').first().waitFor();
  }

  /** A string must equal the button's whole accessible name. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Confirms `value` in the open date or time picker. */
  async confirmPicker(mode: 'date' | 'time', value: Date | string): Promise<void> {
    const text = moment(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
    await this.page.getByLabel('Picker value').fill(text);
    await this.pressButton('OK');
  }

  answerUnlockPrompt(result: Exclude<UnlockResult, 'unavailable'>): Promise<void> {
    return this.page.getByTestId(`unlock-${result}`).click();
  }

  async getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => {
      window.fakeDevice.notifier.showDueNotifications();
      return window.fakeDevice.controls.getState();
    });
  }

  setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    return this.page.evaluate(state => window.fakeDevice.controls.setState(state), changes);
  }

  /** Places the phone `distanceM` from `origin`, which is usually a client. */
  setPosition(
    origin: { lat: number | null; lng: number | null },
    { distanceM = 40, accuracyM = 8, ageMs = 0, isMocked = false } = {},
  ): Promise<void> {
    if (origin.lat === null || origin.lng === null) {
      throw new Error('Cannot set the position: origin.lat or origin.lng is null.');
    }
    return this.setDeviceState({
      fixOrigin: { lat: origin.lat, lng: origin.lng },
      fixDistanceM: distanceM,
      fixAccuracyM: accuracyM,
      fixAgeMs: ageMs,
      isFixMocked: isMocked,
    });
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.setDeviceState({ isAirplaneMode });
  }

  suspendApp(): Promise<void> {
    return this.setDeviceState({ lifecycleState: 'background' });
  }

  /** Resumes the app, at `time` if given. As on a locked phone, no skipped timer fires first. */
  async resumeApp(time?: Date): Promise<void> {
    if (time !== undefined) {
      await this.page.clock.setSystemTime(time);
    }
    await this.setDeviceState({ lifecycleState: 'active' });
  }

  /** Moves the phone's clock forward and fires each due timer once. The server's clock stays. */
  advanceClock(duration: moment.DurationInputObject): Promise<void> {
    return this.page.clock.fastForward(moment.duration(duration).asMilliseconds());
  }

  /** Starts the app cold with its storage kept. `link` is a mailed or `doorstep://` URL. */
  async restartApp(link = 'doorstep://'): Promise<void> {
    await this.page.goto(convertToDeepLink(link).replace('doorstep:/', getStack().previewUrl));
    await this.page.locator('.status-bar').waitFor();
  }

  /** Delivers a mailed or `doorstep://` URL to the running app. */
  openLink(link: string): Promise<void> {
    return this.page.evaluate(
      url => window.fakeDevice.linkHandler.receiveUrl(url),
      convertToDeepLink(link),
    );
  }

  /** Waits for a shown notification whose title or body contains `text`, and presses it. */
  async pressNotification(text: string): Promise<void> {
    const notification = await this.page.waitForFunction(
      expectedText =>
        window.fakeDevice.controls
          .getState()
          .shownNotifications.find(({ title, body }) => `${title}\n${body}`.includes(expectedText)),
      text,
    );
    await notification.evaluate(shown => window.fakeDevice.notifier.pressNotification(shown!.id));
  }

  /** Answers the matching requests with `status`. `pattern` is `/jobs` or `POST /notes`. */
  failRequests(pattern: string, status = 500, code = 'server_error'): Promise<RestoreRequests> {
    const json = { code, message: `Injected failure for ${pattern}.`, details: {} };
    return this.interceptRequests(pattern, route => route.fulfill({ status, json }));
  }

  /** Leaves the matching requests pending until the returned function is called. */
  async stallRequests(pattern: string): Promise<RestoreRequests> {
    const pendingRoutes: Route[] = [];
    const restoreRequests = await this.interceptRequests(pattern, route =>
      pendingRoutes.push(route),
    );
    return async () => {
      await restoreRequests();
      await Promise.all(pendingRoutes.map(route => route.fallback()));
    };
  }

  private async interceptRequests(
    pattern: string,
    handleRoute: (route: Route) => unknown,
  ): Promise<RestoreRequests> {
    const [pathPrefix, method] = pattern.split(' ').reverse();
    let isActive = true;
    await this.page.route(
      url => url.href.startsWith(getStack().apiUrl + pathPrefix),
      (route, request) =>
        isActive && (method === undefined || method === request.method())
          ? handleRoute(route)
          : route.fallback(),
    );
    return async () => {
      isActive = false;
    };
  }
}
