import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../dev/scripts/paths';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns the time zone in which the hour is now 9, so that no test comes near midnight. */
function findMorningTimeZone(): string {
  const offsetHours = ((9 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an `Etc/GMT` name is the opposite of the UTC offset's.
  return offsetHours === 0
    ? 'UTC'
    : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function createBaseConfig(resultsDirectoryName: string): PlaywrightTestConfig {
  // Worker processes load the config again, possibly in a later hour, and inherit the first value.
  process.env.E2E_TIME_ZONE ??= findMorningTimeZone();
  process.env.TZ = process.env.E2E_TIME_ZONE;

  return {
    globalSetup: path.join(__dirname, 'start-stack.ts'),
    outputDir: path.join(OUTPUT_DIRECTORY, resultsDirectoryName),
    testMatch: '*.spec.ts',
    forbidOnly: Boolean(process.env.CI),
    workers: process.env.CI ? '50%' : 1,
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      viewport: { width: 390, height: 844 },
      colorScheme: 'dark',
      locale: 'en-AU',
      timezoneId: process.env.E2E_TIME_ZONE,
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          '--disable-component-update',
          '--disable-gpu',
          '--disable-quic',
          '--disable-sync',
        ],
      },
    },
  };
}
