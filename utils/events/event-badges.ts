import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { EventStatus } from '@/server/src/shared/event-status';
import type { Event } from '@/types/api.generated';
import {
  getRemainingCapacity,
  hasAttended,
  isAdmitted,
  isEventActive,
} from '@/utils/events/event-state';
import { formatCount } from '@/utils/text/format-number';

type EventBadge = { label: string; tone: Tone; icon?: IconName };

export const STATUS_BADGES: Record<EventStatus, EventBadge> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'create-outline' },
  published: { label: 'Published', tone: 'success', icon: 'checkmark-circle' },
  live: { label: 'Live', tone: 'success', icon: 'radio' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

/** The remaining capacity of a published event, or the status of any other. */
export function getAvailabilityBadge(event: Event): EventBadge {
  if (event.status !== 'published') return STATUS_BADGES[event.status];
  const remainingCapacity = getRemainingCapacity(event);
  if (remainingCapacity === 0 && isAdmitted(event)) return { label: 'Full', tone: 'neutral' };
  return remainingCapacity > 0
    ? { label: `${formatCount(remainingCapacity, 'seat')} left`, tone: 'event' }
    : { label: 'Waitlist', tone: 'accent', icon: 'hourglass-outline' };
}

export function getParticipationBadge(event: Event, isHost: boolean): EventBadge | undefined {
  const { status, rsvp } = event;
  if (status === 'ended' && isHost) return { label: 'You hosted', tone: 'event', icon: 'star' };
  if (status === 'ended' && hasAttended(event))
    return { label: 'You were there', tone: 'success', icon: 'checkmark-circle' };
  if (!isEventActive(event)) return undefined;
  if (isHost) return { label: 'You’re hosting', tone: 'event', icon: 'star' };
  if (rsvp?.doorRequestedAt) return { label: 'At the door', tone: 'accent', icon: 'hand-left' };

  switch (rsvp?.state) {
    case 'confirmed':
      return { label: 'You’re going', tone: 'success', icon: 'checkmark-circle' };
    case 'checkedIn':
      return { label: 'You’re checked in', tone: 'success', icon: 'checkmark-circle' };
    case 'waitlisted':
      return status === 'published' && getRemainingCapacity(event) > 0
        ? { label: 'A seat is free', tone: 'accent', icon: 'sparkles' }
        : { label: `You’re #${rsvp.waitlistPos} in line`, tone: 'accent', icon: 'person' };
    default:
      return undefined;
  }
}
