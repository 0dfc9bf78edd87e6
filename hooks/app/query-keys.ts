/** Each query declares its own key. Invalidating a prefix invalidates every key that starts with it. */
export const queryKeyPrefixes = {
  /** Every query that holds other users' profiles. */
  profiles: ['profiles'],
  /** The lists of Discover and the map, which count against the limit on listed profiles. */
  rankedProfiles: ['profiles', 'ranked'],
  /** Every query that holds events. */
  events: ['events'],
  /** The recent messages of each conversation. The other user's id follows. */
  messages: ['messages'],
} as const;

/** Keys a query about one event. As a filter, the key matches any value of an omitted field. */
export function createEventQueryKey(fields: { eventId?: string; resource?: string }) {
  return [...queryKeyPrefixes.events, 'detail', fields];
}
