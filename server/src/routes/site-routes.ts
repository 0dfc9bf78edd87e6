import { z } from 'zod';

import { users } from '../database/schema/accounts';
import { renderLegalPage } from '../features/legal/legal-page';
import { PRIVACY_POLICY } from '../features/legal/privacy-policy';
import { TERMS_OF_USE } from '../features/legal/terms-of-use';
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
  defineRoute({
    method: 'get',
    path: '/privacy',
    operationId: 'getPrivacyPolicy',
    summary: 'Read the privacy policy',
    access: 'public',
    response: z.string(),
    responseType: 'text/html',
    handle: ({ context }) => renderLegalPage(PRIVACY_POLICY, context.supportEmail),
  }),
  defineRoute({
    method: 'get',
    path: '/terms',
    operationId: 'getTerms',
    summary: 'Read the terms of use',
    access: 'public',
    response: z.string(),
    responseType: 'text/html',
    handle: ({ context }) => renderLegalPage(TERMS_OF_USE, context.supportEmail),
  }),
];
