import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import type { AppContext } from '../app-context';

function mergeUnsubscribes({ database }: AppContext, laterDatabase: Database): number {
  let unsubscribeCount = 0;
  for (const { id } of laterDatabase
    .select()
    .from(users)
    .where(eq(users.notifyByEmail, false))
    .all()) {
    unsubscribeCount += database
      .update(users)
      .set({ notifyByEmail: false })
      .where(and(eq(users.id, id), eq(users.notifyByEmail, true)))
      .run().changes;
  }
  return unsubscribeCount;
}

export const restoreRules = { unsubscribeCount: mergeUnsubscribes };
