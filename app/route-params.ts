import type { NavigatorScreenParams } from '@react-navigation/native';

type EventParams = { eventId: string };

export type TabParams = {
  Discover: undefined;
  Map: undefined;
  Events: { list?: string } | undefined;
  Connections: undefined;
  Me: undefined;
};

/** A link can put any text in a parameter, so each one is a string. */
export type StackParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email?: string } | undefined;
  SignInLocked: { email?: string } | undefined;
  SignInLink: { email?: string; token?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  Profile: { userId: string; sourceEventId?: string };
  Conversation: { userId: string };
  Invitation: { publicCode: string };
  EventDetail: EventParams & { origin?: string };
  LiveRound: EventParams;
  MetProfiles: EventParams;
  EditProfile: { section?: string } | undefined;
  Dealbreakers: undefined;
  EditLocation: undefined;
  EditRoom: undefined;
  Privacy: undefined;
  ProfilePreview: undefined;
  BlockedProfiles: undefined;
  DeleteAccount: undefined;
  NewEvent: { copyFrom?: string } | undefined;
  EditEvent: EventParams;
  CheckIn: EventParams;
  Rounds: EventParams;
  HostSummary: EventParams;
  NotFound: undefined;
};

// This types useNavigation in the layers below app/, which cannot import it.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
