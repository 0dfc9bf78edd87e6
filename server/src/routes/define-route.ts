import type { z } from 'zod';

import type { AppContext } from '../features/app-context';
import type { Session } from '../features/auth/sessions';
import type { Viewer } from '../features/profiles/viewer';
import type { IdempotentWriter } from '../middleware/idempotency';
import type { RateLimitName } from '../middleware/rate-limit';

type Access = 'public' | 'user' | 'host';

export type SignedInInput = IdempotentWriter & {
  session: Session;
  /** Loads the signed-in user's profile and relationships as they are at the time of the call. */
  getViewer(this: void): Viewer;
};

type RouteInput<RouteAccess extends Access, Params, Query, Body> = {
  context: AppContext;
  clientAddress: string;
  /** For a public route. A signed-in route has writeOnce and createOnce. */
  idempotencyKey: string | undefined;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
} & (RouteAccess extends 'public' ? unknown : SignedInInput);

export type Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as /events/{id}. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  /** A limit in addition to the one on all requests. */
  rateLimit?: RateLimitName;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Defaults to JSON. */
  bodyType?: 'multipart/form-data';
  /** Fields that this schema does not list are removed. Without it the route responds 204. */
  response?: Response;
  /** Defaults to JSON. */
  responseType?: 'text/html' | 'image/jpeg';
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ): NoInfer<z.input<Response> | Promise<z.input<Response>>>;
};

/** One definition gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Response extends z.ZodType = z.ZodVoid,
>(route: Route<RouteAccess, Params, Query, Body, Response>): Route {
  return route;
}
