import { HOUR_MS } from '@/server/src/shared/durations';
import { createEvent } from '@/tests/in-memory-api/sample-records';
import { getAvailabilityBadge } from '@/utils/events/event-badges';
import { describeParticipation } from '@/utils/events/event-participation';
import { groupNearbyEvents } from '@/utils/events/event-sections';
import {
  advanceEventStatus,
  applyRsvpChange,
  findOverlappingEvent,
} from '@/utils/events/event-state';

const STARTS_AT = '2027-01-14T19:00-05:00';

function getTimeAfterStart(hours) {
  return Date.parse(STARTS_AT) + hours * HOUR_MS;
}

function createRsvp(state) {
  return { state, waitlistPos: state === 'waitlisted' ? 2 : null };
}

function createFullEvent(rsvpState, overrides = {}) {
  return createEvent({
    startsAt: STARTS_AT,
    capacity: 4,
    confirmedCount: 4,
    waitlistCount: 2,
    rsvp: rsvpState && createRsvp(rsvpState),
    ...overrides,
  });
}

function describeParticipationAt(hours, event, isHost = false) {
  const now = getTimeAfterStart(hours);
  return describeParticipation(advanceEventStatus(event, now), isHost, now);
}

test.each([
  ['published', -1, 'published'],
  ['published', 0, 'live'],
  ['published', 2, 'ended'],
  ['live', -1, 'live'],
  ['draft', 1, 'draft'],
  ['cancelled', 3, 'cancelled'],
] as const)('a %s event, %d h after its start, is %s', (status, hours, expectedStatus) => {
  expect(
    advanceEventStatus(createFullEvent(null, { status }), getTimeAfterStart(hours)).status,
  ).toBe(expectedStatus);
});

test.each([
  [null, -5, 'This event is full', 'joinWaitlist', undefined],
  ['cancelled', -5, 'This event is full', 'joinWaitlist', undefined],
  [null, 1, 'Happening now', 'askToJoin', undefined],
  ['waitlisted', -5, 'You’re #2 on the waitlist', undefined, 'leaveWaitlist'],
  ['waitlisted', 1, 'You’re #2 on the waitlist', 'askToJoin', 'showCode'],
  ['waitlisted', -0.25, 'You’re #2 on the waitlist', 'showCode', 'leaveWaitlist'],
  ['confirmed', -0.6, 'You’re going', 'addToCalendar', 'cancelRsvp'],
  ['confirmed', -0.5, 'You’re going', 'openLiveRound', 'cancelRsvp'],
  ['confirmed', 0, 'It has started', 'openLiveRound', undefined],
  ['confirmed', 2, 'This event has ended', undefined, 'browseEvents'],
  ['checkedIn', 1, 'You’re checked in', 'openLiveRound', undefined],
  ['checkedIn', 2, 'You were there', 'openMetProfiles', undefined],
  ['departed', -24, 'You’re going', 'addToCalendar', 'cancelRsvp'],
  ['departed', 2, 'You were there', 'openMetProfiles', undefined],
])('RSVP state %s, %d h after the start, reads "%s"', (rsvpState, hours, ...expectedValues) => {
  const { title, primaryAction, secondaryAction } = describeParticipationAt(
    hours,
    createFullEvent(rsvpState),
  );

  expect([title, primaryAction, secondaryAction]).toEqual(expectedValues);
});

test.each([
  [-5, 'openAttendeeList'],
  [-0.5, 'openCheckIn'],
  [1, 'openRounds'],
  [2, 'hostAgain'],
])('the host’s primary action %d h after the start is %s', (hours, expectedAction) => {
  expect(describeParticipationAt(hours, createFullEvent(null), true).primaryAction).toBe(
    expectedAction,
  );
});

test('the host can correct attendance until 24 h after the end', () => {
  expect(describeParticipationAt(25.9, createFullEvent(null), true).otherActions).toContain(
    'correctAttendance',
  );
  expect(describeParticipationAt(26, createFullEvent(null), true).otherActions).not.toContain(
    'correctAttendance',
  );
});

test.each([
  [-5, { confirmedCount: 4, waitlistCount: 1 }],
  [-1, { confirmedCount: 3, waitlistCount: 2 }],
])('a cancellation %d h after the start leaves %j', (hours, expectedCounts) => {
  const event = applyRsvpChange(
    createFullEvent('confirmed'),
    createRsvp('cancelled'),
    getTimeAfterStart(hours),
  );

  expect(event).toMatchObject(expectedCounts);
});

test('groups nearby events into Monday-to-Sunday weeks at the venue, without ended ones', () => {
  const starts = [
    '2027-01-13T19:00',
    '2027-01-14T18:00',
    '2027-01-17T23:30',
    '2027-01-18T00:00',
    '2027-01-24T19:00',
    '2027-01-25T19:00',
  ];
  const events = starts.map((start) => createEvent({ startsAt: `${start}-05:00` }));

  const items = groupNearbyEvents(events, getTimeAfterStart(0));

  expect(items.map(({ sectionTitle }) => sectionTitle)).toEqual([
    'This week',
    undefined,
    'Next week',
    undefined,
    'Later',
  ]);
});

test.each([
  ['confirmed', 'Full'],
  ['cancelled', 'Waitlist'],
])('a full event with a %s RSVP has the badge %s', (state, expectedLabel) => {
  const event = createEvent({ confirmedCount: 24, rsvp: createRsvp(state) });

  expect(getAvailabilityBadge(event).label).toBe(expectedLabel);
});

test.each([
  [{ startsAt: '2027-03-04T20:59Z' }, true],
  [{ startsAt: '2027-03-04T21:00Z' }, false],
  [{ startsAt: '2027-03-04T19:00Z', status: 'cancelled' }, false],
])('an event with %j overlaps one from 19:00 to 21:00: %s', (fields, isExpected) => {
  const event = createEvent({ startsAt: '2027-03-04T19:00Z' });
  const otherEvent = createEvent({ id: 'event-2', ...fields });

  expect(findOverlappingEvent(event, [event, otherEvent])).toBe(
    isExpected ? otherEvent : undefined,
  );
});
