import { ProfileName } from '@/components/profiles/profile-name';
import { RoleLabel } from '@/components/profiles/role-label';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Profile } from '@/types/api.generated';

export const PREVIEW_AVATAR_WIDTH = 56;

type ProfilePreviewProps = {
  profile: Profile;
  /** An undefined detail is hidden by its owner, and is left out. */
  details: (string | undefined)[];
  isInList?: boolean;
};

export function ProfilePreview({ profile, details, isInList }: ProfilePreviewProps) {
  const viewer = useOwnProfile();
  return (
    <Row gap="lg">
      <Avatar profile={profile} width={isInList ? 48 : PREVIEW_AVATAR_WIDTH} />
      <Column fills>
        <ProfileName firstName={profile.firstName} isSmall={isInList} />
        <RoleLabel profile={profile} />
        <Text variant="footnote" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <ScoreRing score={calculateCompatibilityScore(viewer, profile)} />
    </Row>
  );
}
