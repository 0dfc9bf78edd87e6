import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import type { AppContext } from '../app-context';

const TOGGLE_COLUMNS = [
  'notifyByEmail',
  'notifyNewEvent',
  'notifyEventReminder',
  'notifyNewFollower',
  'notifyNewMessage',
] as const;

function mergeUnsubscribes({ database }: AppContext, laterDatabase: Database): number {
  let unsubscribeCount = 0;
  for (const column of TOGGLE_COLUMNS) {
    const isOff = eq(users[column], false);
    for (const { id } of laterDatabase.select({ id: users.id }).from(users).where(isOff).all()) {
      unsubscribeCount += database
        .update(users)
        .set({ [column]: false })
        .where(and(eq(users.id, id), eq(users[column], true)))
        .run().changes;
    }
  }
  return unsubscribeCount;
}

export const restoreRules = { unsubscribeCount: mergeUnsubscribes };
