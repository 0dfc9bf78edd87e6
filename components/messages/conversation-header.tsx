import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { Profile } from '@/types/api.generated';
import { formatHousingTerms } from '@/utils/profiles/format-housing';
import { getRoleLabel } from '@/utils/profiles/profile-labels';

function formatSubtitle(profile: Profile, isCompactLayout: boolean): string {
  const terms = formatHousingTerms(profile, isCompactLayout ? 'month' : 'day');
  if (!terms || profile.searchStatus === 'found') return getRoleLabel(profile);
  return profile.role === 'holder' && !isCompactLayout ? `Room · ${terms}` : terms;
}

function ProfileLink({ profile }: { profile: Profile }) {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      accessibilityHint="Opens their profile"
      onPress={() => navigation.navigate('Profile', { userId: profile.userId })}
      style={styles.link}
    >
      <Avatar profile={profile} width={36} />
      <Column fills>
        <Text variant="title3" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {profile.firstName}
        </Text>
        <Text
          variant={isCompactLayout ? 'caption' : 'footnote'}
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {formatSubtitle(profile, isCompactLayout)}
        </Text>
      </Column>
    </Touchable>
  );
}

type ConversationHeaderProps = { profile: Profile | undefined; onOpenMenu: () => void };

export function ConversationHeader({ profile, onOpenMenu }: ConversationHeaderProps) {
  const closeScreen = useCloseScreen();
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label="Back" isRepeatable onPress={closeScreen} />
      {profile && <ProfileLink profile={profile} />}
      {profile && (
        <IconButton icon="ellipsis-horizontal" label="More options" onPress={onOpenMenu} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: CARD_GAP, paddingHorizontal: SCREEN_INSET },
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
