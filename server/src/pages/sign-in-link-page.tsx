import { z } from 'zod';

import {
  formatSignInLink,
  isUsableSignInLink,
  type SignInLink,
} from '../features/auth/sign-in-links';
import { toUnicodeEmail } from '../lib/email-address';
import { emailSchema } from '../routes/schemas/auth';
import { SIGN_IN_LINK_PATH } from '../shared/sign-in';
import { Button } from './components/button';
import { IconList, type IconListItem } from './components/icon-list';
import { Heading, Layout } from './components/layout';
import { MessagePage } from './components/message-page';
import type { PageRoute } from './page-route';
import { createAppUrl } from './urls';

const linkSchema = z.object({ email: emailSchema, token: z.string() });

const HINTS: IconListItem[] = [
  {
    icon: 'phone-portrait',
    title: 'Use the phone with the app',
    detail: 'On a computer? Open the same email on your phone.',
  },
  {
    icon: 'shield-checkmark',
    title: 'Keep this link to yourself',
    detail: 'It works once, and signs in whoever uses it.',
  },
];

function SignInLinkPage({ link }: { link: SignInLink }) {
  return (
    <Layout title="Sign in">
      <Heading icon="key" title="Come on in">
        Sign in as <strong>{toUnicodeEmail(link.email)}</strong>
      </Heading>
      <IconList items={HINTS} tone="event" />
      <Button label="Open in the app" href={createAppUrl(formatSignInLink(link))} />
    </Layout>
  );
}

function ExpiredLinkPage() {
  return (
    <MessagePage
      title="This link no longer works"
      message="It has expired or was already used. Enter your email in the app to start again."
    >
      <Button label="Open the app" href={createAppUrl('sign-in/email')} />
    </MessagePage>
  );
}

export const signInLinkPage: PageRoute = {
  method: 'get',
  path: `/${SIGN_IN_LINK_PATH}`,
  handle({ context, query }) {
    const link = linkSchema.safeParse(query).data;
    return link && isUsableSignInLink(context, link)
      ? { page: <SignInLinkPage link={link} /> }
      : { page: <ExpiredLinkPage />, status: 410 };
  },
};
