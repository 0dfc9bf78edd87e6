import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '../../../server/src/shared/durations';
import { pressButton } from './controls';
import { createMutualFollow } from './follows';

/** Creates Maya, a seeker, and Priya, who has a room. They follow each other. */
export async function createMutualPair(server) {
  const roomAvailable = new Date(server.getTime() + 30 * DAY_MS).toISOString().slice(0, 10);
  const maya = await server.createUser({ firstName: 'Maya' });
  const priya = await server.createUser({
    firstName: 'Priya',
    role: 'holder',
    roomRent: 1350,
    roomAvailable,
  });
  for (const { api } of [maya, priya]) await api.put('/me/privacy', { contactText: '555-0142' });
  await createMutualFollow(maya, priya);
  return { maya, priya };
}

export function getConversationPath({ userId }) {
  return `/conversations/${userId}`;
}

export function sendMessage(sender, recipient, text) {
  return sender.api.post(`${getConversationPath(recipient)}/messages`, { id: randomUUID(), text });
}

export async function fetchMessages(user, otherUser) {
  return (await user.api.get(`${getConversationPath(otherUser)}/messages`)).items;
}

export function suggestViewing(suggester, invitee, location = { address: '218 Sterling Pl' }) {
  return suggester.api.post(`${getConversationPath(invitee)}/viewings`, {
    startsAt: new Date(Math.floor(Date.now() / HOUR_MS) * HOUR_MS + 3 * DAY_MS).toISOString(),
    timeZone: 'America/New_York',
    ...location,
  });
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getMessageList(page) {
  return page.getByRole('group', { name: 'Messages' });
}

export async function submitMessage(page, text) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}
