import { z } from 'zod';

import { MIN_AGE_YEARS, TEXT_LENGTHS } from '@/server/src/shared/limits';
import { PROFILE_ROLES } from '@/server/src/shared/profile-fields';
import { createSingleLineSchema } from '@/utils/text/form-schemas';

export const walkInFormSchema = z.object({
  firstName: createSingleLineSchema(TEXT_LENGTHS.firstName, 'Enter their first name.'),
  role: z.enum(PROFILE_ROLES),
  isAdult: z.boolean().refine(Boolean, `Confirm that they’re ${MIN_AGE_YEARS} or older.`),
});
