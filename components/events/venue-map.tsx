import { EventPin } from '@/components/location/map-pins';
import { useAdapters } from '@/hooks/app/use-adapters';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapArea, MapMarker } from '@/services/device/MapSurface';

const VENUE_RADIUS_KM = 0.4;

export function getVenueArea({ lat, lng }: Coordinates): MapArea {
  return { lat, lng, radiusKm: VENUE_RADIUS_KM };
}

export function createVenueMarker({ lat, lng }: Coordinates): MapMarker {
  return { id: 'venue', lat, lng, accessibilityLabel: 'Venue pin', content: <EventPin /> };
}

/** A static map of the streets around center. It fills its parent. */
export function VenueMap({ center, hasPin = true }: { center: Coordinates; hasPin?: boolean }) {
  const { MapSurface } = useAdapters();

  // A map reads initialArea once, so a new center needs a new map.
  return (
    <MapSurface
      key={`${center.lat},${center.lng}`}
      isStatic
      accessibilityLabel="Map of the venue"
      initialArea={getVenueArea(center)}
      markers={hasPin ? [createVenueMarker(center)] : []}
    />
  );
}
