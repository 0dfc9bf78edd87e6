import type { RequestHandler } from 'express';

import type { AppContext } from '../features/app-context';
import { findSession, renewSession, type Session } from '../features/auth/sessions';
import { ApiError } from '../lib/api-error';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: Session;
  }
}

export function createSessionGuard(context: AppContext): RequestHandler {
  return (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? findSession(context, token) : undefined;
    if (!session) throw new ApiError(401, 'UNAUTHORIZED', 'Sign in to continue.');
    renewSession(context, session);
    response.locals.session = session;
    next();
  };
}

export const requireHostRole: RequestHandler = (_request, response, next) => {
  if (!response.locals.session?.isHost) {
    throw new ApiError(403, 'HOST_ROLE_REQUIRED', 'Only hosts can do that.');
  }
  next();
};
