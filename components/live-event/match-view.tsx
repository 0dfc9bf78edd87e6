import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';

import mutualHouseImage from '@/assets/images/mutual-house.webp';
import { MetProfilesButton } from '@/components/live-event/exit-buttons';
import { HousingLine } from '@/components/live-event/housing-line';
import { ARTWORK_WIDTH, ScaledArtwork } from '@/components/live-event/scaled-artwork';
import { MessageButton } from '@/components/messages/message-button';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ScreenFooter, useTopInset } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { CARD_GAP, DARK_COLORS, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useIsCompactLayout, useIsShortLayout } from '@/hooks/app/use-compact-layout';
import type { Profile } from '@/types/api.generated';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';

// These heights and the offsets in styles follow assets/artwork/mutual-house.svg.
const ARTWORK_HEIGHT = 416;
const CROPPED_ARTWORK_HEIGHT = 384;

function MatchArtwork({ match }: { match: Profile }) {
  const viewer = useOwnProfile();
  const isCropped = useIsShortLayout();
  return (
    <ScaledArtwork height={isCropped ? CROPPED_ARTWORK_HEIGHT : ARTWORK_HEIGHT}>
      <Image source={mutualHouseImage} accessibilityLabel="" style={styles.image} />
      <Row style={styles.avatars}>
        <Avatar profile={viewer} width={104} />
        <Avatar profile={match} width={104} />
      </Row>
    </ScaledArtwork>
  );
}

function MatchCard({ profile }: { profile: Profile }) {
  const isCompactLayout = useIsCompactLayout();
  const messageButton = <MessageButton profile={profile} variant="outlined" isCompact />;
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Avatar profile={profile} width={48} />
        <Column fills accessible>
          <Text variant="title3">{`You and ${profile.firstName}`}</Text>
          <HousingLine attendee={profile} variant="footnote" color="textSecondary" />
        </Column>
        {!isCompactLayout && messageButton}
      </Row>
      {isCompactLayout && messageButton}
    </Card>
  );
}

type MatchViewProps = { eventId: string; match: Profile; otherMatches: Profile[] };

/** The finish of an attendee with a match. Its artwork extends behind the status bar. */
export function MatchView({ eventId, match, otherMatches }: MatchViewProps) {
  const topInset = useTopInset();
  const isCompact = useIsCompactLayout();
  const titleVariant = isCompact ? 'title2' : 'title1';
  const messageLabel = `Message ${match.firstName}`;
  // On a short phone, a footer of two buttons would cover otherMatches.
  const isFooterReduced = useIsShortLayout() && otherMatches.length > 0;
  const metProfilesButton = (
    <MetProfilesButton eventId={eventId} variant="outlined" isCompact={isCompact} />
  );
  useAnnouncement(`It’s mutual with ${match.firstName}`);

  return (
    <>
      <ScrollView tabIndex={0} style={[styles.scrollView, { marginTop: -topInset }]}>
        <View style={[styles.header, { top: topInset }]}>
          <ScreenHeader closeKind="close" title={ATTENDEE_STATUS_LABELS.finished.title} />
        </View>
        <MatchArtwork match={match} />
        <Column gap="lg" style={styles.content}>
          <Column gap="md" style={styles.texts}>
            <Text role="heading" variant={titleVariant} align="center">
              {`You and ${match.firstName} both want\u00a0to `}
              <Text variant={titleVariant} color="accent">
                talk again
              </Text>
            </Text>
            <HousingLine attendee={match} color="textSecondary" align="center" />
          </Column>
          {otherMatches.length > 0 && <SectionTitle>Also mutual</SectionTitle>}
          {otherMatches.map((profile) => (
            <MatchCard key={profile.userId} profile={profile} />
          ))}
          {isFooterReduced && metProfilesButton}
        </Column>
      </ScrollView>
      <ScreenFooter style={styles.footer}>
        <MessageButton
          profile={match}
          label={messageLabel}
          aria-label={messageLabel}
          icon="chatbubble"
          isCompact={isCompact}
        />
        {!isFooterReduced && metProfilesButton}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { backgroundColor: DARK_COLORS.background },
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  image: { position: 'absolute', bottom: -24, width: ARTWORK_WIDTH, height: 440 },
  avatars: { position: 'absolute', bottom: 38, left: 81, gap: 20 },
  content: { paddingHorizontal: SCREEN_INSET, paddingBottom: CARD_GAP },
  texts: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  card: { gap: SPACING.lg, padding: 14 },
  footer: { backgroundColor: DARK_COLORS.background, borderTopWidth: 0 },
});
