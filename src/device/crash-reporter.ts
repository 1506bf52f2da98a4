export interface CrashIdentity {
  userId: string;
  organisationId: string;
}

export interface CrashReporter {
  setIdentity(identity: CrashIdentity | null): void;
  reportError(error: unknown): void;
}
