import { type ErrorRequestHandler, type Request, type RequestHandler, Router } from 'express';

import { retryWhileLocked } from '../database/write-lock';
import type { AppContext } from '../features/app-context';
import { parseFormBody } from '../middleware/body-parsers';
import { createErrorHandler } from '../middleware/errors';
import { getClientAddress, type RateLimiters } from '../middleware/rate-limit';
import { toExpressPath } from '../routes/create-router';
import { createAssetRouter } from './assets';
import { ErrorPage } from './error-page';
import type { PageInput, PageRoute, TextValues } from './page-route';
import { sendPage } from './send-page';

function pickTextValues(values: unknown): TextValues {
  return Object.fromEntries(
    Object.entries(values ?? {}).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

function createPageInput(context: AppContext, request: Request): PageInput {
  return {
    context,
    clientAddress: getClientAddress(request),
    params: pickTextValues(request.params),
    query: pickTextValues(request.query),
    form: pickTextValues(request.body),
  };
}

function createPageHandler(context: AppContext, route: PageRoute): RequestHandler {
  return async (request, response) => {
    const input = createPageInput(context, request);
    sendPage(response, await retryWhileLocked(context.database, () => route.handle(input)));
  };
}

function createPageErrorHandler(context: AppContext, route?: PageRoute): ErrorRequestHandler {
  return createErrorHandler((error, request, response) => {
    const formPage = route?.renderError?.(createPageInput(context, request), error);
    const page = formPage ?? <ErrorPage error={error} supportEmail={context.supportEmail} />;
    sendPage(response, { page, status: error.status });
  });
}

export function createPageRouter(
  routes: PageRoute[],
  context: AppContext,
  rateLimiters: RateLimiters,
): Router {
  const router = Router().use('/assets', createAssetRouter());

  for (const route of routes) {
    const middleware = [rateLimiters.request];
    // The form is read first, so that a response to the route's own limit keeps what was typed.
    if (route.method === 'post') middleware.push(parseFormBody);
    if (route.rateLimit) middleware.push(rateLimiters[route.rateLimit]);
    router[route.method](
      toExpressPath(route.path),
      ...middleware,
      createPageHandler(context, route),
      createPageErrorHandler(context, route),
    );
  }
  return router;
}

/** Gives a browser an error page on any other path, such as an unknown one. */
export function createBrowserErrorHandler(context: AppContext): ErrorRequestHandler {
  const handlePageError = createPageErrorHandler(context);
  return (error: unknown, request, response, next) =>
    request.accepts(['json', 'html']) === 'html'
      ? handlePageError(error, request, response, next)
      : next(error);
}
