import { notifications } from '../../src/database/schema/notifications';
import type { AppContext } from '../../src/features/app-context';
import { followUser } from '../../src/features/connections/follows';
import { updateEvent } from '../../src/features/event-editor/event-editing';
import { cancelEvent } from '../../src/features/event-editor/event-lifecycle';
import { sendHostMessage } from '../../src/features/event-editor/host-messages';
import type { EventRecord } from '../../src/features/events/event-records';
import { saveNote } from '../../src/features/notes/notes';
import { sendReminderBatch } from '../../src/features/notifications/event-reminders';
import { loadViewer } from '../../src/features/profiles/viewer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { REMINDER_LEAD_MS } from '../../src/shared/event-status';
import {
  CANCELLED_TEMPLATE,
  DRAFT_TEMPLATE,
  PAST_TEMPLATE,
  type ScheduledTemplate,
  UPCOMING_TEMPLATES,
} from './event-templates';
import type { ProfileName } from './named-profiles';
import { createEarlierConversations, createLatestConversation } from './sample-conversations';
import {
  checkInAttendees,
  createFixedClockContext,
  createSampleDraft,
  getNextOccurrence,
  publishSampleEvent,
  startRounds,
} from './sample-events';
import { getNamedUserId } from './sample-users';

const NO_SHOW_COUNT = 2;

const SEEKER_NOTES: [ProfileName, string][] = [
  ['holder', 'Sunny room, cat is Miso. Ask about laundry.'],
  ['amara', 'So easy to talk to. Could search together.'],
  ['theo', 'Night owl, but lives in headphones.'],
];

type FollowPair = [follower: ProfileName, followee: ProfileName];

const PAST_EVENT_FOLLOWS: FollowPair[] = [
  ['seeker', 'sofia'],
  ['sofia', 'seeker'],
  ['holder', 'seeker'],
  ['holder', 'amara'],
  ['amara', 'holder'],
  ['theo', 'luis'],
  ['luis', 'theo'],
  ['sofia', 'host'],
];

const DISCOVER_FOLLOWS: FollowPair[] = [
  ['noah', 'seeker'],
  ['seeker', 'noah'],
  ['seeker', 'longestText'],
  ['seeker', 'host'],
  ['allPrivate', 'seeker'],
];

function createFollows(context: AppContext, pairs: FollowPair[], sourceEventId?: string): void {
  for (const [follower, followee] of pairs) {
    const viewer = loadViewer(context, getNamedUserId(context, follower));
    followUser(context, viewer, { followeeId: getNamedUserId(context, followee), sourceEventId });
  }
}

function rewindClock(context: AppContext, durationMs: number): AppContext {
  return createFixedClockContext(context, context.clock.now() - durationMs);
}

function publishBackdatedEvent(
  context: AppContext,
  template: ScheduledTemplate,
  ageMs: number,
): EventRecord {
  return publishSampleEvent(rewindClock(context, ageMs), getNextOccurrence(context, template));
}

function createPastEvent(context: AppContext): EventRecord {
  const event = publishBackdatedEvent(context, PAST_TEMPLATE, 14 * DAY_MS);
  const reminderContext = createFixedClockContext(context, event.startsAt - REMINDER_LEAD_MS);
  sendReminderBatch(reminderContext);
  sendHostMessage(reminderContext, event, 'We’re in the back room, past the bar.');

  checkInAttendees(context, event, NO_SHOW_COUNT);
  startRounds(createFixedClockContext(context, event.startsAt), event, event.roundCount);

  const endContext = createFixedClockContext(context, event.endsAt);
  const seeker = loadViewer(context, getNamedUserId(context, 'seeker'));
  for (const [name, text] of SEEKER_NOTES) {
    saveNote(endContext, seeker, getNamedUserId(context, name), text);
  }
  createFollows(endContext, PAST_EVENT_FOLLOWS, event.id);
  return event;
}

/**
 * Replays two weeks of activity in chronological order. It leaves the Seeker with notifications of
 * every type but rsvpRemoved and stillLooking, of which the latest three are unread.
 */
export function createSampleHistory(context: AppContext): void {
  const { confirmed, waitlisted, open, nearlyFull, full } = UPCOMING_TEMPLATES;
  const pastEvent = createPastEvent(context);
  publishBackdatedEvent(context, full, 6 * DAY_MS);

  // The Seeker RSVPs last and misses this capacity by one, so raising it promotes the Seeker.
  const initialCapacity = confirmed.generatedRsvpCount + confirmed.attendeeNames.length - 1;
  const initialTemplate = {
    ...confirmed,
    fields: { ...confirmed.fields, capacity: initialCapacity },
  };
  const confirmedEvent = publishBackdatedEvent(context, initialTemplate, 6 * DAY_MS);
  const waitlistedEvent = publishBackdatedEvent(context, waitlisted, 5 * DAY_MS);
  const cancelledEvent = publishBackdatedEvent(context, CANCELLED_TEMPLATE, 5 * DAY_MS);
  publishBackdatedEvent(context, nearlyFull, 4 * DAY_MS);
  createFollows(rewindClock(context, 4 * DAY_MS), DISCOVER_FOLLOWS);
  publishBackdatedEvent(context, open, 3 * DAY_MS);
  cancelEvent(rewindClock(context, 2 * DAY_MS), cancelledEvent);
  createEarlierConversations(context);
  updateEvent(rewindClock(context, DAY_MS), waitlistedEvent, {
    endsAt: waitlistedEvent.endsAt + 30 * MINUTE_MS,
  });
  sendHostMessage(
    rewindClock(context, DAY_MS),
    confirmedEvent,
    'We’re downstairs. Take the door on the left and follow the string lights.',
  );
  context.database.update(notifications).set({ read: true }).run();

  createFollows(rewindClock(context, 3 * HOUR_MS), [['luis', 'seeker']], pastEvent.id);
  updateEvent(rewindClock(context, HOUR_MS), confirmedEvent, {
    capacity: confirmed.fields.capacity,
  });
  createFollows(rewindClock(context, 12 * MINUTE_MS), [['seeker', 'holder']], pastEvent.id);
  createLatestConversation(context);
  createSampleDraft(context, getNextOccurrence(context, DRAFT_TEMPLATE));
}
