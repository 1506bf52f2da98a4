import type { ApiError } from './generated/types.gen';

export type AppErrorCode =
  | ApiError['code']
  | 'network_error'
  | 'timeout'
  // The response is not the API's, as with a captive portal, or does not match its schema.
  | 'invalid_response'
  // The session ended before the response arrived.
  | 'cancelled'
  | 'storage_error'
  | 'unexpected_error';

/** Every failure of the data layer. It is a plain object so that Redux can hold it. */
export interface AppError {
  name: 'AppError';
  code: AppErrorCode;
  /** For programmers. `getErrorMessage` gives the text for users. */
  message: string;
  /** The HTTP status, or null when there was no response. */
  status: number | null;
  details: unknown;
}

export function createAppError(
  code: AppErrorCode,
  message: string,
  status: number | null = null,
  details: unknown = null,
): AppError {
  return { name: 'AppError', code, message, status, details };
}

function isAppError(error: unknown): error is AppError {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AppError'
  );
}

export function toAppError(error: unknown): AppError {
  return isAppError(error) ? error : createAppError('unexpected_error', String(error));
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toAppError(error);
  return code === 'network_error' || code === 'timeout';
}
