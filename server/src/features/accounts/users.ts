import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { calculateHmac } from '../../lib/hashing';
import type { AppContext } from '../app-context';

export type User = typeof users.$inferSelect;

// SQLite uses a partial index only for a condition with a literal value.
export const IS_ACTIVE_USER = sql`(${users.deleted} = 0 AND ${users.isBanned} = 0)`;
export const IS_BANNED_USER = sql`${users.isBanned} = 1`;
export const IS_DELETED_USER = sql`${users.deleted} = 1`;

const selectUser = definePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export function findUser({ database }: AppContext, userId: string): User | undefined {
  return selectUser(database).get({ userId });
}

export function getUser(context: AppContext, userId: string): User {
  const user = findUser(context, userId);
  if (!user) throw new Error(`users has no row with id ${userId}`);
  return user;
}

export function findUserByEmail({ database }: AppContext, email: string): User | undefined {
  return database.select().from(users).where(eq(users.email, email)).get();
}

export function findOrCreateUser(context: AppContext, email: string): User {
  const { database, clock, hmacSecret } = context;
  const existingUser = findUserByEmail(context, email);
  if (existingUser && !existingUser.deleted) return existingUser;

  // An account that an admin marked as deleted holds its address until the purge.
  if (existingUser) {
    database.update(users).set({ email: null }).where(eq(users.id, existingUser.id)).run();
  }
  return database
    .insert(users)
    .values({
      id: randomUUID(),
      email,
      emailHmac: calculateHmac(hmacSecret, email),
      createdAt: clock.now(),
    })
    .returning()
    .get();
}
