import { MINUTE_MS } from '../../domain/time';
import { toAppError } from './app-error';
import type { TokenPair } from './generated/types.gen';
import { zAccessToken } from './generated/zod.gen';
import type { ApiClient, ApiRequest, HttpClient } from './http-client';

/** Longer than any request, and shorter than the lifetime of an access token. */
const MAX_REFRESH_AGE_MS = 5 * MINUTE_MS;

export type AccessLossReason = 'session_expired' | 'access_denied';

export interface SessionClient extends ApiClient {
  getTokens(): TokenPair;
  /** Takes effect at once. Resolves to whether `tokens` were persisted, and never rejects. */
  setTokens(tokens: TokenPair): Promise<boolean>;
  /** Concurrent calls share one request. Does nothing once `rejectedToken` has been replaced. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
  /** Rejects the requests in flight, and all later ones, with code `cancelled`. */
  close(): void;
}

/**
 * Sends requests as one user. Only the API's own error codes end the session: a bare 401 or 403
 * can come from a captive portal or a proxy.
 */
export function createSessionClient(options: {
  httpClient: HttpClient;
  tokens: TokenPair;
  persistTokens(tokens: TokenPair): Promise<boolean>;
  onAccessLoss(reason: AccessLossReason): void;
}): SessionClient {
  const abortController = new AbortController();
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;
  let accessTokenRequestedAtMs = 0;

  function setTokens(newTokens: TokenPair): Promise<boolean> {
    tokens = newTokens;
    return options.persistTokens(tokens);
  }

  async function sendAttempt<Result>(request: ApiRequest<Result>): Promise<Result> {
    try {
      return await options.httpClient.sendRequest(request, {
        accessToken: tokens.access,
        signal: abortController.signal,
      });
    } catch (error) {
      const { code } = toAppError(error);
      if (code === 'account_disabled' || code === 'permission_denied') {
        options.onAccessLoss('access_denied');
      }
      throw error;
    }
  }

  async function sendFinalAttempt<Result>(
    request: ApiRequest<Result>,
    refreshStartedAtMs: number,
  ): Promise<Result> {
    const attemptTokens = tokens;
    try {
      return await sendAttempt(request);
    } catch (error) {
      // A new access token can expire while the app is suspended. The next request refreshes again.
      const isRefreshRecent = Date.now() - refreshStartedAtMs < MAX_REFRESH_AGE_MS;
      // A password change replaces the tokens, which makes a 401 for the old ones irrelevant.
      if (
        toAppError(error).code === 'not_authenticated' &&
        tokens === attemptTokens &&
        isRefreshRecent
      ) {
        options.onAccessLoss('session_expired');
      }
      throw error;
    }
  }

  async function requestAccessToken(): Promise<void> {
    const { refresh } = tokens;
    const refreshStartedAtMs = Date.now();
    try {
      const { access } = await sendFinalAttempt(
        {
          method: 'POST',
          path: '/auth/refresh',
          body: { refresh },
          schema: zAccessToken,
        },
        refreshStartedAtMs,
      );
      if (tokens.refresh === refresh) {
        accessTokenRequestedAtMs = refreshStartedAtMs;
        setTokens({ access, refresh });
      }
    } catch (error) {
      if (tokens.refresh === refresh) {
        // Callers see their own request's status, so that a failed refresh rejects no outbox item.
        throw { ...toAppError(error), status: 401 };
      }
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<void> {
    if (tokens.access === rejectedToken) {
      pendingRefresh ??= requestAccessToken();
      await pendingRefresh;
    }
  }

  return {
    async sendRequest(request) {
      const accessToken = tokens.access;
      try {
        return await sendAttempt(request);
      } catch (error) {
        if (toAppError(error).code !== 'not_authenticated') {
          throw error;
        }
      }
      await refreshAccessToken(accessToken);
      return sendFinalAttempt(request, accessTokenRequestedAtMs);
    },
    getTokens: () => tokens,
    setTokens,
    refreshAccessToken,
    close: () => abortController.abort(),
  };
}
