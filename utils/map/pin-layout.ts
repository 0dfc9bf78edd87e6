import type { Coordinates } from '@/server/src/shared/distance';
import {
  getPointsPerKm,
  type MapArea,
  type MapCamera,
  projectPoint,
  type ScreenOffset,
  unprojectOffset,
} from '@/utils/location/map-projection';

/** Between centers, in points. */
export const MIN_PIN_DISTANCE = 60;
const MIN_LABEL_DISTANCE = 50;
const DISPLACEMENT_STEP = 10;
/** Degrees clockwise from east, in order of preference. */
const DIRECTIONS = [135, 45, 315, 225, 90, 270, 0, 180];

function listOffsetsAround({ x, y }: ScreenOffset, distance: number): ScreenOffset[] {
  return DIRECTIONS.map((degrees) => ({
    x: x + distance * Math.cos((degrees * Math.PI) / 180),
    y: y + distance * Math.sin((degrees * Math.PI) / 180),
  }));
}

function isUnoccupied({ x, y }: ScreenOffset, occupiedOffsets: ScreenOffset[]): boolean {
  return occupiedOffsets.every((other) => Math.hypot(x - other.x, y - other.y) >= MIN_PIN_DISTANCE);
}

function findNearestUnoccupied(
  offset: ScreenOffset,
  occupiedOffsets: ScreenOffset[],
): ScreenOffset {
  for (let distance = 0; ; distance += DISPLACEMENT_STEP) {
    const unoccupiedOffset = listOffsetsAround(offset, distance).find((candidate) =>
      isUnoccupied(candidate, occupiedOffsets),
    );
    if (unoccupiedOffset) return unoccupiedOffset;
  }
}

type Viewport = { camera: MapCamera; width: number; height: number };

/**
 * Drops the pins that are more than half a screen outside viewport, and displaces each pin that
 * would overlap an earlier one.
 */
export function layOutPins<Pin extends Coordinates>(
  pins: Pin[],
  { camera, width, height }: Viewport,
): Pin[] {
  const occupiedOffsets: ScreenOffset[] = [];
  return pins.flatMap((pin) => {
    const offset = projectPoint(pin, camera);
    if (Math.abs(offset.x) > width || Math.abs(offset.y) > height) return [];

    const { x, y } = findNearestUnoccupied(offset, occupiedOffsets);
    occupiedOffsets.push({ x, y });
    return x === offset.x && y === offset.y
      ? pin
      : { ...pin, ...unprojectOffset({ x, y }, camera) };
  });
}

/** True when one of pins would overlap a small marker at point. */
export function isPointCovered(point: Coordinates, pins: Coordinates[], zoom: number): boolean {
  return pins.some((pin) => {
    const { x, y } = projectPoint(pin, { ...point, zoom });
    return Math.hypot(x, y) < MIN_LABEL_DISTANCE;
  });
}

export function findUncoveredEdgePoint(
  area: MapArea,
  pins: Coordinates[],
  zoom: number,
): Coordinates | undefined {
  const camera = { ...area, zoom };
  return listOffsetsAround({ x: 0, y: 0 }, area.radiusKm * getPointsPerKm(camera))
    .map((offset) => unprojectOffset(offset, camera))
    .find((point) => !isPointCovered(point, pins, zoom));
}
