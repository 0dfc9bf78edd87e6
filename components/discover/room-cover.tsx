import { StyleSheet, View } from 'react-native';

import { HousingSummary } from '@/components/profiles/housing-summary';
import { RoomPhoto } from '@/components/profiles/room-photo';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { Profile } from '@/types/api.generated';
import { formatRent } from '@/utils/profiles/format-profile';

/** The top of a holder's card. It renders nothing for a seeker or a hidden room. */
export function RoomCover({ profile }: { profile: Profile }) {
  const { colors } = useTheme();
  const { roomPhotoUrls = [] } = profile;
  const [coverUrl] = roomPhotoUrls;
  const photoCount = roomPhotoUrls.length;
  const rent = formatRent(profile);
  if (!rent) return null;
  if (!coverUrl) return <HousingSummary profile={profile} isCardHeader />;

  const pillStyle = [styles.pill, { backgroundColor: colors.surface }];
  return (
    <View style={styles.cover}>
      <RoomPhoto photoUrl={coverUrl} size="small" style={StyleSheet.absoluteFill} />
      <Row gap="xs" style={[pillStyle, styles.count]}>
        <Icon name="images-outline" size={14} />
        <Text variant="badge" aria-label={photoCount === 1 ? '1 photo' : `${photoCount} photos`}>
          {photoCount}
        </Text>
      </Row>
      <Row gap="sm" align="baseline" wraps style={[pillStyle, styles.rent]}>
        <Text variant="title2">{rent}</Text>
        <Text variant="footnote" color="textSecondary">
          a month
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 160,
    justifyContent: 'space-between',
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
    overflow: 'hidden',
  },
  pill: { paddingVertical: SPACING.xs, borderRadius: RADII.block },
  count: { alignSelf: 'flex-end', paddingHorizontal: SPACING.md },
  rent: { alignSelf: 'flex-start', paddingHorizontal: 14 },
});
