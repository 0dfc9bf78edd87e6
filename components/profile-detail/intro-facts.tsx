import { StyleSheet } from 'react-native';

import { IconFact } from '@/components/ui/icon-fact';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { Profile } from '@/types/api.generated';
import { GENDER_LABELS } from '@/utils/profiles/dealbreaker-labels';
import { formatDistanceBand } from '@/utils/profiles/format-profile';
import { formatDate } from '@/utils/time/format-time';

type IntroFactsProps = { profile: Partial<Profile>; justify?: 'center' };

export function IntroFacts({ profile, justify }: IntroFactsProps) {
  const { birthYear, gender, neighborhoodLabel, distanceBand, sharedEvent } = profile;
  const location = [
    neighborhoodLabel && `Near ${neighborhoodLabel}`,
    distanceBand && formatDistanceBand(distanceBand),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Row justify={justify} wraps style={styles.facts}>
        {birthYear ? <IconFact icon="gift" label={`Born ${birthYear}`} /> : null}
        {gender ? <IconFact icon="person" label={GENDER_LABELS[gender]} /> : null}
        {location ? <IconFact icon="location" label={location} /> : null}
      </Row>
      {profile.isFollower && (
        <Row justify={justify} wraps style={styles.facts}>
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

const styles = StyleSheet.create({
  facts: { columnGap: SPACING.lg, rowGap: SPACING.xxs },
});
