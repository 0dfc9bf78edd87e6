import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, createPrivacy, createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

function renderProfile(profileFields, path = '/profiles/user-priya') {
  const privacy = createPrivacy({ contactText: '555-0118' });
  return renderApp({
    path,
    api: createInMemoryApi({ profiles: [createProfile(profileFields)], privacy }),
  });
}

function renderPreview(privacyFields) {
  const api = createInMemoryApi({ privacy: createPrivacy(privacyFields) });
  return renderApp({ path: '/settings/preview', api });
}

describe('Profile Detail', () => {
  test('shows the birth year, neighborhood and room of a holder', async () => {
    await renderProfile({
      role: 'holder',
      roomRent: 1100,
      roomAvailable: '2099-02-01',
      neighborhoodLabel: 'Williamsburg',
    });

    expect(await screen.findByText('Born 1998')).toBeVisible();
    expect(screen.getByText('Near Williamsburg · <2 km')).toBeVisible();
    expect(screen.getByText('Room from Feb 1, 2099')).toBeVisible();
    expect(screen.getByText('Pets: Allowed')).toBeVisible();
    expect(screen.getByText('$1,100')).toBeVisible();
  });

  test('dates the shared event of a mutual follow in the venue time zone', async () => {
    const sharedEvent = createEvent({ startsAt: '2099-01-15T01:00:00Z' });
    await renderProfile({ isFollowing: true, isFollower: true, isMutual: true, sharedEvent });

    expect(await screen.findByText('Also going Jan 14, 2099')).toBeVisible();
  });

  test('labels a breakdown row with both answers and the points', async () => {
    await renderProfile({ social: 4 });

    const expectedLabel = 'Social. Priya: Sociable. You: Fairly social. 7.5 of 10 points.';
    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  test('gives a hidden category half its weight', async () => {
    await renderProfile({ guests: undefined });

    expect(await screen.findByLabelText(/^Guests/)).toHaveTextContent(/Private5 \/ 10$/);
    expect(screen.getByLabelText('Total. 95 of 100 points.')).toBeVisible();
  });

  test('names and explains a conflict', async () => {
    await renderProfile({ smoking: 'yes' });

    expect(await screen.findByText('Smoking conflict')).toBeVisible();
    expect(screen.getByText('Priya smokes, and you don’t.')).toBeVisible();
  });

  test('opens offline from a cached list, with Follow disabled', async () => {
    const app = await renderProfile({}, '/');
    await screen.findByText('Priya');
    await app.setConnected(false);

    await app.user.press(screen.getByText('Priya'));

    expect(await screen.findByText('How you match')).toBeVisible();
    expect(screen.getByText(/^Offline – last updated/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Follow Priya' })).toBeDisabled();
  });

  test('removes the profile from a cached list after a 404', async () => {
    const { api, user } = await renderProfile({}, '/');
    await screen.findByText('Priya');
    api.state.profiles = [];

    await user.press(screen.getByText('Priya'));
    expect(await screen.findByText('Nothing to see here')).toBeVisible();
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('No one in your area yet.')).toBeVisible();
    expect(api.listRequests('get', '/profiles')).toHaveLength(1);
  });

  test('sends the sourceEventId of the route with a follow', async () => {
    const { api, user } = await renderProfile({}, '/profiles/user-priya?sourceEventId=event-1');

    await user.press(await screen.findByRole('button', { name: 'Follow Priya' }));
    await screen.findByRole('button', { name: 'Following Priya' });

    expect(api.listRequests('post', '/follows')[0].body.sourceEventId).toBe('event-1');
  });

  test('redirects the signed-in userId to the preview', async () => {
    await renderProfile({}, '/profiles/user-maya');

    expect(await screen.findByText('Profile preview')).toBeVisible();
  });
});

describe('profile preview', () => {
  const PRIVACY_FIELDS = {
    contactText: '555-0118',
    fieldVisibility: { sleep: 'mutual', guests: 'hidden' },
  };

  test('withholds mutual-only fields and contactText from everyone', async () => {
    await renderPreview(PRIVACY_FIELDS);

    expect(await screen.findByLabelText('Sleep. Private')).toBeVisible();
    expect(screen.queryByText('555-0118')).toBeNull();
  });

  test('withholds only hidden fields from mutual follows', async () => {
    const { user } = await renderPreview(PRIVACY_FIELDS);

    await user.press(await screen.findByRole('radio', { name: 'Mutual follows' }));

    expect(screen.getByLabelText('Sleep. Early bird')).toBeVisible();
    expect(screen.getByLabelText('Guests. Private')).toBeVisible();
    expect(screen.getByText('555-0118')).toBeVisible();
  });

  test.each([
    [{ showOnMap: true }, 1],
    [{ showOnMap: false }, 0],
    [{ isPaused: true }, 0],
  ])('with %j shows %i neighborhood labels', async (privacyFields, expectedCount) => {
    await renderPreview(privacyFields);
    await screen.findByText('How you live');

    expect(screen.queryAllByText('Near Bed-Stuy')).toHaveLength(expectedCount);
  });
});
