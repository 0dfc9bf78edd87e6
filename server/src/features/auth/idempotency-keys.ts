import { and, eq, lte, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { idempotencyKeys } from '../../database/schema/accounts';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// A host's queued action can be repeated from the opening of check-in until a day after the end of
// an event that itself lasts a day.
const KEY_RETENTION_MS = 3 * DAY_MS;

type IdempotencyKey = typeof idempotencyKeys.$inferSelect;

const selectKey = definePreparedQuery((database) =>
  database
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, sql.placeholder('userId')),
        eq(idempotencyKeys.key, sql.placeholder('key')),
      ),
    ),
);

const insertKey = definePreparedQuery((database) =>
  database.insert(idempotencyKeys).values({
    userId: sql.placeholder('userId'),
    key: sql.placeholder('key'),
    requestHmac: sql.placeholder('requestHmac'),
    resourceId: sql.placeholder('resourceId'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

export function findIdempotencyKey(
  { database }: AppContext,
  userId: string,
  key: string,
): IdempotencyKey | undefined {
  return selectKey(database).get({ userId, key });
}

export function recordIdempotencyKey(
  { database, clock }: AppContext,
  key: Omit<IdempotencyKey, 'createdAt'>,
): void {
  insertKey(database).run({ createdAt: clock.now(), ...key });
}

export function deleteExpiredIdempotencyKeys({ database, clock }: AppContext): void {
  database
    .delete(idempotencyKeys)
    .where(lte(idempotencyKeys.createdAt, clock.now() - KEY_RETENTION_MS))
    .run();
}
