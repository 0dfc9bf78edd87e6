import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

import { toAsciiEmail } from '../../lib/email-address';
import { applyEmailRules, INVALID_EMAIL_MESSAGE } from '../../shared/email';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../../shared/limits';
import { INVALID_CODE_MESSAGE, normalizeSignInCode } from '../../shared/sign-in';

export const emailSchema = applyEmailRules(z.string(INVALID_EMAIL_MESSAGE), isEmail)
  .transform(toAsciiEmail)
  .pipe(z.string(INVALID_EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH));

export const codeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const sessionSchema = z
  .object({ token: z.string(), userId: z.string(), hasProfile: z.boolean() })
  .meta({ id: 'Session' });
