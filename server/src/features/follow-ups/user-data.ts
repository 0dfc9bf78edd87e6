import { eq, isNotNull } from 'drizzle-orm';

import { latestFollowUps, scheduledFollowUps, sentRecaps } from '../../database/schema/follow-ups';
import { mailOutbox } from '../../database/schema/mail';
import type { AppContext } from '../app-context';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

function removeUserFromQueuedDigests({ database }: AppContext, userId: string): void {
  const mails = database.select().from(mailOutbox).where(isNotNull(mailOutbox.followUp)).all();
  for (const { id, followUp } of mails) {
    if (!followUp || followUp.type === 'hostMessage' || !followUp.refIds.includes(userId)) continue;
    const [firstId, ...otherIds] = followUp.refIds.filter((refId) => refId !== userId);
    const statement = firstId
      ? database
          .update(mailOutbox)
          .set({ followUp: { ...followUp, refIds: [firstId, ...otherIds] } })
      : database.delete(mailOutbox);
    statement.where(eq(mailOutbox.id, id)).run();
  }
}

export const followUpUserData: UserDataDeclaration = {
  tables: [scheduledFollowUps, latestFollowUps, sentRecaps],
  transientTables: [scheduledFollowUps],
  // The other two tables repeat the user's notifications and check-ins.
  exportData: ({ database }, userId) => ({
    latestFollowUps: formatExportRows(
      database.select().from(latestFollowUps).where(eq(latestFollowUps.userId, userId)),
    ),
  }),
  purgeData(context, user) {
    removeUserFromQueuedDigests(context, user.id);
    context.database.delete(scheduledFollowUps).where(eq(scheduledFollowUps.refId, user.id)).run();
  },
};
