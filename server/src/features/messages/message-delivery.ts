import { sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { messages } from '../../database/schema/messages';
import { ApiError } from '../../lib/api-error';
import type { AppContext } from '../app-context';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { publishConversation } from './conversation-list';
import { findMember, findOrCreateMember, saveMember } from './conversation-members';
import {
  createMessageView,
  findMessage,
  type MessageRow,
  type MessageView,
  type Viewing,
} from './message-records';
import { addUnreadMessage } from './unread-messages';

const insertMessage = definePreparedQuery((database) =>
  database.insert(messages).values({
    conversationId: sql.placeholder('conversationId'),
    sequence: sql.placeholder('sequence'),
    id: sql.placeholder('id'),
    senderId: sql.placeholder('senderId'),
    text: sql.placeholder('text'),
    viewingId: sql.placeholder('viewingId'),
    viewingAction: sql.placeholder('viewingAction'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

type NewMessage = Pick<MessageRow, 'id' | 'senderId' | 'text' | 'viewingAction'> & {
  recipientId: string;
  viewing: Viewing | null;
};

export function assertMutualFollow(viewer: Viewer, userId: string): void {
  if (viewer.mutualIds.has(userId)) return;
  throw new ApiError(403, 'NOT_MUTUAL', 'You can message only while you follow each other.');
}

export function appendMessage(
  context: AppContext,
  { recipientId, viewing, ...fields }: NewMessage,
): MessageView {
  const sender = findOrCreateMember(context, fields.senderId, recipientId);
  const { conversationId } = sender;
  const recipient = findOrCreateMember(context, recipientId, fields.senderId, conversationId);
  const row = {
    ...fields,
    conversationId,
    sequence: sender.lastSequence + 1,
    viewingId: viewing?.id ?? null,
    // The times follow the sequence even if the system clock steps back.
    createdAt: Math.max(context.clock.now(), sender.lastMessageAt),
  };
  insertMessage(context.database).run(row);

  const message = createMessageView({ message: row, viewing });
  for (const member of [addUnreadMessage(recipient, row), sender]) {
    const updatedMember = { ...member, lastSequence: row.sequence, lastMessageAt: row.createdAt };
    saveMember(context, updatedMember);
    publishConversation(context, updatedMember, message);
  }
  return message;
}

/** A repeated id returns the stored message, even if the follow has ended since. */
export function sendMessage(
  context: AppContext,
  viewer: Viewer,
  recipientId: string,
  input: { id: string; text: string },
): MessageView {
  const senderId = viewer.userId;
  const { id } = input;
  // UTF-8 cannot hold a lone surrogate, and a retry has to equal the stored text.
  const text = Buffer.from(input.text).toString();
  getAccessibleRecord(context, viewer, recipientId);
  const member = findMember(context, senderId, recipientId);
  const storedMessage = member && findMessage(context, member, id);
  if (storedMessage) {
    if (storedMessage.senderId === senderId && storedMessage.text === text) return storedMessage;
    throw new ApiError(409, 'MESSAGE_ID_REUSED', 'That didn’t go through. Send it again.');
  }

  assertMutualFollow(viewer, recipientId);
  return appendMessage(context, {
    id,
    senderId,
    recipientId,
    text,
    viewing: null,
    viewingAction: null,
  });
}
