import { z } from 'zod';

import { revokeSession } from '../features/auth/sessions';
import { signInWithCode } from '../features/auth/sign-in';
import { sendSignInCode } from '../features/auth/sign-in-codes';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../shared/limits';
import { normalizeEmail, normalizeSignInCode } from '../shared/text';
import { defineRoute } from './define-route';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from your email.`;

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email(EMAIL_MESSAGE));

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'Email a sign-in code',
    access: 'public',
    rateLimit: 'codeRequest',
    body: z.object({ email: emailSchema }),
    handle: ({ context, body, clientAddress }) =>
      sendSignInCode(context, { ...body, clientAddress }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    rateLimit: 'codeVerification',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: z
      .object({ token: z.string(), userId: z.string(), hasProfile: z.boolean() })
      .meta({ id: 'Session' }),
    handle: ({ context, body, clientAddress }) =>
      signInWithCode(context, { ...body, clientAddress }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out',
    access: 'user',
    handle: ({ context, session }) => revokeSession(context, session),
  }),
];
