import * as Sentry from '@sentry/react-native';
import DeviceInfo from 'react-native-device-info';

import type { CrashReporter } from '../crash-reporter';

const ORGANISATION_TAG = 'organisation_id';

/** Drops the message and the mechanism's data, which can quote a client's details or a token. */
function redactException({ type, stacktrace, mechanism }: Sentry.Exception): Sentry.Exception {
  return {
    type,
    value: '[redacted]',
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** An allowlist, so that fields added by a later SDK version are not sent either. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(redactException) },
    user: { id: event.user?.id },
    tags: { [ORGANISATION_TAG]: event.tags?.[ORGANISATION_TAG] },
    contexts: {
      app: { app_version: DeviceInfo.getVersion(), app_build: DeviceInfo.getBuildNumber() },
      device: { model: DeviceInfo.getModel() },
      os: { name: DeviceInfo.getSystemName(), version: DeviceInfo.getSystemVersion() },
    },
  };
}

/**
 * Sentry stays off when `dsn` is null. Do not add `Sentry.wrap`: its touch breadcrumbs record
 * accessibility labels, which contain client names.
 */
export function createNativeCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) {
    return { setIdentity() {}, reportError() {} };
  }

  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    // Reports that the native SDKs create bypass beforeSend, so all three kinds are off.
    enableAppHangTracking: false,
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,

    enableAutoBreadcrumbTracking: false,
    enableAutoSessionTracking: false,
    enableMemoryIntrospection: false,
    enableNetworkBreadcrumbs: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    setIdentity(identity) {
      Sentry.setUser(identity && { id: identity.userId });
      Sentry.setTag(ORGANISATION_TAG, identity?.organisationId);
    },

    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
