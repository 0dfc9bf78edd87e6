import { z } from 'zod';

import { users } from '../database/schema/accounts';
import { ApiError } from '../lib/api-error';
import { defineRoute } from './define-route';

export const siteRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can read its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle({ context }) {
      try {
        context.database.select({ id: users.id }).from(users).get();
      } catch {
        throw new ApiError(503, 'DATABASE_UNAVAILABLE', 'Housewarm is unavailable right now.');
      }
      return { status: 'ok' as const };
    },
  }),
];
