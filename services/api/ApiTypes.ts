import type { paths } from '@/types/api.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths in openapi.json that support Method. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Json<Value> = { content: { 'application/json': Value } };

export type ApiOperation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type PathOption<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : unknown;

type QueryOption<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;

type BodyOption<Operation> = Operation extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: object }
    ? { body: FormData; onProgress?: (sentFraction: number) => void }
    : Operation extends { requestBody?: never }
      ? unknown
      : Operation extends { requestBody?: Json<infer Body> }
        ? { body?: Body }
        : unknown;

export type ApiRequest<Operation> = PathOption<Operation> &
  QueryOption<Operation> &
  BodyOption<Operation>;

export type ApiResponse<Operation> = Operation extends { responses: { 200: Json<infer Body> } }
  ? Body
  : void;

/** The request argument is optional for an operation without path parameters or a body. */
type RequestArguments<Request> = object extends Request ? [request?: Request] : [request: Request];

export type ApiClient = {
  [Method in HttpMethod]: <Path extends ApiPath<Method>>(
    path: Path,
    ...request: RequestArguments<ApiRequest<ApiOperation<Method, Path>>>
  ) => Promise<ApiResponse<ApiOperation<Method, Path>>>;
};

export type Page<Item> = { items: Item[]; nextCursor: string | null };
