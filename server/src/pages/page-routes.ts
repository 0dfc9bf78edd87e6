import { z } from 'zod';

import type { Operation } from '../routes/openapi-document';
import { conversationLinkPage } from './conversation-link-page';
import { deleteAccountPages } from './delete-account-pages';
import { invitationPages } from './invitations/invitation-pages';
import { ownRsvpPages } from './invitations/own-rsvp-pages';
import { webRsvpPages } from './invitations/web-rsvp-pages';
import { legalPages } from './legal-pages';
import { openAppPage } from './open-app-page';
import type { PageRoute } from './page-route';
import { signInLinkPage } from './sign-in-link-page';
import { unsubscribePages } from './unsubscribe-pages';

export const PAGE_ROUTES: PageRoute[] = [
  ...invitationPages,
  ...webRsvpPages,
  ...ownRsvpPages,
  openAppPage,
  ...legalPages,
  ...unsubscribePages,
  ...deleteAccountPages,
  signInLinkPage,
  conversationLinkPage,
];

export const PAGE_OPERATIONS: Operation[] = PAGE_ROUTES.flatMap(({ method, path, operation }) =>
  operation
    ? {
        method,
        path,
        ...operation,
        access: 'public',
        response: z.string(),
        responseType: 'text/html',
      }
    : [],
);
