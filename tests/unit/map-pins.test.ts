import { projectPoint } from '@/utils/location/map-projection';
import { createClusterIndex, listClusters } from '@/utils/map/map-clusters';
import { findUncoveredEdgePoint, layOutPins, MIN_PIN_DISTANCE } from '@/utils/map/pin-layout';

const CENTER = { lat: 40.68, lng: -73.94 };
const NEIGHBOR = { lat: 40.68, lng: -73.9 };
const VIEWPORT = { camera: { ...CENTER, zoom: 12 }, width: 390, height: 844 };

function getMinimumDistance(pins, camera) {
  const offsets = pins.map((pin) => projectPoint(pin, camera));
  const distances = offsets.flatMap(({ x, y }, index) =>
    offsets.slice(index + 1).map((other) => Math.hypot(x - other.x, y - other.y)),
  );
  return Math.round(Math.min(...distances));
}

describe('listClusters', () => {
  test('merges neighboring items until the expansion zoom', () => {
    const clusterIndex = createClusterIndex([CENTER, NEIGHBOR]);

    const [{ items, expansionZoom }] = listClusters(clusterIndex, 8);

    expect(items).toEqual([CENTER, NEIGHBOR]);
    expect(listClusters(clusterIndex, expansionZoom - 1)).toHaveLength(1);
    expect(listClusters(clusterIndex, expansionZoom - 0.01)).toHaveLength(2);
  });

  test('lists all 30 items of one point in input order at the highest zoom', () => {
    const items = Array.from({ length: 30 }, (_, id) => ({ ...CENTER, id }));

    expect(listClusters(createClusterIndex(items), 21).map((cluster) => cluster.items)).toEqual([
      items,
    ]);
  });
});

describe('layOutPins', () => {
  test('keeps the coordinates of pins that do not overlap', () => {
    expect(layOutPins([CENTER, NEIGHBOR], VIEWPORT)).toEqual([CENTER, NEIGHBOR]);
  });

  test('separates 12 pins at one point and leaves the first there', () => {
    const pins = layOutPins(Array(12).fill(CENTER), VIEWPORT);

    expect(pins).toHaveLength(12);
    expect(pins[0]).toEqual(CENTER);
    expect(getMinimumDistance(pins, VIEWPORT.camera)).toBeGreaterThanOrEqual(MIN_PIN_DISTANCE);
  });

  test('separates pins on both sides of the 180th meridian', () => {
    const camera = { lat: 0, lng: 180, zoom: 12 };

    const pins = layOutPins(
      [
        { lat: 0, lng: 179.999 },
        { lat: 0, lng: -179.999 },
      ],
      { ...VIEWPORT, camera },
    );

    expect(pins).toHaveLength(2);
    expect(getMinimumDistance(pins, camera)).toBeGreaterThanOrEqual(MIN_PIN_DISTANCE);
  });

  test('drops a pin far outside the viewport', () => {
    expect(layOutPins([{ lat: 40.68, lng: -73.5 }], VIEWPORT)).toEqual([]);
  });
});

test('findUncoveredEdgePoint avoids a pin on the edge', () => {
  const area = { ...CENTER, radiusKm: 5 };
  const pin = findUncoveredEdgePoint(area, [], 12);

  const point = findUncoveredEdgePoint(area, [pin], 12);

  expect(getMinimumDistance([pin, point], VIEWPORT.camera)).toBeGreaterThanOrEqual(
    MIN_PIN_DISTANCE,
  );
});
