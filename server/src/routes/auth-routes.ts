import { z } from 'zod';

import { revokeSession } from '../features/auth/sessions';
import { signInWithCode, signInWithLink } from '../features/auth/sign-in';
import { sendSignInCode } from '../features/auth/sign-in-codes';
import { sendSignInLink } from '../features/auth/sign-in-links';
import { defineRoute } from './define-route';
import { codeSchema, emailSchema, sessionSchema } from './schemas/auth';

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
      sendSignInCode(context, { ...body, clientAddress }, 'signIn'),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    rateLimit: 'codeVerification',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: sessionSchema,
    handle: ({ context, body, clientAddress, idempotencyKey }) =>
      signInWithCode(context, { ...body, clientAddress, idempotencyKey }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/link',
    operationId: 'requestSignInLink',
    summary: 'Email a sign-in link, which works while codes are refused',
    access: 'public',
    rateLimit: 'codeRequest',
    body: z.object({ email: emailSchema }),
    handle: ({ context, body }) => sendSignInLink(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/link/verify',
    operationId: 'verifySignInLink',
    summary: 'Exchange the token of a sign-in link for a session token',
    access: 'public',
    rateLimit: 'codeVerification',
    body: z.object({ email: emailSchema, token: z.string() }),
    response: sessionSchema,
    handle: ({ context, body, idempotencyKey }) =>
      signInWithLink(context, { ...body, idempotencyKey }),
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
