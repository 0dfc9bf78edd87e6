import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PREVIEW_AVATAR_WIDTH, ProfilePreview } from '@/components/map/profile-preview';
import { getArchStyle } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { QueryBanner } from '@/components/ui/query-content';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_GAP, SCREEN_INSET } from '@/constants/theme';
import { useRankedProfilesQuery } from '@/hooks/profiles/use-ranked-profiles';
import { flattenPages } from '@/hooks/query-options';
import type { MapCell, Profile } from '@/services/api/generated/ApiSchema';
import { describeCells } from '@/utils/format-map';
import { formatBudget, formatDistanceBand, formatMoveInMonth } from '@/utils/format-profile';

const SKELETON_ROW_HEIGHT = 84;
const MAX_SKELETON_ROW_COUNT = 4;

function PinPrivacyNote() {
  return (
    <Row gap="sm">
      <Icon name="shield-checkmark-outline" size={14} color="textSecondary" />
      <Text variant="footnote" color="textSecondary" style={layoutStyles.fill}>
        Pins show a general area, never an address.
      </Text>
    </Row>
  );
}

function CellSkeleton({ profileCount }: { profileCount: number }) {
  const rowCount = Math.min(profileCount, MAX_SKELETON_ROW_COUNT);
  return (
    <View style={[layoutStyles.shrink, { height: rowCount * SKELETON_ROW_HEIGHT }]}>
      <Skeleton repeatCount={rowCount}>
        <Row gap="lg">
          <SkeletonBlock height={PREVIEW_AVATAR_WIDTH} style={getArchStyle(PREVIEW_AVATAR_WIDTH)} />
          <Column fills gap="md">
            <SkeletonBlock width="45%" height={20} />
            <SkeletonBlock width="70%" height={12} />
          </Column>
        </Row>
      </Skeleton>
    </View>
  );
}

/** Previews the cell's only profile, or lists its profiles by score. */
export function CellPreview({ cell }: { cell: MapCell }) {
  const router = useRouter();
  const query = useRankedProfilesQuery({ geohash5: cell.geohash5 });
  const profiles = flattenPages(query.data);
  const [firstProfile] = profiles;
  const openProfile = ({ userId }: Profile) => router.navigate(`/profiles/${userId}`);

  if (firstProfile && profiles.length === 1) {
    return (
      <ScreenScrollView alwaysBounceVertical={false}>
        <ProfilePreview
          profile={firstProfile}
          details={[
            `Near ${cell.neighborhoodLabel}`,
            formatDistanceBand(firstProfile.distanceBand),
          ]}
        />
        <PinPrivacyNote />
        <Button isCompact label="View profile" onPress={() => openProfile(firstProfile)} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <Column gap="xxs" style={styles.heading}>
        <Text role="heading" variant="title2" maxFontSizeMultiplier={1.3}>
          {describeCells([cell])}
        </Text>
        <PinPrivacyNote />
      </Column>
      {query.isLoadingError ? (
        <QueryBanner query={query} />
      ) : (
        <PagedList
          query={query}
          items={profiles}
          getKey={(profile) => profile.userId}
          renderItem={({ item }) => (
            <Touchable onPress={() => openProfile(item)}>
              <ProfilePreview
                isInList
                profile={item}
                details={[formatBudget(item), formatMoveInMonth(item)]}
              />
            </Touchable>
          )}
          skeleton={<CellSkeleton profileCount={cell.profileCount} />}
          emptyState={
            <Text color="textSecondary">No one shows here any more. Try another pin.</Text>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_INSET, paddingBottom: CARD_GAP },
});
