import { StyleSheet, View } from 'react-native';

import { ListingLimitNotice } from '@/components/discover/listing-limit-notice';
import { PREVIEW_AVATAR_WIDTH, ProfilePreview } from '@/components/map/profile-preview';
import { Button } from '@/components/ui/button';
import { IconFact } from '@/components/ui/icon-fact';
import { Column, layoutStyles } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { QueryBanner } from '@/components/ui/query-content';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_GAP, SCREEN_INSET } from '@/constants/theme';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useCellProfiles } from '@/hooks/map/use-cell-profiles';
import type { MapCell, Profile } from '@/types/api.generated';
import { describeCells } from '@/utils/map/format-map';
import { formatDistanceBand } from '@/utils/profiles/format-profile';

const SKELETON_ROW_HEIGHT = 84;
const MAX_SKELETON_ROW_COUNT = 4;

function PinPrivacyNote() {
  return (
    <IconFact icon="shield-checkmark-outline" label="Pins show a general area, never an address." />
  );
}

function CellSkeleton({ profileCount }: { profileCount: number }) {
  const rowCount = Math.min(profileCount, MAX_SKELETON_ROW_COUNT);
  return (
    <View style={[layoutStyles.shrink, { height: rowCount * SKELETON_ROW_HEIGHT }]}>
      <Skeleton repeatCount={rowCount}>
        <SkeletonProfileRow avatarWidth={PREVIEW_AVATAR_WIDTH} />
      </Skeleton>
    </View>
  );
}

/** Previews the cell's only profile, or lists its profiles by score. */
export function CellPreview({ cell }: { cell: MapCell }) {
  const navigation = useStackNavigation();
  const { query, profiles } = useCellProfiles(cell);
  useRefetchOnFocus(query);
  const [firstProfile] = profiles;
  const openProfile = ({ userId }: Profile) => navigation.navigate('Profile', { userId });

  if (firstProfile && profiles.length === 1) {
    const neighborhoodLabel = firstProfile.neighborhoodLabel ?? cell.neighborhoodLabel;
    const distance = formatDistanceBand(firstProfile.distanceBand);
    return (
      <>
        <QueryBanner query={query} />
        <ScreenScrollView alwaysBounceVertical={false}>
          <ProfilePreview profile={firstProfile} />
          <Column gap="xxs">
            <IconFact icon="location-outline" label={`Near ${neighborhoodLabel} · ${distance}`} />
            <PinPrivacyNote />
          </Column>
          <Button isCompact label="View profile" onPress={() => openProfile(firstProfile)} />
        </ScreenScrollView>
      </>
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
      <ListingLimitNotice query={query} />
      {query.isLoadingError ? (
        <QueryBanner query={query} />
      ) : (
        <PagedList
          query={query}
          items={profiles}
          getKey={(profile) => profile.userId}
          renderItem={({ item }) => (
            <Touchable onPress={() => openProfile(item)}>
              <ProfilePreview isInList profile={item} />
            </Touchable>
          )}
          skeleton={<CellSkeleton profileCount={cell.profileCount} />}
          emptyState={<Text color="textSecondary">No one is here anymore. Try another pin.</Text>}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_INSET, paddingBottom: CARD_GAP },
});
