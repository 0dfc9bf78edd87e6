import { StyleSheet } from 'react-native';

import { PriceFact } from '@/components/profiles/price-fact';
import { ProfileFact } from '@/components/profiles/profile-fact';
import { ProfileName } from '@/components/profiles/profile-name';
import { RoleLabel } from '@/components/profiles/role-label';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconFact } from '@/components/ui/icon-fact';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
import { DARK_COLORS, RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { OwnProfile } from '@/types/api.generated';
import { formatMoveInWindow, formatRoomDate } from '@/utils/profiles/format-profile';
import { SMOKING_LABELS } from '@/utils/profiles/profile-labels';
import { listProfileTraits } from '@/utils/profiles/profile-traits';

export function OwnProfileCard({ profile }: { profile: OwnProfile }) {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  const roomDate = formatRoomDate(profile);

  const editButtonProps = {
    icon: 'pencil',
    label: 'Edit',
    'aria-label': 'Edit profile',
    offlineAction: 'edit your profile',
    onPress: () => navigation.navigate('EditProfile'),
  } as const;

  return (
    <SummaryCard>
      <Row gap="lg">
        <Avatar profile={profile} width={56} />
        <Column fills gap="xxs">
          <ProfileName firstName={profile.firstName} />
          <RoleLabel profile={profile} />
          {roomDate && <IconFact icon="calendar" label={`From ${roomDate}`} />}
        </Column>
        {isCompactLayout ? (
          <IconButton {...editButtonProps} />
        ) : (
          <Button isCompact {...editButtonProps} />
        )}
      </Row>
      <Text variant="footnote" color="textSecondary" numberOfLines={3}>
        {[`Born ${profile.birthYear}`, profile.bio].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="md" justify="space-between" wraps>
        <PriceFact profile={profile} />
        <ProfileFact label="Move-in" value={formatMoveInWindow(profile)} />
        <ProfileFact label="Smoking" value={SMOKING_LABELS[profile.smoking]} />
      </Row>
      <Row gap="sm" wraps>
        {listProfileTraits(profile).map(({ label, icon }) => (
          <Row key={label} gap="xs" style={styles.trait}>
            <Icon name={icon} size={13} />
            <Text variant="badge" style={layoutStyles.shrink}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  trait: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_COLORS.surface,
  },
});
