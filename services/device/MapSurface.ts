import type { ReactElement, Ref } from 'react';

import type { Coordinates } from '@/server/src/shared/distance';

export type MapArea = Coordinates & { radiusKm: number };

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
  onPress?: (point: Coordinates) => void;
  /** Reports the web-map zoom level, at which the world is 256 × 2^zoom points wide. */
  onZoomChange?: (zoom: number) => void;
};
