import { ApiError } from '@/services/api/ApiErrors';
import type { Page } from '@/services/api/ApiTypes';
import { addConnectionHandlers } from '@/tests/in-memory-api/connection-handlers';
import { addHostingHandlers } from '@/tests/in-memory-api/hosting-handlers';
import { InMemoryRouter } from '@/tests/in-memory-api/in-memory-router';
import { addMessageHandlers, type MessageState } from '@/tests/in-memory-api/message-handlers';
import { applyCancellation, applyRsvp } from '@/tests/in-memory-api/rsvp-changes';
import {
  createOwnProfile,
  createPrivacy,
  SAMPLE_NEIGHBORHOOD,
  SAMPLE_SESSION,
  SAMPLE_SIGN_IN_CODE,
} from '@/tests/in-memory-api/sample-records';
import type {
  Event,
  NotificationRecord,
  NotificationSettings,
  OwnProfile,
  Privacy,
  Profile,
} from '@/types/api.generated';
import { applyProfileChanges } from '@/utils/profile-form/profile-changes';

/** The data as one signed-in user sees it. */
type ApiState = MessageState & {
  isHost: boolean;
  ownProfile: OwnProfile | null;
  privacy: Privacy;
  profiles: Profile[];
  blockedProfiles: Profile[];
  events: Event[];
  notifications: NotificationRecord[];
  notificationSettings: NotificationSettings;
  notesByUserId: Record<string, string>;
};

export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function requireFound<Value>(value: Value | null | undefined): Value {
  if (!value) throw new ApiError(404, { code: 'NOT_FOUND', message: 'This isn’t available.' });
  return value;
}

function addAccountHandlers(router: InMemoryRouter, state: ApiState): void {
  router.setHandler('post', '/auth/code', () => {});
  router.setHandler('post', '/auth/verify', ({ body }) => {
    if (body.code === SAMPLE_SIGN_IN_CODE)
      return { ...SAMPLE_SESSION, hasProfile: state.ownProfile !== null };
    throw new ApiError(422, { code: 'CODE_INCORRECT', message: 'That code isn’t right.' });
  });
  router.setHandler('delete', '/auth/session', () => {});
  router.setHandler('get', '/me', () => ({
    id: state.ownProfile?.userId ?? SAMPLE_SESSION.userId,
    email: 'maya@example.com',
    roles: state.isHost ? ['host'] : [],
    hasProfile: state.ownProfile !== null,
    photoUrl: state.ownProfile?.photoUrl ?? null,
  }));
  router.setHandler('get', '/me/profile', () => requireFound(state.ownProfile));
  router.setHandler('put', '/me/profile', ({ body }) => {
    state.ownProfile = createOwnProfile({
      ...state.ownProfile,
      ...body,
      searchArea: {
        ...SAMPLE_NEIGHBORHOOD,
        ...body.searchArea,
        neighborhoodLabel:
          body.searchArea.neighborhoodLabel ?? SAMPLE_NEIGHBORHOOD.neighborhoodLabel,
      },
    });
    return state.ownProfile;
  });
  router.setHandler('patch', '/me/profile', ({ body }) => {
    state.ownProfile = applyProfileChanges(requireFound(state.ownProfile), body);
    return state.ownProfile;
  });
  router.setHandler('put', '/me/search-status', ({ body: { searchStatus } }) => {
    state.ownProfile = { ...requireFound(state.ownProfile), searchStatus, isAutoPaused: false };
    state.privacy.isPaused = searchStatus !== 'active';
    return { searchStatus };
  });
  router.setHandler('get', '/me/privacy', () => state.privacy);
  router.setHandler('put', '/me/privacy', ({ body }) => {
    const fieldVisibility = { ...state.privacy.fieldVisibility, ...body.fieldVisibility };
    return Object.assign(state.privacy, body, { fieldVisibility });
  });
}

function addProfileHandlers(router: InMemoryRouter, state: ApiState): void {
  router.setHandler('get', '/profiles', () => createPage(state.profiles));
  router.setHandler('get', '/profiles/{userId}', ({ path }) =>
    requireFound(state.profiles.find(({ userId }) => userId === path.userId)),
  );
  router.setHandler('get', '/neighborhood', () => SAMPLE_NEIGHBORHOOD);
  router.setHandler('get', '/notes/{userId}', ({ path }) => ({
    text: state.notesByUserId[path.userId] ?? '',
  }));
  router.setHandler('put', '/notes/{userId}', ({ path, body }) => {
    state.notesByUserId[path.userId] = body.text;
    return body;
  });
}

function addEventHandlers(router: InMemoryRouter, state: ApiState): void {
  const getEvent = (eventId: string) => requireFound(state.events.find(({ id }) => id === eventId));
  const isOwnEvent = ({ hostId, rsvp }: Event) =>
    hostId === SAMPLE_SESSION.userId || (rsvp !== null && rsvp.state !== 'cancelled');

  router.setHandler('get', '/events', () =>
    createPage(state.events.filter(({ status }) => status !== 'draft' && status !== 'ended')),
  );
  router.setHandler('get', '/me/events', () => createPage(state.events.filter(isOwnEvent)));
  router.setHandler('get', '/events/{id}', ({ path }) => getEvent(path.id));
  router.setHandler('get', '/invitations/{code}', ({ path }) =>
    getEvent(state.events.find(({ publicUrl }) => publicUrl.endsWith(`/${path.code}`))?.id ?? ''),
  );
  router.setHandler('post', '/events/{id}/rsvp', ({ path }) => applyRsvp(getEvent(path.id)));
  router.setHandler('delete', '/events/{id}/rsvp', ({ path }) =>
    applyCancellation(getEvent(path.id)),
  );
  addHostingHandlers(router, state, getEvent);
}

function addNotificationHandlers(router: InMemoryRouter, state: ApiState): void {
  const countUnread = () => state.notifications.filter(({ read }) => !read).length;

  router.setHandler('get', '/notifications', () => ({
    ...createPage(state.notifications),
    unreadCount: countUnread(),
  }));
  router.setHandler('post', '/notifications/read', ({ body }) => {
    for (const notification of state.notifications)
      notification.read ||= body.notificationIds.includes(notification.id);
    return { unreadCount: countUnread() };
  });
  router.setHandler('get', '/me/notification-settings', () => state.notificationSettings);
  router.setHandler('put', '/me/notification-settings', ({ body }) =>
    Object.assign(state.notificationSettings, body),
  );
  router.setHandler('put', '/me/push-token', () => {});
}

/** A fake of the routes that many screens use. A test adds any other route with setHandler. */
export function createInMemoryApi(
  initialState: Partial<ApiState> = {},
): InMemoryRouter & { state: ApiState } {
  const state: ApiState = {
    isHost: false,
    ownProfile: createOwnProfile(),
    privacy: createPrivacy(),
    profiles: [],
    blockedProfiles: [],
    events: [],
    notifications: [],
    notificationSettings: {
      newEvent: true,
      eventReminder: true,
      newFollower: true,
      newMessage: true,
      isEmailEnabled: true,
    },
    notesByUserId: {},
    conversations: [],
    endedConversations: [],
    messagesByUserId: {},
    ...initialState,
  };
  const router = new InMemoryRouter();
  router.setHandler('get', '/health', () => ({ status: 'ok' }));
  addAccountHandlers(router, state);
  addProfileHandlers(router, state);
  addConnectionHandlers(router, state);
  addMessageHandlers(router, state);
  addEventHandlers(router, state);
  addNotificationHandlers(router, state);
  return Object.assign(router, { state });
}
