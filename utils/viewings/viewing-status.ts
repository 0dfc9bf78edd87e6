import type { IconLabel } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { getViewingNoun } from '@/server/src/shared/viewings';
import type { ProfileSummary, Viewing } from '@/types/api.generated';

/** otherProfile is the other user in the conversation. */
export function describeViewingStatus(
  viewing: Viewing,
  otherProfile: ProfileSummary,
  hasStarted: boolean,
): IconLabel & { accentColor?: ColorName } {
  const { userId, firstName } = otherProfile;
  const isOwn = viewing.suggesterId !== userId;
  const title = viewing.isMeetUp ? 'Meet-up' : 'Viewing';
  switch (viewing.state) {
    case 'suggested':
      if (hasStarted) return { icon: 'time-outline', label: 'This time has passed' };
      return {
        icon: 'time',
        label: isOwn
          ? `Waiting for ${firstName}`
          : `${firstName} suggested a ${getViewingNoun(viewing)}`,
        accentColor: 'onAccentContainer',
      };
    case 'accepted':
      if (hasStarted) return { icon: 'checkmark-circle-outline', label: title };
      return { icon: 'checkmark-circle', label: `${title} confirmed`, accentColor: 'success' };
    case 'declined':
      return { icon: 'close-circle-outline', label: `${isOwn ? firstName : 'You'} can’t make it` };
    case 'cancelled':
      return { icon: 'close-circle', label: `${title} cancelled`, accentColor: 'danger' };
    case 'replaced':
      return { icon: 'swap-horizontal', label: 'Replaced by a new suggestion' };
  }
}
