import { StyleSheet } from 'react-native';

import { ProfilePin } from '@/components/location/map-pins';
import { Tag } from '@/components/ui/badge';
import { Column } from '@/components/ui/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useTheme } from '@/hooks/app/use-theme';
import { useNeighborhoodQuery } from '@/hooks/location/use-neighborhood';
import { redactProfile } from '@/server/src/shared/redaction';
import type { Privacy } from '@/types/api.generated';

const PREVIEW_RADIUS_KM = 1.2;

/** Shows the user's pin as another user sees it, at the center of the geohash5 cell. */
export function OwnPinPreview({ privacy }: { privacy: Privacy }) {
  const { colors } = useTheme();
  const { MapSurface } = useAdapters();
  const profile = useOwnProfile();
  const { photoUrl } = redactProfile(profile, privacy.fieldVisibility, 'everyone');
  const hasPin = privacy.showOnMap && !privacy.isPaused;
  const cell = useNeighborhoodQuery(profile.searchArea, { isApproximate: true }).data;
  const marker = cell && {
    id: cell.geohash5,
    lat: cell.lat,
    lng: cell.lng,
    accessibilityLabel: `Your pin, near ${profile.searchArea.neighborhoodLabel}`,
    content: <ProfilePin profile={{ ...profile, photoUrl }} />,
  };

  return (
    <Column
      align="center"
      justify="center"
      style={[styles.preview, { backgroundColor: colors.mapLand }]}
    >
      {marker && (
        <MapSurface
          key={marker.id}
          isStatic
          accessibilityLabel="Where others see you on the map"
          initialArea={{ lat: marker.lat, lng: marker.lng, radiusKm: PREVIEW_RADIUS_KM }}
          markers={hasPin ? [marker] : []}
        />
      )}
      {!hasPin && (
        <Tag
          iconColor="textSecondary"
          icon="eye-off"
          label={privacy.isPaused ? 'You have no pin until you look again' : 'You have no pin'}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 92,
    padding: SPACING.lg,
    marginHorizontal: -SPACING.xl,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
});
