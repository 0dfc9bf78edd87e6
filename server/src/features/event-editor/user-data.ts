import { and, eq, isNull } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { hostMessages } from '../../database/schema/host-messages';
import { isEventActive, listHostedEvents } from '../events/event-records';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';
import { cancelEvent } from './event-lifecycle';
import { restoreRules } from './restore-rules';

export const hostedEventUserData: UserDataDeclaration = {
  tables: [events, hostMessages],
  exportData: ({ database }, userId) => ({
    hostedEvents: formatExportRows(database.select().from(events).where(eq(events.hostId, userId))),
    hostMessages: formatExportRows(
      database.select().from(hostMessages).where(eq(hostMessages.senderId, userId)),
    ),
  }),
  withdrawUser(context, userId) {
    for (const event of listHostedEvents(context, userId)) {
      if (isEventActive(context, event)) cancelEvent(context, event);
    }
  },
  purgeData({ database }, user) {
    const isHostedEvent = eq(events.hostId, user.id);
    database
      .delete(events)
      .where(and(isHostedEvent, isNull(events.publishedAt)))
      .run();
    // A description is the host's own text and can name the host.
    database.update(events).set({ description: '' }).where(isHostedEvent).run();
  },
  restoreRules,
};
