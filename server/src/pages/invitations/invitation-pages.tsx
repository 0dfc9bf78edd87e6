import { z } from 'zod';

import { getInvitationPath } from '../../features/events/event-links';
import { acceptsRsvps, getInvitation } from '../../features/invitations/invitation-view';
import { MINUTE_MS } from '../../shared/durations';
import { INVITATION_PATH_PREFIX, POSTER_PATH_PREFIX } from '../../shared/invitation-paths';
import type { PageRoute } from '../page-route';
import { InvitationPage } from './invitation-page';
import { PosterPage } from './poster-page';

export const invitationPages: PageRoute[] = [
  {
    method: 'get',
    path: `${INVITATION_PATH_PREFIX}{code}`,
    operation: {
      operationId: 'getInvitationPage',
      summary: 'Read the invitation page of a published event',
      params: z.object({ code: z.string() }),
    },
    handle({ context, params }) {
      const props = {
        invitation: getInvitation(context, params.code),
        storeUrls: context.storeUrls,
        // The page reads only the year from now, and the exact time would defeat cacheKey.
        now: Math.floor(context.clock.now() / MINUTE_MS) * MINUTE_MS,
      };
      return {
        page: <InvitationPage supportEmail={context.supportEmail} {...props} />,
        cacheKey: JSON.stringify(props),
      };
    },
  },
  {
    method: 'get',
    path: `${POSTER_PATH_PREFIX}{code}`,
    handle({ context, params }) {
      const invitation = getInvitation(context, params.code);
      if (!acceptsRsvps(invitation)) return { redirectTo: getInvitationPath(invitation) };
      return { page: <PosterPage invitation={invitation} now={context.clock.now()} /> };
    },
  },
];
