import { i18n } from '../../i18n/i18n';
import { type AppErrorCode, toAppError } from './app-error';

/** The text to show a user for an error code, such as an outbox item's `last_error`. */
export function getErrorCodeMessage(code: string): string {
  const messages = i18n.t('codes', { ns: 'errors', returnObjects: true });
  const messagesByCode: Record<string, string> = messages satisfies Record<AppErrorCode, string>;
  return messagesByCode[code] ?? messages.unexpected_error;
}

/** The text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toAppError(error).code);
}
