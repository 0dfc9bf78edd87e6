import {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
} from 'axios';

import { SECOND_MS } from '@/server/src/shared/durations';
import { ApiError, OfflineError } from '@/services/api/ApiErrors';
import type { ApiClient, HttpMethod } from '@/services/api/ApiTypes';
import { IdempotencyKeys } from '@/services/api/IdempotencyKeys';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

type ApiClientOptions = {
  apiUrl: string;
  token?: string;
  httpAdapter?: AxiosAdapter;
  onReachabilityChange?: (isReachable: boolean) => void;
  /** Receives the Date header of each response, in epoch milliseconds. */
  onServerTime?: (serverTime: number) => void;
  onUnauthorized?: () => void;
};

type UntypedRequest = { path?: Record<string, string>; query?: object; body?: unknown };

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
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.request({ ...config, signal: controller.signal });
      options.onReachabilityChange?.(true);
      const serverTime = Date.parse(String(response.headers.date));
      if (!Number.isNaN(serverTime)) options.onServerTime?.(serverTime);
      return response;
    } catch {
      options.onReachabilityChange?.(false);
      throw new OfflineError();
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(
    method: HttpMethod,
    pathTemplate: string,
    request: UntypedRequest = {},
  ): Promise<unknown> {
    const { path = {}, query, body } = request;
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path[name] ?? ''),
    );
    const key = method === 'get' ? undefined : idempotencyKeys.acquireKey({ method, url, body });
    const headers = {
      ...(key && { 'Idempotency-Key': key }),
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    };

    const { status, data } = await sendWithTimeout({
      method,
      url,
      params: query,
      data: body,
      headers,
    });
    // A proxy can respond 5xx after the write was committed, so that outcome is still unknown.
    if (key && status < 500) idempotencyKeys.releaseKey(key);
    if (status === 401) options.onUnauthorized?.();
    if (status >= 400) throw new ApiError(status, data);
    return data;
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
