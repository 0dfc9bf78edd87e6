import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp, type StdSerializedResults } from 'pino-http';

/** Omits headers, which hold the session token, and query strings, which hold coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: StdSerializedResults['req']) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: StdSerializedResults['res']) => ({ statusCode }),
    },
  });
}
