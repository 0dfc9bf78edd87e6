import { CHECK_IN_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { createOpenAppUrl, getInvitationUrl } from '../events/event-links';
import { type EventRecord, findEvent } from '../events/event-records';
import { hasAttended, listArrivedRsvps } from '../live-events/attendance';
import { findAttendeeRecord } from '../live-events/attendee-records';
import { getRoundNumbersByPartnerId, listRoundTables } from '../live-events/round-records';
import type { MailContent, MailFact } from '../mail/mail-content';
import { createTimeFact } from '../mail/time-fact';
import { getNotificationSettings } from '../notifications/notification-settings';
import { findProfileRecord } from '../profiles/profile-records';
import { getSearchStatus } from '../profiles/search-status';
import { loadRelationships } from '../relationships/relationships';
import { findSuggestedEvent } from './event-suggestions';
import { formatNames, listFirstNames } from './first-names';

const PICK_FACT: MailFact = {
  icon: 'message',
  title: 'Want to talk again?',
  detail: 'Pick anyone this week. They only find out if they pick you too.',
};

type Recap = {
  event: EventRecord;
  partnerCount: number;
  matchIds: string[];
  followerIds: string[];
  nextEvent?: EventRecord;
};

/** Leaves out blocked, banned and deleted users alike, as the People I met list does. */
function loadRecap(context: AppContext, userId: string, eventId: string): Recap | undefined {
  const event = findEvent(context, eventId);
  if (!event || !hasAttended(context, event, userId)) return undefined;

  const { following, followers, mutualIds, blockedIds } = loadRelationships(context, userId);
  const attendeeIds = listArrivedRsvps(context, eventId)
    .map((rsvp) => rsvp.userId)
    .filter((attendeeId) => !blockedIds.has(attendeeId) && findAttendeeRecord(context, attendeeId));
  const roundNumbers = getRoundNumbersByPartnerId(listRoundTables(context, eventId), userId);
  const newConnectionIds = attendeeIds.filter((attendeeId) =>
    [followers.get(attendeeId), following.get(attendeeId)].some(
      (follow) => follow && follow.createdAt >= event.startsAt - CHECK_IN_LEAD_MS,
    ),
  );
  return {
    event,
    partnerCount: attendeeIds.filter((attendeeId) => roundNumbers.has(attendeeId)).length,
    matchIds: newConnectionIds.filter((id) => mutualIds.has(id)),
    followerIds: getNotificationSettings(context, userId).newFollower
      ? newConnectionIds.filter((id) => followers.has(id) && !mutualIds.has(id))
      : [],
    nextEvent: findSuggestedEvent(context, userId, event),
  };
}

/** Lists the users and the event that the recap tells of, which need no mail of their own. */
export function listRecapRefIds(context: AppContext, userId: string, eventId: string): string[] {
  const { matchIds = [], followerIds = [], nextEvent } = loadRecap(context, userId, eventId) ?? {};
  return [...matchIds, ...followerIds, ...(nextEvent ? [nextEvent.id] : [])];
}

function createConnectionFacts(context: AppContext, { matchIds, followerIds }: Recap): MailFact[] {
  const facts: MailFact[] = [];
  if (matchIds.length > 0) {
    facts.push({
      icon: 'heart',
      title: `You matched with ${formatNames(listFirstNames(context, matchIds))}`,
      detail: 'Send a message while it’s fresh.',
    });
  }
  if (followerIds.length > 0) {
    facts.push({
      icon: 'people',
      title: `${formatNames(listFirstNames(context, followerIds))} followed you`,
      detail: 'Follow back and you can message each other.',
    });
  }
  return facts;
}

function formatHeading(partnerCount: number): string {
  if (partnerCount === 0) return 'Good to see you';
  return `You met ${partnerCount} ${partnerCount === 1 ? 'person' : 'people'}`;
}

export function createRecapContent(
  context: AppContext,
  userId: string,
  eventId: string,
): MailContent | undefined {
  const recap = loadRecap(context, userId, eventId);
  if (!recap) return undefined;

  const { event, partnerCount, nextEvent } = recap;
  const heading = formatHeading(partnerCount);
  const profile = findProfileRecord(context, userId);
  return {
    subject: `${heading} at ${event.title}`,
    coverEventId: eventId,
    heading,
    paragraphs: [`Thanks for coming to ${event.title}.`],
    facts: [
      ...createConnectionFacts(context, recap),
      ...(profile && getSearchStatus(profile) === 'found' ? [] : [PICK_FACT]),
    ],
    button: {
      label: profile ? 'See who you met' : 'Finish my profile',
      url: createOpenAppUrl(context, `events/${eventId}/people`),
    },
    note: profile
      ? undefined
      : 'Sign in to the app with this email address and finish your profile to see who you met.',
    callToAction: nextEvent && {
      heading: `Next up: ${nextEvent.title} on ${createTimeFact(nextEvent, context.clock.now()).title}`,
      label: 'See the next event',
      url: getInvitationUrl(context, nextEvent),
    },
  };
}
