import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { ApiError } from '../lib/api-error';
import { HOUR_MS, MINUTE_MS } from '../shared/durations';

type RateLimit = { limit: number; windowMs: number };

/** Limits count per user on signed-in routes, and per IP address on public routes. */
export const DEFAULT_RATE_LIMITS = {
  request: { limit: 600, windowMs: MINUTE_MS },
  // The two sign-in limits allow for 60 attendees behind one venue's IP address.
  codeRequest: { limit: 200, windowMs: HOUR_MS },
  codeVerification: { limit: 600, windowMs: HOUR_MS },
  photoDownload: { limit: 3000, windowMs: MINUTE_MS },
  photoUpload: { limit: 30, windowMs: HOUR_MS },
  follow: { limit: 200, windowMs: HOUR_MS },
  block: { limit: 100, windowMs: HOUR_MS },
  // Counts the profiles in responses of GET /profiles, not requests.
  listedProfile: { limit: 1500, windowMs: MINUTE_MS },
  report: { limit: 20, windowMs: HOUR_MS },
  message: { limit: 60, windowMs: MINUTE_MS },
  viewing: { limit: 30, windowMs: HOUR_MS },
  // An edit of the time or venue mails every attendee.
  eventUpdate: { limit: 60, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

/** Returns the client's IPv4 address, or its IPv6 subnet. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function createRateLimiter({ limit, windowMs }: RateLimit): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      response.locals.session?.userId ?? getClientAddress(request),
    handler: (_request, _response, next) =>
      next(
        new ApiError(429, 'RATE_LIMITED', 'That’s a lot of tries. Wait a little and try again.'),
      ),
  });
}

export type RateLimiters = Record<RateLimitName, RequestHandler>;

/** All routes and pages that name one limit share its count. */
export function createRateLimiters(rateLimits: RateLimits): RateLimiters {
  const entries = Object.entries(rateLimits).map(([name, limit]) => [
    name,
    createRateLimiter(limit),
  ]);
  return Object.fromEntries(entries) as RateLimiters;
}
