import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { blocks } from '../../database/schema/connections';
import { hostMessages } from '../../database/schema/host-messages';
import { formatTimestamp } from '../../lib/clock';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';

export type HostMessageView = { id: string; text: string; createdAt: string };

const selectHostMessages = definePreparedQuery((database) =>
  database
    .select({ id: hostMessages.id, text: hostMessages.text, createdAt: hostMessages.createdAt })
    .from(hostMessages)
    .innerJoin(users, eq(users.id, hostMessages.senderId))
    .leftJoin(
      blocks,
      and(eq(blocks.blockerId, sql.placeholder('viewerId')), eq(blocks.targetId, users.id)),
    )
    .where(
      and(
        eq(hostMessages.eventId, sql.placeholder('eventId')),
        IS_ACTIVE_USER,
        isNull(blocks.blockerId),
      ),
    )
    .orderBy(desc(hostMessages.sequence)),
);

/**
 * Lists the newest first, without those of a sender whom viewerId has blocked. A block by the sender
 * hides nothing, because a message that only one guest lacks would reveal it.
 */
export function listHostMessages(
  { database }: AppContext,
  eventId: string,
  viewerId: string,
): HostMessageView[] {
  return selectHostMessages(database)
    .all({ eventId, viewerId })
    .map((message) => ({ ...message, createdAt: formatTimestamp(message.createdAt) }));
}

/** Lists every stored message of the event, oldest first. */
export function listHostMessageTexts({ database }: AppContext, eventId: string): string[] {
  return database
    .select({ text: hostMessages.text })
    .from(hostMessages)
    .where(eq(hostMessages.eventId, eventId))
    .orderBy(hostMessages.sequence)
    .all()
    .map(({ text }) => text);
}
