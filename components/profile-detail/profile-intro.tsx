import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { IconFact } from '@/components/ui/icon-fact';
import { Column, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { Profile, ProfileSummary } from '@/types/api.generated';
import { formatDistanceBand } from '@/utils/profiles/format-profile';
import { formatDate } from '@/utils/time/format-time';

export const INTRO_AVATAR_WIDTH = 90;
const OUTLINE_WIDTH = 3;

type IntroProfile = ProfileSummary & Partial<Profile>;

function ProfileFacts({ profile }: { profile: IntroProfile }) {
  const { birthYear, neighborhoodLabel, distanceBand, sharedEvent } = profile;
  const location = [
    neighborhoodLabel && `Near ${neighborhoodLabel}`,
    distanceBand && formatDistanceBand(distanceBand),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Row justify="center" wraps style={styles.facts}>
        {birthYear ? <IconFact icon="gift" label={`Born ${birthYear}`} /> : null}
        {location ? <IconFact icon="location" label={location} /> : null}
      </Row>
      {profile.isFollower && (
        <Row justify="center" wraps style={styles.facts}>
          <IconFact icon="people" label="Follows you" accentColor="personAccent" />
          {sharedEvent && (
            <IconFact
              icon="ticket"
              label={`Also going ${formatDate(sharedEvent.startsAt, sharedEvent.timeZone, 'day')}`}
              accentColor="eventAccent"
            />
          )}
        </Row>
      )}
    </>
  );
}

/** The top of a profile: avatar, score, name, facts and bio. */
export function ProfileIntro({ profile, score }: { profile: IntroProfile; score?: number }) {
  const { colors } = useTheme();
  return (
    <Column gap="xxs">
      <Row align="flex-end" justify="center" style={styles.portrait}>
        <Avatar
          profile={profile}
          width={INTRO_AVATAR_WIDTH}
          style={{ borderWidth: OUTLINE_WIDTH, borderColor: colors.surface }}
        />
        {score !== undefined && (
          <View style={[styles.score, { backgroundColor: colors.surface }]}>
            <ScoreRing score={score} />
          </View>
        )}
      </Row>
      <Text role="heading" variant="title1" align="center">
        {profile.firstName}
      </Text>
      <ProfileFacts profile={profile} />
      {profile.bio ? (
        <Text align="center" style={styles.bio}>
          {profile.bio}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  portrait: { marginBottom: SPACING.xxs },
  score: { marginLeft: -SPACING.xl, padding: OUTLINE_WIDTH, borderRadius: RADII.pill },
  facts: { columnGap: SPACING.lg, rowGap: SPACING.xxs },
  bio: { marginTop: SPACING.sm },
});
