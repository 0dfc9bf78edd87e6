import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits headers, which hold the session token, and query strings, which hold coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: Request) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}
