import { type EventStatus, isCheckInOpen } from '@/server/src/shared/event-status';
import { isPastPromotionCutoff } from '@/server/src/shared/rsvp-transitions';
import type { Event } from '@/types/api.generated';
import {
  getRemainingCapacity,
  getSchedule,
  hasAttended,
  isAdmitted,
  isWaitlisted,
} from '@/utils/events/event-state';
import {
  type Participation,
  PARTICIPATION_LABELS,
  type ParticipationLabel,
} from '@/utils/events/participation-labels';

function getHostParticipation(event: Event, now: number): Participation {
  const canCheckIn = isCheckInOpen(getSchedule(event), now);
  const participations: Record<EventStatus, Participation> = {
    draft: 'hostDraft',
    published: canCheckIn ? 'hostAtCheckIn' : 'hostPublished',
    live: 'hostLive',
    ended: canCheckIn ? 'hostRecentlyEnded' : 'hostEnded',
    cancelled: 'hostCancelled',
  };
  return participations[event.status];
}

function getPublishedParticipation(event: Event, now: number): Participation {
  const schedule = getSchedule(event);
  const hasCapacity = getRemainingCapacity(event) > 0;
  if (isAdmitted(event)) return isCheckInOpen(schedule, now) ? 'confirmedAtCheckIn' : 'confirmed';
  if (!isWaitlisted(event)) return hasCapacity ? 'open' : 'full';
  // Before the cutoff the server promotes at once, so remaining capacity implies the cutoff.
  if (hasCapacity) return 'waitlistedWithCapacity';
  if (isCheckInOpen(schedule, now)) return 'waitlistedAtCheckIn';
  return isPastPromotionCutoff(schedule.startsAt, now) ? 'waitlistedPastCutoff' : 'waitlisted';
}

function getLiveParticipation(event: Event): Participation {
  if (isAdmitted(event)) return 'confirmedWhileLive';
  if (event.rsvp?.doorRequestedAt) return 'atDoor';
  return isWaitlisted(event) ? 'waitlistedWhileLive' : 'doorOpen';
}

function getEndedParticipation(event: Event): Participation {
  if (hasAttended(event)) return 'attended';
  return isAdmitted(event) || event.rsvp?.state === 'noShow' ? 'noShow' : 'ended';
}

function getParticipation(event: Event, isHost: boolean, now: number): Participation {
  const rsvpState = event.rsvp?.state;
  if (isHost) return getHostParticipation(event, now);
  if (event.status === 'draft') return 'formerHostDraft';
  if (event.status === 'cancelled')
    return hasAttended(event) ? 'cancelledAfterCheckIn' : 'cancelled';
  if (event.status === 'ended') return getEndedParticipation(event);
  if (event.rsvp?.isRemoved) return 'removed';
  if (event.areRoundsFinished) return hasAttended(event) ? 'roundsFinished' : 'roundsMissed';
  // Before check-in opens, 'departed' remains from a postponement, and the seat still stands.
  const isBeforeCheckIn = event.status === 'published' && !isCheckInOpen(getSchedule(event), now);
  if (rsvpState === 'checkedIn' || (rsvpState === 'departed' && !isBeforeCheckIn)) return rsvpState;
  return event.status === 'live'
    ? getLiveParticipation(event)
    : getPublishedParticipation(event, now);
}

export function describeParticipation(
  event: Event,
  isHost: boolean,
  now: number,
): ParticipationLabel {
  const label = PARTICIPATION_LABELS[getParticipation(event, isHost, now)];
  return { ...label, title: label.title.replace('{position}', String(event.rsvp?.waitlistPos)) };
}
