import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { OwnProfile } from '@/types/api.generated';
import { getRoleLabel } from '@/utils/profiles/profile-labels';
import { formatDate } from '@/utils/time/format-time';

export type StatusAction = 'finish' | 'pause' | 'resume' | 'restart' | 'editDates';

/** The first of actions is the main one. */
type StatusDescription = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  actions: StatusAction[];
};

type StatusContext = { today: string; timeZone: string; showOnMap: boolean };

export function describeSearchStatus(
  profile: OwnProfile,
  { today, timeZone, showOnMap }: StatusContext,
): StatusDescription {
  const { searchStatus, isAutoPaused, autoPauseAt, moveInTo } = profile;
  if (searchStatus === 'found') {
    return {
      icon: 'home',
      tone: 'event',
      title: 'You found someone',
      message: `You’re out of Discover, and your connections see “${getRoleLabel(profile)}”.`,
      actions: ['restart'],
    };
  }
  if (searchStatus === 'paused') {
    return {
      icon: 'pause',
      tone: 'person',
      title: 'Your profile is paused',
      message: isAutoPaused
        ? 'Your move-in dates passed, so you’re not in Discover or on the map. New dates bring you back.'
        : 'You’re not in Discover or on the map. Your connections and RSVPs stay.',
      actions: [isAutoPaused ? 'editDates' : 'resume', 'finish'],
    };
  }
  if (autoPauseAt || moveInTo < today) {
    const nextStep = autoPauseAt
      ? `Without new ones, we’ll pause your profile on ${formatDate(autoPauseAt, timeZone, 'day')}.`
      : 'Choose new ones to stay in Discover.';
    return {
      icon: 'calendar',
      tone: 'accent',
      title: 'Still looking?',
      message: `Your move-in dates have passed. ${nextStep}`,
      actions: ['editDates', 'finish', 'pause'],
    };
  }
  return {
    icon: 'search',
    tone: 'success',
    title: 'You’re looking',
    message: `People see you in Discover${showOnMap ? ' and on the map' : ''}.`,
    actions: ['finish', 'pause'],
  };
}
