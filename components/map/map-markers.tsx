import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  CellPin,
  CenterPin,
  EventPin,
  ProfilePin,
  RadiusLabel,
} from '@/components/location/map-pins';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useCellProfiles } from '@/hooks/map/use-cell-profiles';
import type { IndexedMapContent } from '@/hooks/map/use-map-content';
import type { MapSelection } from '@/hooks/map/use-map-selection';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapArea, MapMarker } from '@/services/device/MapSurface';
import type { Event, MapCell } from '@/types/api.generated';
import { calculateFitZoom, type MapCamera } from '@/utils/location/map-projection';
import { countProfiles, describeCells, describeEvents } from '@/utils/map/format-map';
import { type Cluster, listClusters } from '@/utils/map/map-clusters';
import { findUncoveredEdgePoint, isPointCovered, layOutPins } from '@/utils/map/pin-layout';

type MarkerOptions = {
  content: IndexedMapContent | undefined;
  searchArea: MapArea;
  selection: MapSelection;
  onExpandCluster: (camera: MapCamera) => void;
};

/** Shows the avatar and score when the cell has one profile. */
function SelectedCellPin({ cell }: { cell: MapCell }) {
  const viewer = useOwnProfile();
  const [profile] = useCellProfiles(cell).profiles;
  return profile && cell.profileCount === 1 ? (
    <ProfilePin profile={profile} score={calculateCompatibilityScore(viewer, profile)} />
  ) : (
    <CellPin count={cell.profileCount} isSelected />
  );
}

function createCellMarker(
  { lat, lng, items: cells, expansionZoom }: Cluster<MapCell>,
  { selection, onExpandCluster }: MarkerOptions,
): MapMarker {
  const [firstCell] = cells;
  const isSelected = cells.length === 1 && firstCell.geohash5 === selection.cell?.geohash5;
  return {
    id: `${firstCell.geohash5}-${cells.length}-${isSelected}`,
    lat,
    lng,
    accessibilityLabel: describeCells(cells),
    content: isSelected ? (
      <SelectedCellPin key={firstCell.geohash5} cell={firstCell} />
    ) : (
      <CellPin count={countProfiles(cells)} />
    ),
    onPress: () =>
      expansionZoom === undefined
        ? selection.selectCell(firstCell)
        : onExpandCluster({ lat, lng, zoom: expansionZoom }),
  };
}

function createEventMarker(
  { lat, lng, items: events }: Cluster<Event>,
  { selection }: MarkerOptions,
): MapMarker {
  const isSelected = events.some((event) => selection.events.some(({ id }) => id === event.id));
  return {
    id: `${events[0].id}-${events.length}`,
    lat,
    lng,
    accessibilityLabel: describeEvents(events),
    content: <EventPin count={events.length} isSelected={isSelected} />,
    onPress: () => selection.selectEvents(events),
  };
}

/** Omits the center marker or the radius label when a pin would overlap it. */
function createSearchAreaMarkers(area: MapArea, pins: MapMarker[], zoom: number): MapMarker[] {
  const markers: MapMarker[] = [];
  if (!isPointCovered(area, pins, zoom)) {
    markers.push({
      id: 'center',
      lat: area.lat,
      lng: area.lng,
      accessibilityLabel: 'The center of your search area',
      content: <CenterPin />,
    });
  }
  const edgePoint = findUncoveredEdgePoint(area, pins, zoom);
  if (edgePoint) {
    markers.push({
      id: 'radius',
      ...edgePoint,
      accessibilityLabel: `Your radius, ${area.radiusKm} km`,
      content: <RadiusLabel radiusKm={area.radiusKm} />,
    });
  }
  return markers;
}

/** Returns the MapSurface props that cluster and lay out the markers for the current camera. */
export function useMapMarkerProps(options: MarkerOptions) {
  const { content, searchArea } = options;
  const { width, height } = useWindowDimensions();
  const [center, setCenter] = useState<Coordinates>(searchArea);
  const [zoom, setZoom] = useState(calculateFitZoom(searchArea, width));

  const eventClusters = content ? listClusters(content.eventIndex, zoom) : [];
  const cellClusters = content ? listClusters(content.cellIndex, zoom) : [];
  // A venue is exact and a cell is approximate, so events are laid out first.
  const clusterMarkers = [
    ...eventClusters.map((cluster) => createEventMarker(cluster, options)),
    ...cellClusters.map((cluster) => createCellMarker(cluster, options)),
  ];
  const pins = layOutPins(clusterMarkers, { camera: { ...center, zoom }, width, height });
  return {
    markers: [...pins, ...createSearchAreaMarkers(searchArea, pins, zoom)],
    onZoomChange: setZoom,
    onCenterChange: setCenter,
  };
}
