import { eq } from 'drizzle-orm';

import { users } from '../../src/database/schema/accounts';
import { findOrCreateUser } from '../../src/features/accounts/users';
import type { AppContext } from '../../src/features/app-context';
import { saveProfile } from '../../src/features/profiles/own-profile';
import { updatePrivacy } from '../../src/features/profiles/privacy-settings';
import { findProfileRecord } from '../../src/features/profiles/profile-records';
import { calculateHmac } from '../../src/lib/hashing';
import {
  createNamedProfile,
  NAMED_PROFILES,
  PROFILE_NAMES,
  type ProfileName,
} from './named-profiles';
import { generateSampleProfile, type SampleProfile } from './profile-generator';
import { createSampleId } from './sample-ids';
import { FIRST_NAMES } from './sample-texts';
import { SeededRandom } from './seeded-random';

const PROFILE_SEED = 11216;
const GENERATED_EMAILS = FIRST_NAMES.map((_firstName, index) => `sample-${index}@example.com`);

/** Returns the user id. */
export function insertSampleUser(
  context: AppContext,
  { email, profile, privacy }: SampleProfile & { email: string },
): string {
  const emailHmac = calculateHmac(context.hmacSecret, email);
  context.database
    .insert(users)
    .values({ id: createSampleId(email), email, emailHmac, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .run();
  // The id differs from the sample id when the address has signed up again after a deletion.
  const userId = findOrCreateUser(context, email).id;
  saveProfile(context, userId, profile);
  updatePrivacy(context, userId, privacy);
  return userId;
}

export function grantHostRole({ database }: AppContext, userId: string): void {
  database.update(users).set({ isHost: true }).where(eq(users.id, userId)).run();
}

/** Returns undefined when the account is deleted, is banned or has no profile. */
function findActiveUserId(context: AppContext, email: string): string | undefined {
  const user = context.database.select().from(users).where(eq(users.email, email)).get();
  return user && findProfileRecord(context, user.id)?.userId;
}

export function findNamedUserId(context: AppContext, name: ProfileName): string | undefined {
  return findActiveUserId(context, NAMED_PROFILES[name].email);
}

export function getNamedUserId(context: AppContext, name: ProfileName): string {
  const userId = findNamedUserId(context, name);
  if (!userId) throw new Error(`sample user ${name} has no active profile`);
  return userId;
}

export function listGeneratedUserIds(context: AppContext): string[] {
  return GENERATED_EMAILS.flatMap((email) => findActiveUserId(context, email) ?? []);
}

export function insertMissingNamedUsers(context: AppContext): void {
  for (const name of PROFILE_NAMES) {
    if (findNamedUserId(context, name)) continue;
    const userId = insertSampleUser(context, createNamedProfile(name, context.clock.now()));
    if (name === 'host') grantHostRole(context, userId);
  }
}

/** Returns the user ids. */
export function insertGeneratedUsers(context: AppContext): string[] {
  const random = new SeededRandom(PROFILE_SEED);
  const now = context.clock.now();
  return GENERATED_EMAILS.map((email, index) =>
    insertSampleUser(context, { email, ...generateSampleProfile(random, { index, now }) }),
  );
}
