import { ProfileName } from '@/components/profiles/profile-name';
import { RoleLabel } from '@/components/profiles/role-label';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Profile } from '@/types/api.generated';
import { formatHousingTerms } from '@/utils/profiles/format-housing';

export const PREVIEW_AVATAR_WIDTH = 56;

type ProfilePreviewProps = { profile: Profile; isInList?: boolean };

export function ProfilePreview({ profile, isInList }: ProfilePreviewProps) {
  const viewer = useOwnProfile();
  const housingTerms = formatHousingTerms(profile, 'month');
  return (
    <Row gap="lg">
      <Avatar profile={profile} width={isInList ? 48 : PREVIEW_AVATAR_WIDTH} />
      <Column fills>
        <ProfileName firstName={profile.firstName} isSmall={isInList} />
        <RoleLabel profile={profile} />
        {housingTerms ? (
          <Text variant="footnote" color="textSecondary">
            {housingTerms}
          </Text>
        ) : null}
      </Column>
      <ScoreRing score={calculateCompatibilityScore(viewer, profile)} />
    </Row>
  );
}
