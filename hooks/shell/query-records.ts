import { connectionRecords } from '@/hooks/connections/connection-cache';
import { rankedProfileRecords } from '@/hooks/discover/use-ranked-profiles';
import { eventDetailRecords } from '@/hooks/events/use-event';
import { nearbyEventRecords } from '@/hooks/events/use-nearby-events';
import { ownEventRecords } from '@/hooks/events/use-own-events';
import { hostStateRecords } from '@/hooks/hosting/host-state-query';
import { metProfileRecords } from '@/hooks/live-event/use-met-profiles';
import { roundRecords } from '@/hooks/live-event/use-round';
import { mapContentRecords } from '@/hooks/map/use-map-content';
import { messageRecords } from '@/hooks/messages/message-cache';
import { conversationRecords } from '@/hooks/messages/use-conversations';
import { notificationRecords } from '@/hooks/notifications/use-notifications';
import { pickRecords } from '@/hooks/picks/use-picks';
import { profileDetailRecords } from '@/hooks/profiles/use-profile';
import type { QueryRecords } from '@/services/api/RecordCache';

/** Lists every query that holds profiles or events. An unfollow or a block redacts only these. */
export const QUERY_RECORDS: QueryRecords<unknown>[] = [
  ...connectionRecords,
  conversationRecords,
  messageRecords,
  rankedProfileRecords,
  profileDetailRecords,
  metProfileRecords,
  roundRecords,
  pickRecords,
  notificationRecords,
  eventDetailRecords,
  nearbyEventRecords,
  ownEventRecords,
  hostStateRecords,
  mapContentRecords,
];
