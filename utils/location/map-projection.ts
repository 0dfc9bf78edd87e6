import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '@/server/src/shared/distance';

// The Web Mercator projection, which Apple Maps and Google Maps both use.

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The width of a viewport that fits an area, in radii of that area. */
const FIT_WIDTH_IN_RADII = 2.2;

export type MapArea = Coordinates & { radiusKm: number };
/** At zoom, the world is 256 × 2^zoom points wide. */
export type MapCamera = Coordinates & { zoom: number };
/** Points to the right of and below the camera's center. */
export type ScreenOffset = { x: number; y: number };

function clampLatitude(lat: number): number {
  return Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(clampLatitude(lat) * RADIANS_PER_DEGREE);
}

function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

/** Returns the Mercator y of lat, in degrees of longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getPointsPerKm({ lat, zoom }: MapCamera): number {
  return getPointsPerDegree(zoom) / getKmPerLongitudeDegree(lat);
}

export function projectPoint(point: Coordinates, camera: MapCamera): ScreenOffset {
  const scale = getPointsPerDegree(camera.zoom);
  return {
    x: wrapLongitude(point.lng - camera.lng) * scale,
    y: (projectLatitude(camera.lat) - projectLatitude(point.lat)) * scale,
  };
}

export function unprojectOffset({ x, y }: ScreenOffset, camera: MapCamera): Coordinates {
  const scale = getPointsPerDegree(camera.zoom);
  const mercatorY = (projectLatitude(camera.lat) - y / scale) * RADIANS_PER_DEGREE;
  return {
    lat: clampLatitude(Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE),
    lng: wrapLongitude(camera.lng + x / scale),
  };
}

/** Returns the region that fits area. MapKit throws for a region that extends past a pole. */
export function getFitRegion({ lat, lng, radiusKm }: MapArea) {
  const latitude = clampLatitude(lat);
  const widthKm = FIT_WIDTH_IN_RADII * radiusKm;
  return {
    latitude,
    longitude: lng,
    latitudeDelta: Math.min(widthKm / KM_PER_LATITUDE_DEGREE, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: Math.min(widthKm / getKmPerLongitudeDegree(lat), 180),
  };
}

/** Returns the zoom at which longitudeDelta degrees are width points wide. */
export function calculateZoom(longitudeDelta: number, width: number): number {
  return Math.log2(width / longitudeDelta / getPointsPerDegree(0));
}

export function calculateFitZoom(area: MapArea, width: number): number {
  return calculateZoom(getFitRegion(area).longitudeDelta, width);
}

/** The inverse of calculateFitZoom. */
export function getFitArea(camera: MapCamera, width: number): MapArea {
  const radiusKm = width / getPointsPerKm(camera) / FIT_WIDTH_IN_RADII;
  return { lat: camera.lat, lng: camera.lng, radiusKm };
}
