import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { profiles } from '../../database/schema/profiles';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';

const selectFirstName = definePreparedQuery((database) =>
  database
    .select({ firstName: profiles.firstName })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(and(eq(profiles.userId, sql.placeholder('userId')), IS_ACTIVE_USER)),
);

/** Returns undefined for a user who is unknown, deleted, banned or has no profile. */
export function findFirstName({ database }: AppContext, userId: string): string | undefined {
  return selectFirstName(database).get({ userId })?.firstName;
}
