import { StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/constants/icons';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useIsFollowPending, useToggleFollow } from '@/hooks/connections/use-follow';
import type { FollowState, Profile, ProfileSummary } from '@/types/api.generated';

type FollowButtonProps = {
  /** Must come from a query, since a press updates the button through the query cache. */
  profile: ProfileSummary & FollowState & Pick<Profile, 'searchStatus'>;
  /** The event at which the two users met. */
  sourceEventId?: string;
  isCompact?: boolean;
  /** One word and no icon, for a narrow row. */
  hasShortLabel?: boolean;
  style?: ViewStyle;
};

function isFollowRefused({ searchStatus, isFollowing }: FollowButtonProps['profile']): boolean {
  return searchStatus === 'found' && !isFollowing;
}

function getLabel({ profile, isCompact, hasShortLabel }: FollowButtonProps): string {
  if (profile.isFollowing) return 'Following';
  if (isFollowRefused(profile)) return 'Not looking';
  if (hasShortLabel) return 'Follow';
  if (profile.isFollower) return 'Follow back';
  return isCompact ? 'Follow' : `Follow ${profile.firstName}`;
}

function getIcon({ profile, isCompact, hasShortLabel }: FollowButtonProps): IconName | undefined {
  if (hasShortLabel || isFollowRefused(profile)) return undefined;
  if (profile.isFollowing) return 'checkmark';
  return isCompact ? 'add' : 'person-add';
}

export function FollowButton(props: FollowButtonProps) {
  const { profile, sourceEventId, isCompact } = props;
  const { firstName, isFollowing } = profile;
  const toggleFollow = useToggleFollow(profile, sourceEventId);
  const isPending = useIsFollowPending(profile.userId);
  const isUnconfirmed = useIsOffline() && isPending;

  return (
    <Button
      label={getLabel(props)}
      aria-label={`${getLabel({ profile, isCompact: true })} ${firstName}`}
      accessibilityHint={isFollowing ? `Unfollows ${firstName}` : undefined}
      icon={getIcon(props)}
      variant={isFollowing ? 'outlined' : 'filled'}
      isCompact={isCompact}
      haptic="lightImpact"
      offlineAction={isFollowing ? 'unfollow' : 'follow'}
      isDisabled={isFollowRefused(profile)}
      isLoading={isUnconfirmed}
      onPress={toggleFollow}
      style={[props.hasShortLabel && styles.shortButton, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  // Fits either label, so that a press does not rewrap the text beside the button.
  shortButton: { minWidth: 100 },
});
