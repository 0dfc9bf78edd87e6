import type { ApiError } from '../lib/api-error';
import { toUnicodeEmail } from '../lib/email-address';
import { Button } from './components/button';
import { CodeForm } from './components/code-form';
import { EmailField, FormError, HiddenFields } from './components/form-fields';
import { IconList, type IconListItem } from './components/icon-list';
import { Heading, Layout } from './components/layout';
import { MessagePage } from './components/message-page';
import { SupportFootnote } from './components/support-link';

export const DELETION_PATHS = {
  email: '/delete-account',
  code: '/delete-account/code',
  confirmation: '/delete-account/confirm',
  done: '/delete-account/done',
};

const EFFECTS: IconListItem[] = [
  {
    icon: 'eye-off',
    title: 'Your profile disappears',
    detail: 'Right away, and you’re signed out on every phone.',
  },
  {
    icon: 'calendar',
    title: 'You give up your seats',
    detail: 'Any events you host are cancelled, and we tell their guests.',
  },
  {
    icon: 'trash',
    title: 'Your data is erased',
    detail: 'Photos, follows, messages and notes too. They leave our backups within 30 days.',
  },
];

type EmailStepProps = { typedEmail?: string; error?: ApiError; supportEmail: string };

export function EmailStep({ typedEmail, error, supportEmail }: EmailStepProps) {
  return (
    <Layout title="Delete your account" isIndexable>
      <Heading icon="trash" title="Delete your account">
        You don’t need the app for this.
      </Heading>
      <form method="post" action={DELETION_PATHS.email}>
        <div class="card">
          <p>
            Enter the email you use for Housewarm, and we’ll send a code to check that it’s you.
            Nothing is deleted until you confirm.
          </p>
          <EmailField value={typedEmail} error={error} />
        </div>
        <FormError error={error} />
        <Button label="Send my code" icon="mail" />
      </form>
      <SupportFootnote supportEmail={supportEmail} />
    </Layout>
  );
}

export function CodeStep({ email, error }: { email: string; error?: ApiError }) {
  return (
    <Layout title="Check your email">
      <Heading icon="mail-unread" title="Check your email">
        We sent a code to <strong>{toUnicodeEmail(email)}</strong>
      </Heading>
      <CodeForm
        verifyPath={DELETION_PATHS.code}
        resendPath={DELETION_PATHS.email}
        values={{ email }}
        error={error}
      />
      <a class="text-link" href={DELETION_PATHS.email}>
        Use a different email
      </a>
    </Layout>
  );
}

export function ConfirmationStep({ email, token }: { email: string; token?: string }) {
  return (
    <Layout title="Delete your account?">
      <Heading icon="trash" title="Delete your account?">
        This removes <strong>{toUnicodeEmail(email)}</strong> for good.
      </Heading>
      <IconList items={EFFECTS} tone="danger" />
      <form method="post" action={DELETION_PATHS.confirmation}>
        <HiddenFields values={{ token }} />
        <Button label="Delete my account" icon="trash" variant="danger" />
      </form>
      <p class="footnote">It can’t be undone. To keep your account, just close this page.</p>
    </Layout>
  );
}

export function ExpiredStep() {
  return (
    <MessagePage
      title="This page has expired"
      message="For your safety it only works for a few minutes. Get a new code to delete your account."
    >
      <Button label="Start again" href={DELETION_PATHS.email} />
    </MessagePage>
  );
}

export function DoneStep() {
  return (
    <MessagePage
      title="That’s done"
      message="If that email had a Housewarm account, it’s now deleted, and it leaves our backups within 30 days."
    >
      <p class="footnote">
        Signed up with another email too? <a href={DELETION_PATHS.email}>Delete that account</a>.
      </p>
    </MessagePage>
  );
}
