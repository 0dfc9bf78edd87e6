import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, AppState, Modal, ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';

import { PhotoPager } from '@/components/profile-detail/photo-pager';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createPrivacy,
  createProfile,
  SAMPLE_SIGN_IN_CODE,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const INVITATION_TITLE = 'You have a mutual follow';
const STALE_AFTER_MS = 20_000;

beforeEach(() => jest.clearAllMocks());

async function emitAppState(state) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') await act(async () => listener(state));
  }
  await advanceTime(10);
}

async function resumeApp() {
  await emitAppState('background');
  await emitAppState('active');
}

async function openProfile() {
  const api = createInMemoryApi({
    profiles: [createProfile({ isFollowing: true })],
    privacy: createPrivacy({ contactText: '' }),
  });
  const app = await renderApp({ path: '/profiles/user-priya', api });
  await screen.findByRole('heading', { name: 'Priya' });
  return app;
}

test('defers a second modal until the first has closed', async () => {
  const { api, pressButton } = await openProfile();
  await pressButton('Add a private note about Priya');
  await advanceTime(STALE_AFTER_MS);
  api.state.profiles = [createProfile({ isFollowing: true, isFollower: true, isMutual: true })];
  await resumeApp();
  await screen.findByText('Follows you');
  await advanceTime(1000);
  expect(screen.queryByText(INVITATION_TITLE)).toBeNull();

  await pressButton('Done');

  expect(await screen.findByText(INVITATION_TITLE)).toBeVisible();
});

test('hides a modal while another screen covers its own', async () => {
  const { pressButton, openLink } = await openProfile();
  await pressButton('More options');

  await openLink('/notifications');
  await advanceTime(0);

  expect(screen.UNSAFE_getByProps({ transparent: true }).props.visible).toBe(false);
});

test('the date picker replaces the viewing sheet, so no modal presents another', async () => {
  const profiles = [createProfile({ isFollowing: true, isFollower: true, isMutual: true })];
  const api = createInMemoryApi({ profiles });
  const { pressButton, enterText } = await renderApp({ path: '/conversations/user-priya', api });
  await pressButton(/^Suggest a/);
  await enterText('Address', '218 Sterling Pl');

  await pressButton(/^Date,/);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await pressButton('Done');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('218 Sterling Pl');
});

test.each(['Report this event', 'Cancel RSVP'])(
  'no ScrollView consumes a tap to close the keyboard after %s',
  async (buttonName) => {
    const events = [createEvent({ rsvp: { state: 'confirmed', waitlistPos: null } })];
    const app = await renderApp({ path: '/events/event-1', api: createInMemoryApi({ events }) });

    await app.pressButton(buttonName);

    expect(
      screen.UNSAFE_getAllByType(ScrollView).map(({ props }) => props.keyboardShouldPersistTaps),
    ).toEqual(['handled', 'handled']);
  },
);

test('shows a toast at the top while the keyboard is open', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const { user, setConnected } = await openProfile();
  await setConnected(false);
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  await user.press(screen.getByText('Following'));

  expect(showToast.mock.lastCall[1].position).toBe(Toast.positions.TOP);
});

test('exposes an offline control and its text as one accessibility element', async () => {
  const { setConnected } = await openProfile();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Following Priya', disabled: true })).toContainElement(
    screen.getByText('Following'),
  );
});

test('announces the index of a full-screen photo, since iOS ignores aria-live', async () => {
  const roomPhotoUrls = ['/room-photos/1', '/room-photos/2'];
  const api = createInMemoryApi({ profiles: [createProfile({ role: 'holder', roomPhotoUrls })] });
  const { pressButton } = await renderApp({ path: '/profiles/user-priya', api });
  await screen.findByRole('heading', { name: 'Priya' });
  const [pagerView] = screen.UNSAFE_getByType(PhotoPager).children;
  fireEvent(pagerView, 'layout', { nativeEvent: { layout: { width: 390, height: 260 } } });

  await pressButton('Room photo 1 of 2');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 of 2');
});

test('keeps one network listener across a sign-in', async () => {
  await renderApp({
    path: '/sign-in/code?email=maya@example.com',
    session: null,
  });

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SAMPLE_SIGN_IN_CODE);
  await screen.findByRole('heading', { name: 'Discover' });

  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
});

test('leaves the offline state as soon as the app returns to the foreground', async () => {
  const { api, setConnected } = await openProfile();
  await setConnected(false);
  api.isReachable = true;

  await resumeApp();

  expect(screen.queryByText(/^Offline/)).toBeNull();
});
