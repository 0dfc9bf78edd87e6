import type { Href } from 'expo-router';

import type { AlertTarget } from '@/services/notifications/PushGateway';

export function getNotificationRoute({ type, refId }: AlertTarget): Href {
  return type === 'newFollower' || type === 'mutual' ? `/profiles/${refId}` : `/events/${refId}`;
}
