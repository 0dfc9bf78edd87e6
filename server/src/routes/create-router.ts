import { type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod';

import { retryWhileLocked } from '../database/write-lock';
import type { AppContext } from '../features/app-context';
import type { Session } from '../features/auth/sessions';
import { loadViewer } from '../features/profiles/viewer';
import { createValidationError } from '../lib/api-error';
import { parseJsonBody } from '../middleware/body-parsers';
import { createIdempotentWriter, IDEMPOTENCY_HEADER } from '../middleware/idempotency';
import { getClientAddress, type RateLimiters } from '../middleware/rate-limit';
import { createSessionGuard, requireHostRole } from '../middleware/session';
import { createUploadLimiter } from '../middleware/upload-limit';
import type { FieldErrors } from '../shared/field-errors';
import type { Route, SignedInInput } from './define-route';

/** Throws a 422 ApiError with the first message of each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  if (!schema) return {} as Output;
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw createValidationError(fieldErrors);
}

function createSignedInInput(
  context: AppContext,
  session: Session,
  request: Request,
): SignedInInput {
  return {
    session,
    getViewer: () => loadViewer(context, session.userId),
    ...createIdempotentWriter(context, session.userId, request),
  };
}

function createRouteHandler(route: Route, context: AppContext): RequestHandler {
  const responseSchema = route.response && z.compile(route.response);
  return async (request, response) => {
    const { session } = response.locals;
    const input = {
      context,
      clientAddress: getClientAddress(request),
      idempotencyKey: request.get(IDEMPOTENCY_HEADER),
      params: parseInput(route.params, request.params),
      query: parseInput(route.query, request.query),
      body: parseInput(route.body, request.body),
      ...(session && createSignedInInput(context, session, request)),
    };
    // A handler is safe to repeat, since a client also repeats it after a 503.
    const result = await retryWhileLocked(context.database, () => route.handle(input));

    response.set('Cache-Control', 'no-store');
    if (!responseSchema) response.status(204).end();
    else if (route.responseType) response.type(route.responseType).send(result);
    else response.json(responseSchema.parse(result));
  };
}

export function toExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

export function createRouter(
  routes: Route[],
  context: AppContext,
  rateLimiters: RateLimiters,
): Router {
  const router = Router();
  const requireSession = createSessionGuard(context);
  const limitUploads = createUploadLimiter();

  for (const route of routes) {
    const middleware: RequestHandler[] = [];
    if (route.access !== 'public') middleware.push(requireSession);
    // A list loads up to two photos a row, which must not use up the limit on other requests.
    middleware.push(
      rateLimiters[route.responseType === 'image/jpeg' ? 'photoDownload' : 'request'],
    );
    if (route.rateLimit) middleware.push(rateLimiters[route.rateLimit]);
    if (route.access === 'host') middleware.push(requireHostRole);
    if (route.body && !route.bodyType) middleware.push(parseJsonBody);
    const handleRoute = createRouteHandler(route, context);
    middleware.push(route.bodyType ? limitUploads(handleRoute) : handleRoute);

    router[route.method](toExpressPath(route.path), ...middleware);
  }
  return router;
}
