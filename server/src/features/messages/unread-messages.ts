import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { publishConversation } from './conversation-list';
import { type ConversationMember, findMember, saveMember } from './conversation-members';
import { countUnreadMessages, type MessageRow } from './message-records';
import { deleteQueuedUnreadMail } from './unread-mail';

const UNREAD_MAIL_DELAY_MS = 10 * MINUTE_MS;

/** A cancellation has its own notification and mail, and an acceptance its own mail. */
export function addUnreadMessage(
  member: ConversationMember,
  { viewingAction, createdAt }: MessageRow,
): ConversationMember {
  if (viewingAction === 'cancelled') return member;
  const needsMail = !member.isUnreadMailSent && viewingAction !== 'accepted';
  return {
    ...member,
    unreadCount: member.unreadCount + 1,
    unreadMailDueAt:
      member.unreadMailDueAt ?? (needsMail ? createdAt + UNREAD_MAIL_DELAY_MS : null),
  };
}

/** Only the viewer's own phones learn of it. */
export function markMessagesRead(
  context: AppContext,
  viewer: Viewer,
  otherUserId: string,
  sequence: number,
): void {
  getAccessibleRecord(context, viewer, otherUserId);
  const member = findMember(context, viewer.userId, otherUserId);
  if (!member || sequence <= member.readSequence) return;

  const readSequence = Math.min(sequence, member.lastSequence);
  const unreadCount = countUnreadMessages(context, { ...member, readSequence });
  const updatedMember = {
    ...member,
    readSequence,
    unreadCount,
    unreadMailDueAt: unreadCount > 0 ? context.clock.now() + UNREAD_MAIL_DELAY_MS : null,
    isUnreadMailSent: false,
  };
  saveMember(context, updatedMember);
  if (member.isUnreadMailSent) deleteQueuedUnreadMail(context, member);
  publishConversation(context, updatedMember);
}
