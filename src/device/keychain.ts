export interface Keychain {
  /** Resolves null when `service` has no secret, and rejects when the read fails. */
  getSecret(service: string): Promise<string | null>;
  setSecret(service: string, secret: string): Promise<void>;
  removeSecret(service: string): Promise<void>;
}
