import { accountUserData } from '../features/accounts/user-data';
import { authUserData } from '../features/auth/user-data';
import { connectionUserData } from '../features/connections/user-data';
import { hostedEventUserData } from '../features/event-editor/user-data';
import { followUpUserData } from '../features/follow-ups/user-data';
import { liveEventUserData } from '../features/live-events/user-data';
import { mailUserData } from '../features/mail/user-data';
import { messageUserData } from '../features/messages/user-data';
import { noteUserData } from '../features/notes/user-data';
import { notificationUserData } from '../features/notifications/user-data';
import { roomPhotoUserData } from '../features/photos/room-user-data';
import { photoUserData } from '../features/photos/user-data';
import { profileUserData } from '../features/profiles/user-data';
import { reportUserData } from '../features/reports/user-data';
import { rsvpUserData } from '../features/rsvps/user-data';
import type { UserDataDeclaration } from '../features/user-data-declaration';
import { viewingUserData } from '../features/viewings/user-data';

export const USER_DATA_DECLARATIONS: UserDataDeclaration[] = [
  accountUserData,
  mailUserData,
  profileUserData,
  photoUserData,
  roomPhotoUserData,
  authUserData,
  notificationUserData,
  noteUserData,
  rsvpUserData,
  liveEventUserData,
  hostedEventUserData,
  // These three withdraw a user in the order of blockUser, so the stream cannot reveal the cause.
  messageUserData,
  viewingUserData,
  connectionUserData,
  reportUserData,
  followUpUserData,
];
