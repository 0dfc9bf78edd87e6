import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createVenueMarker, getVenueArea } from '@/components/events/venue-map';
import { DeviceLocationButton } from '@/components/location/device-location-button';
import { LocationFailureNotice } from '@/components/location/location-failure-notice';
import { NeighborhoodChoices } from '@/components/location/neighborhood-choices';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/theme';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useDeviceLocation } from '@/hooks/location/use-device-location';
import { useNeighborhoodQuery } from '@/hooks/location/use-neighborhood';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapSurfaceHandle } from '@/services/device/MapSurface';
import type { VenuePin, VenuePoint } from '@/utils/event-editor/event-form-values';

const UNPICKED_RADIUS_KM = 1.5;
const MAP_HEIGHT_FRACTION = 0.45;

type VenuePickerSheetProps = {
  pin: VenuePin;
  onPick: (pin: VenuePin) => void;
  onClose: () => void;
};

/** A point can be confirmed once its time zone is known. */
export function VenuePickerSheet({ pin, onPick, onClose }: VenuePickerSheetProps) {
  const { MapSurface } = useAdapters();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [point, setPoint] = useState<VenuePoint | null>(pin.isPicked ? pin : null);
  const {
    data: neighborhood,
    error,
    isLoading,
    refetch,
  } = useNeighborhoodQuery(point, { isApproximate: false });
  const neighborhoodLabel = point?.neighborhoodLabel ?? neighborhood?.neighborhoodLabel;
  const areaLabel = neighborhoodLabel && `Near ${neighborhoodLabel}`;
  useAnnouncement(areaLabel);
  const location = useDeviceLocation((devicePoint) => {
    setPoint(devicePoint);
    mapRef.current?.showArea(getVenueArea(devicePoint));
  });

  function movePin(pressedPoint: Coordinates) {
    location.resetLocation();
    setPoint(pressedPoint);
  }

  function confirmPin() {
    if (!point || !neighborhood) return;
    onPick({
      lat: point.lat,
      lng: point.lng,
      neighborhoodLabel,
      timeZone: neighborhood.timeZone,
      isPicked: true,
    });
    onClose();
  }

  return (
    <BottomSheet
      title="Where is the venue?"
      onClose={onClose}
      footer={
        <Button
          label="Use this spot"
          isDisabled={!neighborhood}
          isLoading={isLoading}
          onPress={confirmPin}
        />
      }
    >
      <View style={[styles.map, { height: mapHeight }]}>
        <MapSurface
          ref={mapRef}
          accessibilityLabel="Map for picking the venue"
          initialArea={
            pin.isPicked
              ? getVenueArea(pin)
              : { lat: pin.lat, lng: pin.lng, radiusKm: UNPICKED_RADIUS_KM }
          }
          markers={point ? [createVenueMarker(point)] : []}
          onPress={movePin}
        />
        <DeviceLocationButton isLoading={location.isLocating} onPress={location.requestLocation} />
      </View>
      {location.failure ? (
        <LocationFailureNotice failure={location.failure} />
      ) : (
        <Text color="textSecondary" align="center">
          {areaLabel ?? 'Tap the map to drop the pin.'}
        </Text>
      )}
      {point && neighborhood && neighborhoodLabel ? (
        <NeighborhoodChoices
          nearbyLabels={neighborhood.nearbyLabels}
          value={neighborhoodLabel}
          onChange={(label) => setPoint({ ...point, neighborhoodLabel: label })}
        />
      ) : null}
      {!neighborhood && <ErrorNotice error={error} onRetry={() => void refetch()} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADII.block, overflow: 'hidden' },
});
