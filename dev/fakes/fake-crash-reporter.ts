import type { CrashIdentity, CrashReporter } from '../../src/device/crash-reporter';

export interface FakeCrashReporter extends CrashReporter {
  getIdentity(): CrashIdentity | null;
  getReportedErrors(): unknown[];
}

export function createFakeCrashReporter(onError?: (error: unknown) => void): FakeCrashReporter {
  let currentIdentity: CrashIdentity | null = null;
  const reportedErrors: unknown[] = [];
  return {
    setIdentity(identity) {
      currentIdentity = identity;
    },
    reportError(error) {
      reportedErrors.push(error);
      onError?.(error);
    },
    getIdentity: () => currentIdentity,
    getReportedErrors: () => [...reportedErrors],
  };
}
