import { IncomingMessage, type ServerOptions, ServerResponse } from 'node:http';

import type { Express } from 'express';

/**
 * Returns the createServer options that construct messages with the app's own prototypes. Express
 * otherwise replaces the prototype of each message, which makes V8 allocate new hidden classes for
 * every request. docs/performance.md gives the cost in memory and CPU time.
 */
export function createMessageClasses(expressApp: Express): ServerOptions {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  expressApp.request = Object.setPrototypeOf(
    AppRequest.prototype,
    expressApp.request,
  ) as Express['request'];
  expressApp.response = Object.setPrototypeOf(
    AppResponse.prototype,
    expressApp.response,
  ) as Express['response'];
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse };
}
