import { and, eq, lte } from 'drizzle-orm';

import { mailOutbox } from '../../database/schema/mail';
import { conversationMembers } from '../../database/schema/messages';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import type { MailContent } from '../mail/mail-content';
import { enqueueOptionalMail } from '../notifications/optional-mail';
import { findProfileRecord } from '../profiles/profile-records';
import { isMutualFollow } from '../relationships/relationships';
import { createConversationUrl } from './conversation-link';
import { type ConversationMember, saveMember } from './conversation-members';

const BATCH_SIZE = 50;
const MAIL_LIFETIME_MS = 2 * DAY_MS;

function createMailContent(firstName: string, unreadCount: number, url: string): MailContent {
  const countText = unreadCount === 1 ? 'a message' : `${unreadCount} messages`;
  return {
    subject: `${firstName} sent you ${countText}`,
    heading: `${firstName} wrote to you`,
    paragraphs: [`You have ${countText} from ${firstName} waiting in Housewarm.`],
    button: { label: 'Read and reply', url },
    note: 'We won’t email you about this conversation again until you’ve read it.',
  };
}

export function listMembersDueUnreadMail({ database, clock }: AppContext): ConversationMember[] {
  return database
    .select()
    .from(conversationMembers)
    .where(lte(conversationMembers.unreadMailDueAt, clock.now()))
    .limit(BATCH_SIZE)
    .all();
}

export function sendUnreadMail(context: AppContext, member: ConversationMember): void {
  const { userId, otherUserId, unreadCount } = member;
  saveMember(context, { ...member, unreadMailDueAt: null, isUnreadMailSent: true });
  const sender = findProfileRecord(context, otherUserId);
  if (!sender || !isMutualFollow(context, userId, otherUserId)) return;

  const url = createConversationUrl(context, otherUserId);
  enqueueOptionalMail(context, {
    userId,
    requiredSetting: 'newMessage',
    content: createMailContent(sender.fields.firstName, unreadCount, url),
    mentionedUserIds: [otherUserId],
    expiresAt: context.clock.now() + MAIL_LIFETIME_MS,
  });
}

/** During an SMTP outage the mail can still be queued when its messages are read. */
export function deleteQueuedUnreadMail({ database }: AppContext, member: ConversationMember): void {
  database
    .delete(mailOutbox)
    .where(
      and(
        eq(mailOutbox.userId, member.userId),
        eq(mailOutbox.requiredSetting, 'newMessage'),
        eq(mailOutbox.mentionedUserIds, [member.otherUserId]),
      ),
    )
    .run();
}
