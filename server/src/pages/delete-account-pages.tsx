import { z } from 'zod';

import { sendSignInCode } from '../features/auth/sign-in-codes';
import { parseInput } from '../routes/create-router';
import { codeSchema, emailSchema } from '../routes/schemas/auth';
import {
  deleteAccountByEmail,
  exchangeCodeForDeletionToken,
  readDeletionToken,
} from '../user-data/web-deletion';
import {
  CodeStep,
  ConfirmationStep,
  DELETION_PATHS,
  DoneStep,
  EmailStep,
  ExpiredStep,
} from './delete-account-views';
import type { PageRoute } from './page-route';
import { appendQuery } from './urls';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = emailFormSchema.extend({ code: codeSchema, idempotencyKey: z.string() });

export const deleteAccountPages: PageRoute[] = [
  {
    method: 'get',
    path: DELETION_PATHS.email,
    handle: ({ context }) => ({ page: <EmailStep supportEmail={context.supportEmail} /> }),
  },
  {
    method: 'post',
    path: DELETION_PATHS.email,
    rateLimit: 'codeRequest',
    async handle({ context, clientAddress, form }) {
      const { email } = parseInput(emailFormSchema, form);
      await sendSignInCode(context, { email, clientAddress }, 'accountDeletion');
      return { redirectTo: appendQuery(DELETION_PATHS.code, { email }) };
    },
    renderError: ({ context, form }, error) => (
      <EmailStep typedEmail={form.email} error={error} supportEmail={context.supportEmail} />
    ),
  },
  {
    method: 'get',
    path: DELETION_PATHS.code,
    handle({ query }) {
      const email = emailSchema.safeParse(query.email).data;
      return email ? { page: <CodeStep email={email} /> } : { redirectTo: DELETION_PATHS.email };
    },
  },
  {
    method: 'post',
    path: DELETION_PATHS.code,
    rateLimit: 'codeVerification',
    handle({ context, clientAddress, form }) {
      const request = { ...parseInput(codeFormSchema, form), clientAddress };
      const token = exchangeCodeForDeletionToken(context, request);
      return { redirectTo: appendQuery(DELETION_PATHS.confirmation, { token }) };
    },
    renderError({ form }, error) {
      const email = emailSchema.safeParse(form.email).data;
      return email ? <CodeStep email={email} error={error} /> : undefined;
    },
  },
  {
    method: 'get',
    path: DELETION_PATHS.confirmation,
    handle({ context, query: { token } }) {
      const email = readDeletionToken(context, token);
      if (!email) return { page: <ExpiredStep />, status: 410 };
      return { page: <ConfirmationStep email={email} token={token} /> };
    },
  },
  {
    method: 'post',
    path: DELETION_PATHS.confirmation,
    handle({ context, form }) {
      const email = readDeletionToken(context, form.token);
      if (!email) return { page: <ExpiredStep />, status: 410 };
      context.transactions.run(() => deleteAccountByEmail(context, email));
      return { redirectTo: DELETION_PATHS.done };
    },
  },
  { method: 'get', path: DELETION_PATHS.done, handle: () => ({ page: <DoneStep /> }) },
];
