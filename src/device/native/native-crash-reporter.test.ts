import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporter } from './native-crash-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
  getModel: () => 'Pixel 8',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
}));

const DSN = 'https://key@sentry.example.org/1';
const CLIENT_NAME = 'Margaret Hale';
const stacktrace = { frames: [{ function: 'sendPendingItems', lineno: 1 }] };
const event: Sentry.ErrorEvent = {
  type: undefined,
  message: CLIENT_NAME,
  breadcrumbs: [{ message: CLIENT_NAME }],
  request: { url: `/clients?search=${CLIENT_NAME}` },
  extra: { body: CLIENT_NAME },
  contexts: { device: { name: CLIENT_NAME } },
  tags: { organisation_id: 'organisation-1', screen: CLIENT_NAME },
  user: { id: 'user-1', username: CLIENT_NAME },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: CLIENT_NAME,
        stacktrace,
        mechanism: { type: 'onerror', data: { target: CLIENT_NAME } },
      },
    ],
  },
};

function getSentryOptions() {
  createNativeCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall?.[0] ?? {};
}

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createNativeCrashReporter(null).reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('disables breadcrumbs and personal data in the native SDKs', () => {
  expect(getSentryOptions()).toMatchObject({
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

it('disables the native reports, which cannot be redacted', () => {
  expect(getSentryOptions()).toMatchObject({
    enableAppHangTracking: false,
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,
  });
});

it('sets no sample rate, because even 0 installs tracing and replay', () => {
  expect(Object.keys(getSentryOptions()).join()).not.toContain('SampleRate');
});

it('removes free text from every part of an event', () => {
  expect(JSON.stringify(getSentryOptions().beforeSend?.(event, {}))).not.toContain(CLIENT_NAME);
});

it('keeps the ids, the stack trace and the device model', () => {
  expect(getSentryOptions().beforeSend?.(event, {})).toMatchObject({
    user: { id: 'user-1' },
    tags: { organisation_id: 'organisation-1' },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
    contexts: { device: { model: 'Pixel 8' }, os: { version: '15' } },
  });
});

it('sets the user and organisation ids', () => {
  createNativeCrashReporter(DSN).setIdentity({
    userId: 'user-1',
    organisationId: 'organisation-1',
  });

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
  expect(Sentry.setTag).toHaveBeenCalledWith('organisation_id', 'organisation-1');
});

it('clears both ids for a null identity', () => {
  createNativeCrashReporter(DSN).setIdentity(null);

  expect(Sentry.setUser).toHaveBeenCalledWith(null);
  expect(Sentry.setTag).toHaveBeenCalledWith('organisation_id', undefined);
});
