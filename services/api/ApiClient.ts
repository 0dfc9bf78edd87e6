import { onlineManager } from '@tanstack/react-query';
import {
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
} from 'axios';

import { SECOND_MS } from '@/server/src/shared/durations';
import { SERVER_TIME_HEADER } from '@/server/src/shared/server-time';
import { ApiError, isOutcomeUnknown, OfflineError } from '@/services/api/ApiErrors';
import type { ApiClient, HttpMethod } from '@/services/api/ApiTypes';
import { IdempotencyKeys } from '@/services/api/IdempotencyKeys';
import type { ClockSample } from '@/services/api/ServerClock';
import type { UnconfirmedWrites } from '@/services/api/UnconfirmedWrites';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Runs from an upload's latest progress, which counts bytes that are still in the socket's buffer. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60 * SECOND_MS;

export type ApiClientOptions = {
  apiUrl: string;
  token?: string;
  httpAdapter?: AxiosAdapter;
  /** The Idempotency-Key of every write. By default the client creates one for each. */
  idempotencyKey?: string;
  /** Resends a write whose response was lost. Without it, such a write rejects. */
  unconfirmedWrites?: UnconfirmedWrites;
  onReachabilityChange?: (isReachable: boolean) => void;
  onClockSample?: (sample: ClockSample) => void;
  onUnauthorized?: () => void;
};

type UntypedRequest = {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  onProgress?: (sentFraction: number) => void;
};

export function getAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const idempotencyKeys = new IdempotencyKeys();
  const axios = createAxios({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    headers: options.token ? getAuthorizationHeader(options.token) : {},
    validateStatus: () => true,
  });

  async function sendWithTimeout(config: AxiosRequestConfig): Promise<AxiosResponse> {
    // axios's own timeout measures idle time on iOS, not the total time.
    const controller = new AbortController();
    const isUpload = config.data instanceof FormData;
    const startTimer = () =>
      setTimeout(() => controller.abort(), isUpload ? UPLOAD_IDLE_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    let timer = startTimer();

    function handleUploadProgress(event: AxiosProgressEvent) {
      clearTimeout(timer);
      timer = startTimer();
      config.onUploadProgress?.(event);
    }

    const sentAt = Date.now();
    try {
      const response = await axios.request({
        ...config,
        signal: controller.signal,
        onUploadProgress: isUpload ? handleUploadProgress : undefined,
      });
      options.onReachabilityChange?.(true);
      const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
      // An error page from a proxy lacks the header.
      if (serverTime) options.onClockSample?.({ serverTime, sentAt, receivedAt: Date.now() });
      return response;
    } catch {
      options.onReachabilityChange?.(false);
      throw new OfflineError();
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchBody(config: AxiosRequestConfig): Promise<unknown> {
    const { status, data } = await sendWithTimeout(config);
    if (status === 401) options.onUnauthorized?.();
    if (status >= 400) throw new ApiError(status, data);
    return data;
  }

  async function sendWrite(config: AxiosRequestConfig): Promise<unknown> {
    const { unconfirmedWrites } = options;
    // A write that the user starts while offline fails. Only the write queue defers such writes.
    const wasOnline = onlineManager.isOnline();
    try {
      return await fetchBody(config);
    } catch (error) {
      if (!unconfirmedWrites || !wasOnline || !isOutcomeUnknown(error)) throw error;
      return unconfirmedWrites.resendWrite(() => fetchBody(config));
    }
  }

  async function sendRequest(
    method: HttpMethod,
    pathTemplate: string,
    request: UntypedRequest = {},
  ): Promise<unknown> {
    const { path = {}, query, body, onProgress } = request;
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path[name] ?? ''),
    );
    if (method === 'get') return fetchBody({ method, url, params: query });

    const key = options.idempotencyKey ?? idempotencyKeys.acquireKey({ method, url, body });
    const headers = {
      'Idempotency-Key': key,
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    };
    try {
      const data = await sendWrite({
        method,
        url,
        params: query,
        data: body,
        headers,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      idempotencyKeys.releaseKey(key);
      return data;
    } catch (error) {
      // After a 5xx the write may have been committed, so a retry by the user keeps the key.
      if (error instanceof ApiError && error.status < 500) idempotencyKeys.releaseKey(key);
      throw error;
    }
  }

  function bindMethod(method: HttpMethod) {
    return (pathTemplate: string, request?: UntypedRequest) =>
      sendRequest(method, pathTemplate, request);
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
