import {
  describeNotification,
  formatRelativeTime,
  joinNotificationText,
} from '@/utils/notifications/format-notification';

const TIME_ZONE = 'America/New_York';
const CLOCK = { timeZone: TIME_ZONE, uses24HourClock: true };
// Thursday, 18:30 in New York.
const NOW = Date.parse('2027-01-14T23:30:00Z');
jest.useFakeTimers({ now: NOW });
const EVENT = {
  title: 'Spare Room Social',
  venueName: 'Lantern Hall',
  neighborhoodLabel: 'Park Slope',
  startsAt: '2027-01-18T00:00:00Z',
  timeZone: TIME_ZONE,
};

function formatMessage(type, { event, isMutual = true, hasContactText = isMutual } = {}) {
  const notification = {
    type,
    event: { ...EVENT, ...event },
    profile: { firstName: 'Priya', isMutual, hasContactText },
  };
  return joinNotificationText(describeNotification(notification, NOW, CLOCK));
}

describe('describeNotification', () => {
  test.each([
    ['newEvent', 'New near you: Spare Room Social in Park Slope on Sunday.'],
    ['promoted', 'You’re in! A seat opened up at Spare Room Social on Sunday.'],
    ['newFollower', 'Priya followed you.'],
    ['mutual', 'You and Priya follow each other. Contact details are now open.'],
    ['eventCancelled', 'Spare Room Social on Sunday was cancelled by the host.'],
    ['eventChanged', 'Spare Room Social has changed. It’s Sunday at 19:00, at Lantern Hall.'],
    ['eventReminder', 'Spare Room Social starts Sunday at 19:00, at Lantern Hall.'],
  ])('describes %s', (type, expectedMessage) => {
    expect(formatMessage(type)).toBe(expectedMessage);
  });

  test.each([
    ['on one line', 'Downstairs.\n\nTurn left.', 'Downstairs. Turn left.'],
    ['cut to 140 characters', '🏠'.repeat(141), `${'🏠'.repeat(140)}…`],
  ])('quotes a host message %s', (_name, text, expectedExcerpt) => {
    const notification = { type: 'hostMessage', event: EVENT, hostMessage: { text } };

    expect(describeNotification(notification, NOW, CLOCK).suffix).toBe(`: “${expectedExcerpt}”`);
  });

  test('names the date of an event seven days away', () => {
    expect(formatMessage('promoted', { event: { startsAt: '2027-01-21T15:00:00Z' } })).toContain(
      'on Jan 21',
    );
  });

  test('uses and names the time zone of the venue', () => {
    expect(
      formatMessage('eventReminder', { event: { timeZone: 'America/Los_Angeles' } }),
    ).toContain('Sunday at 16:00 PST');
  });

  test('uses the past tense for the reminder of an event that has started', () => {
    expect(
      formatMessage('eventReminder', { event: { startsAt: '2027-01-08T00:00:00Z' } }),
    ).toContain('was set for Jan 7 at 19:00');
  });

  test('promises no contact details when the other user has none', () => {
    expect(formatMessage('mutual', { hasContactText: false })).toBe(
      'You and Priya follow each other.',
    );
  });

  test('promises no contact details after a mutual follow has ended', () => {
    expect(formatMessage('mutual', { isMutual: false })).toBe('You and Priya followed each other.');
  });

  test('describes a record whose event was deleted', () => {
    const text = describeNotification({ type: 'eventCancelled' }, NOW, CLOCK);

    expect(joinNotificationText(text)).toBe('This event is no longer available.');
  });
});

describe('formatRelativeTime', () => {
  test.each([
    ['2027-01-14T23:35:00Z', 'Just now'],
    ['2027-01-14T23:29:01Z', 'Just now'],
    ['2027-01-14T23:18:00Z', '12 min ago'],
    ['2027-01-14T22:30:00Z', '1 hour ago'],
    ['2027-01-14T05:00:00Z', '18 hours ago'],
    ['2027-01-14T04:59:00Z', 'Yesterday'],
    ['2027-01-11T15:00:00Z', 'Monday'],
    ['2027-01-07T23:59:00Z', 'Jan 7'],
    ['2026-01-08T15:00:00Z', 'Jan 8, 2026'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatRelativeTime(timestamp, NOW, TIME_ZONE)).toBe(expectedText);
  });

  test('counts calendar days across a daylight saving change', () => {
    const now = Date.parse('2027-03-15T04:15:00Z');

    expect(formatRelativeTime('2027-03-14T04:30:00Z', now, TIME_ZONE)).toBe('Saturday');
  });
});
