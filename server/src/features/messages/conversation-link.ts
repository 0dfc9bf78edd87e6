import type { AppContext } from '../app-context';

export const CONVERSATION_LINK_PATH = '/open-conversation';

/** Mail apps remove a link with the app's own scheme, so a mail links to a page that has one. */
export function createConversationUrl({ publicUrl }: AppContext, otherUserId: string): string {
  return `${publicUrl}${CONVERSATION_LINK_PATH}?userId=${otherUserId}`;
}
