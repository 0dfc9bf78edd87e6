import type { RequestHandler } from 'express';

import type { Clock } from '../lib/clock';
import { SERVER_TIME_HEADER } from '../shared/server-time';

export function createServerTimeMiddleware(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, clock.now());
    next();
  };
}
