import type { ReactElement, Ref } from 'react';

import type { Coordinates } from '@/server/src/shared/distance';
import type { MapArea } from '@/utils/location/map-projection';

export type { MapArea };

/** content is centered on the coordinates. */
export type MapMarker = Coordinates & {
  id: string;
  accessibilityLabel: string;
  content: ReactElement;
  onPress?: () => void;
};

export type MapSurfaceHandle = {
  /** Moves the camera so that the whole area is visible. */
  showArea(area: MapArea): void;
  /** Centers the camera on point and keeps its zoom. */
  showPoint(point: Coordinates): void;
};

/** A map that fills its parent. */
export type MapSurfaceProps = {
  ref?: Ref<MapSurfaceHandle>;
  accessibilityLabel: string;
  initialArea: MapArea;
  circle?: MapArea;
  markers: MapMarker[];
  /** A static map ignores touches, so that it can sit in a scrolling screen. */
  isStatic?: boolean;
  /** The height of a sheet over the map. The map's center and legal notice stay above it. */
  bottomInset?: number;
  /** Not called for a press on a marker that has its own onPress. */
  onPress?: (point: Coordinates) => void;
  /** Reports the web-map zoom level, at which the world is 256 × 2^zoom points wide. */
  onZoomChange?: (zoom: number) => void;
  onCenterChange?: (center: Coordinates) => void;
};
