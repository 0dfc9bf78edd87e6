import { findFocusedRoute } from '@react-navigation/native';

import { parseLink } from '@/app/linking';

const EVENT_PARAMS = { eventId: 'e1' };

test.each([
  ['', 'Discover', undefined],
  ['map', 'Map', undefined],
  ['events?list=own', 'Events', { list: 'own' }],
  ['connections', 'Connections', undefined],
  ['me', 'Me', undefined],
  ['welcome', 'Welcome', undefined],
  ['sign-in/email', 'SignInEmail', undefined],
  ['sign-in/code?email=a%2Bb@example.com', 'SignInCode', { email: 'a+b@example.com' }],
  ['onboarding', 'Onboarding', undefined],
  ['notifications', 'Notifications', undefined],
  ['profiles/u1?sourceEventId=e1', 'Profile', { userId: 'u1', sourceEventId: 'e1' }],
  ['events/new?copyFrom=e1', 'NewEvent', { copyFrom: 'e1' }],
  ['events/e1', 'EventDetail', EVENT_PARAMS],
  ['/events/e1/', 'EventDetail', EVENT_PARAMS],
  ['events/e1/edit', 'EditEvent', EVENT_PARAMS],
  ['events/e1/live', 'LiveRound', EVENT_PARAMS],
  ['events/e1/people', 'MetProfiles', EVENT_PARAMS],
  ['events/e1/check-in', 'CheckIn', EVENT_PARAMS],
  ['events/e1/rounds', 'Rounds', EVENT_PARAMS],
  ['events/e1/summary', 'HostSummary', EVENT_PARAMS],
  ['settings/profile?section=housing', 'EditProfile', { section: 'housing' }],
  ['settings/location', 'EditLocation', undefined],
  ['settings/privacy', 'Privacy', undefined],
  ['settings/preview', 'ProfilePreview', undefined],
  ['settings/blocked', 'BlockedProfiles', undefined],
  ['settings/delete-account', 'DeleteAccount', undefined],
  ['unknown/path', 'NotFound', undefined],
  ['events/%E0%A4%A', 'NotFound', undefined],
])('parses housewarm://%s as %s', (path, expectedName, expectedParams) => {
  const { name, params } = findFocusedRoute(parseLink(`housewarm://${path}`));

  expect({ name, params }).toEqual({ name: expectedName, params: expectedParams });
});

test('ignores the launch URL of a development build', () => {
  const launchUrl = 'exp+housewarm://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081';

  expect(parseLink(launchUrl)).toBeUndefined();
});
