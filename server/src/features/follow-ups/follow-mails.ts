import { and, eq } from 'drizzle-orm';

import { notifications } from '../../database/schema/notifications';
import type { AppContext } from '../app-context';
import { createOpenAppUrl } from '../events/event-links';
import type { MailContent } from '../mail/mail-content';
import { createConversationUrl } from '../messages/conversation-link';
import { loadRelationships } from '../relationships/relationships';
import { formatNames, listFirstNames } from './first-names';

/** Keeps the actorIds whose follow still stands, and whose notification userId has not read. */
function selectCurrentActorIds(
  context: AppContext,
  userId: string,
  type: 'mutual' | 'newFollower',
  actorIds: string[],
): string[] {
  const unreadRows = context.database
    .select({ actorId: notifications.actorId })
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.type, type),
        eq(notifications.read, false),
      ),
    )
    .all();
  const unreadIds = new Set(unreadRows.map(({ actorId }) => actorId));
  const { followers, mutualIds } = loadRelationships(context, userId);
  return actorIds.filter(
    (actorId) =>
      unreadIds.has(actorId) &&
      followers.has(actorId) &&
      mutualIds.has(actorId) === (type === 'mutual'),
  );
}

export function createMutualContent(
  context: AppContext,
  userId: string,
  actorIds: string[],
): MailContent | undefined {
  const mutualIds = selectCurrentActorIds(context, userId, 'mutual', actorIds);
  const [firstId] = mutualIds;
  if (!firstId) return undefined;

  const names = formatNames(listFirstNames(context, mutualIds));
  const isSingle = mutualIds.length === 1;
  return {
    subject: `It’s mutual with ${names}`,
    heading: 'It’s mutual',
    paragraphs: [
      isSingle
        ? `You and ${names} follow each other.`
        : `You follow ${names}, and they follow you.`,
    ],
    facts: [
      { icon: 'message', title: 'Say hi', detail: 'You can now message each other in the app.' },
      { icon: 'home', title: 'Make a plan', detail: 'Suggest a viewing or a meet-up.' },
    ],
    button: isSingle
      ? { label: `Message ${names}`, url: createConversationUrl(context, firstId) }
      : { label: 'See your matches', url: createOpenAppUrl(context, 'connections') },
    note: 'Meet in public first, and see a room before you pay.',
  };
}

export function createNewFollowerContent(
  context: AppContext,
  userId: string,
  actorIds: string[],
): MailContent | undefined {
  const followerIds = selectCurrentActorIds(context, userId, 'newFollower', actorIds);
  if (followerIds.length === 0) return undefined;

  const names = formatNames(listFirstNames(context, followerIds));
  const isSingle = followerIds.length === 1;
  return {
    subject: `${names} followed you`,
    heading: isSingle ? 'A new follower' : `${followerIds.length} new followers`,
    paragraphs: [`${names} followed you on Housewarm.`],
    facts: [
      { icon: 'home', title: 'See how you’d live together', detail: 'Compare habits and budgets.' },
      { icon: 'heart', title: 'Follow back', detail: 'Then you can message each other.' },
    ],
    button: isSingle
      ? { label: `See ${names}`, url: createOpenAppUrl(context, `profiles/${followerIds[0]}`) }
      : { label: 'See who followed you', url: createOpenAppUrl(context, 'notifications') },
    note: 'We email you about followers at most once a day.',
  };
}
