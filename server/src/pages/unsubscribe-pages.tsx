import {
  isUserSubscribed,
  UNSUBSCRIBE_PATH,
  unsubscribeToken,
  unsubscribeUser,
} from '../features/notifications/optional-mail';
import { ApiError } from '../lib/api-error';
import { Button } from './components/button';
import { IconList, type IconListItem } from './components/icon-list';
import { Heading, Layout } from './components/layout';
import type { PageInput, PageRoute } from './page-route';

const OPTIONAL_MAIL_ITEM: IconListItem = {
  icon: 'mail-unread',
  title: 'These stop',
  detail: 'Reminders, recaps, new followers, unread messages and new events.',
};
const REQUIRED_MAIL_ITEM: IconListItem = {
  icon: 'calendar',
  title: 'These still arrive',
  detail: 'Sign-in codes, and updates about your RSVPs, your viewings and your account.',
};
const RESUBSCRIBE_ITEM: IconListItem = {
  icon: 'phone-portrait',
  title: 'Changed your mind?',
  detail: 'Open Me in the app and turn on “Email me”.',
};

function UnsubscribePage() {
  return (
    <Layout title="Unsubscribe">
      <Heading icon="mail" title="Fewer emails?">
        This turns off “Email me”.
      </Heading>
      <IconList items={[OPTIONAL_MAIL_ITEM, REQUIRED_MAIL_ITEM]} tone="event" />
      <form method="post">
        <Button label="Unsubscribe" />
      </form>
    </Layout>
  );
}

function UnsubscribedPage() {
  return (
    <Layout title="Unsubscribed">
      <Heading icon="checkmark-circle" title="Unsubscribed">
        “Email me” is off.
      </Heading>
      <IconList items={[REQUIRED_MAIL_ITEM, RESUBSCRIBE_ITEM]} tone="success" />
    </Layout>
  );
}

function readUserId({ context, query }: PageInput): string {
  const claims = unsubscribeToken.readToken(context, query.token);
  if (claims) return claims.userId;
  throw new ApiError(
    400,
    'INVALID_LINK',
    'This unsubscribe link isn’t valid. Use the one in your latest email, or turn off “Email me” in the app.',
  );
}

export const unsubscribePages: PageRoute[] = [
  {
    method: 'get',
    path: UNSUBSCRIBE_PATH,
    handle(input) {
      const isSubscribed = isUserSubscribed(input.context, readUserId(input));
      return { page: isSubscribed ? <UnsubscribePage /> : <UnsubscribedPage /> };
    },
  },
  {
    method: 'post',
    path: UNSUBSCRIBE_PATH,
    handle(input) {
      const { context } = input;
      const userId = readUserId(input);
      context.transactions.run(() => unsubscribeUser(context, userId));
      // RFC 8058 forbids a redirect in response to the one-click POST.
      return { page: <UnsubscribedPage /> };
    },
  },
];
