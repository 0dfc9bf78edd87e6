import { StyleSheet, View } from 'react-native';

import { IntroFacts } from '@/components/profile-detail/intro-facts';
import { RoomGallery } from '@/components/profile-detail/room-gallery';
import { DealbreakerTags } from '@/components/profiles/dealbreaker-tags';
import { Avatar } from '@/components/ui/avatar';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { RADII, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import type { Profile, ProfileSummary } from '@/types/api.generated';

export const INTRO_AVATAR_WIDTH = 90;
const OUTLINE_WIDTH = 3;
const MAX_LARGE_NAME_LENGTH = 8;

type ProfileIntroProps = {
  profile: ProfileSummary & Partial<Omit<Profile, 'searchStatus'>>;
  score?: number;
  isUnderStatusBar?: boolean;
};

function OutlinedAvatar({ profile, width }: { profile: ProfileSummary; width: number }) {
  const { colors } = useTheme();
  return (
    <Avatar
      profile={profile}
      width={width}
      style={{ borderWidth: OUTLINE_WIDTH, borderColor: colors.surface }}
    />
  );
}

function CenteredIntro({ profile, score }: ProfileIntroProps) {
  const { colors } = useTheme();
  return (
    <Column gap="xxs">
      <Row align="flex-end" justify="center" style={styles.portrait}>
        <OutlinedAvatar profile={profile} width={INTRO_AVATAR_WIDTH} />
        {score !== undefined && (
          <View style={[styles.score, { backgroundColor: colors.surface }]}>
            <ScoreRing score={score} />
          </View>
        )}
      </Row>
      <Text role="heading" variant="title1" align="center">
        {profile.firstName}
      </Text>
      <IntroFacts profile={profile} justify="center" />
      <Column gap="md" align="center" style={styles.description}>
        {profile.bio ? (
          <Text align="center" style={styles.bio}>
            {profile.bio}
          </Text>
        ) : null}
        <DealbreakerTags profile={profile} />
      </Column>
    </Column>
  );
}

function GalleryIntro({ profile, score, isUnderStatusBar }: ProfileIntroProps) {
  const { firstName, roomPhotoUrls = [] } = profile;
  const isCompactLayout = useIsCompactLayout();
  const longNameVariant = isCompactLayout ? 'title3' : 'title2';
  return (
    <Column gap="md">
      <View style={styles.gallery}>
        <RoomGallery
          firstName={firstName}
          photoUrls={roomPhotoUrls}
          isUnderStatusBar={isUnderStatusBar}
        />
      </View>
      <Row gap="lg">
        <View style={styles.overlappingAvatar}>
          <OutlinedAvatar profile={profile} width={isCompactLayout ? 72 : 84} />
        </View>
        <Text
          role="heading"
          variant={firstName.length > MAX_LARGE_NAME_LENGTH ? longNameVariant : 'title1'}
          align="left"
          style={layoutStyles.fill}
        >
          {firstName}
        </Text>
        {score !== undefined && <ScoreRing score={score} />}
      </Row>
      <Column gap="xxs">
        <IntroFacts profile={profile} />
      </Column>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <DealbreakerTags profile={profile} />
    </Column>
  );
}

export function hasGallery(profile: Pick<Profile, 'roomPhotoUrls'> | undefined): boolean {
  return Boolean(profile?.roomPhotoUrls?.length);
}

/** The top of a profile: room photos, avatar, score, name, facts, bio and dealbreakers. */
export function ProfileIntro(props: ProfileIntroProps) {
  return hasGallery(props.profile) ? <GalleryIntro {...props} /> : <CenteredIntro {...props} />;
}

const styles = StyleSheet.create({
  portrait: { marginBottom: SPACING.xxs },
  score: { marginLeft: -SPACING.xl, padding: OUTLINE_WIDTH, borderRadius: RADII.pill },
  description: { marginTop: SPACING.xs },
  bio: { alignSelf: 'stretch' },
  gallery: { marginHorizontal: -SCREEN_INSET },
  overlappingAvatar: { alignSelf: 'flex-start', marginTop: -44, pointerEvents: 'none' },
});
