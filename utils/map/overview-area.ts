import { calculateDistanceKm, type Coordinates } from '@/server/src/shared/distance';
import type { MapArea } from '@/utils/location/map-projection';

/** Keeps the whole pin, not only its center, inside the viewport. */
const PIN_MARGIN_FACTOR = 1.15;

type Pins = { cells: Coordinates[]; events: Coordinates[] };

/**
 * Returns searchArea, widened to show the nearest cell, or without cells the nearest event. A cell's
 * center can be 3.5 km from its people, and their own radius can reach the viewer from further away.
 */
export function getOverviewArea(searchArea: MapArea, { cells, events }: Pins): MapArea {
  const pins = cells.length > 0 ? cells : events;
  if (pins.length === 0) return searchArea;
  const nearestKm = Math.min(...pins.map((pin) => calculateDistanceKm(searchArea, pin)));
  return { ...searchArea, radiusKm: Math.max(searchArea.radiusKm, nearestKm * PIN_MARGIN_FACTOR) };
}
