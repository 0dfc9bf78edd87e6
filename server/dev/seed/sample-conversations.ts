import { follows } from '../../src/database/schema/connections';
import type { AppContext } from '../../src/features/app-context';
import { blockUser } from '../../src/features/connections/blocks';
import { unfollowUser } from '../../src/features/connections/follows';
import { sendMessage } from '../../src/features/messages/message-delivery';
import { markMessagesRead } from '../../src/features/messages/unread-messages';
import { loadViewer } from '../../src/features/profiles/viewer';
import { changeViewingState, suggestViewing } from '../../src/features/viewings/viewing-changes';
import { getOwnViewing } from '../../src/features/viewings/viewing-records';
import { sendViewingReminders } from '../../src/features/viewings/viewing-reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { getNewYorkTime } from './new-york-time';
import { createFixedClockContext } from './sample-events';
import { createSampleId } from './sample-ids';
import { getNamedUserId, listGeneratedUserIds } from './sample-users';
import { getCyclicItem } from './seeded-random';

type Location = { address: string } | { videoUrl: string };

/** Returns the actions of userId in their conversation with otherUserId, ageMs ago. */
function createParticipant(
  baseContext: AppContext,
  userId: string,
  otherUserId: string,
  ageMs: number,
) {
  const context = createFixedClockContext(baseContext, baseContext.clock.now() - ageMs);
  const getViewer = () => loadViewer(context, userId);
  const readMessages = () => markMessagesRead(context, getViewer(), otherUserId, Infinity);
  return {
    context,
    readMessages,
    sendText(text: string) {
      readMessages();
      sendMessage(context, getViewer(), otherUserId, { id: createSampleId(text), text });
    },
    suggestViewing: (startsAt: number, location: Location) =>
      suggestViewing(context, getViewer(), otherUserId, {
        startsAt,
        timeZone: 'America/New_York',
        ...location,
      }),
    answerViewing(viewingId: string, state: 'accepted' | 'declined') {
      readMessages();
      changeViewingState(context, userId, viewingId, state);
    },
  };
}

function createParticipants(context: AppContext, firstId: string, secondId: string, ageMs: number) {
  return [
    createParticipant(context, firstId, secondId, ageMs),
    createParticipant(context, secondId, firstId, ageMs),
  ] as const;
}

/** Creates no notifications, which would be out of order at this point of the history. */
function insertMutualFollow({ database, clock }: AppContext, firstId: string, secondId: string) {
  const createdAt = clock.now() - 5 * DAY_MS;
  database
    .insert(follows)
    .values([
      { followerId: firstId, followeeId: secondId, createdAt },
      { followerId: secondId, followeeId: firstId, createdAt },
    ])
    .onConflictDoNothing()
    .run();
}

function createEndedConversation(context: AppContext, seekerId: string): void {
  const blockerId = getCyclicItem(listGeneratedUserIds(context).reverse(), 0);
  insertMutualFollow(context, seekerId, blockerId);
  const [seeker, blocker] = createParticipants(context, seekerId, blockerId, 3 * DAY_MS);
  blocker.sendText('I’m abroad right now, but wire the deposit and I’ll mail you the keys.');
  seeker.sendText('I’d need to see the room first.');
  blockUser(blocker.context, blockerId, seekerId);
}

function createUnfollowedConversation(context: AppContext, seekerId: string): void {
  const otherUserId = getNamedUserId(context, 'longestText');
  insertMutualFollow(context, seekerId, otherUserId);
  const [seeker, holder] = createParticipants(context, seekerId, otherUserId, 40 * HOUR_MS);
  seeker.sendText('Hi! Is your room still open?');
  const startsAt = getNewYorkTime(context.clock.now(), 3, 17);
  seeker.answerViewing(holder.suggestViewing(startsAt, { address: '95 Sample St' }), 'accepted');
  holder.sendText('¡Lo siento! My cousin is taking it after all. Good luck 🍀');
  unfollowUser(holder.context, otherUserId, seekerId);
  seeker.readMessages();
}

function createSuggestionConversation(context: AppContext, seekerId: string): void {
  const now = context.clock.now();
  const sofiaId = getNamedUserId(context, 'sofia');
  const [seeker, sofia] = createParticipants(context, seekerId, sofiaId, 3 * DAY_MS);
  seeker.sendText('Want to look for a two-bedroom together?');
  sofia.sendText('Yes! Quick call first?');
  const callTime = getNewYorkTime(now, -1, 18);
  const callId = sofia.suggestViewing(callTime, { videoUrl: 'https://meet.example.com/sofia' });
  seeker.answerViewing(callId, 'accepted');
  const reminderContext = createFixedClockContext(context, now - 36 * HOUR_MS);
  sendViewingReminders(reminderContext, getOwnViewing(context, seekerId, callId));

  const [laterSeeker, laterSofia] = createParticipants(
    context,
    seekerId,
    sofiaId,
    now - callTime - HOUR_MS,
  );
  laterSofia.sendText('That was fun. Coffee and listings next?');
  laterSofia.suggestViewing(getNewYorkTime(now, 4, 18), { address: 'The café at 64 Halsey St' });
  laterSeeker.readMessages();
}

function createDeclinedConversation(context: AppContext): void {
  const holderId = getNamedUserId(context, 'holder');
  const [holder, amara] = createParticipants(
    context,
    holderId,
    getNamedUserId(context, 'amara'),
    2 * DAY_MS,
  );
  const startsAt = getNewYorkTime(context.clock.now(), 2, 19);
  amara.answerViewing(
    holder.suggestViewing(startsAt, { address: '218 Sterling Pl, Apt 2' }),
    'declined',
  );
  amara.sendText('I’m on shift that night.\nWould the weekend work?');
}

/** Its notifications are between 36 and 40 hours old. */
export function createEarlierConversations(context: AppContext): void {
  const seekerId = getNamedUserId(context, 'seeker');
  createEndedConversation(context, seekerId);
  createDeclinedConversation(context);
  createUnfollowedConversation(context, seekerId);
  createSuggestionConversation(context, seekerId);
}

/** Leaves the Seeker with an accepted viewing and two unread messages from the Room holder. */
export function createLatestConversation(context: AppContext): void {
  const seekerId = getNamedUserId(context, 'seeker');
  const [seeker, holder] = createParticipants(
    context,
    seekerId,
    getNamedUserId(context, 'holder'),
    5 * MINUTE_MS,
  );
  seeker.sendText('So good to meet you! Could I see the room this week?');
  holder.sendText('Yes! How about this?');
  const startsAt = getNewYorkTime(context.clock.now(), 5, 12);
  seeker.answerViewing(
    holder.suggestViewing(startsAt, { address: '218 Sterling Pl, Apt 2' }),
    'accepted',
  );
  holder.sendText('Ring the top bell when you’re here.');
  holder.sendText('Miso can’t wait to meet you.');
}
