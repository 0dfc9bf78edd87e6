import { Button, type ButtonProps } from '@/components/ui/button';
import { useToggleFollow } from '@/hooks/connections/use-follow';
import type { FollowState, ProfileSummary } from '@/services/api/generated/ApiSchema';

type FollowButtonProps = {
  /** Must come from a query, since a press updates the button through the query cache. */
  profile: ProfileSummary & FollowState;
  /** The event at which the two users met. */
  sourceEventId?: string;
  isCompact?: boolean;
};

function getButtonProps(
  { firstName, isFollowing, isFollower }: FollowButtonProps['profile'],
  isCompact = false,
): Omit<ButtonProps, 'onPress'> {
  if (isFollowing) {
    return {
      label: 'Following',
      'aria-label': `Following ${firstName}`,
      accessibilityHint: `Unfollows ${firstName}`,
      icon: 'checkmark',
      variant: 'outlined',
      offlineAction: 'unfollow',
    };
  }
  const action = isFollower ? 'Follow back' : 'Follow';
  return {
    label: isCompact || isFollower ? action : `${action} ${firstName}`,
    'aria-label': `${action} ${firstName}`,
    icon: isCompact ? 'add' : 'person-add',
    offlineAction: 'follow',
  };
}

export function FollowButton({ profile, sourceEventId, isCompact }: FollowButtonProps) {
  const toggleFollow = useToggleFollow(profile, sourceEventId);
  return (
    <Button
      {...getButtonProps(profile, isCompact)}
      isCompact={isCompact}
      haptic="lightImpact"
      onPress={toggleFollow}
    />
  );
}
