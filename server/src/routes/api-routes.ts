import { accountRoutes } from './account-routes';
import { attendeeRoutes } from './attendee-routes';
import { authRoutes } from './auth-routes';
import { connectionRoutes } from './connection-routes';
import type { Route } from './define-route';
import { discoverRoutes } from './discover-routes';
import { eventRoutes } from './event-routes';
import { hostingRoutes } from './hosting-routes';
import { messageRoutes } from './message-routes';
import { moderationRoutes } from './moderation-routes';
import { notificationRoutes } from './notification-routes';
import { photoRoutes } from './photo-routes';
import { pickRoutes } from './pick-routes';
import { roomPhotoRoutes } from './room-photo-routes';
import { roundRoutes } from './round-routes';
import { siteRoutes } from './site-routes';
import { viewingRoutes } from './viewing-routes';

export const API_ROUTES: Route[] = [
  ...siteRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...photoRoutes,
  ...roomPhotoRoutes,
  ...discoverRoutes,
  ...connectionRoutes,
  ...messageRoutes,
  ...viewingRoutes,
  ...moderationRoutes,
  ...eventRoutes,
  ...hostingRoutes,
  ...attendeeRoutes,
  ...roundRoutes,
  ...pickRoutes,
  ...notificationRoutes,
];
