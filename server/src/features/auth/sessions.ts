import { and, desc, eq, gt, lte, notInArray, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { sessions, users } from '../../database/schema/accounts';
import { calculateSha256, createRandomToken } from '../../lib/hashing';
import { DAY_MS, HOUR_MS } from '../../shared/durations';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';

const MAX_SESSIONS_PER_USER = 20;
const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const RENEWAL_INTERVAL_MS = HOUR_MS;

export type Session = { tokenHash: string; userId: string; isHost: boolean; lastUsedAt: number };

const selectSession = definePreparedQuery((database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      isHost: users.isHost,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, sql.placeholder('usedAfter')),
        IS_ACTIVE_USER,
      ),
    ),
);

/** Returns the session token. Only its hash is stored. */
export function createSession({ database, clock }: AppContext, userId: string): string {
  const token = createRandomToken();
  const now = clock.now();
  database
    .insert(sessions)
    .values({ tokenHash: calculateSha256(token), userId, createdAt: now, lastUsedAt: now })
    .run();
  return token;
}

export function evictOldestSessions(context: AppContext, userId: string): void {
  const { database, transactions, sockets } = context;
  // rowid gives the order of creation even if the clock has stepped back.
  const newestSessions = database
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sql`rowid`))
    .limit(MAX_SESSIONS_PER_USER);
  const { changes } = database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), notInArray(sessions.tokenHash, newestSessions)))
    .run();
  // A socket checks its session before each message, so this closes those of the evicted sessions.
  if (changes > 0) {
    transactions.runAfterCommit(() => sockets.sendToUser(userId, { type: 'heartbeat' }));
  }
}

export function findSession({ database, clock }: AppContext, token: string): Session | undefined {
  return selectSession(database).get({
    tokenHash: calculateSha256(token),
    usedAfter: clock.now() - SESSION_IDLE_TIMEOUT_MS,
  });
}

/** Updates lastUsedAt at most once per RENEWAL_INTERVAL_MS, so that most reads write nothing. */
export function renewSession({ database, clock, logger }: AppContext, session: Session): void {
  const now = clock.now();
  if (now - session.lastUsedAt < RENEWAL_INTERVAL_MS) return;
  try {
    database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, session.tokenHash))
      .run();
  } catch (error) {
    // Reads keep working while the database is locked or full. The next request retries.
    logger.warn({ err: error }, 'session renewal failed');
  }
}

export function revokeSession({ database }: AppContext, session: Session): void {
  database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash)).run();
}

/** Moves pushToken to this session from any session that registered it earlier. */
export function registerPushToken(
  { database }: AppContext,
  session: Session,
  pushToken: string,
): void {
  database.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken)).run();
  database
    .update(sessions)
    .set({ pushToken })
    .where(eq(sessions.tokenHash, session.tokenHash))
    .run();
}

export function deleteExpiredSessions({ database, clock }: AppContext): void {
  database
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, clock.now() - SESSION_IDLE_TIMEOUT_MS))
    .run();
}
