import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HousingLine } from '@/components/live-event/housing-line';
import { ProfileName } from '@/components/profiles/profile-name';
import { RoomThumbnail } from '@/components/profiles/room-photo';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsCompactLayout, useIsShortLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useTheme } from '@/hooks/app/use-theme';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Guest, Profile } from '@/types/api.generated';
import { isGuest } from '@/utils/live-event/attendee-status';
import { listConversationPrompts } from '@/utils/live-event/conversation-prompts';

type PartnerCardProps = {
  eventId: string;
  partner: Profile | Guest;
  hasLeft: boolean;
  onOpenGuestOptions: (guest: Guest) => void;
};

function PartnerSummary({ eventId, partner, hasLeft, onOpenGuestOptions }: PartnerCardProps) {
  const navigation = useStackNavigation();
  const viewer = useOwnProfile();
  const identity = (
    <>
      <Avatar profile={partner} width={48} />
      <Column fills>
        <Text variant="footnote" color="textSecondary">
          {hasLeft ? 'You were talking with' : 'You’re talking with'}
        </Text>
        <ProfileName firstName={partner.firstName} />
      </Column>
    </>
  );

  if (isGuest(partner)) {
    return (
      <Row gap="lg">
        {identity}
        <IconButton
          icon="ellipsis-horizontal"
          label={`Report or block ${partner.firstName}`}
          onPress={() => onOpenGuestOptions(partner)}
        />
      </Row>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the profile"
      onPress={() =>
        navigation.navigate('Profile', { userId: partner.userId, sourceEventId: eventId })
      }
      style={styles.row}
    >
      {identity}
      <ScoreRing score={calculateCompatibilityScore(viewer, partner)} />
    </Touchable>
  );
}

function PromptButton({ partner }: Pick<PartnerCardProps, 'partner'>) {
  const prompts = listConversationPrompts(useOwnProfile(), partner);
  const [pressCount, setPressCount] = useState(0);
  const prompt = prompts[pressCount % prompts.length];
  if (!prompt) return null;

  return (
    <Touchable
      accessibilityHint="Shows another question"
      haptic="selection"
      isRepeatable
      onPress={() => setPressCount(pressCount + 1)}
      style={styles.row}
    >
      <IconTile icon={prompt.icon} tone="accent" size={40} />
      <Column fills gap="xxs">
        <Text variant="footnote" color="onAccentContainer">
          {prompt.topic}
        </Text>
        <Text variant="headline">{prompt.question}</Text>
      </Column>
      <Icon name="shuffle" size={18} color="textSecondary" />
    </Touchable>
  );
}

function HousingRow({ partner }: Pick<PartnerCardProps, 'partner'>) {
  const { colors } = useTheme();
  return (
    <Row accessible gap="lg" style={[styles.housing, { backgroundColor: colors.surfaceMuted }]}>
      {partner.role === 'holder' ? (
        <RoomThumbnail profile={isGuest(partner) ? {} : partner} width={56} height={44} />
      ) : (
        <IconTile icon="search" tone="person" size={44} />
      )}
      <HousingLine
        attendee={partner}
        variant="label"
        roleColor="personAccent"
        style={layoutStyles.fill}
      />
    </Row>
  );
}

/** Shows pickCard under the partner's details, or under the name where space is short. */
export function PartnerCard({ pickCard, ...props }: PartnerCardProps & { pickCard: ReactNode }) {
  const { partner, hasLeft } = props;
  const isShortLayout = useIsShortLayout();
  const isPickCardFirst = useIsCompactLayout() || isShortLayout;
  const details = (
    <>
      <HousingRow partner={partner} />
      {!hasLeft && <PromptButton partner={partner} />}
    </>
  );

  return (
    <>
      <Card style={styles.card}>
        <PartnerSummary {...props} />
        {!isPickCardFirst && details}
      </Card>
      {pickCard}
      {isPickCardFirst && <Card style={styles.card}>{details}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  housing: { padding: SPACING.md, borderRadius: RADII.block },
});
