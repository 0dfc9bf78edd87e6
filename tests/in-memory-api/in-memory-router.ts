import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { SERVER_TIME_HEADER } from '@/server/src/shared/server-time';
import { ApiError } from '@/services/api/ApiErrors';
import type {
  ApiOperation,
  ApiPath,
  ApiRequest,
  ApiResponse,
  HttpMethod,
} from '@/services/api/ApiTypes';
import { getSuccessStatus, validateResponse } from '@/tests/in-memory-api/response-validation';

/** Throw an ApiError for an error response, or any other error for a lost connection. */
type Handler<Operation> = (
  request: ApiRequest<Operation>,
) => ApiResponse<Operation> | Promise<ApiResponse<Operation>>;

type Route = {
  method: HttpMethod;
  path: string;
  pattern: RegExp;
  handle: (request: never) => unknown;
};
type RecordedRequest = {
  method: string;
  url: string;
  query: unknown;
  body: unknown;
  idempotencyKey: unknown;
};

/** An axios adapter that answers from handlers typed by the generated API types. */
export class InMemoryRouter {
  isReachable = true;
  /** Allows responses that openapi.json does not describe. */
  isNewerServer = false;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  private readonly routes: Route[] = [];
  private readonly requests: RecordedRequest[] = [];

  /** Replaces any earlier handler of the route. */
  setHandler<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handle: Handler<ApiOperation<Method, Path>>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, path, pattern, handle });
  }

  listRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const serverTime = Date.now() + this.clockOffsetMs;
    const createResponse = (status: number, body: unknown) => ({
      config,
      status,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: String(serverTime) },
      data: JSON.stringify(body),
    });
    const abortPromise = new Promise((_, reject) =>
      config.signal?.addEventListener?.('abort', reject),
    );
    try {
      const { status, body } = await Promise.race([this.handleRequest(config), abortPromise]);
      return createResponse(status, body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fieldErrors } = error;
      return createResponse(status, { code, message, fieldErrors });
    }
  };

  private async handleRequest(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) throw new Error('InMemoryRouter.isReachable is false');
    const { method = 'get', url = '', params: query, data, headers } = config;
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    this.requests.push({ method, url, query, body, idempotencyKey: headers['Idempotency-Key'] });

    const route = this.routes.find(
      (candidate) => candidate.method === method && candidate.pattern.test(url),
    );
    if (!route)
      throw new ApiError(404, {
        code: 'ROUTE_NOT_FOUND',
        message: `No handler for ${method} ${url}`,
      });
    const result = await route.handle({
      path: route.pattern.exec(url)?.groups,
      query,
      body,
    } as never);
    const status = getSuccessStatus(method, route.path);
    if (!this.isNewerServer) validateResponse(method, route.path, status, result);
    return { status, body: status === 204 ? undefined : result };
  }
}
