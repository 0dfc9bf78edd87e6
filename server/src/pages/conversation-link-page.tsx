import { z } from 'zod';

import { CONVERSATION_LINK_PATH } from '../features/messages/conversation-link';
import { Button } from './components/button';
import { MessagePage } from './components/message-page';
import type { PageRoute } from './page-route';
import { createAppUrl } from './urls';

const linkSchema = z.object({ userId: z.guid() });

/** Reads no data, so it reveals nothing about userId. */
export const conversationLinkPage: PageRoute = {
  method: 'get',
  path: CONVERSATION_LINK_PATH,
  handle({ query }) {
    const userId = linkSchema.safeParse(query).data?.userId;
    const appUrl = createAppUrl(userId ? `conversations/${userId}` : 'connections');
    return {
      page: (
        <MessagePage
          title="Your messages are in the app"
          message="Open this link on the phone where you use Housewarm. If you don’t see your messages there, update the app."
        >
          <Button label="Open in the app" href={appUrl} />
        </MessagePage>
      ),
    };
  },
};
