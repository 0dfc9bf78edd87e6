import { z } from 'zod';

import { emailSchema } from '../../routes/schemas/auth';
import { createSingleLineSchema } from '../../routes/schemas/common';
import { roleSchema } from '../../routes/schemas/profiles';
import { MIN_AGE_YEARS, TEXT_LENGTHS } from '../../shared/limits';

/** The server stores no answer before the code is verified, so each step carries them all. */
export const rsvpAnswersSchema = z.object({
  firstName: createSingleLineSchema(TEXT_LENGTHS.firstName),
  role: roleSchema,
  email: emailSchema,
  isAdult: z.literal('on', `You need to be ${MIN_AGE_YEARS} or older to come.`),
  acceptsTerms: z.literal('on', 'Agree to the terms to continue.'),
  detailsHash: z.string().default(''),
});

export type RsvpAnswers = z.output<typeof rsvpAnswersSchema>;
