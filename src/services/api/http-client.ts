import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { type AppErrorCode, createAppError } from './app-error';
import { readBinaryBody } from './binary-response';
import { zApiError } from './generated/zod.gen';
import type { Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Codes for error responses that a proxy produced, which have no API error body. */
const PROXY_ERROR_CODES: Record<number, AppErrorCode> = {
  408: 'timeout',
  413: 'payload_too_large',
  429: 'throttled',
  500: 'server_error',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

export type QueryParams = Record<string, string | number | boolean | undefined>;

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  params?: QueryParams;
  body?: unknown;
  /** Validates the response body. Pass `z.unknown()` for a response that has none. */
  schema: z.ZodType<Result>;
  /** The response is a file, which `schema` receives as a data URL. */
  isBinary?: boolean;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an `AppError`. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

interface Authorization {
  accessToken: string;
  signal?: AbortSignal;
}

export interface HttpClient {
  sendRequest<Result>(request: ApiRequest<Result>, authorization?: Authorization): Promise<Result>;
}

function parseResponse<Result>(response: AxiosResponse, request: ApiRequest<Result>): Result {
  const { status, data } = response;
  if (status < 300) {
    const result = request.schema.safeParse(data);
    if (result.success) {
      return result.data;
    }
    const fieldPath = result.error.issues[0]?.path.join('.');
    throw createAppError('invalid_response', `Response is invalid at "${fieldPath}".`, status);
  }
  const apiError = zApiError.safeParse(data).data;
  throw apiError
    ? createAppError(apiError.code, apiError.message, status, apiError.details)
    : createAppError(
        PROXY_ERROR_CODES[status] ?? 'invalid_response',
        `Response with status ${status} has no API error body.`,
        status,
      );
}

export function createHttpClient(options: {
  apiUrl: string;
  transport: Transport;
  onReachabilityChange(isReachable: boolean): void;
}): HttpClient {
  const axiosInstance = axios.create({
    adapter: options.transport.httpAdapter,
    baseURL: options.apiUrl,
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function throwTransportError(error: unknown): never {
    if (axios.isCancel(error)) {
      throw createAppError('cancelled', 'The session ended before the response arrived.');
    }
    options.onReachabilityChange(false);
    const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw createAppError(isTimeout ? 'timeout' : 'network_error', String(error));
  }

  return {
    async sendRequest(request, authorization) {
      const response = await axiosInstance
        .request({
          method: request.method ?? 'GET',
          url: request.path,
          params: request.params,
          data: request.body,
          responseType: request.isBinary ? 'blob' : undefined,
          timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
          headers: authorization && { Authorization: `Bearer ${authorization.accessToken}` },
          signal: authorization?.signal,
        })
        .catch(throwTransportError);
      options.onReachabilityChange(true);
      const data = request.isBinary ? await readBinaryBody(response) : response.data;
      return parseResponse({ ...response, data }, request);
    },
  };
}
