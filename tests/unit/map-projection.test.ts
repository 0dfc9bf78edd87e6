import { calculateDistanceKm } from '@/server/src/shared/distance';
import {
  calculateFitZoom,
  getFitArea,
  getPointsPerKm,
  projectPoint,
  unprojectOffset,
} from '@/utils/location/map-projection';

const CAMERA = { lat: 40.68, lng: -73.94, zoom: 12 };

test('unprojectOffset inverts projectPoint', () => {
  const point = unprojectOffset(projectPoint({ lat: 40.71, lng: -73.99 }, CAMERA), CAMERA);

  expect(point).toEqual({ lat: expect.closeTo(40.71, 8), lng: expect.closeTo(-73.99, 8) });
});

test('getPointsPerKm agrees with the haversine distance', () => {
  const point = unprojectOffset({ x: 0, y: 5 * getPointsPerKm(CAMERA) }, CAMERA);

  expect(calculateDistanceKm(CAMERA, point)).toBeCloseTo(5, 1);
});

test('projects a point across the 180th meridian next to the camera', () => {
  const { x } = projectPoint({ lat: 0, lng: -179 }, { lat: 0, lng: 179, zoom: 0 });

  expect(x).toBeCloseTo((2 / 360) * 256);
});

test('keeps unprojected coordinates within their valid ranges', () => {
  const point = unprojectOffset({ x: 128, y: -10_000 }, { lat: 80, lng: 170, zoom: 0 });

  expect(point).toEqual({ lat: 85, lng: expect.closeTo(-10) });
});

test('getFitArea inverts calculateFitZoom', () => {
  expect(calculateFitZoom(getFitArea(CAMERA, 390), 390)).toBeCloseTo(CAMERA.zoom);
});
