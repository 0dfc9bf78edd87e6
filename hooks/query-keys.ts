/** Invalidating a key also invalidates every key that starts with it. */
export const queryKeys = {
  account: ['me', 'account'],
  ownProfile: ['me', 'profile'],
  privacy: ['me', 'privacy'],
  notificationSettings: ['me', 'notification-settings'],

  /** Every query that holds other users' profiles. */
  profiles: ['profiles'],
  rankedProfiles: (filters: object) => ['profiles', 'ranked', filters],
  profile: (userId: string) => ['profiles', 'detail', userId],
  connections: (relationshipType: string) => ['profiles', 'connections', relationshipType],
  allMetProfiles: ['profiles', 'met'],
  metProfiles: (eventId: string) => ['profiles', 'met', eventId],

  /** Every query that holds events. */
  events: ['events'],
  nearbyEvents: ['events', 'nearby'],
  ownEvents: ['events', 'own'],
  map: ['events', 'map'],
  event: (eventId: string) => ['events', 'detail', eventId],
  attendees: (eventId: string) => ['events', 'detail', eventId, 'attendees'],
  currentRound: (eventId: string) => ['events', 'detail', eventId, 'round'],
  hostSummary: (eventId: string) => ['events', 'detail', eventId, 'summary'],

  blockedProfiles: ['blocks'],
  note: (userId: string) => ['notes', userId],
  notifications: ['notifications'],
  pushPermission: ['push-permission'],
  neighborhood: (near: string) => ['neighborhoods', near],
} as const;
