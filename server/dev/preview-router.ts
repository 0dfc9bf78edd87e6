import cors from 'cors';
import { type Request, type RequestHandler, Router } from 'express';

import { normalizeEmail } from '../src/shared/email';
import { SERVER_TIME_HEADER } from '../src/shared/server-time';
import type { ReceivedMail } from './dev-smtp-server';
import { createMailViewerRouter, MAIL_VIEWER_PATH } from './mail-viewer';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const PREFLIGHT_CACHE_SECONDS = 600;

function hasOriginHostname(request: Request, hostnames: string[]): boolean {
  const origin = request.get('Origin') ?? '';
  return URL.canParse(origin) && hostnames.includes(new URL(origin).hostname);
}

/** The hostname condition refuses a page that has rebound its own domain to a loopback address. */
function isLocalRequest(request: Request): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') &&
    LOOPBACK_HOSTNAMES.includes(request.hostname) &&
    (request.get('Origin') === undefined || hasOriginHostname(request, LOOPBACK_HOSTNAMES))
  );
}

const requireLocalRequest: RequestHandler = (request, response, next) => {
  if (isLocalRequest(request)) return next();
  const message = 'Test logins work on localhost only. Use the code in the terminal.';
  response.status(403).json({ code: 'LOCALHOST_ONLY', message });
};

/** Serves what only a developer's browser needs: CORS headers, test login codes and received mail. */
export function createPreviewRouter(receivedMails: ReceivedMail[]): Router {
  const router = Router();

  // helmet's Cross-Origin-Resource-Policy applies to no-cors requests only. The preview fetches
  // photos with an Authorization header, which makes them CORS requests.
  router.use(
    cors<Request>((request, callback) =>
      callback(null, {
        origin: hasOriginHostname(request, [...LOOPBACK_HOSTNAMES, request.hostname]),
        exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
    ),
  );

  router.use('/dev', requireLocalRequest);
  router.use(MAIL_VIEWER_PATH, createMailViewerRouter(receivedMails));
  router.get('/dev/sign-in-codes/:email', (request, response) => {
    const email = normalizeEmail(request.params.email);
    const code = receivedMails.findLast((mail) => mail.to === email && mail.signInCode)?.signInCode;
    response.set('Cache-Control', 'no-store');
    if (code) response.json({ code });
    else response.status(404).json({ code: 'CODE_NOT_FOUND', message: 'Send a code first.' });
  });
  return router;
}
