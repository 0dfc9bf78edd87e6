import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackParams } from '@/app/route-params';
import { TabNavigator } from '@/app/tab-navigator';
import { DeleteAccountScreen } from '@/components/account/delete-account-screen';
import { EditEventScreen } from '@/components/event-editor/edit-event-screen';
import { NewEventScreen } from '@/components/event-editor/new-event-screen';
import { EventDetailScreen } from '@/components/events/event-detail-screen';
import { InvitationScreen } from '@/components/events/invitation-screen';
import { CheckInScreen } from '@/components/hosting/check-in-screen';
import { HostSummaryScreen } from '@/components/hosting/host-summary-screen';
import { RoundsScreen } from '@/components/hosting/rounds-screen';
import { LiveRoundScreen } from '@/components/live-event/live-round-screen';
import { MetProfilesScreen } from '@/components/live-event/met-profiles-screen';
import { ConversationScreen } from '@/components/messages/conversation-screen';
import { BlockedProfilesScreen } from '@/components/moderation/blocked-profiles-screen';
import { NotificationsScreen } from '@/components/notification-list/notifications-screen';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { PrivacyScreen } from '@/components/privacy/privacy-screen';
import { ProfilePreviewScreen } from '@/components/profile-detail/profile-preview-screen';
import { ProfileScreen } from '@/components/profile-detail/profile-screen';
import { DealbreakersScreen } from '@/components/profile-form/dealbreakers-screen';
import { EditLocationScreen, EditProfileScreen } from '@/components/profile-form/edit-screens';
import { EditRoomScreen } from '@/components/room-editor/edit-room-screen';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { CodeScreen } from '@/components/sign-in/code-screen';
import { EmailScreen } from '@/components/sign-in/email-screen';
import { LinkScreen } from '@/components/sign-in/link-screen';
import { LockedScreen } from '@/components/sign-in/locked-screen';
import { WelcomeScreen } from '@/components/sign-in/welcome-screen';
import { Redirect } from '@/components/ui/redirect';
import { INVITATION_PATH_PREFIX } from '@/server/src/shared/invitation-paths';
import { SIGN_IN_LINK_PATH } from '@/server/src/shared/sign-in';

/** A 'member' is signed in and has a profile. */
export type RouteAccess = 'signedOut' | 'onboarding' | 'member' | 'host' | 'public';

type StackRoute<Params> = {
  path: string;
  access: RouteAccess;
  options?: NativeStackNavigationOptions;
  renderScreen: (params: Params) => ReactElement;
};

/** The first route that a user may open is that user's initial screen. */
export const STACK_ROUTES: { [Name in keyof StackParams]: StackRoute<StackParams[Name]> } = {
  Welcome: { path: 'welcome', access: 'signedOut', renderScreen: () => <WelcomeScreen /> },
  SignInEmail: { path: 'sign-in/email', access: 'signedOut', renderScreen: () => <EmailScreen /> },
  SignInCode: {
    path: 'sign-in/code',
    access: 'signedOut',
    renderScreen: (params) =>
      params?.email ? <CodeScreen email={params.email} /> : <Redirect name="SignInEmail" />,
  },
  SignInLocked: {
    path: 'sign-in/locked',
    access: 'signedOut',
    renderScreen: (params) =>
      params?.email ? <LockedScreen email={params.email} /> : <Redirect name="SignInEmail" />,
  },
  SignInLink: {
    path: SIGN_IN_LINK_PATH,
    access: 'signedOut',
    renderScreen: ({ email, token } = {}) =>
      email && token ? (
        <LinkScreen key={token} email={email} token={token} />
      ) : (
        <Redirect name="SignInEmail" />
      ),
  },
  Onboarding: {
    path: 'onboarding',
    access: 'onboarding',
    renderScreen: () => <OnboardingScreen />,
  },
  Tabs: { path: '', access: 'member', renderScreen: () => <TabNavigator /> },
  Notifications: {
    path: 'notifications',
    access: 'member',
    renderScreen: () => <NotificationsScreen />,
  },
  Profile: {
    path: 'profiles/:userId',
    access: 'member',
    renderScreen: ({ userId, sourceEventId }) => (
      <ProfileScreen userId={userId} sourceEventId={sourceEventId} />
    ),
  },
  Conversation: {
    path: 'conversations/:userId',
    access: 'member',
    renderScreen: ({ userId }) => <ConversationScreen userId={userId} />,
  },
  Invitation: {
    path: `${INVITATION_PATH_PREFIX}:publicCode`,
    access: 'member',
    renderScreen: ({ publicCode }) => <InvitationScreen publicCode={publicCode} />,
  },
  EventDetail: {
    path: 'events/:eventId',
    access: 'member',
    renderScreen: ({ eventId, origin }) => (
      <EventDetailScreen eventId={eventId} isNewEvent={origin === 'NewEvent'} />
    ),
  },
  LiveRound: {
    path: 'events/:eventId/live',
    access: 'member',
    renderScreen: ({ eventId }) => <LiveRoundScreen eventId={eventId} />,
  },
  MetProfiles: {
    path: 'events/:eventId/people',
    access: 'member',
    renderScreen: ({ eventId }) => <MetProfilesScreen eventId={eventId} />,
  },
  EditProfile: {
    path: 'settings/profile',
    access: 'member',
    renderScreen: (params) => <EditProfileScreen initialSection={params?.section} />,
  },
  Dealbreakers: {
    path: 'settings/dealbreakers',
    access: 'member',
    renderScreen: () => <DealbreakersScreen />,
  },
  EditLocation: {
    path: 'settings/location',
    access: 'member',
    // From iOS 26 a swipe anywhere goes back, which conflicts with the map and the slider.
    options: { fullScreenGestureEnabled: false },
    renderScreen: () => <EditLocationScreen />,
  },
  EditRoom: { path: 'settings/room', access: 'member', renderScreen: () => <EditRoomScreen /> },
  Privacy: { path: 'settings/privacy', access: 'member', renderScreen: () => <PrivacyScreen /> },
  ProfilePreview: {
    path: 'settings/preview',
    access: 'member',
    renderScreen: () => <ProfilePreviewScreen />,
  },
  BlockedProfiles: {
    path: 'settings/blocked',
    access: 'member',
    renderScreen: () => <BlockedProfilesScreen />,
  },
  DeleteAccount: {
    path: 'settings/delete-account',
    access: 'member',
    renderScreen: () => <DeleteAccountScreen />,
  },
  NewEvent: {
    path: 'events/new',
    access: 'host',
    renderScreen: (params) => <NewEventScreen sourceEventId={params?.copyFrom} />,
  },
  EditEvent: {
    path: 'events/:eventId/edit',
    access: 'host',
    renderScreen: ({ eventId }) => <EditEventScreen eventId={eventId} />,
  },
  CheckIn: {
    path: 'events/:eventId/check-in',
    access: 'host',
    renderScreen: ({ eventId }) => <CheckInScreen eventId={eventId} />,
  },
  Rounds: {
    path: 'events/:eventId/rounds',
    access: 'host',
    renderScreen: ({ eventId }) => <RoundsScreen eventId={eventId} />,
  },
  HostSummary: {
    path: 'events/:eventId/summary',
    access: 'host',
    renderScreen: ({ eventId }) => <HostSummaryScreen eventId={eventId} />,
  },
  NotFound: { path: '*', access: 'public', renderScreen: () => <NotFoundScreen /> },
};
